// The reflectance model: a Fresnel-weighted GGX coat over a diffuse base.
#pragma once
#include "surfaces.h"

constexpr float PLASTIC_REFLECTANCE = 0.045f;  // at normal incidence

// The albedo of each lobe for one viewing direction.
struct Lobes {
  Vec3 specular, diffuse;
  float view_cosine;
};

// Schlick's approximation, with a weaker grazing reflection on rough surfaces.
DEVICE_INLINE Vec3 evaluate_fresnel(const Material& material, float cosine) {
  Vec3 reflectance = mix(splat(PLASTIC_REFLECTANCE), material.color, material.metalness);
  float grazing = 1 - cosine;
  float weight = grazing * grazing * grazing * grazing * grazing * (1 - material.roughness);
  return mix(reflectance, splat(1), weight) * material.specular;
}

DEVICE_INLINE Lobes evaluate_lobes(const Surface& surface, Vec3 direction) {
  const Material& material = surface.material;
  float view_cosine = clamp(-dot(direction, surface.normals.shading), 0.02f, 1);
  Vec3 specular = evaluate_fresnel(material, view_cosine);
  return {specular, material.color * (splat(1) - specular) * (1 - material.metalness), view_cosine};
}

// Returns the GGX reflection of the key light, times the cosine. The light's size widens the lobe
// instead of being sampled, so the highlight has no noise.
DEVICE_INLINE Vec3 evaluate_highlight(const View& view, const Surface& surface, Vec3 direction,
                                      float view_cosine) {
  Vec3 half_vector = normalize(view.key_direction - direction);
  float half_cosine = dot(surface.normals.shading, half_vector);
  float light_cosine = maximum(dot(surface.normals.shading, view.key_direction), 0);
  float roughness = surface.material.roughness;
  float alpha_squared =
      roughness * roughness + 0.12f * view.key_angular_radius * view.key_angular_radius;

  float denominator = half_cosine * half_cosine * (alpha_squared - 1) + 1;
  float distribution = alpha_squared / (PI * denominator * denominator);
  float half_alpha = sqrtf(alpha_squared) / 2;
  float visibility = 0.25f / ((light_cosine * (1 - half_alpha) + half_alpha) *
                              (view_cosine * (1 - half_alpha) + half_alpha));
  Vec3 fresnel = evaluate_fresnel(surface.material, clamp(-dot(direction, half_vector), 0, 1));
  return fresnel * (distribution * visibility * light_cosine);
}

// Samples the GGX distribution without the outermost 3 % of its tail, which causes fireflies.
DEVICE_INLINE Vec3 sample_microfacet_normal(const Surface& surface, Vec2 random) {
  float quantile = random.x * 0.97f;
  float alpha_squared = surface.material.roughness * surface.material.roughness;
  float cosine = sqrtf((1 - quantile) / (1 + (alpha_squared - 1) * quantile));
  return create_direction(surface.normals.shading, cosine, random.y);
}

// Returns the fraction of light that a transparent surface scatters diffusely.
DEVICE_INLINE float get_haze(const Lobes& lobes) {
  return 0.012f + 0.1f * (1 - lobes.view_cosine) * (1 - lobes.view_cosine);
}

// Returns the probability that a transparent surface does not transmit a ray.
DEVICE_INLINE float get_opacity(const Lobes& lobes) {
  return minimum(lobes.specular.y + get_haze(lobes), 0.95f);
}

// Returns the lobes of a transparent surface, given that the ray was not transmitted.
DEVICE_INLINE Lobes get_transparent_lobes(const Lobes& lobes, Vec3 color) {
  float opacity = get_opacity(lobes);
  return {lobes.specular * (1 / opacity), color * (get_haze(lobes) / opacity), lobes.view_cosine};
}

// Returns the transmittance of one interface. A ray crosses four in a hollow part.
DEVICE_INLINE Vec3 get_transmittance(Vec3 color) {
  Vec3 tint = color * (1 / sqrtf(maximum(maximum(color.x, color.y), color.z) + 0.02f));
  return {powf(tint.x, 0.25f), powf(tint.y, 0.25f), powf(tint.z, 0.25f)};
}
