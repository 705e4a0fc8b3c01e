import { type Accessor, Document, type GLTF, NodeIO, type Texture } from '@gltf-transform/core';

import { type EncodedModel, MATERIAL_ROUGHNESS } from './encodedModel.js';

const MAX_UINT16 = 0xffff;

type AccessorArray = Float32Array | Uint16Array | Uint32Array;

/** glTF reserves the largest value of the index type for primitive restart. */
function narrowIndices(indices: Uint32Array, vertexCount: number): Uint16Array | Uint32Array {
  return vertexCount <= MAX_UINT16 ? new Uint16Array(indices) : indices;
}

/** Writes one node with one primitive. UVs are normalised 16-bit integers, as core glTF allows. */
export async function writeGlb(model: EncodedModel): Promise<Buffer> {
  const document = new Document();
  const buffer = document.createBuffer();
  const createAccessor = (type: GLTF.AccessorType, array: AccessorArray): Accessor =>
    document.createAccessor().setType(type).setArray(array.slice()).setBuffer(buffer);
  const createTexture = (name: string, image: Uint8Array): Texture =>
    document.createTexture(name).setMimeType('image/jpeg').setImage(image);

  const material = document
    .createMaterial('Bricks')
    .setBaseColorTexture(createTexture('baseColor', model.baseColor))
    .setMetallicFactor(0)
    .setRoughnessFactor(MATERIAL_ROUGHNESS);
  const uvs = new Uint16Array(model.uvs.map((value) => Math.round(value * MAX_UINT16)));
  const primitive = document
    .createPrimitive()
    .setMaterial(material)
    .setIndices(createAccessor('SCALAR', narrowIndices(model.indices, model.positions.length / 3)))
    .setAttribute('POSITION', createAccessor('VEC3', model.positions))
    .setAttribute('NORMAL', createAccessor('VEC3', model.normals))
    .setAttribute('TEXCOORD_0', createAccessor('VEC2', uvs).setNormalized(true));
  if (model.normalMap) {
    material.setNormalTexture(createTexture('normal', model.normalMap.image));
    primitive.setAttribute('TANGENT', createAccessor('VEC4', model.normalMap.tangents));
  }

  const mesh = document.createMesh('Build').addPrimitive(primitive);
  const scene = document.createScene().addChild(document.createNode('Build').setMesh(mesh));
  document.getRoot().setDefaultScene(scene).getAsset().generator = 'Brickorbit';
  return Buffer.from(await new NodeIO().writeBinary(document));
}

function requirePart<Part>(part: Part | null | undefined, name: string): Part {
  if (!part) {
    throw new Error(`glb has no ${name}: expected a file from writeGlb`);
  }
  return part;
}

/** The inverse of `writeGlb`. It does not read arbitrary GLB files. */
export async function readGlb(glb: Uint8Array): Promise<EncodedModel> {
  const root = (await new NodeIO().readBinary(glb)).getRoot();
  const primitive = requirePart(root.listMeshes().at(0)?.listPrimitives().at(0), 'primitive');
  const material = requirePart(primitive.getMaterial(), 'material');
  const readAttribute = (semantic: string): Float32Array =>
    new Float32Array(requirePart(primitive.getAttribute(semantic)?.getArray(), semantic));
  const normalImage = material.getNormalTexture()?.getImage();
  return {
    positions: readAttribute('POSITION'),
    indices: new Uint32Array(requirePart(primitive.getIndices()?.getArray(), 'indices')),
    normals: readAttribute('NORMAL'),
    uvs: readAttribute('TEXCOORD_0').map((value) => value / MAX_UINT16),
    baseColor: requirePart(material.getBaseColorTexture()?.getImage(), 'base colour texture'),
    normalMap: normalImage ? { image: normalImage, tangents: readAttribute('TANGENT') } : null,
  };
}
