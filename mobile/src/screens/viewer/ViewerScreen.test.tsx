import { act, fireEvent, screen } from '@testing-library/react-native';
import { GLView } from 'expo-gl';
import { AppState } from 'react-native';

import { ViewerScreen } from '~/screens/viewer/ViewerScreen';
import { api } from '~/store/api';
import { ModelStage } from '~/viewer/ModelStage';
import { parseModel } from '~/viewer/parseModel';

import { setPreviewControls } from '../../../dev/previewControls';
import { createBuild } from '../../../test/factories';
import { createFailure } from '../../../test/fakeServer';
import { pressControl, setAppState } from '../../../test/interactions';
import { renderRoute } from '../../../test/renderRoute';
import { createBuildServices } from '../../../test/viewer/createBuildServices';
import { createGlContext, layOutCanvas } from '../../../test/viewer/createGlContext';
import { createModel } from '../../../test/viewer/createModel';

jest.mock('~/viewer/ModelStage', () => jest.requireActual('../../../test/viewer/mockModelStage'));
// This environment has no Skia.
jest.mock('~/viewer/parseModel', () => ({ parseModel: jest.fn() }));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  AppState.currentState = 'active';
  parseModel.mockImplementation(async () => createModel());
});

function renderViewer(services = createBuildServices('free')) {
  return renderRoute('Viewer', ViewerScreen, { buildId: 'build-1' }, services);
}

async function submitHeight(text) {
  await pressControl('Dimensions');
  await pressControl('Estimated size · Edit');
  fireEvent.changeText(screen.getByLabelText('Height in centimetres'), text);
  await pressControl('Save size');
}

describe('loading', () => {
  test('shows the progress of the download', async () => {
    const services = createBuildServices('free');
    services.files.cache.downloadFile.mockImplementation(
      (_url, _name, { onProgress }) => new Promise(() => onProgress(0.42))
    );

    await renderViewer(services);

    expect(await screen.findByRole('progressbar', { value: { now: 42 } })).toBeVisible();
  });

  test('loads by itself when the connection returns', async () => {
    const services = createBuildServices('free');
    services.files.cache.downloadFile.mockImplementationOnce(async () => {
      setPreviewControls({ isOnline: false });
      throw new Error('Network Error');
    });
    await renderViewer(services);
    await screen.findByText("You're offline");

    act(() => setPreviewControls({ isOnline: true }));

    expect(await screen.findByRole('button', { name: 'Reset view' })).toBeVisible();
  });

  test('downloads a corrupt file again on retry', async () => {
    parseModel.mockRejectedValueOnce(new Error('Invalid GLB'));
    const { services } = await renderViewer();

    await pressControl('Retry');

    expect(await screen.findByRole('button', { name: 'Reset view' })).toBeVisible();
    expect(services.files.cache.downloadFile).toHaveBeenCalledTimes(2);
  });

  test('keeps the model when a refetch changes only the grant of its URL', async () => {
    const { services, store } = await renderViewer();
    await screen.findByRole('button', { name: 'Reset view' });
    const modelUrl = 'https://api.test/media/build-1.glb?grant=new';
    services.server.stubRoute('GET /builds/build-1', createBuild({ title: 'Renamed', modelUrl }));

    await act(async () => store.dispatch(api.util.invalidateTags(['BuildDetail'])));

    await screen.findByRole('img', { name: '3D model of Renamed' });
    expect(parseModel).toHaveBeenCalledTimes(1);
  });

  test('says that a deleted build was not found', async () => {
    const services = createBuildServices('free');
    services.server.stubRoute('GET /builds/build-1', createFailure(404, 'not_found'));

    await renderViewer(services);

    expect(await screen.findByText('Build not found')).toBeVisible();
  });
});

