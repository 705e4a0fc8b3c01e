import { GLView, type ExpoWebGLRenderingContext } from 'expo-gl';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import { useWindowDimensions } from 'react-native';

import { useServices } from '~/contexts/ServicesContext';
import type { ArFailure, ArSceneProps } from '~/services/ar/ArService';
import { parseModel, type Model } from '~/viewer/parseModel';

import { SimulatedArScene } from './SimulatedArScene';
import { getPreviewControls, subscribeToPreviewControls } from '../previewControls';

type SimulatedSession = { model: Model | null; hasSurface: boolean };

/** Emits the native view's events from the preview controls. */
function useSimulatedSession(props: ArSceneProps): SimulatedSession {
  const { files } = useServices();
  const controls = useSyncExternalStore(subscribeToPreviewControls, getPreviewControls);
  const [model, setModel] = useState<Model | null>(null);
  const [isSearching, setIsSearching] = useState(true);
  const { arFailure, arSearchDurationMs } = controls;
  const state = isSearching ? 'initializing' : controls.arTrackingState;
  const hasSurface = !isSearching && controls.hasArSurface;

  const emitTracking = useEffectEvent(() => props.onTrackingChange({ nativeEvent: { state } }));
  const emitSurface = useEffectEvent(() => props.onSurfaceChange({ nativeEvent: { hasSurface } }));
  const emitFailure = useEffectEvent((nativeEvent: ArFailure) => props.onFailure({ nativeEvent }));
  const receiveModel = useEffectEvent((parsedModel: Model) => {
    setModel(parsedModel);
    props.onModelLoad();
  });

  useEffect(() => emitTracking(), [state]);
  useEffect(() => emitSurface(), [hasSurface]);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsSearching(false), arSearchDurationMs);
    return () => clearTimeout(timeoutId);
  }, [arSearchDurationMs]);

  useEffect(() => {
    if (arFailure !== null && arFailure !== 'photo_failed') {
      emitFailure({ code: arFailure, message: 'The arFailure preview control is set' });
    }
  }, [arFailure]);

  useEffect(() => {
    files
      .readBytes(props.modelUri)
      .then(parseModel)
      .then(receiveModel, (error) => emitFailure({ code: 'model_failed', message: String(error) }));
  }, [files, props.modelUri]);

  return { model, hasSurface };
}

export function FakeArSceneView(props: ArSceneProps): ReactElement {
  const session = useSimulatedSession(props);
  const { width, height } = useWindowDimensions();

  return (
    <SceneCanvas key={`${width}x${height}`} width={width} height={height} {...props} {...session} />
  );
}

type SceneCanvasProps = ArSceneProps & SimulatedSession & { width: number; height: number };

function SceneCanvas({ ref, ...props }: SceneCanvasProps): ReactElement {
  const { model, width, height, isPlaced, hasSurface, modelScale, modelYaw, style } = props;
  const [gl, setGl] = useState<ExpoWebGLRenderingContext | null>(null);
  const sceneRef = useRef<SimulatedArScene>(null);

  useEffect(() => {
    const scene = gl && model && new SimulatedArScene(gl, model, { width, height });
    sceneRef.current = scene;
    return () => scene?.dispose();
  }, [gl, model, width, height]);

  useEffect(() => sceneRef.current?.setState({ isPlaced, hasSurface, modelScale, modelYaw }));

  useImperativeHandle(ref, () => ({
    moveModelBy: async (deltaX, deltaY) => sceneRef.current?.moveModelBy(deltaX, deltaY),
    async capturePhoto() {
      if (!sceneRef.current || getPreviewControls().arFailure === 'photo_failed') {
        throw new Error('The simulated scene has no frame to capture');
      }
      return sceneRef.current.capturePhoto();
    },
  }));

  return <GLView style={style} onContextCreate={setGl} />;
}
