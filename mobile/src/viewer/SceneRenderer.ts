import type { ExpoWebGLRenderingContext } from 'expo-gl';
import { Mesh, Texture, WebGLRenderer, type Camera, type Scene } from 'three';

/** The members of HTMLCanvasElement that WebGLRenderer uses when it is given a context. */
function createCanvasStub(gl: ExpoWebGLRenderingContext): HTMLCanvasElement {
  const stub: Partial<HTMLCanvasElement> = {
    width: gl.drawingBufferWidth,
    height: gl.drawingBufferHeight,
    addEventListener: () => undefined,
    removeEventListener: () => undefined,
  };
  return stub as HTMLCanvasElement;
}

/** Draws one three.js scene into an expo-gl context, over a transparent background. */
export class SceneRenderer {
  private readonly renderer: WebGLRenderer;

  constructor(
    private readonly gl: ExpoWebGLRenderingContext,
    private readonly scene: Scene,
    private readonly camera: Camera
  ) {
    this.renderer = new WebGLRenderer({ canvas: createCanvasStub(gl), context: gl });
    this.renderer.setClearAlpha(0);
  }

  renderFrame(): void {
    this.renderer.render(this.scene, this.camera);
    // A phone presents the frame only after this call.
    this.gl.endFrameEXP();
  }

  /** Frees GPU memory only: the scene's objects can be drawn again in another context. */
  dispose(): void {
    this.scene.traverse((object) => {
      if (object instanceof Mesh) {
        const textures = Object.values(object.material).filter((value) => value instanceof Texture);
        textures.forEach((texture) => texture.dispose());
        object.material.dispose();
        object.geometry.dispose();
      }
    });
    this.renderer.dispose();
  }
}
