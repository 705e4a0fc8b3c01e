import { Color, DirectionalLight, HemisphereLight, type Camera, type Scene } from 'three';

// Fractions of the texture's colour. The server's thumbnails use the same values.
const SKY_BRIGHTNESS = 0.85;
const GROUND_BRIGHTNESS = 0.55;
const KEY_BRIGHTNESS = 0.35;

/**
 * Adds `camera` and soft lights to `scene`. The texture already holds the photos' lighting, so the
 * lights sum to about 1 on a surface that faces the camera and only hint at the shape.
 */
export function addSoftLighting(scene: Scene, camera: Camera): void {
  // three divides diffuse irradiance by pi.
  const ambientLight = new HemisphereLight(
    new Color().setScalar(SKY_BRIGHTNESS),
    new Color().setScalar(GROUND_BRIGHTNESS),
    Math.PI
  );
  const keyLight = new DirectionalLight(new Color().setScalar(KEY_BRIGHTNESS), Math.PI);
  keyLight.position.set(-0.4, 0.6, 0.7);
  camera.add(keyLight, keyLight.target);
  scene.add(ambientLight, camera);
}
