import { act, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import { AboutScreen } from '~/screens/settings/AboutScreen';
import { BlockedBuildersScreen } from '~/screens/settings/BlockedBuildersScreen';
import { LicensesScreen } from '~/screens/settings/LicensesScreen';
import { SettingsScreen } from '~/screens/settings/SettingsScreen';
import { unavailableBilling } from '~/services/billing/unavailableBilling';
import { draftCreated } from '~/store/drafts/draftsSlice';
import { selectAppearance } from '~/store/preferencesSlice';
import { selectSessionStatus } from '~/store/sessionSlice';

import licenses from '../../../assets/licenses.json';
import { setPreviewControls } from '../../../dev/previewControls';
import packageManifest from '../../../package.json';
import { BUILDER_SUBSCRIPTION, createBillingServices } from '../../../test/billingFactories';
import { createDraft } from '../../../test/draftFactories';
import { createUserSummary } from '../../../test/factories';
import { createFailure } from '../../../test/fakeServer';
import { createFakeServices } from '../../../test/fakeServices';
import { pressControl } from '../../../test/interactions';
import { renderRoute } from '../../../test/renderRoute';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => {}) }));

beforeEach(() => {
  jest.useFakeTimers();
});

function renderSettings(services = createBillingServices()) {
  return renderRoute('Settings', SettingsScreen, undefined, services);
}

describe('Settings', () => {
  test('shows the usage and its reset date on a monthly plan', async () => {
    const quota = { limit: 15, remaining: 9, period: 'month', resetsAt: '2026-02-01T12:00:00' };

    await renderSettings(createBillingServices('master', { quota }));

    expect(screen.getByText('9 of 15 left this month · resets 1 Feb')).toBeOnTheScreen();
  });

  test("opens the store's page on Manage subscription", async () => {
    Linking.openURL.mockResolvedValue(true);
    await renderSettings(createBillingServices('builder'));

    await pressControl('Manage subscription');

    expect(Linking.openURL).toHaveBeenCalledWith('https://api.test/support');
  });

  test('says where to manage a subscription on a device without a store', async () => {
    await renderSettings({ ...createBillingServices('builder'), ...unavailableBilling });

    await pressControl('Manage subscription');

    expect(screen.getByText(/managed in the App Store/)).toBeOnTheScreen();
  });

  test.each([
    [{ storeSubscription: BUILDER_SUBSCRIPTION }, 'Your subscription is active'],
    [{ storeSubscription: null }, 'No subscription to restore'],
    [{ storeStatus: 'unreachable' }, "Couldn't restore purchases. Try again."],
    [{ isOnline: false }, "You're offline. Reconnect to restore purchases."],
  ])('reports the result of Restore purchases with %j', async (controls, expectedText) => {
    await renderSettings();
    act(() => setPreviewControls(controls));

    await pressControl('Restore purchases');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('stores the chosen appearance', async () => {
    const { store } = await renderSettings();

    await pressControl('Light', 'tab');

    expect(selectAppearance(store.getState())).toBe('light');
  });

  test('neither shows nor requests the moderation queue for a non-moderator', async () => {
    const { services } = await renderSettings();

    expect(screen.queryByText('Moderation queue')).toBeNull();
    expect(services.server.getRequests('GET /moderation/reports')).toEqual([]);
  });
});

describe('Sign out', () => {
  test('ends the session after a confirmation', async () => {
    const { store } = await renderSettings();
    await pressControl('Sign out');

    await pressControl('Sign out');

    expect(selectSessionStatus(store.getState())).toBe('signedOut');
  });

  test('warns that drafts will be deleted', async () => {
    const { store } = await renderSettings();
    await act(async () => store.dispatch(draftCreated(createDraft())));

    await pressControl('Sign out');

    expect(screen.getByText('1 draft will be deleted.')).toBeOnTheScreen();
  });
});

describe('Delete account', () => {
  async function deleteAccount(response) {
    const { services, store } = await renderSettings();
    services.server.stubRoute('DELETE /me', response);
    await pressControl('Delete account');
    await pressControl("I know this can't be undone", 'switch');
    await pressControl('Delete account');
    return selectSessionStatus(store.getState());
  }

  test('tells a subscriber to cancel the subscription separately', async () => {
    await renderSettings(createBillingServices('builder'));

    await pressControl('Delete account');

    expect(screen.getByText(/Cancel it separately/)).toBeOnTheScreen();
  });

  test('is disabled until the user acknowledges it', async () => {
    await renderSettings();

    await pressControl('Delete account');

    expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
  });

  test('signs out once the server has deleted the account', async () => {
    expect(await deleteAccount(null)).toBe('signedOut');
  });

  test('keeps the session and shows the error when the request fails', async () => {
    expect(await deleteAccount(createFailure(500, 'internal_error'))).toBe('signedIn');
    expect(screen.getByText('Something went wrong on our side. Try again.')).toBeOnTheScreen();
  });
});

test('Blocked builders drops a builder who is unblocked', async () => {
  const services = createFakeServices();
  services.server.stubRoute('GET /blocks', {
    items: [createUserSummary({ id: 'user-2', handle: 'tomek' })],
  });
  services.server.stubRoute('DELETE /blocks/user-2', null);
  await renderRoute('BlockedBuilders', BlockedBuildersScreen, undefined, services);
  await pressControl('Unblock @tomek');
  services.server.stubRoute('GET /blocks', { items: [] });

  await pressControl('Unblock');

  expect(await screen.findByText('No one is blocked')).toBeOnTheScreen();
});

test.each([
  ['Help and support', 'https://api.test/support'],
  ['Terms of use', 'https://api.test/terms'],
  ['Privacy policy', 'https://api.test/privacy'],
])('About opens %s at %s', async (linkName, expectedUrl) => {
  await renderRoute('About', AboutScreen, undefined, createFakeServices());

  await pressControl(linkName, 'link');

  expect(openBrowserAsync).toHaveBeenLastCalledWith(expectedUrl);
});

test('About shows an error when no browser opens a page', async () => {
  openBrowserAsync.mockRejectedValueOnce(new Error('No matching browser activity found'));
  await renderRoute('About', AboutScreen, undefined, createFakeServices());

  await pressControl('Terms of use', 'link');

  expect(screen.getByText("Couldn't open that page. Try again.")).toBeOnTheScreen();
});

describe('Open-source licences', () => {
  test("shows a package's own licence text", async () => {
    await renderRoute('Licenses', LicensesScreen, undefined, createFakeServices());

    await pressControl('@babel/runtime');

    expect(screen.getByText(/Copyright \(c\) 2014-present Sebastian McKenzie/)).toBeOnTheScreen();
  });

  test('lists every dependency after `npm run generate:licenses`', () => {
    expect(licenses.packages.map(({ name }) => name)).toEqual(
      expect.arrayContaining(Object.keys(packageManifest.dependencies))
    );
  });
});
