import numpy as np
import pytest

from brickorbit_trainer.dataset.official_builds import extract_official_builds
from tests.support.ldraw_files import format_reference, format_tower, write_models


def test_credits_the_author_and_license_of_the_model(library, tmp_path):
    [build] = extract_official_builds(library, write_models(tmp_path, {"7-1": format_tower()}))

    assert (build.credit.author, build.credit.license) == (
        "Test Author",
        "Licensed under CC BY 4.0",
    )


def test_splits_separate_groups_into_builds_with_the_largest_first(library, tmp_path):
    write_models(tmp_path, {"7-1": format_tower() + format_tower(layers_per_part=4, x=500)})

    builds = extract_official_builds(library, tmp_path)

    assert [(build.name, build.piece_count) for build in builds] == [("7-1#0", 20), ("7-1#1", 15)]


def test_skips_a_build_with_the_same_parts_as_an_earlier_one(library, tmp_path):
    write_models(tmp_path, {"7-1": format_tower(), "8-1": format_tower(color=1)})

    assert [build.name for build in extract_official_builds(library, tmp_path)] == ["7-1#0"]


def test_skips_a_model_without_a_license(library, tmp_path, caplog):
    write_models(tmp_path, {"7-1": format_tower()}, header="0 Author: Test Author\n")

    assert extract_official_builds(library, tmp_path) == []
    assert "7-1.mpd: skipped, the header lacks an author or a licence" in caplog.text


def test_skips_a_model_with_missing_parts(library, tmp_path, caplog):
    write_models(tmp_path, {"7-1": format_tower() + 2 * format_reference("unknown.dat")})

    assert extract_official_builds(library, tmp_path) == []
    assert "2 references are unresolved" in caplog.text


def test_skips_a_build_whose_center_of_mass_is_outside_its_base(library, tmp_path):
    off_center_base = format_reference("3005.dat", position=(50, 24, 0))
    write_models(tmp_path, {"7-1": format_tower() + off_center_base})

    assert extract_official_builds(library, tmp_path) == []


@pytest.mark.parametrize(
    "matrix", ["0.8 0 0.6 0 1 0 -0.6 0 0.8", "0.8 -0.6 0 0.6 0.8 0 0 0 1"], ids=["yaw", "tilt"]
)
def test_aligns_a_rotated_build_with_the_axes(library, tmp_path, matrix):
    body = format_reference("tower.ldr", matrix=matrix) + "0 FILE tower.ldr\n" + format_tower()

    [build] = extract_official_builds(library, write_models(tmp_path, {"7-1": body}))

    extent = np.ptp(library.compute_support_points(build.instances), axis=(0, 1))
    np.testing.assert_allclose(extent, [120, 360, 40], atol=0.01)
