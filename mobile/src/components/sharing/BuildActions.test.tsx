import { act, screen, waitFor } from '@testing-library/react-native';

import { BuildActions } from '~/components/sharing/BuildActions';

import { setPreviewControls } from '../../../dev/previewControls';
import { createBuild } from '../../../test/factories';
import { createFailure } from '../../../test/fakeServer';
import { pressControl } from '../../../test/interactions';
import { renderRoute } from '../../../test/renderRoute';
import { createBuildServices } from '../../../test/viewer/createBuildServices';

const EXPORT_ROUTE = 'GET /builds/build-1/export';
const LINK_ROUTE = 'POST /builds/build-1/share-link';
const UNLISTED_LINK = { url: 'https://api.test/s/token', isUnlisted: true, canRevoke: true };

beforeEach(() => {
  jest.useFakeTimers();
});

function renderActions(planId, buildOverrides) {
  const build = createBuild(buildOverrides);
  const services = createBuildServices(planId, build);
  services.server.stubRoute(EXPORT_ROUTE, { url: build.modelUrl, fileName: 'Small Cottage.glb' });
  services.server.stubRoute(LINK_ROUTE, UNLISTED_LINK);
  return renderRoute(
    'BuildDetail',
    () => <BuildActions build={build} />,
    { buildId: build.id },
    services
  );
}

test.each([
  ['View in AR, locked', 'ar'],
  ['Export GLB, locked', 'export'],
])('"%s" opens the Paywall for a Free user', async (name, reason) => {
  const { getRoutes } = await renderActions('free');

  await pressControl(name);

  expect(getRoutes().at(-1)).toEqual({ name: 'Paywall', reason });
});

describe('export', () => {
  test("shares the model under the server's file name", async () => {
    const { services } = await renderActions('builder');

    await pressControl('Export GLB');

    await waitFor(() =>
      expect(services.sharing.shareFile).toHaveBeenCalledWith({
        uri: expect.stringMatching(/^file:.*\.glb$/),
        fileName: 'Small Cottage.glb',
        mimeType: 'model/gltf-binary',
      })
    );
  });

  test('opens the Paywall when the server says that the plan has lapsed', async () => {
    const { getRoutes, services } = await renderActions('builder');
    services.server.stubRoute(EXPORT_ROUTE, createFailure(402, 'plan_required'));

    await pressControl('Export GLB');

    await waitFor(() => expect(getRoutes().at(-1)).toEqual({ name: 'Paywall', reason: 'export' }));
  });

  test('explains instead of offering a plan when the owner has turned export off', async () => {
    await renderActions('free', { isOwn: false, allowExport: false });

    await pressControl('Export GLB');

    expect(screen.getByText('The builder has turned off export for this build.')).toBeOnTheScreen();
  });

  test('shows a message when offline', async () => {
    await renderActions('builder');
    act(() => setPreviewControls({ isOnline: false }));

    await pressControl('Export GLB');

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  test('shows progress, and cancels the download when the user leaves', async () => {
    const { navigation, services } = await renderActions('builder');
    const { downloadFile } = services.files.cache;
    downloadFile.mockImplementation(
      (_url, _name, { onProgress }) => new Promise(() => onProgress(0.3))
    );
    await pressControl('Export GLB');
    await screen.findByText('30%');

    act(() => navigation.goBack());

    expect(downloadFile.mock.lastCall[2].signal.aborted).toBe(true);
  });
});

describe('link', () => {
  test('passes the link and the title to the system share sheet', async () => {
    const { services } = await renderActions('free');
    await pressControl('Share link');
    await screen.findByRole('img', { name: 'QR code of the link' });

    await pressControl('Share link');

    expect(services.sharing.shareLink).toHaveBeenCalledWith({
      url: 'https://api.test/s/token',
      title: 'Small Cottage',
    });
  });

  test('creates no link until the sheet is opened', async () => {
    const { services } = await renderActions('free');

    expect(services.server.getRequests(LINK_ROUTE)).toEqual([]);
  });

  test('cannot be turned off for a published build', async () => {
    const { services } = await renderActions('free', { isPublished: true });
    services.server.stubRoute(LINK_ROUTE, {
      url: 'https://api.test/b/build-1',
      isUnlisted: false,
      canRevoke: false,
    });

    await pressControl('Share link');

    await screen.findByText('api.test/b/build-1');
    expect(screen.queryByRole('button', { name: 'Turn off this link' })).toBeNull();
  });

  test('shows why turning it off failed', async () => {
    const { services } = await renderActions('free');
    services.server.stubRoute(
      'DELETE /builds/build-1/share-link',
      createFailure(500, 'internal_error')
    );
    await pressControl('Share link');
    await pressControl('Turn off this link');

    await pressControl('Turn off link');

    expect(await screen.findByText('Something went wrong on our side. Try again.')).toBeVisible();
  });
});
