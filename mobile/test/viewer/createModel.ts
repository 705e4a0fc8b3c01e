import { BoxGeometry, DataTexture, Mesh, MeshLambertMaterial, Vector3 } from 'three';

import { createContactShadow } from '~/viewer/contactShadow';
import type { Model } from '~/viewer/parseModel';

/** A parsed box of 20 x 10 x 4 cm. */
export function createModel(): Model {
  const size = new Vector3(0.2, 0.1, 0.04);
  const geometry = new BoxGeometry(...size).translate(0, size.y / 2, 0);
  return {
    mesh: new Mesh(geometry, new MeshLambertMaterial({ map: new DataTexture() })),
    shadow: createContactShadow(geometry, size),
    size,
    radius: size.length() / 2,
    footprintRadius: Math.hypot(size.x, size.z) / 2,
  };
}
