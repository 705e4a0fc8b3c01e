// Texture, environment and background lookups. All return linear RGB.
#pragma once
#include "types.h"

// Maps a texture coordinate to [0, 1): repeated if the texture tiles, otherwise mirrored.
DEVICE_INLINE float wrap_coordinate(float value, bool is_tileable) {
  float wrapped = is_tileable ? fract(value) : fabsf(value - 2 * floorf(value * 0.5f + 0.5f));
  return clamp(wrapped, 0, 0.99999f);
}

DEVICE_INLINE Vec3 unpack_texel(uint32_t rgba) {
  return {float(rgba & 255), float((rgba >> 8) & 255), float((rgba >> 16) & 255)};
}

// A cubic approximation of the sRGB transfer function.
DEVICE_INLINE Vec3 convert_srgb_to_linear(Vec3 color) {
  return color * (color * (color * 0.3053f + splat(0.6822f)) + splat(0.0125f));
}

DEVICE_INLINE Vec3 sample_texture(const SceneData& scene, int texture_index, Vec2 uv) {
  Texture texture = scene.textures[texture_index];
  float x = wrap_coordinate(uv.x, texture.is_tileable) * (texture.width - 1);
  float y = wrap_coordinate(uv.y, texture.is_tileable) * (texture.height - 1);
  const uint32_t* top_row = scene.texels + texture.offset + int(y) * texture.width + int(x);
  const uint32_t* bottom_row = top_row + texture.width;
  Vec3 top = mix(unpack_texel(top_row[0]), unpack_texel(top_row[1]), fract(x));
  Vec3 bottom = mix(unpack_texel(bottom_row[0]), unpack_texel(bottom_row[1]), fract(x));
  return convert_srgb_to_linear(mix(top, bottom, fract(y)) * (1.0f / 255));
}

// Returns equirectangular coordinates in [0, 1).
DEVICE_INLINE Vec2 get_environment_coordinates(const View& view, Vec3 direction) {
  float u = (view.environment_yaw - atan2f(direction.x, direction.z)) / (2 * PI);
  float v = acosf(clamp(direction.y, -1, 1)) / PI;
  return {clamp(fract(u), 0, 0.9999f), clamp(v, 0, 0.9999f)};
}

// Returns the blurred environment, which lights diffuse paths with little noise.
DEVICE_INLINE Vec3 sample_light_map(const SceneData& scene, const View& view, Vec3 direction) {
  Vec2 uv = get_environment_coordinates(view, direction);
  int row = view.environment * LIGHT_MAP_HEIGHT + int(uv.y * LIGHT_MAP_HEIGHT);
  int texel_index = row * LIGHT_MAP_WIDTH + int(uv.x * LIGHT_MAP_WIDTH);
  return load_aligned(scene.light_maps + texel_index).xyz * view.environment_gain;
}

// Returns the sharp environment. The 8-bit image clips lamps and windows, so texels are amplified
// by the sixth power of their luminance.
DEVICE_INLINE Vec3 sample_environment(const SceneData& scene, const View& view, Vec3 direction) {
  Vec3 color =
      sample_texture(scene, view.environment, get_environment_coordinates(view, direction));
  float squared = get_luminance(color) * get_luminance(color);
  return color * view.environment_gain * (1 + view.highlight_gain * squared * squared * squared);
}

// A backdrop is parallel to the image plane.
DEVICE_INLINE Vec2 get_backdrop_coordinates(const View& view, Vec3 direction) {
  float scale = view.backdrop_scale / maximum(dot(direction, view.forward), 0.1f);
  return {dot(direction, view.right) * scale + view.backdrop_offset.x,
          dot(direction, view.down) * scale + view.backdrop_offset.y};
}

// Returns the radiance of a camera ray that hits nothing.
DEVICE_INLINE Vec3 sample_background(const SceneData& scene, const View& view, Vec3 direction) {
  bool has_backdrop = view.backdrop != NO_TEXTURE;
  int texture_index = has_backdrop ? view.backdrop : view.environment;
  Vec2 uv = has_backdrop ? get_backdrop_coordinates(view, direction)
                         : get_environment_coordinates(view, direction);
  return sample_texture(scene, texture_index, uv) * view.background_gain;
}
