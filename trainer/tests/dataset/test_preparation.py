import numpy as np
import pytest

from brickorbit_trainer.cli import main
from brickorbit_trainer.dataset.geometry_archive import read_geometry_archive
from brickorbit_trainer.dataset.palette import Finish
from tests.support.ldraw_files import TIRE, format_reference, format_tower, write_models

OTHER_TOWER = format_tower(part_numbers=("3003", "3008", "3010", "3004", "3622"))
TOWER_TOP = (0, -360, 0)


@pytest.fixture
def prepare_archive(ldraw_directory, tmp_path):
    def run_prepare(models, reserved_names=()):
        reserved_path = tmp_path / "reserved.txt"
        reserved_path.write_text("\n".join(reserved_names))
        directories = [ldraw_directory, write_models(tmp_path, models), tmp_path]
        main(["prepare", *map(str, directories), f"--reserved-builds={reserved_path}"])
        return read_geometry_archive(tmp_path / "models" / "geometry.zip")

    return run_prepare


def get_official_splits(archive):
    return {
        build.name: split
        for split, builds in archive.builds.items()
        for build in builds
        if build.kind != "procedural"
    }


def test_keeps_an_unrelated_set_in_training(prepare_archive):
    archive = prepare_archive({"100-1": format_tower(), "200-1": OTHER_TOWER}, ["100-1#0"])

    assert get_official_splits(archive) == {"100-1#0": "benchmark", "200-1#0": "train"}


def test_excludes_other_builds_of_a_reserved_set(prepare_archive):
    archive = prepare_archive({"100-1": format_tower(), "100-1_B-Model": OTHER_TOWER}, ["100-1#0"])

    assert get_official_splits(archive) == {"100-1#0": "benchmark"}


def test_excludes_a_near_duplicate_of_a_reserved_build(prepare_archive):
    near_duplicate = format_tower() + format_reference("3005.dat", position=TOWER_TOP)

    archive = prepare_archive({"100-1": format_tower(), "200-1": near_duplicate}, ["100-1#0"])

    assert get_official_splits(archive) == {"100-1#0": "benchmark"}


def test_excludes_a_benchmark_set_that_the_given_list_omits(prepare_archive):
    archive = prepare_archive({"100-1": format_tower(), "10020-1": OTHER_TOWER})

    assert get_official_splits(archive) == {"100-1#0": "train"}


def test_generates_a_reserved_procedural_build(prepare_archive):
    archive = prepare_archive({"100-1": format_tower()}, ["robot:100306"])

    assert [build.name for build in archive.builds["benchmark"]] == ["robot:100306"]


def test_exits_when_a_reserved_build_is_missing(prepare_archive):
    with pytest.raises(SystemExit, match=r"reserved builds are missing .*300-1#0"):
        prepare_archive({"100-1": format_tower()}, ["300-1#0"])


def test_exits_when_no_model_contains_a_build(prepare_archive):
    with pytest.raises(SystemExit, match=r"no file in models_directory .* contains a valid build"):
        prepare_archive({"100-1": format_reference("3001.dat")})


def test_rejects_a_corrupt_archive(tmp_path):
    (tmp_path / "geometry.zip").write_text("corrupt")

    with pytest.raises(ValueError, match=r"geometry\.zip is not a valid array archive"):
        read_geometry_archive(tmp_path / "geometry.zip")


def test_preserves_part_positions_in_the_archive(prepare_archive):
    [build] = prepare_archive({"100-1": format_tower()}).builds["train"]

    expected = [(0, -24 * layer, 0) for layer in range(1, 16)]
    np.testing.assert_array_equal(build.instances.transforms[:, :, 3], expected)


def test_gives_a_black_tire_the_rubber_finish(prepare_archive):
    tire = format_reference(f"{TIRE.number}.dat", color=0, position=TOWER_TOP)

    archive = prepare_archive({"100-1": format_tower(color=0) + tire})

    finishes = archive.palette[archive.builds["train"][0].instances.color_indices, 3]
    assert finishes.tolist() == [Finish.PLASTIC] * 15 + [Finish.RUBBER]


def test_writes_one_credit_per_model(prepare_archive, tmp_path):
    prepare_archive({"100-1": format_tower() + format_tower(layers_per_part=4, x=500)})

    assert (tmp_path / "models" / "SOURCES.tsv").read_text().splitlines() == [
        "model\tauthor\tlicense\tsource",
        "100-1\tTest Author\tLicensed under CC BY 4.0\tLDraw Official Model Repository, 100-1.mpd",
    ]
