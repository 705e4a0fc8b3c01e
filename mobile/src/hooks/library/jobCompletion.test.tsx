import { screen } from '@testing-library/react-native';

import { useCompletionBanner } from '~/hooks/library/useCompletionBanner';
import { useJobPolling } from '~/hooks/library/useJobPolling';
import { useSyncLibraryQuery } from '~/store/library/libraryApi';

import { createBuild } from '../../../test/factories';
import { advanceTime, pressControl } from '../../../test/interactions';
import {
  createFailedBuild,
  createLibraryServices,
  createProcessingBuild,
  stubBuilds,
} from '../../../test/libraryFactories';
import { renderRoute } from '../../../test/renderRoute';

beforeEach(() => {
  jest.useFakeTimers();
});

function SessionHooks() {
  useSyncLibraryQuery();
  useJobPolling();
  useCompletionBanner();
  return null;
}

/** Starts with every build processing. The next poll receives `nextBuilds`. */
async function startPolling(nextBuilds) {
  const services = createLibraryServices(nextBuilds.map(({ id }) => createProcessingBuild({ id })));
  const result = await renderRoute('MyBuilds', SessionHooks, undefined, services);
  await advanceTime(1000);
  await advanceTime(1000);
  stubBuilds(services, nextBuilds);
  return result;
}

test('polls a processing build every 10 s without listing the builds again', async () => {
  const { services } = await startPolling([createProcessingBuild()]);

  await advanceTime(30_000);

  expect(services.server.getRequests('GET /builds/build-1')).toHaveLength(4);
  expect(services.server.getRequests('GET /builds')).toHaveLength(1);
});

test('stops polling when the build is ready', async () => {
  const { services } = await startPolling([createBuild()]);
  await advanceTime(10_000);
  const requestCount = services.server.getRequests('GET /builds/build-1').length;

  await advanceTime(30_000);

  expect(services.server.getRequests('GET /builds/build-1')).toHaveLength(requestCount);
});

test('the banner of a ready build opens that build', async () => {
  const { getRoutes } = await startPolling([createBuild()]);
  await advanceTime(10_000);

  await pressControl('View');

  expect(getRoutes().at(-1)).toEqual({ name: 'BuildDetail', buildId: 'build-1' });
});

test('the banner of a failed build names the cause', async () => {
  await startPolling([createFailedBuild({ title: 'Robot' })]);

  await advanceTime(10_000);

  expect(await screen.findByText('Robot failed. The back photo is blurry.')).toBeOnTheScreen();
});

test('builds that finish together share one banner', async () => {
  await startPolling([
    createBuild({ id: 'a' }),
    createBuild({ id: 'b' }),
    createFailedBuild({ id: 'c' }),
  ]);

  await advanceTime(10_000);

  expect(await screen.findByText('2 models are ready. 1 build failed.')).toBeOnTheScreen();
});
