import { act, screen, waitFor } from '@testing-library/react-native';

import { api } from '~/store/api';
import { deepLinkReceived } from '~/store/deepLinkSlice';

import { createAccount } from '../../test/factories';
import { createFailure } from '../../test/fakeServer';
import { createFakeServices } from '../../test/fakeServices';
import { pressControl } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';

type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

const waitForRoutes = ({ navigation }: RenderedApp, expectedNames: string[]) =>
  waitFor(() =>
    expect(navigation.getRootState()?.routes.map(({ name }) => name)).toEqual(expectedNames)
  );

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
