// Ray intersection with a build. The BVH has two levels: the leaves of a build's tree are part
// instances, and the leaves of a part's tree are triangles in part space.
#pragma once
#include "types.h"

constexpr int32_t NO_HIT = -1;

struct BuildHit {
  float distance;
  float u, v;                              // barycentric weights of corners 1 and 2
  int32_t triangle_index, instance_index;  // NO_HIT for a miss
};

enum class HitQuery { CLOSEST, ANY };

// Stack markers, below every encoded leaf.
constexpr int32_t STACK_BOTTOM = INT32_MIN;
constexpr int32_t INSTANCE_EXIT = INT32_MIN + 1;  // returns the ray from part space to world space
constexpr int STACK_CAPACITY = 64;

constexpr uint32_t MISS_KEY = 0xffffffffu;
constexpr float BARYCENTRIC_TOLERANCE = 1e-4f;  // closes cracks between adjacent triangles

DEVICE_INLINE float invert_nonzero(float value) {
  return 1 / (fabsf(value) > 1e-12f ? value : 1e-12f);
}

DEVICE_INLINE Vec3 transform_vector(const Vec4* rows, Vec3 vector) {
  return {dot(rows[0].xyz, vector), dot(rows[1].xyz, vector), dot(rows[2].xyz, vector)};
}

// The direction is not normalised, so distances along the ray stay in metres.
DEVICE_INLINE Ray transform_ray(const Vec4* rows, Ray ray) {
  Vec3 translation{rows[0].w, rows[1].w, rows[2].w};
  return {transform_vector(rows, ray.origin) + translation, transform_vector(rows, ray.direction)};
}

DEVICE_INLINE void sort_pair(uint32_t& first, uint32_t& second) {
  uint32_t smaller = first < second ? first : second;
  second = first < second ? second : first;
  first = smaller;
}

DEVICE_INLINE void sort_keys(uint32_t* keys) {
  sort_pair(keys[0], keys[1]);
  sort_pair(keys[2], keys[3]);
  sort_pair(keys[0], keys[2]);
  sort_pair(keys[1], keys[3]);
  sort_pair(keys[1], keys[2]);
}

// A ray prepared for slab tests: it meets the plane at coordinate c at distance c * scale - offset.
struct SlabRay {
  Vec3 scale, offset;
};

DEVICE_INLINE SlabRay create_slab_ray(Ray ray) {
  Vec3 scale{invert_nonzero(ray.direction.x), invert_nonzero(ray.direction.y),
             invert_nonzero(ray.direction.z)};
  return {scale, ray.origin * scale};
}

// Writes one key per child of `node`, nearest first. A key is MISS_KEY, or the bits of the entry
// distance with the child's slot in the lowest 2 bits; non-negative floats sort like integers.
DEVICE_INLINE void intersect_children(const BvhNode& node, SlabRay ray, float max_distance,
                                      uint32_t* keys) {
  float entries[BVH_WIDTH] = {0, 0, 0, 0};
  float exits[BVH_WIDTH] = {max_distance, max_distance, max_distance, max_distance};
  UNROLL
  for (int axis = 0; axis < 3; axis++) {
    float scale = get_component(ray.scale, axis);
    float offset = get_component(ray.offset, axis);
    UNROLL
    for (int slot = 0; slot < BVH_WIDTH; slot++) {
      uint32_t lower = node.lower[axis][slot / 2];
      uint32_t upper = node.upper[axis][slot / 2];
      int shift = 16 * (slot % 2);
      float near_plane = decode_half(uint16_t((scale < 0 ? upper : lower) >> shift));
      float far_plane = decode_half(uint16_t((scale < 0 ? lower : upper) >> shift));
      entries[slot] = maximum(near_plane * scale - offset, entries[slot]);
      exits[slot] = minimum(far_plane * scale - offset, exits[slot]);
    }
  }
  UNROLL
  for (int slot = 0; slot < BVH_WIDTH; slot++) {
    bool is_hit = entries[slot] <= exits[slot];
    keys[slot] = is_hit ? (get_float_bits(entries[slot]) & ~3u) | slot : MISS_KEY;
  }
  sort_keys(keys);
}

DEVICE_INLINE int32_t select_value(bool condition, int32_t if_true, int32_t if_false) {
  return condition ? if_true : if_false;
}

