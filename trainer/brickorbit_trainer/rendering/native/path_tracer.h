// Traces one light path through a scene lit by an environment and a key light.
#pragma once
#include "reflectance.h"

constexpr float RAY_OFFSET = 1.5e-5f;      // metres; prevents self-intersection
constexpr float MAX_SEAM_WIDTH = 0.0006f;  // metres
constexpr float SEAM_ALBEDO_FACTOR = 0.4f;
constexpr float MIN_DIFFUSE_ROUGHNESS = 0.2f;
constexpr float SHADOW_TRANSMISSION_PROBABILITY = 0.75f;
constexpr int MAX_TRANSMISSION_COUNT = 10;

// The result of one path. All fields but the two radiances describe its first hit.
struct PathSample {
  Vec3 scattered;  // radiance that is denoised
  Vec3 direct;     // radiance that is not denoised
  Vec3 albedo, normal;
  float distance;  // 0 if the camera ray hits nothing
  bool is_on_build, is_transparent;
};

struct PathState {
  Ray ray;
  Vec3 throughput;
  int bounce_count = 0;
  int transmission_count = 0;
  bool is_diffuse = false;  // a diffuse path reads the light map and ignores transparent parts
};

// The uniform random numbers of one path vertex.
struct VertexRandom {
  float lobe, transmission;
  Vec2 light, direction;
};

DEVICE_INLINE VertexRandom draw_vertex_random(Sampler& sampler) {
  Vec2 choices = sampler.draw_pair();
  Vec2 light = sampler.draw_pair();
  Vec2 direction = sampler.draw_pair();
  return {choices.x, choices.y, light, direction};
}

DEVICE_INLINE bool is_occluded(const SceneData& scene, const View& view, Ray ray,
                               bool skip_transparent) {
  if (intersect_props(view, ray).prop_index != NO_PROP) return true;
  BuildHit hit = intersect_build<HitQuery::ANY>(scene, scene.instances, view.root_node, ray,
                                                FAR_DISTANCE, skip_transparent);
  return hit.triangle_index != NO_HIT;
}

DEVICE_INLINE void add_miss_radiance(const SceneData& scene, const View& view,
                                     const PathState& path, PathSample& sample) {
  if (path.bounce_count == 0) {
    sample.direct += path.throughput * sample_background(scene, view, path.ray.direction);
  } else if (path.is_diffuse) {
    sample.scattered += path.throughput * sample_light_map(scene, view, path.ray.direction);
  } else {
    sample.scattered += path.throughput * sample_environment(scene, view, path.ray.direction);
  }
}

// Approximates the bounces beyond the limit by an ambient term that is weaker in narrow gaps.
DEVICE_INLINE float estimate_ambient_light(float hit_distance, bool is_on_build) {
  return (is_on_build ? 0.4f : 0.6f) * (hit_distance + 0.0005f) / (hit_distance + 0.008f);
}

DEVICE_INLINE void record_denoiser_features(const PathState& path, const Surface& surface,
                                            float distance, bool is_on_build, PathSample& sample) {
  if (path.transmission_count > 0) return;
  if (path.bounce_count == 0) {
    Lobes lobes = evaluate_lobes(surface, path.ray.direction);
    sample.is_transparent = surface.material.is_transparent;
    sample.albedo = sample.is_transparent ? mix(surface.material.color, splat(1), 0.1f)
                                          : lobes.diffuse + lobes.specular;
    sample.normal = surface.normals.shading;
    sample.distance = distance;
    sample.is_on_build = is_on_build;
  } else if (path.bounce_count == 1 && distance < MAX_SEAM_WIDTH) {
    // The first hit is in a seam. The albedo is not filtered, so darkening it keeps the seam sharp.
    sample.albedo = sample.albedo * SEAM_ALBEDO_FACTOR;
  }
}

// Thin-wall model: each interface tints the ray and deflects it slightly, inwards on entry and
// outwards on exit.
DEVICE_INLINE void transmit_path(const Surface& surface, PathState& path) {
  float deflection = path.transmission_count % 2 == 0 ? -0.25f : 0.25f;
  Vec3 refracted = normalize(path.ray.direction + surface.normals.shading * deflection);
  if (dot(refracted, surface.normals.geometric) < 0) path.ray.direction = refracted;
  path.ray.origin = surface.position - surface.normals.geometric * RAY_OFFSET;
  path.throughput = path.throughput * get_transmittance(surface.material.color);
  path.transmission_count++;
}

DEVICE_INLINE Vec3 get_reflection_origin(const Surface& surface) {
  return surface.position + surface.normals.geometric * RAY_OFFSET;
}

