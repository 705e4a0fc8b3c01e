// Hashes, low-discrepancy samples and direction sampling.
#pragma once
#include "vector_math.h"

// The "lowbias32" integer hash (Wellons 2018).
DEVICE_INLINE uint32_t hash_integer(uint32_t value) {
  value = (value ^ (value >> 16)) * 0x7feb352du;
  value = (value ^ (value >> 15)) * 0x846ca68bu;
  return value ^ (value >> 16);
}

// Maps the upper 24 bits to [0, 1).
DEVICE_INLINE float convert_to_unit_interval(uint32_t bits) {
  return (bits >> 8) * (1.0f / (1 << 24));
}

// Returns three pseudo-random 10-bit values in -1..1.
DEVICE_INLINE Vec3 hash_to_vector(uint32_t seed) {
  uint32_t bits = hash_integer(seed);
  Vec3 values{float(bits & 1023), float((bits >> 10) & 1023), float((bits >> 20) & 1023)};
  return values * (2.0f / 1023) - splat(1);
}

// Owen scrambling by the Laine-Karras permutation. The argument is bit-reversed; the result is not.
DEVICE_INLINE uint32_t scramble_reversed_bits(uint32_t bits, uint32_t seed) {
  bits += seed;
  bits ^= bits * 0x6c50b47cu;
  bits ^= bits * 0xb82f1e52u;
  bits ^= bits * 0xc7afe638u;
  bits ^= bits * 0x8d22f6e6u;
  return reverse_bits(bits);
}

// Multiplies by the Pascal matrix over GF(2), which gives the second Sobol dimension bit-reversed.
DEVICE_INLINE uint32_t apply_pascal_matrix(uint32_t bits) {
  bits ^= (bits >> 1) & 0x55555555u;
  bits ^= (bits >> 2) & 0x33333333u;
  bits ^= (bits >> 4) & 0x0f0f0f0fu;
  bits ^= (bits >> 8) & 0x00ff00ffu;
  return bits ^ (bits >> 16);
}

// Owen-scrambled 2D Sobol points, shuffled independently for each pair of dimensions (Burley 2020).
struct Sampler {
  uint32_t seed, sample_index;

  DEVICE_INLINE Vec2 draw_pair() {
    seed = hash_integer(seed + 0x9e3779b9u);
    uint32_t shuffled_index = scramble_reversed_bits(reverse_bits(sample_index), seed);
    uint32_t x = scramble_reversed_bits(shuffled_index, hash_integer(seed + 1));
    uint32_t y =
        scramble_reversed_bits(apply_pascal_matrix(shuffled_index), hash_integer(seed + 2));
    return {convert_to_unit_interval(x), convert_to_unit_interval(y)};
  }
};

// Returns the unit vector at `polar_cosine` from `axis` and `azimuth_turns` (0..1) around it.
DEVICE_INLINE Vec3 create_direction(Vec3 axis, float polar_cosine, float azimuth_turns) {
  Vec3 tangent =
      normalize(fabsf(axis.y) < 0.9f ? Vec3{axis.z, 0, -axis.x} : Vec3{0, -axis.z, axis.y});
  float polar_sine = sqrtf(maximum(1 - polar_cosine * polar_cosine, 0));
  float azimuth = 2 * PI * azimuth_turns;
  Vec3 radial = tangent * cosf(azimuth) + cross(axis, tangent) * sinf(azimuth);
  return axis * polar_cosine + radial * polar_sine;
}

DEVICE_INLINE float hash_lattice_point(int column, int row) {
  return convert_to_unit_interval(hash_integer(uint32_t(column) * 0x9e3779b1u + uint32_t(row)));
}

// Bilinear value noise in -1..1 with unit cell size.
DEVICE_INLINE float evaluate_noise(float x, float y) {
  int column = int(floorf(x));
  int row = int(floorf(y));
  float u = fract(x);
  float v = fract(y);
  float top = hash_lattice_point(column, row) * (1 - u) + hash_lattice_point(column + 1, row) * u;
  float bottom =
      hash_lattice_point(column, row + 1) * (1 - u) + hash_lattice_point(column + 1, row + 1) * u;
  return 2 * (top * (1 - v) + bottom * v) - 1;
}
