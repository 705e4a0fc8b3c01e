import pytest
from PIL import ExifTags, Image

from brickorbit_trainer.rendering.textures import list_image_paths, load_image

QUARTER_TURN_ORIENTATION = 6


def test_lists_jpeg_files_with_either_suffix_in_any_case(tmp_path):
    for name in ("a.JPG", "b.jpeg", "c.jpg", "SOURCES.tsv"):
        (tmp_path / name).touch()

    assert [path.name for path in list_image_paths(tmp_path)] == ["a.JPG", "b.jpeg", "c.jpg"]


def test_downscales_an_image_to_1024_pixels(tmp_path):
    Image.new("RGB", (2048, 1024)).save(tmp_path / "room.jpg")

    assert load_image(tmp_path / "room.jpg").size == (1024, 512)


def test_applies_the_exif_orientation(tmp_path):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = QUARTER_TURN_ORIENTATION
    Image.new("RGB", (16, 8)).save(tmp_path / "room.jpg", exif=exif)

    assert load_image(tmp_path / "room.jpg").size == (8, 16)


def test_names_a_truncated_image_in_the_error(tmp_path):
    path = tmp_path / "room.jpg"
    Image.new("RGB", (256, 256)).save(path)
    path.write_bytes(path.read_bytes()[:-200])

    with pytest.raises(OSError, match=r"room\.jpg is unreadable"):
        load_image(path)
