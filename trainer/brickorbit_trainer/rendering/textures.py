"""Loads the environments, surfaces and backdrops of an asset directory into one texel buffer."""

from pathlib import Path

import numpy as np
from PIL import Image, ImageOps

from brickorbit_trainer.color import compute_luminance, convert_srgb_to_linear
from brickorbit_trainer.rendering.structs import LIGHT_MAP_HEIGHT, LIGHT_MAP_WIDTH, TEXTURE

IMAGE_SUFFIXES = (".jpg", ".jpeg")
MAX_IMAGE_SIDE = 1024  # pixels; all images are held in device memory
HIGHLIGHT_GAIN = 6
LIGHT_MAP_SUPERSAMPLING = 4
LIGHT_MAP_BLUR_PASS_COUNT = 24
# Added to every colour, so that the mean colour of an image is a valid divisor.
BLACK_LEVEL = 0.002


def list_image_paths(directory: Path) -> list[Path]:
    paths = sorted(path for path in directory.glob("*") if path.suffix.lower() in IMAGE_SUFFIXES)
    if not paths:
        raise FileNotFoundError(f"directory {directory} has no .jpg file")
    return paths


def load_image(path: Path) -> Image.Image:
    """Return RGBA with the EXIF orientation applied, downscaled to at most MAX_IMAGE_SIDE."""
    try:
        with Image.open(path) as image:
            image.thumbnail((MAX_IMAGE_SIDE, MAX_IMAGE_SIDE))
            return ImageOps.exif_transpose(image).convert("RGBA")
    except OSError as error:
        raise OSError(f"image {path} is unreadable: {error}") from error


def resize_to_linear(image: Image.Image, size: tuple[int, int]) -> np.ndarray:
    """Return linear RGB [height, width, 3] for `size` = (width, height)."""
    pixels = np.asarray(image.resize(size, Image.Resampling.NEAREST))
    return convert_srgb_to_linear(pixels[..., :3] / 255) + BLACK_LEVEL


def create_light_map(environment: Image.Image) -> np.ndarray:
    """Return blurred radiance [32, 64, 3] of an equirectangular image, with highlights restored."""
    factor = LIGHT_MAP_SUPERSAMPLING
    radiance = resize_to_linear(environment, (factor * LIGHT_MAP_WIDTH, factor * LIGHT_MAP_HEIGHT))
    radiance *= 1 + HIGHLIGHT_GAIN * compute_luminance(radiance)[..., None] ** 6
    radiance = radiance.reshape(LIGHT_MAP_HEIGHT, factor, LIGHT_MAP_WIDTH, factor, 3).mean((1, 3))
    for _ in range(LIGHT_MAP_BLUR_PASS_COUNT):
        padded = np.concatenate([radiance[:1], radiance, radiance[-1:]])
        left, right = np.roll(radiance, 1, axis=1), np.roll(radiance, -1, axis=1)
        radiance = (radiance + padded[2:] + padded[:-2] + left + right) / 5
    return radiance


def compute_ambient_colors(light_maps: np.ndarray) -> np.ndarray:
    """Return the mean radiance [E, 3] of the upper hemisphere of `light_maps` [E, 32, 64, 3]."""
    polar_angles = (np.arange(LIGHT_MAP_HEIGHT) + 0.5) * np.pi / LIGHT_MAP_HEIGHT
    weights = np.sin(polar_angles) * (polar_angles < np.pi / 2)
    return np.average(light_maps.mean(2), axis=1, weights=weights)


def has_matching_borders(rows: np.ndarray) -> bool:
    """Return whether the first and last of `rows` differ about as little as nearby rows."""
    first_row = rows[0].astype(int)
    border_difference = np.abs(first_row - rows[-1]).mean()
    interior_difference = np.abs(first_row - rows[2]).mean()
    return bool(border_difference < 1.6 * interior_difference + 0.3)


def is_tileable(image: Image.Image) -> bool:
    pixels = np.asarray(image)
    return has_matching_borders(pixels) and has_matching_borders(pixels.swapaxes(0, 1))


def create_texture_table(images: list[Image.Image]) -> np.ndarray:
    """Return TEXTURE [T], with offsets in texels."""
    entries = []
    offset = 0
    for image in images:
        entries.append((offset, image.width, image.height, is_tileable(image)))
        offset += image.width * image.height
    return np.array(entries, TEXTURE)


class Textures:
    """T images, of which the first E are environments."""

    names: list[str]  # file stems
    environments: np.ndarray  # texture indices
    surfaces: np.ndarray  # texture indices
    backdrops: np.ndarray  # texture indices
    table: np.ndarray  # TEXTURE [T]
    texels: np.ndarray  # uint8, RGBA
    mean_colors: np.ndarray  # [T, 3]
    light_maps: np.ndarray  # float32 [E, 32, 64, 4]
    ambient_colors: np.ndarray  # [E, 3]

    def __init__(self, asset_directory: Path) -> None:
        environment_paths = list_image_paths(asset_directory / "environments")
        surface_paths = list_image_paths(asset_directory / "surfaces")
        backdrop_paths = list_image_paths(asset_directory / "backdrops")
        paths = environment_paths + surface_paths + backdrop_paths
        boundaries = np.cumsum([len(environment_paths), len(surface_paths)])
        indices = np.arange(len(paths))
        self.environments, self.surfaces, self.backdrops = np.split(indices, boundaries)
        self.names = [path.stem for path in paths]

        images = [load_image(path) for path in paths]
        self.table = create_texture_table(images)
        self.texels = np.concatenate([np.asarray(image).ravel() for image in images])
        thumbnails = np.array([resize_to_linear(image, (32, 32)) for image in images])
        self.mean_colors = thumbnails.mean((1, 2))

        light_maps = np.array([create_light_map(images[index]) for index in self.environments])
        self.ambient_colors = compute_ambient_colors(light_maps)
        self.light_maps = np.insert(light_maps, 3, 0, axis=-1).astype(np.float32)
