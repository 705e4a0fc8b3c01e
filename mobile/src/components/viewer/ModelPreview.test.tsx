import { act } from '@testing-library/react-native';

import { ModelPreview } from '~/components/viewer/ModelPreview';
import { ModelStage } from '~/viewer/ModelStage';

import { createBuild } from '../../../test/factories';
import { pressControl } from '../../../test/interactions';
import { renderRoute } from '../../../test/renderRoute';
import { createBuildServices } from '../../../test/viewer/createBuildServices';
import { createGlContext } from '../../../test/viewer/createGlContext';

jest.mock('~/viewer/ModelStage', () => jest.requireActual('../../../test/viewer/mockModelStage'));
jest.mock('~/viewer/parseModel', () => ({ parseModel: async () => ({}) }));

beforeEach(() => {
  jest.useFakeTimers();
});

async function renderPreview() {
  const Preview = () => <ModelPreview build={createBuild()} linkToken="token" />;
  const result = await renderRoute('BuildDetail', Preview, {}, createBuildServices('free'));
  return { ...result, stage: await createGlContext() };
}

test('turns the model without being touched', async () => {
  await renderPreview();

  expect(ModelStage.mock.lastCall[0].orbit.advanceTime(1)).toBe(true);
});

test("opens the viewer with the link's token", async () => {
  const { getRoutes } = await renderPreview();

  await pressControl('Open viewer');

  expect(getRoutes().at(-1)).toEqual({ name: 'Viewer', buildId: 'build-1', linkToken: 'token' });
});

test('stops drawing as soon as its screen loses focus', async () => {
  const { stage } = await renderPreview();

  await pressControl('Open viewer');

  expect(stage.setPaused).toHaveBeenLastCalledWith(true);
});

test('frees its GL resources once another screen covers it', async () => {
  const { stage } = await renderPreview();
  await pressControl('Open viewer');

  act(() => jest.advanceTimersByTime(1000));

  expect(stage.dispose).toHaveBeenCalledTimes(1);
});
