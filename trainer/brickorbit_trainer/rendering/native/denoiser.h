// One pass of a variance-guided a-trous filter over the illumination buffer.
#pragma once
#include "types.h"

constexpr int FILTER_RADIUS = 2;  // taps
constexpr float SPATIAL_FALLOFF = 0.25f;
constexpr float NORMAL_FALLOFF = 25;
constexpr float DEPTH_TOLERANCE = 12;     // relative change of distance per image width
constexpr float LUMINANCE_TOLERANCE = 6;  // multiple of the estimated variance

struct FilterPixel {
  Framebuffer frame;
  const Vec4* input;  // illumination; w: variance
  Vec4* output;
  int32_t stride;  // pixels between taps

  // Each cost is the negative logarithm of a factor of the tap's weight.
  DEVICE_INLINE float get_normal_cost(Vec4 center_guide, Vec4 tap_guide) const {
    Vec3 difference = tap_guide.xyz - center_guide.xyz;
    return NORMAL_FALLOFF * dot(difference, difference);
  }

  DEVICE_INLINE float get_depth_cost(Vec4 center_guide, Vec4 tap_guide) const {
    float tolerance = center_guide.w * DEPTH_TOLERANCE * stride / frame.width + 1e-6f;
    float difference = (tap_guide.w - center_guide.w) / tolerance;
    return difference * difference;
  }

  DEVICE_INLINE float get_luminance_cost(Vec4 center, Vec4 tap) const {
    float difference = get_luminance(tap.xyz - center.xyz);
    return difference * difference / (LUMINANCE_TOLERANCE * (center.w + tap.w) + 1e-5f);
  }

  DEVICE_INLINE void operator()(int pixel_index) const {
    int column = pixel_index % frame.width;
    int row = pixel_index / frame.width % frame.height;
    Vec4 center = load_aligned(input + pixel_index);
    Vec4 center_guide = load_aligned(frame.guide + pixel_index);
    Vec4 sum{};
    float weight_sum = 0;
    for (int dy = -FILTER_RADIUS; dy <= FILTER_RADIUS; dy++) {
      for (int dx = -FILTER_RADIUS; dx <= FILTER_RADIUS; dx++) {
        int x = column + dx * stride;
        int y = row + dy * stride;
        if (x < 0 || y < 0 || x >= frame.width || y >= frame.height) continue;
        int tap_index = pixel_index + (dy * frame.width + dx) * stride;
        Vec4 tap = load_aligned(input + tap_index);
        Vec4 tap_guide = load_aligned(frame.guide + tap_index);
        float cost = SPATIAL_FALLOFF * (dx * dx + dy * dy) +
                     get_normal_cost(center_guide, tap_guide) +
                     get_depth_cost(center_guide, tap_guide) + get_luminance_cost(center, tap);
        float weight = expf(-cost);
        sum.xyz += tap.xyz * weight;
        sum.w += tap.w * weight * weight;
        weight_sum += weight;
      }
    }
    output[pixel_index] = {sum.xyz * (1 / weight_sum), sum.w / (weight_sum * weight_sum)};
  }
};