// Equals node.children[key & 3], but a dynamic index would move the node out of GPU registers.
DEVICE_INLINE int32_t get_child(const BvhNode& node, uint32_t key) {
  int32_t even = select_value(key & 2, node.children[2], node.children[0]);
  int32_t odd = select_value(key & 2, node.children[3], node.children[1]);
  return select_value(key & 1, odd, even);
}

// Follows the nearest children from `current` and pushes the others. Returns a leaf or a marker.
DEVICE_INLINE int32_t find_next_leaf(const BvhNode* nodes, int32_t current, Ray ray,
                                     float max_distance, int32_t* stack, int& stack_size) {
  SlabRay slab_ray = create_slab_ray(ray);
  while (current >= 0) {
    const BvhNode& node = load_aligned(nodes + current);
    uint32_t keys[BVH_WIDTH];
    intersect_children(node, slab_ray, max_distance, keys);
    UNROLL
    for (int rank = BVH_WIDTH - 1; rank > 0; rank--) {
      // The last stack entry is reserved for INSTANCE_EXIT.
      if (keys[rank] != MISS_KEY && stack_size < STACK_CAPACITY - 1) {
        stack[stack_size++] = get_child(node, keys[rank]);
      }
    }
    current = keys[0] != MISS_KEY ? get_child(node, keys[0]) : stack[--stack_size];
  }
  return current;
}

// Updates `hit` with the nearest triangle of `leaf` that is closer (Moeller-Trumbore test).
DEVICE_INLINE void intersect_triangles(const Triangle* triangles, int32_t leaf,
                                       int32_t instance_index, Ray ray, BuildHit& hit) {
  int32_t end = get_leaf_first(leaf) + get_leaf_count(leaf);
  for (int32_t index = get_leaf_first(leaf); index < end; index++) {
    const Triangle& triangle = load_aligned(triangles + index);
    Vec3 offset = ray.origin - triangle.vertex;
    Vec3 direction_cross_edge = cross(ray.direction, triangle.edge2);
    Vec3 offset_cross_edge = cross(offset, triangle.edge1);
    float inverse_determinant = 1 / dot(triangle.edge1, direction_cross_edge);
    float u = dot(offset, direction_cross_edge) * inverse_determinant;
    float v = dot(ray.direction, offset_cross_edge) * inverse_determinant;
    float distance = dot(triangle.edge2, offset_cross_edge) * inverse_determinant;
    bool is_inside = u >= -BARYCENTRIC_TOLERANCE && v >= -BARYCENTRIC_TOLERANCE &&
                     u + v <= 1 + BARYCENTRIC_TOLERANCE;
    if (is_inside && distance > 0 && distance < hit.distance) {
      hit = {distance, u, v, index, instance_index};
    }
  }
}

// Traverses both BVH levels in one loop, which limits divergence between the threads of a warp.
template <HitQuery QUERY>
DEVICE_INLINE BuildHit intersect_build(const SceneData& scene, const Instance* instances,
                                       int32_t root_node, Ray world_ray,
                                       float max_distance = FAR_DISTANCE,
                                       bool skip_transparent = false) {
  BuildHit hit{max_distance, 0, 0, NO_HIT, NO_HIT};
  int32_t stack[STACK_CAPACITY];
  int stack_size = 0;
  stack[stack_size++] = STACK_BOTTOM;
  Ray ray = world_ray;
  int32_t instance_index = NO_HIT;
  int32_t current = root_node;

  while (current != STACK_BOTTOM) {
    current = find_next_leaf(scene.nodes, current, ray, hit.distance, stack, stack_size);
    bool is_leaf = current > INSTANCE_EXIT;
    if (is_leaf && instance_index != NO_HIT) {
      intersect_triangles(scene.triangles, current, instance_index, ray, hit);
      if (QUERY == HitQuery::ANY && hit.triangle_index != NO_HIT) break;
      current = stack[--stack_size];
    } else if (is_leaf) {
      instance_index = get_leaf_first(current);
      const Instance& instance = load_aligned(instances + instance_index);
      ray = transform_ray(instance.world_to_part, world_ray);
      if (skip_transparent && instance.is_transparent) {
        current = INSTANCE_EXIT;
      } else {
        stack[stack_size++] = INSTANCE_EXIT;
        current = instance.root_node;
      }
    }
    if (current == INSTANCE_EXIT) {
      ray = world_ray;
      instance_index = NO_HIT;
      current = stack[--stack_size];
    }
  }
  return hit;
}