describe('GL lifecycle', () => {
  test('pauses drawing in the background', async () => {
    await renderViewer();
    const stage = await createGlContext();

    await setAppState('background');

    expect(stage.setPaused).toHaveBeenLastCalledWith(true);
  });

  test('mounts no GLView for a model that loads in the background until the app returns', async () => {
    await setAppState('background');
    await renderViewer();
    await layOutCanvas();
    expect(screen.UNSAFE_queryAllByType(GLView)).toHaveLength(0);

    await setAppState('active');

    expect(screen.UNSAFE_queryAllByType(GLView)).toHaveLength(1);
  });

  test('disposes the stage of each of 20 visits', async () => {
    const { navigation } = await renderViewer();
    const disposeCounts = [];

    for (let visitIndex = 0; visitIndex < 20; visitIndex++) {
      const stage = await createGlContext();
      await pressControl('Close');
      disposeCounts.push(stage.dispose.mock.calls.length);
      await act(async () => navigation.navigate('Viewer', { buildId: 'build-1' }));
    }

    expect(disposeCounts).toEqual(Array(20).fill(1));
  });

  test('draws the same model in the new context when the system recreates it', async () => {
    await renderViewer();
    const firstStage = await createGlContext();

    await createGlContext();

    const [[firstOptions], [secondOptions]] = ModelStage.mock.calls;
    expect(firstStage.dispose).toHaveBeenCalledTimes(1);
    expect(secondOptions.model).toBe(firstOptions.model);
    expect(secondOptions.orbit).toBe(firstOptions.orbit);
  });
});

describe('background', () => {
  test('keeps the custom colour while a swatch is selected', async () => {
    const { store } = await renderViewer();
    await pressControl('Custom colour', 'radio');
    await pressControl('Use this colour');

    await pressControl('Black', 'radio');

    expect(store.getState().preferences).toMatchObject({
      viewerBackgroundColor: '#000000',
      viewerCustomColor: '#8B7BFF',
    });
  });
});

describe('size', () => {
  test('labels each side in centimetres and studs', async () => {
    await renderViewer();

    await pressControl('Dimensions');

    expect(screen.getByLabelText('Width, 12.8 cm, 16 studs')).toBeOnTheScreen();
  });

  test('does not offer another user the correction', async () => {
    await renderViewer(createBuildServices('free', createBuild({ isOwn: false })));

    await pressControl('Dimensions');

    expect(screen.getByText('Estimated size')).toBeVisible();
    expect(screen.queryByRole('button', { name: /Edit/ })).toBeNull();
  });

  test.each(['12,5', '12.5'])('saves %j as a height of 12.5 cm', async (text) => {
    const { services } = await renderViewer();
    services.server.stubRoute('PUT /builds/build-1/size', createBuild());

    await submitHeight(text);

    await screen.findByText('Size updated');
    const [request] = services.server.getRequests('PUT /builds/build-1/size');
    expect(request.body).toEqual({ axis: 'height', centimeters: 12.5 });
  });

  test('keeps the dimensions on screen while the corrected model loads', async () => {
    const { services } = await renderViewer();
    await screen.findByRole('button', { name: 'Dimensions' });
    const resizedBuild = createBuild({
      modelUrl: 'https://api.test/media/build-1-resized.glb',
      dimensions: { widthCm: 8, depthCm: 4, heightCm: 20, isEstimated: false },
    });
    services.server.stubRoute('PUT /builds/build-1/size', resizedBuild);
    services.server.stubRoute('GET /builds/build-1', resizedBuild);
    services.files.cache.downloadFile.mockImplementation(() => new Promise(() => {}));

    await submitHeight('20');

    expect(await screen.findByLabelText('Height, 20 cm, 25 studs')).toBeOnTheScreen();
  });

  test.each([
    ['', 'Enter a number, such as 12.5.'],
    ['0', 'Enter between 0.3 and 500 cm.'],
    ['501', 'Enter between 0.3 and 500 cm.'],
  ])('refuses a height of %j', async (text, expected) => {
    await renderViewer();

    await submitHeight(text);

    expect(await screen.findByText(expected)).toBeVisible();
  });

  test('keeps the typed length when saving fails', async () => {
    const { services } = await renderViewer();
    services.server.stubRoute('PUT /builds/build-1/size', createFailure(500, 'internal_error'));

    await submitHeight('20');

    await screen.findByText('Something went wrong on our side. Try again.');
    expect(screen.getByLabelText('Height in centimetres')).toHaveDisplayValue('20');
  });
});
