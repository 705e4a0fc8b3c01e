import { GLView, type ExpoWebGLRenderingContext } from 'expo-gl';
import {
  CircleGeometry,
  Color,
  Group,
  Mesh,
  MeshBasicMaterial,
  PerspectiveCamera,
  Plane,
  Raycaster,
  Scene,
  Vector2,
  Vector3,
} from 'three';

import { FrameLoop } from '~/viewer/FrameLoop';
import { SceneRenderer } from '~/viewer/SceneRenderer';
import { addSoftLighting } from '~/viewer/lighting';
import type { Model } from '~/viewer/parseModel';

import { createSimulatedRoom } from './simulatedRoom';

const WALL_COLOR = '#B9AEA2';
const TABLE_PLANE = new Plane(new Vector3(0, 1, 0));

export interface SimulatedArState {
  isPlaced: boolean;
  hasSurface: boolean;
  modelScale: number;
  modelYaw: number;
}

/** Has the same size and opacity as the native reticles. */
function createReticle(): Group {
  const createDisc = (diameter: number, opacity: number): Mesh =>
    new Mesh(
      new CircleGeometry(diameter / 2, 48).rotateX(-Math.PI / 2),
      new MeshBasicMaterial({ opacity, transparent: true, depthWrite: false })
    );
  return new Group().add(createDisc(0.12, 0.35), createDisc(0.016, 1));
}

/** The real model on a table, seen from a phone held still in front of it. Lengths are in metres. */
export class SimulatedArScene {
  private readonly placement = new Group();
  private readonly reticle = createReticle();
  private readonly camera: PerspectiveCamera;
  private readonly renderer: SceneRenderer;
  private readonly tableHalfDepth: number;
  private readonly frameLoop = new FrameLoop(() => {
    this.renderer.renderFrame();
    return false;
  });

  constructor(
    private readonly gl: ExpoWebGLRenderingContext,
    model: Model,
    private readonly viewSize: { width: number; height: number }
  ) {
    const distance = Math.max(0.35, 3.8 * model.radius);
    this.tableHalfDepth = distance;
    this.camera = new PerspectiveCamera(
      62,
      viewSize.width / viewSize.height,
      distance / 10,
      distance * 4
    );
    this.camera.position.set(0, 0.62 * distance, 0.85 * distance);
    this.camera.lookAt(0, 0.1 * distance, 0);

    this.placement.add(model.mesh, model.shadow);
    const scene = new Scene().add(createSimulatedRoom(distance), this.placement, this.reticle);
    scene.background = new Color(WALL_COLOR);
    addSoftLighting(scene, this.camera);
    this.renderer = new SceneRenderer(gl, scene, this.camera);
  }

  setState({ isPlaced, hasSurface, modelScale, modelYaw }: SimulatedArState): void {
    this.reticle.visible = hasSurface && !isPlaced;
    this.placement.visible = isPlaced;
    this.placement.scale.setScalar(modelScale);
    this.placement.rotation.y = modelYaw;
    if (!isPlaced) {
      this.placement.position.set(0, 0, 0);
    }
    this.frameLoop.requestFrame();
  }

  moveModelBy(deltaX: number, deltaY: number): void {
    const { width, height } = this.viewSize;
    const base = this.placement.position.clone().project(this.camera);
    const raycaster = new Raycaster();
    raycaster.setFromCamera(
      new Vector2(base.x + (2 * deltaX) / width, base.y - (2 * deltaY) / height),
      this.camera
    );
    const position = raycaster.ray.intersectPlane(TABLE_PLANE, new Vector3());
    if (position && Math.abs(position.z) < this.tableHalfDepth) {
      this.placement.position.copy(position);
      this.frameLoop.requestFrame();
    }
  }

  async capturePhoto(): Promise<string> {
    // A browser clears the drawing buffer once it has presented a frame.
    this.renderer.renderFrame();
    const { uri, localUri } = await GLView.takeSnapshotAsync(this.gl);
    return uri instanceof Blob ? URL.createObjectURL(uri) : localUri;
  }

  dispose(): void {
    this.frameLoop.setPaused(true);
    this.renderer.dispose();
  }
}
