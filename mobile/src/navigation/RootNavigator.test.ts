import { act, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { Linking, View } from 'react-native';

import { RootNavigator } from '~/navigation/RootNavigator';
import { api } from '~/store/api';
import { deepLinkReceived } from '~/store/deepLinkSlice';

import { createCommunityServices } from '../../test/communityFactories';
import { createAccount } from '../../test/factories';
import { createFailure, dropResponse } from '../../test/fakeServer';
import { createFakeServices, revokeSession } from '../../test/fakeServices';
import { advanceTime, pressControl } from '../../test/interactions';
import { renderWithProviders } from '../../test/render';
import { renderApp, waitForRoutes } from '../../test/renderApp';

describe('RootNavigator', () => {
  it('opens the tabs after a returning user signs in', async () => {
    const app = await renderApp(createFakeServices({ isSignedIn: false }));

    await pressControl('Sign in');

    await waitForRoutes(app, ['Tabs']);
  });

  it('opens Profile setup after a first sign-in', async () => {
    const account = createAccount({ profile: null });
    const app = await renderApp(createFakeServices({ account, isSignedIn: false }));

    await pressControl('Sign in');

    await waitForRoutes(app, ['ProfileSetup']);
  });

  it('shows the failure when the code exchange is rejected', async () => {
    const { services } = await renderApp(createFakeServices({ isSignedIn: false }));
    services.server.stubRoute('POST /auth/session', createFailure(401, 'sign_in_failed'));

    await pressControl('Sign in');

    expect(await screen.findByText('Sign-in failed, try again')).toBeOnTheScreen();
  });

  it('shows no failure when the user closes the sign-in page', async () => {
    const { services } = await renderApp(createFakeServices({ isSignedIn: false }));
    services.auth.requestAuthorization.mockResolvedValue(null);

    await pressControl('Sign in');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeEnabled();
    expect(screen.queryByText('Sign-in failed, try again')).toBeNull();
  });

  it('returns to Sign-in with the failure when the refresh token is rejected', async () => {
    const services = createFakeServices();
    services.server.stubRoute('POST /auth/refresh', createFailure(401, 'unauthorized'));

    await renderApp(services);

    expect(await screen.findByText('Sign-in failed, try again')).toBeOnTheScreen();
  });

  it('does not repeat the failure on the screen that closes after a revoked session', async () => {
    const { services, store } = await renderApp(createCommunityServices());
    revokeSession(services.server);

    await act(async () => store.dispatch(api.util.invalidateTags(['Account'])));
    await advanceTime(0);

    expect(
      screen.getAllByText('Sign-in failed, try again', { includeHiddenElements: true })
    ).toHaveLength(1);
    expect(screen.queryByText("That didn't load", { includeHiddenElements: true })).toBeNull();
  });

  it('confirms on Sign-in an account deletion whose response was lost', async () => {
    const { services, store } = await renderApp(createCommunityServices());
    services.server.stubRoute('DELETE /me', dropResponse);
    revokeSession(services.server, 'account_deleted');

    await act(async () => store.dispatch(api.endpoints.deleteAccount.initiate()));

    expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
    expect(screen.queryByText('Sign-in failed, try again')).toBeNull();
  });

  it('opens a launch link that arrived during the splash screen', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('brickorbit://u/tomek');
    const app = await renderWithProviders(createElement(View), createCommunityServices());

    app.rerender(createElement(RootNavigator));

    await waitForRoutes(app, ['Tabs', 'Profile']);
  });

  it('opens a link above an open screen', async () => {
    const app = await renderApp(createCommunityServices());
    await act(async () => app.navigation.navigate('About'));

    await act(async () =>
      app.store.dispatch(deepLinkReceived({ type: 'profile', handle: 'tomek' }))
    );

    await waitForRoutes(app, ['Tabs', 'About', 'Profile']);
  });

  it('opens the tabs after a failed account request is retried', async () => {
    const services = createFakeServices();
    services.server.stubRoute('GET /me', createFailure(500, 'internal_error'));
    const app = await renderApp(services);
    await screen.findByText("Your account didn't load");
    services.server.stubRoute('GET /me', createAccount());

    await pressControl('Retry');

    await waitForRoutes(app, ['Tabs']);
  });

  it('opens a link above the tabs once sign-in and profile setup are complete', async () => {
    const account = createAccount({ profile: null });
    const app = await renderApp(createFakeServices({ account, isSignedIn: false }));
    await act(async () =>
      app.store.dispatch(deepLinkReceived({ type: 'profile', handle: 'tomek' }))
    );
    await pressControl('Sign in');
    await waitForRoutes(app, ['ProfileSetup']);
    app.services.server.stubRoute('GET /me', createAccount());

    await act(async () => app.store.dispatch(api.util.invalidateTags(['Account'])));

    await waitForRoutes(app, ['Tabs', 'Profile']);
  });
});