DEVICE_INLINE void add_key_light(const SceneData& scene, const View& view, const PathState& path,
                                 const Surface& surface, const Lobes& lobes,
                                 const VertexRandom& random, PathSample& sample) {
  float cone_cosine = 1 - random.light.x * view.key_angular_radius * view.key_angular_radius / 2;
  Vec3 direction = create_direction(view.key_direction, cone_cosine, random.light.y);
  float cosine = dot(surface.normals.shading, direction);
  Ray shadow_ray{get_reflection_origin(surface), direction};
  bool skip_transparent = random.transmission < SHADOW_TRANSMISSION_PROBABILITY;
  bool is_lit = cosine > 0 && !is_occluded(scene, view, shadow_ray, skip_transparent);
  if (!is_lit) return;

  Vec3 irradiance = path.throughput * view.key_irradiance;
  sample.scattered += irradiance * lobes.diffuse * (cosine / PI);
  if (path.bounce_count == 0) {
    constexpr float MAX_HIGHLIGHT_RADIANCE = 10;
    Vec3 highlight = evaluate_highlight(view, surface, path.ray.direction, lobes.view_cosine);
    sample.direct += minimum(irradiance * highlight, splat(MAX_HIGHLIGHT_RADIANCE));
  }
}

// Continues the path along one lobe, chosen in proportion to its albedo.
DEVICE_INLINE void reflect_path(const Surface& surface, const Lobes& lobes,
                                const VertexRandom& random, PathState& path) {
  float total_albedo = get_luminance(lobes.specular + lobes.diffuse + splat(1e-4f));
  float specular_probability = clamp(get_luminance(lobes.specular) / total_albedo, 0.125f, 0.875f);
  Vec3 direction;
  if (random.lobe < specular_probability) {
    direction = reflect(path.ray.direction, sample_microfacet_normal(surface, random.direction));
    path.throughput = path.throughput * lobes.specular * (1 / specular_probability);
    path.is_diffuse |= surface.material.roughness > MIN_DIFFUSE_ROUGHNESS;
  } else {
    float cosine = sqrtf(1 - random.direction.x);
    direction = create_direction(surface.normals.shading, cosine, random.direction.y);
    path.throughput = path.throughput * lobes.diffuse * (1 / (1 - specular_probability));
    path.is_diffuse = true;
  }
  // A direction above the shading plane can be below the surface.
  if (dot(direction, surface.normals.geometric) < 0) {
    direction = reflect(direction, surface.normals.geometric);
  }
  path.ray = {get_reflection_origin(surface), direction};
  path.bounce_count++;
}

DEVICE_INLINE void scatter_path(const SceneData& scene, const View& view, const Surface& surface,
                                const VertexRandom& random, PathState& path, PathSample& sample) {
  Lobes lobes = evaluate_lobes(surface, path.ray.direction);
  if (surface.material.is_transparent && path.transmission_count < MAX_TRANSMISSION_COUNT) {
    if (random.transmission > get_opacity(lobes)) {
      transmit_path(surface, path);
      return;
    }
    lobes = get_transparent_lobes(lobes, surface.material.color);
  }
  add_key_light(scene, view, path, surface, lobes, random, sample);
  reflect_path(surface, lobes, random, path);
}

DEVICE_INLINE PathSample trace_path(const SceneData& scene, const View& view, Ray camera_ray,
                                    Sampler& sampler, int max_bounces) {
  PathSample sample{};
  PathState path{camera_ray, splat(1)};
  while (true) {
    PropHit prop_hit = intersect_props(view, path.ray);
    BuildHit hit = intersect_build<HitQuery::CLOSEST>(scene, scene.instances, view.root_node,
                                                      path.ray, prop_hit.distance, path.is_diffuse);
    bool is_on_build = hit.triangle_index != NO_HIT;
    if (!is_on_build && prop_hit.prop_index == NO_PROP) {
      add_miss_radiance(scene, view, path, sample);
      break;
    }
    Surface surface = is_on_build ? get_brick_surface(scene, view, path.ray, hit)
                                  : get_prop_surface(scene, view, path.ray, prop_hit);
    record_denoiser_features(path, surface, hit.distance, is_on_build, sample);
    if (path.bounce_count == max_bounces) {
      float ambient = estimate_ambient_light(hit.distance, is_on_build);
      sample.scattered += path.throughput * surface.material.color * ambient;
      break;
    }
    scatter_path(scene, view, surface, draw_vertex_random(sampler), path, sample);
  }

  // Highlights on props and light seen through transparent parts are noisy, so they are denoised.
  bool is_on_prop = !sample.is_on_build && sample.distance > 0;
  if (sample.is_transparent || is_on_prop) {
    sample.scattered += sample.direct;
    sample.direct = splat(0);
  }
  return sample;
}
