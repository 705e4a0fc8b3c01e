// The renderer's entry points. This file compiles as CUDA (nvcc -x cu) and as C++ with OpenMP.
// `scene`, `frame` and `grid` are in host memory; every other pointer, theirs included, refers to
// device memory. Each function returns a CUDA error code, or 0.
#include "denoiser.h"
#include "pixel_tracer.h"
#include "visibility.h"

#ifdef __CUDACC__

// These launch bounds limit a thread to 80 registers.
constexpr int BLOCK_SIZE = 64;
constexpr int BLOCKS_PER_MULTIPROCESSOR = 12;

template <class Task>
__global__ void __launch_bounds__(BLOCK_SIZE, BLOCKS_PER_MULTIPROCESSOR)
    run_task(const __grid_constant__ Task task, int task_count) {
  int index = blockIdx.x * BLOCK_SIZE + threadIdx.x;
  if (index < task_count) task(index);
}

template <class Task>
static int32_t run_parallel(const Task& task, int task_count, void* stream) {
  int block_count = (task_count + BLOCK_SIZE - 1) / BLOCK_SIZE;
  run_task<<<block_count, BLOCK_SIZE, 0, static_cast<cudaStream_t>(stream)>>>(task, task_count);
  return cudaGetLastError();
}

#else

template <class Task>
static int32_t run_parallel(const Task& task, int task_count, void* /*stream*/) {
#pragma omp parallel for schedule(dynamic, 256)
  for (int index = 0; index < task_count; index++) task(index);
  return 0;
}

#endif

// Path-traces `views` into `frame` and denoises frame->illumination through `scratch`, a buffer of
// the same size.
extern "C" int32_t render_views(const SceneData* scene, const View* views, const Framebuffer* frame,
                                int32_t max_bounces, Vec4* scratch, void* stream) {
  int pixel_count = frame->view_count * frame->width * frame->height;
  TracePixel trace{*scene, views, *frame, max_bounces};
  FilterPixel narrow_filter{*frame, frame->illumination, scratch, /*stride=*/1};
  FilterPixel wide_filter{*frame, scratch, frame->illumination, /*stride=*/2};
  if (int32_t error = run_parallel(trace, pixel_count, stream)) return error;
  if (int32_t error = run_parallel(narrow_filter, pixel_count, stream)) return error;
  return run_parallel(wide_filter, pixel_count, stream);
}

// Fills grid->occupancy.
extern "C" int32_t carve_occupancy(const SceneData* scene, const CarvingGrid* grid, void* stream) {
  int texel_count = grid->direction_count * grid->map_size * grid->map_size;
  int voxel_count = grid->resolution * grid->resolution * grid->resolution;
  TraceDepthTexel trace{*scene, *grid};
  if (int32_t error = run_parallel(trace, texel_count, stream)) return error;
  if (int32_t error = run_parallel(CarveVoxel{*grid}, voxel_count, stream)) return error;
  return run_parallel(MarkThinFeature{*grid}, texel_count, stream);
}

// Fills `counts` [point_count].
extern "C" int32_t count_unoccluded_directions(const SceneData* scene, int32_t root_node,
                                               int32_t direction_count, const Vec3* directions,
                                               int32_t point_count, const Vec3* points,
                                               int32_t* counts, void* stream) {
  CountUnoccludedDirections task{*scene, root_node, direction_count, directions, points, counts};
  return run_parallel(task, point_count, stream);
}
