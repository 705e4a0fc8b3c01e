// Ray intersection with analytic props. In prop space a prop spans -1..1 on each axis, and the
// axis of a cylinder is Y.
#pragma once
#include "types.h"

constexpr int NO_PROP = -1;

struct PropHit {
  float distance;  // FAR_DISTANCE for a miss
  int prop_index;  // NO_PROP for a miss
};

// An interval of ray distances; empty if entry > exit.
struct Interval {
  float entry, exit;
};

DEVICE_INLINE Interval intersect_intervals(Interval a, Interval b) {
  return {maximum(a.entry, b.entry), minimum(a.exit, b.exit)};
}

DEVICE_INLINE Interval intersect_slab(float origin, float direction, float lower, float upper) {
  float inverse = 1 / direction;
  float lower_distance = (lower - origin) * inverse;
  float upper_distance = (upper - origin) * inverse;
  return {minimum(lower_distance, upper_distance), maximum(lower_distance, upper_distance)};
}

DEVICE_INLINE Interval intersect_sphere(Ray ray, float radius) {
  float inverse_squared_length = 1 / (dot(ray.direction, ray.direction) + 1e-12f);
  float middle = -dot(ray.origin, ray.direction) * inverse_squared_length;
  Vec3 closest = get_ray_point(ray, middle);
  float discriminant = (radius * radius - dot(closest, closest)) * inverse_squared_length;
  if (discriminant < 0) return {FAR_DISTANCE, -FAR_DISTANCE};
  return {middle - sqrtf(discriminant), middle + sqrtf(discriminant)};
}

DEVICE_INLINE Interval intersect_box_sides(Ray ray) {
  return intersect_intervals(intersect_slab(ray.origin.x, ray.direction.x, -1, 1),
                             intersect_slab(ray.origin.z, ray.direction.z, -1, 1));
}

// The hole is coaxial and open at the top.
DEVICE_INLINE Interval intersect_cylinder(const Prop& prop, Ray ray) {
  Ray radial_ray{{ray.origin.x, 0, ray.origin.z}, {ray.direction.x, 0, ray.direction.z}};
  Interval body = intersect_intervals(intersect_slab(ray.origin.y, ray.direction.y, -1, 1),
                                      intersect_sphere(radial_ray, 1));
  Interval hole =
      intersect_intervals(intersect_slab(ray.origin.y, ray.direction.y, prop.hole_floor, 2),
                          intersect_sphere(radial_ray, prop.hole_radius));
  float start = maximum(body.entry, 0);
  if (hole.entry < start && start < hole.exit) body.entry = hole.exit;
  return body;
}

DEVICE_INLINE Vec3 transform_to_prop(const Prop& prop, Vec3 vector) {
  Vec3 local = rotate_yaw(vector, prop.yaw_cosine, -prop.yaw_sine) / prop.half_size;
  return prop.shape == HORIZONTAL_CYLINDER ? Vec3{local.x, local.z, local.y} : local;
}

// `height_interval` is where `world_ray` is between the bottom and the top of `prop`.
DEVICE_INLINE Interval intersect_prop(const Prop& prop, Ray world_ray, Interval height_interval) {
  Ray ray{transform_to_prop(prop, world_ray.origin - prop.center),
          transform_to_prop(prop, world_ray.direction)};
  if (prop.shape == BOX) return intersect_intervals(height_interval, intersect_box_sides(ray));
  if (prop.shape == ELLIPSOID) return intersect_sphere(ray, 1);
  return intersect_cylinder(prop, ray);
}

DEVICE_INLINE PropHit intersect_props(const View& view, Ray ray) {
  PropHit hit{FAR_DISTANCE, NO_PROP};
  for (int index = 0; index < view.prop_count; index++) {
    const Prop& prop = view.props[index];
    Interval height_interval = intersect_slab(ray.origin.y - prop.center.y, ray.direction.y,
                                              -prop.half_size.y, prop.half_size.y);
    if (height_interval.exit < 0 || height_interval.entry > hit.distance) continue;
    Interval interval = intersect_prop(prop, ray, height_interval);
    if (interval.entry > 0 && interval.entry <= interval.exit && interval.entry < hit.distance) {
      hit = {interval.entry, index};
    }
  }
  return hit;
}

DEVICE_INLINE Vec3 get_box_normal(const Prop& prop, Vec3 point) {
  Vec3 face_distances = (splat(1) - maximum(point, -point)) * prop.half_size;
  if (face_distances.y <= minimum(face_distances.x, face_distances.z)) return {0, point.y, 0};
  return face_distances.x < face_distances.z ? Vec3{point.x, 0, 0} : Vec3{0, 0, point.z};
}

DEVICE_INLINE Vec3 get_cylinder_normal(const Prop& prop, Vec3 point) {
  Vec3 radial{point.x, 0, point.z};
  bool is_on_cap = fabsf(point.y) > 0.999f;
  bool is_on_hole_floor = length(radial) < prop.hole_radius - 0.002f;
  bool is_on_hole_wall = length(radial) < (1 + prop.hole_radius) / 2;
  if (is_on_cap) return {0, point.y, 0};
  if (is_on_hole_floor) return {0, 1, 0};
  return is_on_hole_wall ? -radial : radial;
}

// Returns the outward unit normal at the world point `position`, before the prop's yaw is applied.
DEVICE_INLINE Vec3 get_prop_normal(const Prop& prop, Vec3 position) {
  Vec3 point = transform_to_prop(prop, position - prop.center);
  if (prop.shape == ELLIPSOID) return normalize(point / prop.half_size);
  Vec3 normal = prop.shape == BOX ? get_box_normal(prop, point) : get_cylinder_normal(prop, point);
  if (prop.shape == HORIZONTAL_CYLINDER) normal = {normal.x, normal.z, normal.y};
  return normalize(normal / prop.half_size);
}
