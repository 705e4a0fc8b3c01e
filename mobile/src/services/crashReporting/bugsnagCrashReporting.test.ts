import { createBugsnagCrashReporting } from './bugsnagCrashReporting';

const mockSendEvent = jest.fn();

// The real client and its plugins run. Only the delivery and native modules are replaced.
jest.mock('@bugsnag/delivery-expo', () => () => ({ sendEvent: mockSendEvent }));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);

// Bugsnag starts once per process.
const crashReporting = createBugsnagCrashReporting('0'.repeat(32));

function reportError(message: string) {
  crashReporting.reportError(new Error(message));
  return JSON.parse(JSON.stringify(mockSendEvent.mock.lastCall[0].events[0]));
}

beforeEach(() => {
  mockSendEvent.mockClear();
  crashReporting.setUserId(null);
});

describe('Bugsnag crash reporting', () => {
  it('identifies a signed-in user by id only', () => {
    crashReporting.setUserId('user-1');

    expect(reportError('Failed').user).toEqual({ id: 'user-1' });
  });

  it('sends no device data or device id', () => {
    const { device, metaData, user } = reportError('Failed');

    expect({ device, user, deviceMetadata: metaData.device }).toEqual({ device: {}, user: {} });
  });

  it('removes URLs from the error message', () => {
    const { exceptions } = reportError('Cannot load https://api.test/model.glb?grant=secret again');

    expect(exceptions[0].message).toBe('Cannot load [URL] again');
  });

  it('attaches navigation and API failure breadcrumbs', () => {
    crashReporting.recordNavigation('Explore');
    crashReporting.recordApiFailure({ endpoint: 'getFeed', status: 500, code: 'internal_error' });

    expect(reportError('Failed').breadcrumbs).toMatchObject([
      { type: 'navigation', name: 'Explore' },
      { type: 'request', metaData: { endpoint: 'getFeed', status: 500 } },
    ]);
  });

  it('sends nothing without an API key', () => {
    createBugsnagCrashReporting(undefined).reportError(new Error('Failed'));

    expect(mockSendEvent).not.toHaveBeenCalled();
  });
});
