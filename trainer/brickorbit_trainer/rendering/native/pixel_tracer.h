// Averages the paths of one pixel and writes it to the framebuffer with its ground truth.
#pragma once
#include "path_tracer.h"

// The threads of one GPU warp trace one tile.
constexpr int TILE_WIDTH = 8;
constexpr int TILE_HEIGHT = 4;

constexpr float MAX_SCATTERED_RADIANCE = 12;  // limits fireflies and replaces NaN
constexpr float ALBEDO_EPSILON = 0.01f;

struct PixelLocation {
  int view_index, row, column;
};

struct PixelSums {
  Vec3 scattered, direct, albedo, normal;
  float distance;
  float illumination, squared_illumination;
  float build_sample_count;
  Vec4 last_build_sample;  // normal; w: camera z
};

DEVICE_INLINE PixelLocation locate_pixel(const Framebuffer& frame, int task_index) {
  int pixel_count = frame.width * frame.height;
  int tile_index = task_index % pixel_count / (TILE_WIDTH * TILE_HEIGHT);
  int tiles_per_row = frame.width / TILE_WIDTH;
  int row = tile_index / tiles_per_row * TILE_HEIGHT + task_index / TILE_WIDTH % TILE_HEIGHT;
  int column = tile_index % tiles_per_row * TILE_WIDTH + task_index % TILE_WIDTH;
  return {task_index / pixel_count, row, column};
}

// Returns the thin-lens ray through `point`, which is in pixels from the image centre.
DEVICE_INLINE Ray create_camera_ray(const View& view, Vec2 point, Vec2 lens_random) {
  float radius = view.aperture_radius * sqrtf(lens_random.x);
  float angle = 2 * PI * lens_random.y;
  Vec3 lens_offset = (view.right * cosf(angle) + view.down * sinf(angle)) * radius;
  Vec3 image_offset = (view.right * point.x + view.down * point.y) * (1 / view.focal_length);
  Vec3 focus_offset = (view.forward + image_offset) * view.focus_distance;
  return {view.position + lens_offset, normalize(focus_offset - lens_offset)};
}

DEVICE_INLINE void accumulate_sample(const PathSample& sample, float camera_z, PixelSums& sums) {
  Vec3 scattered = minimum(sample.scattered, splat(MAX_SCATTERED_RADIANCE));
  float illumination = get_luminance(scattered / (sample.albedo + splat(ALBEDO_EPSILON)));
  sums.scattered += scattered;
  sums.direct += sample.direct;
  sums.albedo += sample.albedo;
  sums.normal += sample.normal;
  sums.distance += sample.distance;
  sums.illumination += illumination;
  sums.squared_illumination += illumination * illumination;
  if (sample.is_on_build) {
    sums.build_sample_count++;
    sums.last_build_sample = {sample.normal, camera_z};
  }
}

struct TracePixel {
  SceneData scene;
  const View* views;
  Framebuffer frame;
  int32_t max_bounces;

  // `corner` is the pixel's top left corner, in pixels from the image centre.
  DEVICE_INLINE PixelSums trace_samples(const View& view, Vec2 corner, uint32_t seed) const {
    PixelSums sums{};
    for (int sample_index = 0; sample_index < frame.samples_per_pixel; sample_index++) {
      Sampler sampler{seed, uint32_t(sample_index)};
      Vec2 jitter = sampler.draw_pair();
      Vec2 point{corner.x + jitter.x, corner.y + jitter.y};
      Ray ray = create_camera_ray(view, point, sampler.draw_pair());
      PathSample sample = trace_path(scene, view, ray, sampler, max_bounces);
      accumulate_sample(sample, sample.distance * dot(ray.direction, view.forward), sums);
    }
    return sums;
  }

  // Returns the normal and camera z of the build without seams and bevels, or zeros if the build
  // covers less than half of the pixel.
  DEVICE_INLINE Vec4 trace_truth(const View& view, Vec2 corner, const PixelSums& sums) const {
    if (2 * sums.build_sample_count < frame.samples_per_pixel) return {};
    Ray ray = create_camera_ray(view, {corner.x + 0.5f, corner.y + 0.5f}, {0, 0});
    BuildHit hit =
        intersect_build<HitQuery::CLOSEST>(scene, scene.seamless_instances, view.root_node, ray);
    if (hit.triangle_index == NO_HIT) return sums.last_build_sample;
    const Triangle& triangle = load_aligned(scene.triangles + hit.triangle_index);
    const Instance& instance = load_aligned(scene.instances + hit.instance_index);
    Normals normals = get_brick_normals(triangle, instance, hit, ray.direction, /*bevel_width=*/0);
    return {normals.shading, hit.distance * dot(ray.direction, view.forward)};
  }

  DEVICE_INLINE void write_means(int pixel_index, const PixelSums& sums) const {
    float weight = 1.0f / frame.samples_per_pixel;
    float squared_deviation =
        sums.squared_illumination - sums.illumination * sums.illumination * weight;
    float variance = maximum(squared_deviation, 0) * weight * weight;
    Vec3 albedo = sums.albedo * weight + splat(ALBEDO_EPSILON);
    frame.illumination[pixel_index] = {sums.scattered * weight / albedo, variance};
    frame.albedo[pixel_index] = {albedo, sums.build_sample_count * weight};
    frame.direct[pixel_index] = {sums.direct * weight, 0};
    frame.guide[pixel_index] = {sums.normal * weight, sums.distance * weight};
  }

  DEVICE_INLINE void operator()(int task_index) const {
    PixelLocation pixel = locate_pixel(frame, task_index);
    const View& view = views[pixel.view_index];
    int index_in_view = pixel.row * frame.width + pixel.column;
    int pixel_index = pixel.view_index * frame.width * frame.height + index_in_view;
    Vec2 corner{pixel.column - frame.width * 0.5f, pixel.row - frame.height * 0.5f};
    PixelSums sums = trace_samples(view, corner, hash_integer(index_in_view) ^ view.sample_seed);
    write_means(pixel_index, sums);
    frame.truth[pixel_index] = trace_truth(view, corner, sums);
  }
};
