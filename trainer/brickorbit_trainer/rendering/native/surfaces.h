// Normals and materials at a hit on a brick or a prop.
#pragma once
#include "build_intersection.h"
#include "prop_intersection.h"
#include "sampling.h"
#include "textures.h"

constexpr float MAX_BRICK_ALBEDO = 0.98f;
constexpr float MAX_PROP_ALBEDO = 0.92f;
constexpr float ASSEMBLY_TILT = 0.012f;  // radians; assembled parts are never exactly coplanar

struct Material {
  Vec3 color;
  float roughness;  // GGX alpha
  float specular;   // scales the Fresnel term
  float metalness;
  bool is_transparent;
};

// Unit vectors in world space, on the side of the incoming ray.
struct Normals {
  Vec3 geometric, shading;
};

struct Surface {
  Vec3 position;
  Normals normals;
  Material material;
};

// The inverse of encode_normal in triangle_attributes.h. Bits above the lowest 20 are ignored.
DEVICE_INLINE Vec3 decode_normal(uint32_t bits) {
  float x = (bits & 1023) * (1.0f / 511) - 1;
  float y = ((bits >> 10) & 1023) * (1.0f / 511) - 1;
  float z = 1 - fabsf(x) - fabsf(y);
  float fold = maximum(-z, 0);
  return normalize({x - copysignf(fold, x), y - copysignf(fold, y), z});
}

DEVICE_INLINE Vec3 transform_normal_to_world(const Instance& instance, Vec3 normal) {
  const Vec4* rows = instance.world_to_part;
  return normalize(rows[0].xyz * normal.x + rows[1].xyz * normal.y + rows[2].xyz * normal.z);
}

DEVICE_INLINE int get_crease_side(const Triangle& triangle, int opposite_corner) {
  return (triangle.attributes >> (COLOR_BIT_COUNT + CREASE_BIT_COUNT * opposite_corner)) & 3;
}

// Within `bevel_width` metres of a convex crease the shading normal tilts outwards, as on a
// moulded edge. `direction` is that of the incoming ray.
DEVICE_INLINE Normals get_brick_normals(const Triangle& triangle, const Instance& instance,
                                        const BuildHit& hit, Vec3 direction, float bevel_width) {
  Vec3 area_normal = cross(triangle.edge1, triangle.edge2);
  Vec3 face_normal = normalize(area_normal);
  bool is_front_face = dot(face_normal, transform_vector(instance.world_to_part, direction)) < 0;
  float sign = is_front_face ? 1 : -1;
  int convex_side = is_front_face ? CREASE_BEHIND : CREASE_IN_FRONT;
  const float weights[3] = {1 - hit.u - hit.v, hit.u, hit.v};
  const Vec3 opposite_edges[3] = {triangle.edge2 - triangle.edge1, -triangle.edge2, triangle.edge1};

  Vec3 normal = splat(0);
  UNROLL
  for (int corner = 0; corner < 3; corner++) {
    Vec3 corner_normal = decode_normal(uint32_t(triangle.normals >> (NORMAL_BIT_COUNT * corner)));
    normal += corner_normal * (weights[corner] * sign);
    Vec3 edge = opposite_edges[corner];
    float edge_distance =
        maximum(weights[corner], 0) * length(area_normal) / length(edge) * METERS_PER_LDU;
    if (get_crease_side(triangle, corner) == convex_side && edge_distance < bevel_width) {
      normal += normalize(cross(edge, face_normal)) * (1 - edge_distance / bevel_width);
    }
  }
  return {transform_normal_to_world(instance, face_normal * sign),
          transform_normal_to_world(instance, normal)};
}

DEVICE_INLINE Material create_brick_material(Vec3 color, int finish, float plastic_roughness) {
  Material material{color, plastic_roughness, /*specular=*/1, /*metalness=*/0,
                    finish == TRANSPARENT};
  if (finish == RUBBER) {
    material.roughness = 0.45f;
    material.specular = 0.55f;
  } else if (finish == CHROME) {
    material.roughness = 0.05f;
    material.metalness = 0.95f;
  } else if (finish == PEARL) {
    material.roughness = 0.22f;
    material.metalness = 0.5f;
  }
  return material;
}

