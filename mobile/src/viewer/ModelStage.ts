import type { ExpoWebGLRenderingContext } from 'expo-gl';
import { Group, Scene, type PerspectiveCamera } from 'three';

import {
  DimensionGuides,
  getGuideSegments,
  type DimensionAxis,
  type Segment,
} from './DimensionGuides';
import { FrameLoop } from './FrameLoop';
import type { OrbitController } from './OrbitController';
import { SceneRenderer } from './SceneRenderer';
import { addSoftLighting } from './lighting';
import {
  applyPose,
  createOrbitCamera,
  getFitScale,
  getViewCenter,
  type CanvasPoint,
  type Viewport,
} from './orbitCamera';
import type { Model } from './parseModel';

const GUIDE_THICKNESS_POINTS = 1.5;

export type GuideMidpoints = Record<DimensionAxis, CanvasPoint>;

interface ModelStageOptions {
  gl: ExpoWebGLRenderingContext;
  model: Model;
  viewport: Viewport;
  orbit: OrbitController;
  onFirstFrame: () => void;
  /** Called with every frame that shows the dimension guides. */
  onGuidesMove: (midpoints: GuideMidpoints) => void;
  onError: (error: unknown) => void;
}

/** Draws a model with its shadow and guides in one GL context, only while something changes. */
export class ModelStage {
  /** Maps metres to model radii and moves the model's centre to the origin. */
  private readonly root = new Group();
  private readonly scene = new Scene().add(this.root);
  private readonly guides = new DimensionGuides();
  private readonly frameLoop = new FrameLoop((elapsedSeconds) => this.drawFrame(elapsedSeconds));
  private readonly camera: PerspectiveCamera;
  private readonly unsubscribe: () => void;
  /** Created by the first frame, because a paused stage must issue no GL command. */
  private renderer: SceneRenderer | null = null;
  private hasDrawn = false;

  constructor(private readonly options: ModelStageOptions) {
    const { model, viewport, orbit } = options;
    this.root.add(model.mesh, model.shadow, this.guides);
    this.root.scale.setScalar(1 / model.radius);
    this.root.position.y = -model.size.y / 2 / model.radius;

    orbit.fitScale = getFitScale(viewport, model.footprintRadius / model.radius);
    orbit.viewCenter = getViewCenter(viewport);
    this.camera = createOrbitCamera(viewport, orbit.fitScale);
    addSoftLighting(this.scene, this.camera);

    this.unsubscribe = orbit.subscribe(() => this.requestFrame());
    this.requestFrame();
  }

  requestFrame(): void {
    this.frameLoop.requestFrame();
  }

  /** While an iOS app is inactive, a GL query blocks the JavaScript thread. */
  setPaused(isPaused: boolean): void {
    this.frameLoop.setPaused(isPaused);
  }

  /** Null hides the dimension guides. */
  setGuideColor(color: string | null): void {
    this.guides.setColor(color);
    this.requestFrame();
  }

  dispose(): void {
    this.unsubscribe();
    this.frameLoop.setPaused(true);
    this.renderer?.dispose();
  }

  private drawFrame(elapsedSeconds: number): boolean {
    const { gl, orbit, onFirstFrame, onError } = this.options;
    const isMoving = orbit.advanceTime(elapsedSeconds);
    applyPose(this.camera, orbit.pose);
    if (this.guides.visible) {
      this.updateGuides();
    }
    try {
      this.renderer ??= new SceneRenderer(gl, this.scene, this.camera);
      this.renderer.renderFrame();
    } catch (error) {
      onError(error);
      return false;
    }
    if (!this.hasDrawn) {
      this.hasDrawn = true;
      onFirstFrame();
    }
    return isMoving;
  }

  private updateGuides(): void {
    const { model, orbit, onGuidesMove } = this.options;
    const segments = getGuideSegments(model.size, orbit.pose.azimuth);
    const metersPerPoint = model.radius / (orbit.fitScale * orbit.pose.zoom);
    this.guides.setSegments(segments, GUIDE_THICKNESS_POINTS * metersPerPoint);
    onGuidesMove({
      width: this.projectMidpoint(segments.width),
      depth: this.projectMidpoint(segments.depth),
      height: this.projectMidpoint(segments.height),
    });
  }

  private projectMidpoint({ start, end }: Segment): CanvasPoint {
    const { width, height } = this.options.viewport;
    const point = this.root.localToWorld(start.clone().lerp(end, 0.5)).project(this.camera);
    return { x: ((1 + point.x) * width) / 2, y: ((1 - point.y) * height) / 2 };
  }
}
