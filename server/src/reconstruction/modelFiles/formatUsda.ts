import { type EncodedModel, MATERIAL_ROUGHNESS } from './encodedModel.js';

export const BASE_COLOR_PATH = 'textures/baseColor.jpg';
export const NORMAL_MAP_PATH = 'textures/normal.jpg';

const MATERIAL_PATH = '/Build/Bricks';
const POSITION_DECIMALS = 6;
const NORMAL_DECIMALS = 3;
const UV_DECIMALS = 5;

function formatTuples(values: Float32Array, tupleSize: number, decimalCount: number): string {
  const factor = 10 ** decimalCount;
  const tuples: string[] = [];
  for (let start = 0; start < values.length; start += tupleSize) {
    let tuple = '';
    for (let offset = 0; offset < tupleSize; offset++) {
      tuple += `${offset === 0 ? '(' : ','}${Math.round(values[start + offset] * factor) / factor}`;
    }
    tuples.push(`${tuple})`);
  }
  return tuples.join(',');
}

const NORMAL_INPUT = `normal3f inputs:normal.connect = <${MATERIAL_PATH}/Normal.outputs:rgb>`;

const NORMAL_SHADER = `def Shader "Normal"
        {
            uniform token info:id = "UsdUVTexture"
            asset inputs:file = @${NORMAL_MAP_PATH}@
            token inputs:sourceColorSpace = "raw"
            float4 inputs:scale = (2, 2, 2, 1)
            float4 inputs:bias = (-1, -1, -1, 0)
            float2 inputs:st.connect = <${MATERIAL_PATH}/Coordinates.outputs:result>
            float3 outputs:rgb
        }`;

function formatMaterial(hasNormalMap: boolean): string {
  return `def Material "Bricks"
    {
        token outputs:surface.connect = <${MATERIAL_PATH}/Surface.outputs:surface>
        def Shader "Surface"
        {
            uniform token info:id = "UsdPreviewSurface"
            color3f inputs:diffuseColor.connect = <${MATERIAL_PATH}/BaseColor.outputs:rgb>
            ${hasNormalMap ? NORMAL_INPUT : ''}
            float inputs:metallic = 0
            float inputs:roughness = ${MATERIAL_ROUGHNESS}
            token outputs:surface
        }
        def Shader "Coordinates"
        {
            uniform token info:id = "UsdPrimvarReader_float2"
            string inputs:varname = "st"
            float2 outputs:result
        }
        def Shader "BaseColor"
        {
            uniform token info:id = "UsdUVTexture"
            asset inputs:file = @${BASE_COLOR_PATH}@
            token inputs:sourceColorSpace = "sRGB"
            float2 inputs:st.connect = <${MATERIAL_PATH}/Coordinates.outputs:result>
            float3 outputs:rgb
        }
        ${hasNormalMap ? NORMAL_SHADER : ''}
    }`;
}

/** Returns the model as a USD text layer in metres that refers to its textures by path. */
export function formatUsda(model: EncodedModel): string {
  // The texture origin is the bottom left corner in USD and the top left corner in glTF.
  const flippedUvs = model.uvs.map((value, index) => (index % 2 === 0 ? value : 1 - value));
  return `#usda 1.0
(
    defaultPrim = "Build"
    metersPerUnit = 1
    upAxis = "Y"
)

def Xform "Build" (kind = "component")
{
    def Mesh "Mesh" (prepend apiSchemas = ["MaterialBindingAPI"])
    {
        uniform token subdivisionScheme = "none"
        rel material:binding = <${MATERIAL_PATH}>
        int[] faceVertexCounts = [${new Uint8Array(model.indices.length / 3).fill(3).join(',')}]
        int[] faceVertexIndices = [${model.indices.join(',')}]
        point3f[] points = [${formatTuples(model.positions, 3, POSITION_DECIMALS)}]
        normal3f[] normals = [${formatTuples(model.normals, 3, NORMAL_DECIMALS)}] (interpolation = "vertex")
        texCoord2f[] primvars:st = [${formatTuples(flippedUvs, 2, UV_DECIMALS)}] (interpolation = "vertex")
    }

    ${formatMaterial(model.normalMap !== null)}
}
`;
}
