// Computes smooth corner normals and crease flags for the faces of one part. LDraw winding is
// unreliable, so neither depends on it. Lengths are in LDU. Host code only.
#pragma once
#include <algorithm>
#include <vector>

#include "mesh_hierarchy.h"

constexpr float WELD_CELLS_PER_LDU = 5;
constexpr float WELD_GRID_OFFSET = 0.447f;  // keeps round coordinates away from cell borders
constexpr float NARROW_FACE_WIDTH = 4;
constexpr float WIDE_FACE_WIDTH = 13;
constexpr float MAX_CREASE_COSINE = 0.75f;

struct FaceGeometry {
  const Vec3* corners;
  Vec3 normal;
  float width;  // the height over the longest edge
  float normal_weights[3];
  uint64_t weld_keys[3];
};

struct Corner {
  uint64_t weld_key;
  int face_index;
  int index;  // 0 to 2
};

// Octahedral encoding with 10 bits per coordinate. `normal` need not have unit length.
inline uint64_t encode_normal(Vec3 normal) {
  normal = normal * (1 / (fabsf(normal.x) + fabsf(normal.y) + fabsf(normal.z) + 1e-20f));
  Vec2 point{normal.x, normal.y};
  if (normal.z < 0) {
    point = {copysignf(1 - fabsf(normal.y), normal.x), copysignf(1 - fabsf(normal.x), normal.y)};
  }
  return uint64_t(point.x * 511 + 511.5f) | (uint64_t(point.y * 511 + 511.5f) << 10);
}

// Corners with equal keys are treated as one vertex. A key holds 21 bits per axis.
inline uint64_t get_weld_key(Vec3 point) {
  auto get_cell = [](float value) {
    return uint64_t(int64_t(floorf(value * WELD_CELLS_PER_LDU + WELD_GRID_OFFSET))) & 0x1fffff;
  };
  return get_cell(point.x) | (get_cell(point.y) << 21) | (get_cell(point.z) << 42);
}

inline FaceGeometry measure_face(const Face& face) {
  const Vec3* corners = face.corners;
  Vec3 area_normal = cross(corners[1] - corners[0], corners[2] - corners[0]);
  float longest_edge = std::max({length(corners[1] - corners[0]), length(corners[2] - corners[0]),
                                 length(corners[2] - corners[1]), 1e-9f});
  float width = length(area_normal) / longest_edge;
  FaceGeometry geometry{corners, normalize(area_normal), width, {}, {}};
  for (int index = 0; index < 3; index++) {
    Vec3 to_next = normalize(corners[(index + 1) % 3] - corners[index]);
    Vec3 to_previous = normalize(corners[(index + 2) % 3] - corners[index]);
    float angle = acosf(clamp(dot(to_next, to_previous), -1, 1));
    geometry.normal_weights[index] = angle * width * width;
    geometry.weld_keys[index] = get_weld_key(corners[index]);
  }
  return geometry;
}

// Narrow facets approximate a curve even at a large angle; two wide faces meet at a real edge.
inline bool is_smooth_pair(const FaceGeometry& first, const FaceGeometry& second) {
  float cosine = fabsf(dot(first.normal, second.normal));
  auto [smaller_width, larger_width] = std::minmax(first.width, second.width);
  if (larger_width < NARROW_FACE_WIDTH) return cosine > 0.68f;
  if (smaller_width > WIDE_FACE_WIDTH) return cosine > 0.985f;
  if (larger_width > WIDE_FACE_WIDTH) return cosine > 0.91f;
  return cosine > 0.84f;
}

// `welded` holds all corners at the vertex of `corner`, itself included.
inline Vec3 compute_corner_normal(const std::vector<FaceGeometry>& faces, const Corner& corner,
                                  const std::vector<Corner>& welded) {
  const FaceGeometry& face = faces[corner.face_index];
  Vec3 sum = face.normal * 1e-9f;  // defines the direction if all weights are 0
  for (const Corner& other : welded) {
    const FaceGeometry& neighbor = faces[other.face_index];
    if (!is_smooth_pair(face, neighbor)) continue;
    Vec3 normal = dot(neighbor.normal, face.normal) < 0 ? -neighbor.normal : neighbor.normal;
    sum += normal * neighbor.normal_weights[other.index];
  }
  return sum;
}

// Returns the CreaseSide bits of the edge from `corner` to the next corner of its face, or 0 if
// the surface continues smoothly across that edge.
inline uint32_t find_crease_sides(const std::vector<FaceGeometry>& faces, const Corner& corner,
                                  const std::vector<Corner>& welded) {
  const FaceGeometry& face = faces[corner.face_index];
  uint64_t edge_end_key = face.weld_keys[(corner.index + 1) % 3];
  uint32_t sides = 0;
  for (const Corner& other : welded) {
    if (other.face_index == corner.face_index) continue;
    const FaceGeometry& neighbor = faces[other.face_index];
    for (int step : {1, 2}) {
      if (neighbor.weld_keys[(other.index + step) % 3] != edge_end_key) continue;
      if (is_smooth_pair(face, neighbor)) return 0;
      if (fabsf(dot(face.normal, neighbor.normal)) >= MAX_CREASE_COSINE) continue;
      Vec3 to_apex = neighbor.corners[(other.index + 3 - step) % 3] - face.corners[corner.index];
      sides |= dot(to_apex, face.normal) < 0 ? CREASE_BEHIND : CREASE_IN_FRONT;
    }
  }
  return sides;
}

// Returns the corners of `faces`, grouped by vertex.
inline std::vector<std::vector<Corner>> weld_corners(const std::vector<FaceGeometry>& faces) {
  std::vector<Corner> corners;
  for (int face_index = 0; face_index < int(faces.size()); face_index++) {
    for (int index = 0; index < 3; index++) {
      corners.push_back({faces[face_index].weld_keys[index], face_index, index});
    }
  }
  std::stable_sort(corners.begin(), corners.end(),
                   [](const Corner& a, const Corner& b) { return a.weld_key < b.weld_key; });

  std::vector<std::vector<Corner>> groups;
  auto begin = corners.begin();
  while (begin != corners.end()) {
    auto has_other_key = [&](const Corner& corner) { return corner.weld_key != begin->weld_key; };
    auto end = std::find_if(begin, corners.end(), has_other_key);
    groups.emplace_back(begin, end);
    begin = end;
  }
  return groups;
}

inline std::vector<Triangle> create_triangles(const std::vector<Face>& faces) {
  std::vector<Triangle> triangles;
  std::vector<FaceGeometry> geometries;
  for (const Face& face : faces) {
    const auto& [first, second, third] = face.corners;
    triangles.push_back({first, second - first, third - first, uint32_t(face.color_index), 0});
    geometries.push_back(measure_face(face));
  }
  for (const std::vector<Corner>& welded : weld_corners(geometries)) {
    for (const Corner& corner : welded) {
      Triangle& triangle = triangles[corner.face_index];
      uint64_t normal = encode_normal(compute_corner_normal(geometries, corner, welded));
      triangle.normals |= normal << (NORMAL_BIT_COUNT * corner.index);
      uint32_t sides = find_crease_sides(geometries, corner, welded);
      int opposite_corner = (corner.index + 2) % 3;
      triangle.attributes |= sides << (COLOR_BIT_COUNT + CREASE_BIT_COUNT * opposite_corner);
    }
  }
  return triangles;
}
