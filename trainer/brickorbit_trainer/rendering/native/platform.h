// The primitives that differ between CUDA and the CPU.
#pragma once
#include <cmath>
#include <cstdint>
#include <cstring>

#ifdef __CUDACC__
#include <cuda_fp16.h>

#define DEVICE_INLINE __device__ __forceinline__
#define UNROLL _Pragma("unroll")

DEVICE_INLINE float minimum(float a, float b) { return fminf(a, b); }
DEVICE_INLINE float maximum(float a, float b) { return fmaxf(a, b); }
DEVICE_INLINE uint32_t reverse_bits(uint32_t bits) { return __brev(bits); }
DEVICE_INLINE uint32_t get_float_bits(float value) { return __float_as_uint(value); }
DEVICE_INLINE float decode_half(uint16_t bits) { return __half2float(__ushort_as_half(bits)); }

// Reads a 16-byte aligned struct with 128-bit loads through the read-only cache.
template <class T>
DEVICE_INLINE T load_aligned(const T* source) {
  constexpr int WORD_COUNT = sizeof(T) / sizeof(uint4);
  union {
    uint4 words[WORD_COUNT];
    T value;
  } buffer;
  UNROLL
  for (int index = 0; index < WORD_COUNT; index++) {
    buffer.words[index] = __ldg(reinterpret_cast<const uint4*>(source) + index);
  }
  return buffer.value;
}

#else

#define DEVICE_INLINE inline
#define UNROLL _Pragma("GCC unroll 4")

// Like fminf and fmaxf, both return `b` if `a` is NaN.
inline float minimum(float a, float b) { return a < b ? a : b; }
inline float maximum(float a, float b) { return a > b ? a : b; }

inline uint32_t reverse_bits(uint32_t bits) {
  bits = ((bits >> 1) & 0x55555555u) | ((bits & 0x55555555u) << 1);
  bits = ((bits >> 2) & 0x33333333u) | ((bits & 0x33333333u) << 2);
  bits = ((bits >> 4) & 0x0f0f0f0fu) | ((bits & 0x0f0f0f0fu) << 4);
  return __builtin_bswap32(bits);
}

inline uint32_t get_float_bits(float value) { return __builtin_bit_cast(uint32_t, value); }
inline float decode_half(uint16_t bits) { return __builtin_bit_cast(_Float16, bits); }

template <class T>
inline const T& load_aligned(const T* source) {
  return *source;
}

#endif
