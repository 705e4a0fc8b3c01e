import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SharedLinkScreen } from '~/screens/sharing/SharedLinkScreen';

import { createDeferredResponse } from '../../../test/communityFactories';
import { createBuild } from '../../../test/factories';
import { createFailure } from '../../../test/fakeServer';
import { renderRoute } from '../../../test/renderRoute';
import { createBuildServices } from '../../../test/viewer/createBuildServices';

beforeEach(() => {
  jest.useFakeTimers();
});

function renderLink(params, { planId = 'builder', response = createBuild() } = {}) {
  const services = createBuildServices(planId);
  services.server.stubRoute('GET /share-links/token', response);
  return renderRoute('SharedLink', SharedLinkScreen, params, services);
}

test('opens the build of an unlisted link with its token', async () => {
  const { getRoutes } = await renderLink({ linkToken: 'token' });

  await waitFor(() =>
    expect(getRoutes()).toEqual([{ name: 'BuildDetail', buildId: 'build-1', linkToken: 'token' }])
  );
});

test.each([[{ linkToken: 'token' }], [{ buildId: 'build-1' }]])(
  "opens AR at the sender's scale above the build for %j",
  async (params) => {
    const { getRoutes } = await renderLink({ ...params, scalePercent: 250 });

    await waitFor(() =>
      expect(getRoutes()).toEqual([
        { name: 'BuildDetail', buildId: 'build-1', ...params },
        { name: 'Ar', buildId: 'build-1', scalePercent: 250, ...params },
      ])
    );
  }
);

test('shows a Free user the build and offers the plans instead of AR', async () => {
  const { getRoutes } = await renderLink(
    { buildId: 'build-1', scalePercent: 250 },
    { planId: 'free' }
  );

  fireEvent.press(await screen.findByRole('button', { name: 'See plans' }));

  expect(getRoutes().map(({ name }) => name)).toEqual(['BuildDetail', 'Paywall']);
});

test('shows activity while the link is resolved', async () => {
  await renderLink({ linkToken: 'token' }, { response: createDeferredResponse().handleRequest });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('says that a revoked link no longer works', async () => {
  await renderLink({ linkToken: 'token' }, { response: createFailure(404, 'not_found') });

  expect(await screen.findByText('This link no longer works')).toBeVisible();
});

test('opens the build on retry after a server error', async () => {
  const response = createFailure(500, 'internal_error');
  const { getRoutes, services } = await renderLink({ linkToken: 'token' }, { response });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  services.server.stubRoute('GET /share-links/token', createBuild());

  fireEvent.press(retryButton);

  await waitFor(() => expect(getRoutes()).toMatchObject([{ name: 'BuildDetail' }]));
});
