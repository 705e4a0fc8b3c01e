import {
  Box3,
  Mesh,
  MeshLambertMaterial,
  MeshStandardMaterial,
  Vector3,
  type BufferGeometry,
} from 'three';
import {
  GLTFLoader,
  type GLTFLoaderPlugin,
  type GLTFParser,
} from 'three/examples/jsm/loaders/GLTFLoader.js';

import { createContactShadow } from './contactShadow';
import { decodeTexture } from './decodeTexture';

/** Lengths are in metres. The mesh is centred on the y axis and stands on y = 0. */
export interface Model {
  mesh: Mesh<BufferGeometry, MeshLambertMaterial>;
  shadow: Mesh;
  size: Vector3;
  /** Greatest distance of a vertex from the centre of the bounding box. */
  radius: number;
  /** Greatest distance of a vertex from the y axis. */
  footprintRadius: number;
}

/** Without this plugin GLTFLoader drops every embedded texture on a phone and raises no error. */
function createTexturePlugin(parser: GLTFParser): GLTFLoaderPlugin {
  return {
    name: 'skia_textures',
    async loadTexture(textureIndex) {
      const image = parser.json.images[parser.json.textures[textureIndex].source];
      return decodeTexture(await parser.getDependency('bufferView', image.bufferView));
    },
  };
}

function measureRadii(
  geometry: BufferGeometry,
  centerY: number
): Pick<Model, 'radius' | 'footprintRadius'> {
  const positions = geometry.getAttribute('position');
  let squaredRadius = 0;
  let squaredFootprintRadius = 0;
  for (let index = 0; index < positions.count; index++) {
    const squaredOffset = positions.getX(index) ** 2 + positions.getZ(index) ** 2;
    squaredFootprintRadius = Math.max(squaredFootprintRadius, squaredOffset);
    squaredRadius = Math.max(squaredRadius, squaredOffset + (positions.getY(index) - centerY) ** 2);
  }
  return { radius: Math.sqrt(squaredRadius), footprintRadius: Math.sqrt(squaredFootprintRadius) };
}

/** Parses a GLB as the server writes it: one untransformed, uncompressed mesh with embedded images. */
export async function parseModel(glbBytes: Uint8Array): Promise<Model> {
  const loader = new GLTFLoader().register(createTexturePlugin);
  // The copy starts at offset 0 of its buffer, which GLTFLoader requires.
  const { scene } = await loader.parseAsync(new Uint8Array(glbBytes).buffer, '');
  const source = scene.getObjectByProperty('isMesh', true);
  if (!(source instanceof Mesh) || !(source.material instanceof MeshStandardMaterial)) {
    throw new Error('The GLB contains no mesh with a metallic-roughness material');
  }

  const geometry: BufferGeometry = source.geometry;
  const { color, map, normalMap, normalScale, side } = source.material;
  // The texture already holds the photos' highlights, so the material adds no specular term.
  const mesh = new Mesh(
    geometry,
    new MeshLambertMaterial({ color, map, normalMap, normalScale, side })
  );

  const bounds = new Box3().setFromObject(mesh);
  const size = bounds.getSize(new Vector3());
  return {
    mesh,
    shadow: createContactShadow(geometry, size),
    size,
    ...measureRadii(geometry, size.y / 2),
  };
}
