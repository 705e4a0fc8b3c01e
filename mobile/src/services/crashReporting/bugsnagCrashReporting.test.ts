import { createBugsnagCrashReporting } from './bugsnagCrashReporting';

const mockSendEvent = jest.fn();

// The real client and its plugins run. Only the delivery and native modules are replaced.
jest.mock('@bugsnag/delivery-expo', () => () => ({ sendEvent: mockSendEvent }));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);

// Hermes reports unhandled rejections to the tracker that Bugsnag registers.
let rejectionTracker;
global.HermesInternal = {
  hasPromise: () => true,
  enablePromiseRejectionTracker: (tracker) => (rejectionTracker = tracker),
};

// Bugsnag starts once per process.
const crashReporting = createBugsnagCrashReporting('0'.repeat(32));

function getLastEvent() {
  return JSON.parse(JSON.stringify(mockSendEvent.mock.lastCall[0].events[0]));
}

function reportError(message: string) {
  crashReporting.reportError(new Error(message));
  return getLastEvent();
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

  it.each([
    'https://api.test/model.glb?grant=secret',
    'brickorbit://s/secret',
    'file:///cache/exports/Mias-castle.glb',
  ])('removes %s from the error message', (url) => {
    const { exceptions } = reportError(`Cannot load ${url} again`);

    expect(exceptions[0].message).toBe('Cannot load [URL] again');
  });

  it('sends only the diagnostic fields of a reported object', () => {
    crashReporting.reportError({ code: 'not_found', status: 404, params: { handle: 'mira' } });

    expect(getLastEvent().exceptions[0].message).toBe('{"code":"not_found","status":404}');
  });

  it("omits an object that is an error's cause", () => {
    crashReporting.reportError(new Error('Failed', { cause: { linkToken: 'secret' } }));

    expect(getLastEvent().metaData).toEqual({});
  });

  it('omits the object of an unhandled rejection', () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    rejectionTracker.onUnhandled(1, { linkToken: 'secret' });

    expect(getLastEvent().metaData).toEqual({});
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
