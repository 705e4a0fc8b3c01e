// Entry points that prepare triangles and BVHs on the host. The caller allocates all outputs.
// Item i of an `..._offsets` array and the item after it delimit the rows of part or build i.
#include <atomic>
#include <queue>

#include "bvh_builder.h"
#include "triangle_attributes.h"

namespace {

constexpr int TRIANGLES_PER_LEAF = 3;
constexpr int INSTANCES_PER_LEAF = 1;
constexpr float FACE_PADDING = 1e-3f;       // LDU; gives axis-aligned faces a volume
constexpr float SUPPORT_TOLERANCE = 1e-5f;  // metres

// Appends `tree` to the shared array `nodes` and returns the index of its root. `get_primitive`
// maps a position in the builder's `order` to a global primitive index.
template <class Mapping>
int32_t append_tree(const std::vector<BvhNode>& tree, Mapping get_primitive, BvhNode* nodes,
                    std::atomic<int32_t>& node_count) {
  int32_t root = node_count.fetch_add(tree.size());
  for (size_t index = 0; index < tree.size(); index++) {
    BvhNode node = tree[index];
    for (int32_t& child : node.children) {
      if (child >= 0) {
        child += root;
      } else {
        child = encode_leaf(get_primitive(get_leaf_first(child)), get_leaf_count(child));
      }
    }
    nodes[root + index] = node;
  }
  return root;
}

std::vector<Box> compute_face_boxes(const std::vector<Face>& faces) {
  std::vector<Box> boxes(faces.size());
  for (size_t index = 0; index < faces.size(); index++) {
    for (Vec3 corner : faces[index].corners) {
      boxes[index].include_box({corner - splat(FACE_PADDING), corner + splat(FACE_PADDING)});
    }
  }
  return boxes;
}

Box merge_boxes(const std::vector<Box>& boxes) {
  Box merged;
  for (const Box& box : boxes) merged.include_box(box);
  return merged;
}

// The extreme vertex along a direction, and its coordinate along that direction.
struct Support {
  Vec3 point{};
  float distance = -FAR_DISTANCE;
};

// Returns the support distance of the transformed `box`, an upper bound for the part inside it.
float get_box_support(const Box& box, const Transform& transform, Vec3 direction) {
  Vec3 local_direction = transform.apply_transpose(direction);
  Vec3 terms = maximum(local_direction * box.lower, local_direction * box.upper);
  return terms.x + terms.y + terms.z + dot(direction, transform.get_translation());
}

void update_support(const Triangle* begin, const Triangle* end, const Transform& transform,
                    Vec3 direction, Support& support) {
  Vec3 local_direction = transform.apply_transpose(direction);
  float offset = dot(direction, transform.get_translation());
  for (const Triangle* triangle = begin; triangle != end; triangle++) {
    for (Vec3 edge : {splat(0), triangle->edge1, triangle->edge2}) {
      Vec3 vertex = triangle->vertex + edge;
      float distance = dot(local_direction, vertex) + offset;
      if (distance > support.distance) support = {transform.transform_point(vertex), distance};
    }
  }
}

}  // namespace

// Flattens each of `part_meshes` into `triangles` and builds its BVH. Returns the node count.
extern "C" int32_t create_part_trees(const MeshHierarchy* meshes, int32_t part_count,
                                     const int32_t* part_meshes, const int32_t* triangle_offsets,
                                     Triangle* triangles, BvhNode* nodes, int32_t* root_nodes,
                                     Box* part_bounds) {
  std::atomic<int32_t> node_count{0};
#pragma omp parallel for schedule(dynamic)
  for (int part = 0; part < part_count; part++) {
    std::vector<Face> faces;
    flatten_mesh(*meshes, part_meshes[part], IDENTITY_TRANSFORM, INHERITED_COLOR, faces);
    std::vector<Box> boxes = compute_face_boxes(faces);
    part_bounds[part] = merge_boxes(boxes);
    BvhBuilder builder(boxes.data(), boxes.size(), TRIANGLES_PER_LEAF);

    int first = triangle_offsets[part];
    std::vector<Triangle> unordered = create_triangles(faces);
    for (size_t position = 0; position < faces.size(); position++) {
      triangles[first + position] = unordered[builder.order[position]];
    }
    auto get_triangle = [&](int position) { return first + position; };
    root_nodes[part] = append_tree(builder.nodes, get_triangle, nodes, node_count);
  }
  return node_count;
}

// Builds one BVH per build over `instance_boxes`, from `first_node` on. Returns the node count.
extern "C" int32_t create_instance_trees(int32_t build_count, const int32_t* instance_offsets,
                                         const Box* instance_boxes, int32_t first_node,
                                         BvhNode* nodes, int32_t* root_nodes) {
  std::atomic<int32_t> node_count{first_node};
#pragma omp parallel for schedule(dynamic)
  for (int build = 0; build < build_count; build++) {
    int first = instance_offsets[build];
    int count = instance_offsets[build + 1] - first;
    BvhBuilder builder(instance_boxes + first, count, INSTANCES_PER_LEAF);
    auto get_instance = [&](int position) { return first + builder.order[position]; };
    root_nodes[build] = append_tree(builder.nodes, get_instance, nodes, node_count);
  }
  return node_count;
}

// Fills `support_points` [build_count, direction_count] with each build's extreme vertex along
// each direction. Returns the number of points.
extern "C" int32_t find_support_points(int32_t build_count, const int32_t* instance_offsets,
                                       const int32_t* instance_parts,
                                       const Transform* part_to_world, const Box* part_bounds,
                                       const int32_t* triangle_offsets, const Triangle* triangles,
                                       int32_t direction_count, const Vec3* directions,
                                       Vec3* support_points) {
  int point_count = build_count * direction_count;
#pragma omp parallel for schedule(dynamic, 64)
  for (int point_index = 0; point_index < point_count; point_index++) {
    int build = point_index / direction_count;
    Vec3 direction = directions[point_index % direction_count];
    std::priority_queue<std::pair<float, int>> candidates;  // (upper bound, instance index)
    for (int index = instance_offsets[build]; index < instance_offsets[build + 1]; index++) {
      const Box& box = part_bounds[instance_parts[index]];
      candidates.emplace(get_box_support(box, part_to_world[index], direction), index);
    }

    Support support;
    while (!candidates.empty() && candidates.top().first > support.distance + SUPPORT_TOLERANCE) {
      int index = candidates.top().second;
      candidates.pop();
      int part = instance_parts[index];
      update_support(triangles + triangle_offsets[part], triangles + triangle_offsets[part + 1],
                     part_to_world[index], direction, support);
    }
    support_points[point_index] = support.point;
  }
  return point_count;
}
