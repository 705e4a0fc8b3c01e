// Flattens the hierarchy of LDraw parts, sub-parts and primitives into faces. Host code only.
#pragma once
#include <vector>

#include "types.h"

// A row-major 3x4 affine transform.
struct Transform {
  struct Row {
    Vec3 xyz;
    float w;
  };
  Row rows[3];

  Vec3 get_translation() const { return {rows[0].w, rows[1].w, rows[2].w}; }

  Vec3 transform_point(Vec3 point) const {
    Vec3 rotated{dot(rows[0].xyz, point), dot(rows[1].xyz, point), dot(rows[2].xyz, point)};
    return rotated + get_translation();
  }

  Vec3 apply_transpose(Vec3 vector) const {
    return rows[0].xyz * vector.x + rows[1].xyz * vector.y + rows[2].xyz * vector.z;
  }

  Transform operator*(const Transform& child) const {
    Transform product;
    for (int index = 0; index < 3; index++) {
      product.rows[index].xyz = child.apply_transpose(rows[index].xyz);
      product.rows[index].w = dot(rows[index].xyz, child.get_translation()) + rows[index].w;
    }
    return product;
  }
};

constexpr Transform IDENTITY_TRANSFORM{{{{1, 0, 0}, 0}, {{0, 1, 0}, 0}, {{0, 0, 1}, 0}}};

// The arrays of MeshHierarchy in dataset/geometry_archive.py, in the same order.
struct MeshHierarchy {
  const Vec3* vertices;
  const int32_t* vertex_offsets;
  const int32_t* polygons;
  const int32_t* polygon_colors;
  const int32_t* polygon_offsets;
  const int32_t* child_meshes;
  const int32_t* child_colors;
  const Transform* child_transforms;
  const int32_t* child_offsets;
};

struct Face {
  Vec3 corners[3];  // LDU
  int32_t color_index;
};

inline int32_t resolve_color(int32_t color_index, int32_t parent_color_index) {
  return color_index == INHERITED_COLOR ? parent_color_index : color_index;
}

// Appends the faces of a mesh and of all its descendants to `faces`.
inline void flatten_mesh(const MeshHierarchy& meshes, int mesh_index, const Transform& transform,
                         int32_t color_index, std::vector<Face>& faces) {
  const Vec3* vertices = meshes.vertices + meshes.vertex_offsets[mesh_index];
  int polygon_end = meshes.polygon_offsets[mesh_index + 1];
  for (int polygon = meshes.polygon_offsets[mesh_index]; polygon < polygon_end; polygon++) {
    const int32_t* indices = meshes.polygons + 4 * polygon;
    auto get_corner = [&](int corner) {
      return transform.transform_point(vertices[indices[corner]]);
    };
    int32_t face_color = resolve_color(meshes.polygon_colors[polygon], color_index);
    faces.push_back({{get_corner(0), get_corner(1), get_corner(2)}, face_color});
    bool is_quad = indices[3] != indices[2];
    if (is_quad) faces.push_back({{get_corner(0), get_corner(2), get_corner(3)}, face_color});
  }

  int child_end = meshes.child_offsets[mesh_index + 1];
  for (int child = meshes.child_offsets[mesh_index]; child < child_end; child++) {
    flatten_mesh(meshes, meshes.child_meshes[child], transform * meshes.child_transforms[child],
                 resolve_color(meshes.child_colors[child], color_index), faces);
  }
}
