name: brickorbit-trainer
channels:
  - conda-forge
  - nodefaults
dependencies:
  - python=3.12.15
  - gxx=16.2.0
  - numpy=2.4.6
  - onnx=1.21.0
  - onnxruntime=1.24.2=*_cpu
  - pillow=12.3.0
  - pytorch-cpu=2.10.0
  - scipy=1.17.1
  # Checks
  - clang-format=22.1.6
  - mypy=1.20.0
  - pytest=9.1.1
  - ruff=0.16.9
  - scipy-stubs=1.17.1.3
