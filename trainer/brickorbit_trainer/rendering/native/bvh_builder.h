// Builds a four-wide BVH with the binned surface area heuristic. Host code only.
#pragma once
#include <algorithm>
#include <numeric>
#include <vector>

#include "types.h"

// An axis-aligned box. The default is empty and inverted, so no ray hits it.
struct Box {
  Vec3 lower = splat(FAR_DISTANCE);
  Vec3 upper = splat(-FAR_DISTANCE);

  void include_box(const Box& other) {
    lower = minimum(lower, other.lower);
    upper = maximum(upper, other.upper);
  }

  Vec3 get_center() const { return (lower + upper) * 0.5f; }

  float get_half_area() const {
    Vec3 size = maximum(upper - lower, splat(0));
    return size.x * size.y + size.y * size.z + size.z * size.x;
  }
};

constexpr uint16_t HALF_SIGN_BIT = 0x8000;

// Returns the bits of the smallest half float that is at least `value`.
inline uint16_t encode_half_ceiling(float value) {
  uint16_t nearest = __builtin_bit_cast(uint16_t, _Float16(value));
  if (decode_half(nearest) >= value) return nearest;
  return (nearest & HALF_SIGN_BIT) ? nearest - 1 : nearest + 1;
}

inline uint16_t encode_half_floor(float value) {
  return encode_half_ceiling(-value) ^ HALF_SIGN_BIT;
}

// Rounds outwards, so that the stored box contains `box`.
inline void set_child_bounds(BvhNode& node, int slot, const Box& box) {
  int shift = 16 * (slot % 2);
  for (int axis = 0; axis < 3; axis++) {
    uint32_t lower = encode_half_floor(get_component(box.lower, axis));
    uint32_t upper = encode_half_ceiling(get_component(box.upper, axis));
    node.lower[axis][slot / 2] |= lower << shift;
    node.upper[axis][slot / 2] |= upper << shift;
  }
}

class BvhBuilder {
 public:
  std::vector<BvhNode> nodes;  // the root is first; leaves refer to ranges of `order`
  std::vector<int32_t> order;  // primitive indices

  BvhBuilder(const Box* boxes, int box_count, int max_leaf_size)
      : order(box_count), boxes(boxes), max_leaf_size(max_leaf_size) {
    std::iota(order.begin(), order.end(), 0);
    build_node(create_range(0, box_count));
  }

 private:
  static constexpr int BIN_COUNT = 12;
  static constexpr int NOT_FOUND = -1;

  // A range of `order`.
  struct Range {
    int first = 0;
    int count = 0;
    Box bounds, center_bounds;
  };

  struct Split {
    float cost = FAR_DISTANCE;
    int axis = NOT_FOUND;
    int last_left_bin = 0;
  };

  const Box* boxes;
  int max_leaf_size;

  Range create_range(int first, int count) const {
    Range range{first, count, {}, {}};
    for (int index = first; index < first + count; index++) {
      const Box& box = boxes[order[index]];
      range.bounds.include_box(box);
      range.center_bounds.include_box({box.get_center(), box.get_center()});
    }
    return range;
  }

  int get_bin(const Range& range, int primitive, int axis) const {
    float lower = get_component(range.center_bounds.lower, axis);
    float upper = get_component(range.center_bounds.upper, axis);
    float scale = BIN_COUNT * 0.999f / maximum(upper - lower, 1e-6f);
    return int((get_component(boxes[primitive].get_center(), axis) - lower) * scale);
  }

  Split find_split(const Range& range, int axis) const {
    Box bins[BIN_COUNT];
    int counts[BIN_COUNT] = {};
    for (int index = range.first; index < range.first + range.count; index++) {
      int bin = get_bin(range, order[index], axis);
      bins[bin].include_box(boxes[order[index]]);
      counts[bin]++;
    }

    Box right;
    float right_areas[BIN_COUNT];
    for (int bin = BIN_COUNT - 1; bin > 0; bin--) {
      right.include_box(bins[bin]);
      right_areas[bin] = right.get_half_area();
    }

    Split best;
    Box left;
    int left_count = 0;
    for (int bin = 0; bin < BIN_COUNT - 1; bin++) {
      left.include_box(bins[bin]);
      left_count += counts[bin];
      int right_count = range.count - left_count;
      float cost = left.get_half_area() * left_count + right_areas[bin + 1] * right_count;
      if (left_count > 0 && right_count > 0 && cost < best.cost) best = {cost, axis, bin};
    }
    return best;
  }

  // Reorders `range` into two groups and returns the size of the first.
  int partition_range(const Range& range) {
    Split best;
    for (int axis = 0; axis < 3; axis++) {
      Split split = find_split(range, axis);
      if (split.cost < best.cost) best = split;
    }
    if (best.axis == NOT_FOUND) return range.count / 2;  // all centres coincide
    auto is_left = [&](int primitive) {
      return get_bin(range, primitive, best.axis) <= best.last_left_bin;
    };
    auto begin = order.begin() + range.first;
    return std::partition(begin, begin + range.count, is_left) - begin;
  }

  int find_largest_divisible_range(const Range* ranges, int range_count) const {
    int largest = NOT_FOUND;
    float largest_area = -1;
    for (int index = 0; index < range_count; index++) {
      float area = ranges[index].bounds.get_half_area();
      if (ranges[index].count > std::min(max_leaf_size, 2) && area > largest_area) {
        largest = index;
        largest_area = area;
      }
    }
    return largest;
  }

  // Fills up to BVH_WIDTH `children`; the others are left unchanged.
  void divide_range(const Range& range, Range* children) {
    children[0] = range;
    for (int child_count = 1; child_count < BVH_WIDTH; child_count++) {
      int largest = find_largest_divisible_range(children, child_count);
      if (largest == NOT_FOUND) return;
      Range parent = children[largest];
      int left_count = partition_range(parent);
      children[largest] = create_range(parent.first, left_count);
      children[child_count] = create_range(parent.first + left_count, parent.count - left_count);
    }
  }

  int32_t build_node(const Range& range) {
    Range children[BVH_WIDTH];
    divide_range(range, children);
    int32_t node_index = nodes.size();
    nodes.emplace_back();
    BvhNode node{};
    for (int slot = 0; slot < BVH_WIDTH; slot++) {
      // An unused slot becomes a leaf with empty bounds.
      const Range& child = children[slot];
      set_child_bounds(node, slot, child.bounds);
      node.children[slot] = child.count > max_leaf_size
                                ? build_node(child)
                                : encode_leaf(child.first, std::max(child.count, 1));
    }
    nodes[node_index] = node;
    return node_index;
  }
};
