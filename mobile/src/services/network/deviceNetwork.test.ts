import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';

import { createDeviceNetwork } from './deviceNetwork';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const requestHealth = jest.spyOn(axios, 'get');

function startNetwork() {
  const network = createDeviceNetwork('https://api.test');
  const states = [];
  network.subscribe((isOnline) => states.push(isOnline));
  const [emitNetworkChange] = NetInfo.addEventListener.mock.lastCall;
  emitNetworkChange();
  return { network, states, emitNetworkChange };
}

beforeEach(() => {
  jest.useFakeTimers();
  requestHealth.mockReset().mockRejectedValue(new Error('Network Error'));
});

afterEach(() => {
  jest.clearAllTimers();
});

test('stays offline when a failed request triggers another check', async () => {
  const { network, states } = startNetwork();
  await jest.advanceTimersByTimeAsync(0);

  network.checkConnection();
  await jest.advanceTimersByTimeAsync(0);

  expect(states).toEqual([true, false]);
});

test('returns online within 5 seconds of the server recovering', async () => {
  const { states } = startNetwork();

  requestHealth.mockResolvedValue({ status: 204 });
  await jest.advanceTimersByTimeAsync(5000);

  expect(states).toEqual([true, false, true]);
});

test('is offline behind a captive portal', async () => {
  requestHealth.mockResolvedValue({ status: 200 });

  const { states } = startNetwork();
  await jest.advanceTimersByTimeAsync(0);

  expect(states).toEqual([true, false]);
});

test('sends no second request while a check is pending', () => {
  const { network } = startNetwork();

  network.checkConnection();

  expect(requestHealth).toHaveBeenCalledTimes(1);
});

test('ignores the result of a check that started on the previous network', async () => {
  const { states, emitNetworkChange } = startNetwork();

  requestHealth.mockResolvedValue({ status: 204 });
  emitNetworkChange();
  await jest.advanceTimersByTimeAsync(0);

  expect(states).toEqual([true]);
});
