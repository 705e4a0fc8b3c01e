// Data layouts shared with Python: structs.py mirrors each struct as a NumPy dtype.
// Lengths are in metres, angles in radians and colours in linear RGB unless stated otherwise.
#pragma once
#include "vector_math.h"

constexpr float METERS_PER_LDU = 0.0004f;
constexpr int MAX_PROP_COUNT = 12;
constexpr int RECOLOR_COUNT = 8;
constexpr int LIGHT_MAP_WIDTH = 64;
constexpr int LIGHT_MAP_HEIGHT = 32;
constexpr int NO_TEXTURE = -1;
constexpr int INHERITED_COLOR = 0;

enum Finish { PLASTIC, TRANSPARENT, RUBBER, CHROME, PEARL };
enum PropShape { BOX, CYLINDER, HORIZONTAL_CYLINDER, ELLIPSOID };
enum RecolorMode { ORIGINAL_COLORS, RECOLOR_BY_COLOR, RECOLOR_BY_PART };

constexpr int BVH_WIDTH = 4;

struct alignas(16) BvhNode {
  uint32_t lower[3][BVH_WIDTH / 2];  // [axis][slot / 2], two half floats in each word
  uint32_t upper[3][BVH_WIDTH / 2];
  int32_t children[BVH_WIDTH];  // a node index, or a negative value from encode_leaf
};

// A leaf refers to 1 to 4 consecutive primitives.
DEVICE_INLINE int32_t encode_leaf(int32_t first, int32_t count) {
  return ~((first << 2) | (count - 1));
}
DEVICE_INLINE int32_t get_leaf_first(int32_t leaf) { return ~leaf >> 2; }
DEVICE_INLINE int32_t get_leaf_count(int32_t leaf) { return (~leaf & 3) + 1; }

// The side of a triangle, relative to edge1 x edge2, on which the face across a sharp edge lies.
enum CreaseSide { CREASE_BEHIND = 1, CREASE_IN_FRONT = 2 };

constexpr int COLOR_BIT_COUNT = 16;
constexpr int CREASE_BIT_COUNT = 2;
constexpr int NORMAL_BIT_COUNT = 20;

struct alignas(16) Triangle {
  Vec3 vertex, edge1, edge2;  // part space, LDraw units (LDU)
  uint32_t attributes;        // palette index, then the CreaseSide opposite each corner
  uint64_t normals;           // one octahedral normal per corner
};

struct alignas(16) Instance {
  Vec4 world_to_part[3];  // rows of an affine transform
  int32_t root_node, color_index, is_transparent, padding;
};

struct Texture {
  int32_t offset, width, height, is_tileable;
};

// An analytic solid that is not part of the build: table, floor, wall, mat or distractor.
struct Prop {
  Vec3 center, half_size;
  float yaw_cosine, yaw_sine;
  int32_t shape;                  // PropShape
  float hole_radius, hole_floor;  // cylinders only, in units of half_size
  int32_t texture;                // index or NO_TEXTURE
  float texture_frequency;        // repeats per metre
  Vec2 texture_offset;
  Vec3 color;  // multiplies the texture
  float roughness, specular;
};

// All parameters of one image.
struct View {
  // Camera
  Vec3 position, right, down, forward;
  float focal_length;  // pixels
  float aperture_radius, focus_distance;
  uint32_t sample_seed;

  // Build
  int32_t root_node;
  uint32_t material_seed;
  float roughness, color_variation, bevel_width;
  int32_t recolor_mode;  // RecolorMode
  Vec3 recolors[RECOLOR_COUNT];

  // Lights
  Vec3 key_direction, key_irradiance;
  float key_angular_radius;
  int32_t environment;  // texture index
  float environment_yaw, highlight_gain;
  Vec3 environment_gain;

  // Background
  int32_t backdrop;  // texture index; NO_TEXTURE shows the environment
  float background_gain, backdrop_scale;
  Vec2 backdrop_offset;

  int32_t prop_count;
  Prop props[MAX_PROP_COUNT];
};

// The geometry and textures that all views share.
struct SceneData {
  const BvhNode* nodes;
  const Triangle* triangles;
  const Instance* instances;           // shrunk to leave seams between parts
  const Instance* seamless_instances;  // nominal size, for ground truth
  const Vec4* palette;                 // w: Finish
  const Texture* textures;             // environments come first
  const uint32_t* texels;              // sRGB, RGBA8
  const Vec4* light_maps;              // blurred HDR version of each environment
};

// Path tracer output, each buffer [view_count, height, width].
// Radiance = illumination * albedo + direct; only illumination is denoised.
struct Framebuffer {
  Vec4* illumination;  // w: variance of the mean luminance
  Vec4* albedo;        // w: fraction of the pixel that the build covers
  Vec4* direct;        // background and key-light highlights
  Vec4* guide;         // mean shading normal; w: mean hit distance
  Vec4* truth;         // normal of the build at the pixel centre; w: camera z
  int32_t view_count, width, height, samples_per_pixel;
};

struct Basis {
  Vec3 right, down, forward;
};

// A voxel cube and the orthographic depth maps that carve it.
struct CarvingGrid {
  const Basis* bases;      // [direction_count]
  float* depth_maps;       // [direction_count, map_size, map_size]
  uint8_t* carved;         // [resolution, resolution, resolution], 1 for a solid voxel
  uint8_t* occupancy;      // `carved` plus features thinner than a voxel
  Vec3 center, half_size;  // bounding box of the build
  float voxel_size, texel_size;
  int32_t root_node, resolution, map_size, direction_count;
};
