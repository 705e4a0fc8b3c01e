// Vector arithmetic. Names follow GLSL where it has the operation.
#pragma once
#include "platform.h"

constexpr float PI = 3.14159265f;
constexpr float FAR_DISTANCE = 1e30f;

struct Vec2 {
  float x, y;
};

struct Vec3 {
  float x, y, z;
};

struct alignas(16) Vec4 {
  Vec3 xyz;
  float w;
};

struct Ray {
  Vec3 origin, direction;
};

DEVICE_INLINE Vec3 splat(float value) { return {value, value, value}; }
DEVICE_INLINE Vec3 operator+(Vec3 a, Vec3 b) { return {a.x + b.x, a.y + b.y, a.z + b.z}; }
DEVICE_INLINE Vec3 operator-(Vec3 a, Vec3 b) { return {a.x - b.x, a.y - b.y, a.z - b.z}; }
DEVICE_INLINE Vec3 operator-(Vec3 a) { return {-a.x, -a.y, -a.z}; }
DEVICE_INLINE Vec3 operator*(Vec3 a, Vec3 b) { return {a.x * b.x, a.y * b.y, a.z * b.z}; }
DEVICE_INLINE Vec3 operator/(Vec3 a, Vec3 b) { return {a.x / b.x, a.y / b.y, a.z / b.z}; }
DEVICE_INLINE Vec3 operator*(Vec3 a, float scale) { return a * splat(scale); }
DEVICE_INLINE void operator+=(Vec3& a, Vec3 b) { a = a + b; }

DEVICE_INLINE float dot(Vec3 a, Vec3 b) { return a.x * b.x + a.y * b.y + a.z * b.z; }
DEVICE_INLINE float length(Vec3 a) { return sqrtf(dot(a, a)); }
DEVICE_INLINE Vec3 normalize(Vec3 a) { return a * (1 / sqrtf(dot(a, a) + 1e-30f)); }
DEVICE_INLINE Vec3 mix(Vec3 a, Vec3 b, float weight) { return a + (b - a) * weight; }
DEVICE_INLINE float fract(float value) { return value - floorf(value); }

DEVICE_INLINE Vec3 cross(Vec3 a, Vec3 b) {
  return {a.y * b.z - a.z * b.y, a.z * b.x - a.x * b.z, a.x * b.y - a.y * b.x};
}

DEVICE_INLINE Vec3 minimum(Vec3 a, Vec3 b) {
  return {minimum(a.x, b.x), minimum(a.y, b.y), minimum(a.z, b.z)};
}

DEVICE_INLINE Vec3 maximum(Vec3 a, Vec3 b) {
  return {maximum(a.x, b.x), maximum(a.y, b.y), maximum(a.z, b.z)};
}

DEVICE_INLINE float clamp(float value, float lower, float upper) {
  return minimum(maximum(value, lower), upper);
}

DEVICE_INLINE Vec3 reflect(Vec3 direction, Vec3 normal) {
  return direction - normal * (2 * dot(direction, normal));
}

DEVICE_INLINE float get_component(Vec3 vector, int axis) {
  if (axis == 0) return vector.x;
  return axis == 1 ? vector.y : vector.z;
}

DEVICE_INLINE float get_luminance(Vec3 color) { return dot(color, {0.25f, 0.6f, 0.15f}); }

DEVICE_INLINE Vec3 get_ray_point(Ray ray, float distance) {
  return ray.origin + ray.direction * distance;
}

// Rotates about +Y; a positive angle turns +Z towards +X.
DEVICE_INLINE Vec3 rotate_yaw(Vec3 vector, float cosine, float sine) {
  return {cosine * vector.x + sine * vector.z, vector.y, cosine * vector.z - sine * vector.x};
}
