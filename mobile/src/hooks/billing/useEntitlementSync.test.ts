import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useEntitlementSync } from '~/hooks/billing/useEntitlementSync';

import { setPreviewControls } from '../../../dev/previewControls';
import { BUILDER_SUBSCRIPTION, createBillingServices } from '../../../test/billingFactories';
import { createFailure } from '../../../test/fakeServer';
import { setAppState } from '../../../test/interactions';
import { renderHookWithProviders } from '../../../test/render';

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  AppState.currentState = 'active';
});

async function renderSync(services = createBillingServices()) {
  const result = await renderHookWithProviders(useEntitlementSync, services);
  await act(async () => {});
  return result;
}

function stubEntitlement({ billing }) {
  const entitlement = {
    receipt: 'fake:builder:1:0',
    expiresAtMs: 1,
    finishTransaction: jest.fn(async () => {}),
  };
  jest.spyOn(billing, 'currentEntitlement').mockResolvedValue(entitlement);
  return entitlement;
}

test('submits an entitlement that the account lacks at launch', async () => {
  setPreviewControls({ storeSubscription: BUILDER_SUBSCRIPTION });

  await renderSync();

  expect(await screen.findByText('Welcome to Builder')).toBeOnTheScreen();
});

test('submits a new entitlement when the app returns to the foreground', async () => {
  await renderSync();
  await setAppState('background');
  setPreviewControls({ storeSubscription: BUILDER_SUBSCRIPTION });

  await setAppState('active');

  expect(await screen.findByText('Welcome to Builder')).toBeOnTheScreen();
});

test('submits a new entitlement on reconnect', async () => {
  await renderSync();
  act(() => setPreviewControls({ isOnline: false, storeSubscription: BUILDER_SUBSCRIPTION }));

  act(() => setPreviewControls({ isOnline: true }));

  expect(await screen.findByText('Welcome to Builder')).toBeOnTheScreen();
});

test('submits a pending purchase when the store approves it', async () => {
  const { services } = await renderSync();
  setPreviewControls({ purchaseOutcome: 'pending' });
  await services.billing.purchase('master');

  setPreviewControls({ purchaseOutcome: 'succeed' });

  expect(await screen.findByText('Welcome to Master')).toBeOnTheScreen();
});

test.each([
  ['2026-01-31T00:00:00.000Z', 0],
  ['2026-01-01T00:00:00.000Z', 1],
])(
  'with planExpiresAt %s submits an entitlement until 31 January %i times',
  async (planExpiresAt, expectedCount) => {
    setPreviewControls({ storeSubscription: BUILDER_SUBSCRIPTION });

    const { services } = await renderSync(createBillingServices('builder', { planExpiresAt }));

    expect(services.server.getRequests('POST /billing/purchases')).toHaveLength(expectedCount);
  }
);

test('finishes the transaction once the server has accepted it', async () => {
  const services = createBillingServices();
  const entitlement = stubEntitlement(services);

  await renderSync(services);

  expect(entitlement.finishTransaction).toHaveBeenCalledTimes(1);
});

test('leaves the transaction unfinished when its submission fails', async () => {
  const services = createBillingServices();
  services.server.stubRoute('POST /billing/purchases', createFailure(500, 'internal_error'));
  const entitlement = stubEntitlement(services);

  await renderSync(services);

  expect(services.server.getRequests('POST /billing/purchases')).toHaveLength(1);
  expect(entitlement.finishTransaction).not.toHaveBeenCalled();
});