// Applies the view's recolouring, and a small random tint per part and per palette entry.
DEVICE_INLINE Material get_brick_material(const SceneData& scene, const View& view,
                                          const Triangle& triangle, const Instance& instance,
                                          uint32_t part_seed) {
  uint32_t triangle_color = triangle.attributes & ((1u << COLOR_BIT_COUNT) - 1);
  bool is_printed = triangle_color != INHERITED_COLOR;
  uint32_t color_index = is_printed ? triangle_color : instance.color_index;
  uint32_t color_seed = hash_integer(~view.material_seed + color_index);
  Vec4 palette_entry = load_aligned(scene.palette + color_index);
  Vec3 color = palette_entry.xyz;
  int finish = int(palette_entry.w);
  if (view.recolor_mode != ORIGINAL_COLORS && finish == PLASTIC && !is_printed) {
    uint32_t seed = view.recolor_mode == RECOLOR_BY_PART ? part_seed : color_seed;
    color = view.recolors[seed % RECOLOR_COUNT];
  }
  Vec3 variation = hash_to_vector(part_seed);
  Vec3 tint =
      splat(variation.x) + hash_to_vector(part_seed + 1) * 0.3f + hash_to_vector(color_seed);
  color = minimum(color * (splat(1) + tint * view.color_variation), splat(MAX_BRICK_ALBEDO));
  return create_brick_material(color, finish, view.roughness * (1 + 0.3f * variation.y));
}

DEVICE_INLINE Surface get_brick_surface(const SceneData& scene, const View& view, Ray ray,
                                        const BuildHit& hit) {
  const Triangle& triangle = load_aligned(scene.triangles + hit.triangle_index);
  const Instance& instance = load_aligned(scene.instances + hit.instance_index);
  uint32_t part_seed = hash_integer(view.material_seed + hit.instance_index);
  Normals normals = get_brick_normals(triangle, instance, hit, ray.direction, view.bevel_width);
  normals.shading = normalize(normals.shading + hash_to_vector(part_seed + 2) * ASSEMBLY_TILT);
  return {get_ray_point(ray, hit.distance), normals,
          get_brick_material(scene, view, triangle, instance, part_seed)};
}

// Returns box-mapped surface coordinates in metres. `normal` is from get_prop_normal.
DEVICE_INLINE Vec2 get_prop_coordinates(const Prop& prop, Vec3 position, Vec3 normal) {
  Vec3 point = rotate_yaw(position - prop.center, prop.yaw_cosine, -prop.yaw_sine);
  if (fabsf(normal.y) > 0.95f || prop.shape == ELLIPSOID) return {point.x, point.z};
  return {fabsf(normal.x) > fabsf(normal.z) ? point.z : point.x, -point.y};
}

DEVICE_INLINE Material get_prop_material(const SceneData& scene, const Prop& prop, Vec2 point) {
  float fine_noise = evaluate_noise(point.x * 1100, point.y * 1700);
  float coarse_noise = evaluate_noise(point.x * 23, point.y * 23);
  Vec3 color = prop.color * (1 + 0.04f * fine_noise + 0.025f * coarse_noise);
  if (prop.texture != NO_TEXTURE) {
    Vec2 uv{point.x * prop.texture_frequency + prop.texture_offset.x,
            point.y * prop.texture_frequency + prop.texture_offset.y};
    color = color * sample_texture(scene, prop.texture, uv);
  }
  color = minimum(color, splat(MAX_PROP_ALBEDO));
  return {color, prop.roughness, prop.specular, /*metalness=*/0, /*is_transparent=*/false};
}

DEVICE_INLINE Surface get_prop_surface(const SceneData& scene, const View& view, Ray ray,
                                       PropHit hit) {
  const Prop& prop = view.props[hit.prop_index];
  Vec3 position = get_ray_point(ray, hit.distance);
  Vec3 local_normal = get_prop_normal(prop, position);
  Vec3 normal = rotate_yaw(local_normal, prop.yaw_cosine, prop.yaw_sine);
  Vec2 coordinates = get_prop_coordinates(prop, position, local_normal);
  return {position, {normal, normal}, get_prop_material(scene, prop, coordinates)};
}
