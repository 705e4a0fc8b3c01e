// Ground truth derived from visibility: solid occupancy by space carving, and the number of
// directions from which a surface point is visible.
#pragma once
#include "build_intersection.h"

// A voxel is empty if it is visible in this many depth maps. A single map would carve narrow
// tunnels behind small openings.
constexpr int MIN_CARVING_VIEW_COUNT = 3;

DEVICE_INLINE float get_map_radius(const CarvingGrid& grid) {
  return grid.map_size * grid.texel_size / 2;
}

DEVICE_INLINE int get_voxel_index(const CarvingGrid& grid, int x, int y, int z) {
  return (x * grid.resolution + y) * grid.resolution + z;
}

DEVICE_INLINE Ray create_texel_ray(const CarvingGrid& grid, int texel_index) {
  const Basis& basis = grid.bases[texel_index / (grid.map_size * grid.map_size)];
  float radius = get_map_radius(grid);
  float u = (texel_index % grid.map_size + 0.5f) * grid.texel_size - radius;
  float v = (texel_index / grid.map_size % grid.map_size + 0.5f) * grid.texel_size - radius;
  return {grid.center + basis.right * u + basis.down * v - basis.forward * radius, basis.forward};
}

struct TraceDepthTexel {
  SceneData scene;
  CarvingGrid grid;

  DEVICE_INLINE void operator()(int texel_index) const {
    Ray ray = create_texel_ray(grid, texel_index);
    BuildHit hit =
        intersect_build<HitQuery::CLOSEST>(scene, scene.seamless_instances, grid.root_node, ray);
    grid.depth_maps[texel_index] = hit.distance;
  }
};

// Points are relative to the centre of the grid.
struct CarveVoxel {
  CarvingGrid grid;

  // A point is visible in a depth map if it is in front of all four nearest texels.
  DEVICE_INLINE bool is_visible(Vec3 point, int direction_index) const {
    const Basis& basis = grid.bases[direction_index];
    int size = grid.map_size;
    int column = int(dot(point, basis.right) / grid.texel_size + (size - 1) * 0.5f);
    int row = int(dot(point, basis.down) / grid.texel_size + (size - 1) * 0.5f);
    const float* depths = grid.depth_maps + (direction_index * size + row) * size + column;
    float nearest = minimum(minimum(depths[0], depths[1]), minimum(depths[size], depths[size + 1]));
    return dot(point, basis.forward) + get_map_radius(grid) < nearest;
  }

  DEVICE_INLINE bool is_solid(Vec3 point) const {
    bool is_in_bounds = fabsf(point.x) <= grid.half_size.x && fabsf(point.y) <= grid.half_size.y &&
                        fabsf(point.z) <= grid.half_size.z;
    if (!is_in_bounds) return false;
    int view_count = 0;
    for (int direction_index = 0; direction_index < grid.direction_count; direction_index++) {
      view_count += is_visible(point, direction_index);
      if (view_count == MIN_CARVING_VIEW_COUNT) return false;
    }
    return true;
  }

  DEVICE_INLINE void operator()(int voxel_index) const {
    int size = grid.resolution;
    Vec3 cell{float(voxel_index / (size * size)), float(voxel_index / size % size),
              float(voxel_index % size)};
    uint8_t value = is_solid((cell - splat((size - 1) * 0.5f)) * grid.voxel_size);
    grid.carved[voxel_index] = value;
    grid.occupancy[voxel_index] = value;
  }
};

// Marks the voxel of a surface point if none of the eight voxel centres around the point is solid.
struct MarkThinFeature {
  CarvingGrid grid;

  DEVICE_INLINE bool has_solid_neighbor(Vec3 cell) const {
    for (int corner = 0; corner < 8; corner++) {
      int x = int(cell.x) + (corner & 1);
      int y = int(cell.y) + ((corner >> 1) & 1);
      int z = int(cell.z) + (corner >> 2);
      if (grid.carved[get_voxel_index(grid, x, y, z)]) return true;
    }
    return false;
  }

  DEVICE_INLINE void operator()(int texel_index) const {
    float depth = grid.depth_maps[texel_index];
    if (depth >= FAR_DISTANCE) return;
    Vec3 point = get_ray_point(create_texel_ray(grid, texel_index), depth) - grid.center;
    Vec3 cell = point * (1 / grid.voxel_size) + splat((grid.resolution - 1) * 0.5f);
    cell = minimum(maximum(cell, splat(0)), splat(grid.resolution - 1.001f));
    if (has_solid_neighbor(cell)) return;
    Vec3 nearest = cell + splat(0.5f);
    grid.occupancy[get_voxel_index(grid, int(nearest.x), int(nearest.y), int(nearest.z))] = 1;
  }
};

// Counts, for one point, the directions in which a ray does not hit the build.
struct CountUnoccludedDirections {
  SceneData scene;
  int32_t root_node, direction_count;
  const Vec3* directions;
  const Vec3* points;
  int32_t* counts;

  DEVICE_INLINE void operator()(int point_index) const {
    int32_t count = 0;
    for (int direction_index = 0; direction_index < direction_count; direction_index++) {
      Ray ray{points[point_index], directions[direction_index]};
      BuildHit hit =
          intersect_build<HitQuery::ANY>(scene, scene.seamless_instances, root_node, ray);
      count += hit.triangle_index == NO_HIT;
    }
    counts[point_index] = count;
  }
};
