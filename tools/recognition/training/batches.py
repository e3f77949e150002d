"""Endless streams of training batches from the output of renderTrainingSet.ts."""

import json
import random
from collections.abc import Callable, Iterator
from pathlib import Path

import numpy
import torch
from PIL import Image
from torch import Tensor
from torch.nn import functional

from networks import BOARD_SIZE, VALUE_CLASS_COUNT

Batch = tuple[Tensor, ...]

CELL_COUNT = BOARD_SIZE**2
MAP_STRIDE = 4
NO_LABEL = -1
KIND, LETTER, PREMIUM, ROTATION = range(4)
EMPTY_KIND, LETTER_KIND, BLANK_KIND = range(3)
ROTATED_CROP_RATE = 0.15
REFERENCE_RACK_TILE_PIXELS = 28


def stream_batches(
    directory: Path,
    suffix: str,
    load_scene: Callable[[Path], Batch],
    batch_size: int,
    shuffled_scene_count: int,
) -> Iterator[Batch]:
    """Yields shuffled samples of the scenes that have a `suffix` file, including new ones."""
    while True:
        paths = [p for p in sorted(directory.glob("*.json")) if p.with_suffix(suffix).exists()]
        if not paths:
            raise FileNotFoundError(f"No rendered scenes in {directory}.")
        random.shuffle(paths)
        for start in range(0, len(paths), shuffled_scene_count):
            scenes = map(load_scene, paths[start : start + shuffled_scene_count])
            tensors = [torch.cat(parts) for parts in zip(*scenes, strict=True)]
            for indexes in torch.randperm(len(tensors[0])).split(batch_size):
                if len(indexes) == batch_size:
                    yield tuple(tensor[indexes] for tensor in tensors)


def read_strip(path: Path) -> Tensor:
    """Returns the square images stacked in `path`, with one random change of color."""
    saturation = random.uniform(0.6, 1.25)
    matrix = saturation * torch.eye(3) + (1 - saturation) / 3 + 0.03 * torch.randn(3, 3)
    if random.random() < 0.2:
        matrix = matrix[torch.randperm(3)]
    offset = torch.full((3, 1), random.uniform(-15, 15))
    transform = torch.cat([matrix * random.uniform(0.8, 1.1), offset], 1).flatten().tolist()
    pixels = torch.from_numpy(numpy.array(Image.open(path).convert("RGB", tuple(transform))))
    return pixels.unflatten(0, (-1, pixels.shape[1]))


def load_cells(path: Path) -> Batch:
    labels = torch.tensor(json.loads(path.read_text())["cells"])
    return read_strip(path.with_suffix(".cells.jpg")), labels


def load_classifier_samples(path: Path) -> Batch:
    """Returns a subset of a scene's cells that favors rare kinds and squares beside a tile."""
    crops, labels = load_cells(path)
    is_tile = labels[:, KIND] != EMPTY_KIND
    tile_grid = is_tile[:CELL_COUNT].float().view(1, BOARD_SIZE, BOARD_SIZE)
    rates = torch.full((len(labels),), 0.04)
    rates[:CELL_COUNT] += 0.4 * functional.avg_pool2d(tile_grid, 3, 1, 1).flatten()
    rates[labels[:, PREMIUM] > 0] = 0.3
    rates[is_tile] = 1
    rates[labels[:, KIND] == LETTER_KIND] = 0.6
    rates[CELL_COUNT // 2] = 1
    is_selected = torch.rand(len(labels)) < rates
    crops, labels = crops[is_selected], labels[is_selected]

    is_rotated = torch.rand(len(labels)) < ROTATED_CROP_RATE
    quarter_turns = random.randint(1, 3)
    crops[is_rotated] = crops[is_rotated].rot90(-quarter_turns, (1, 2))
    labels[:, ROTATION] = (labels[:, ROTATION] + quarter_turns * is_rotated) % 4
    has_text = (labels[:, LETTER] != NO_LABEL) | (labels[:, PREMIUM] > 0)
    # The server turns a crop upright before it reads its text.
    labels[labels[:, ROTATION] != 0, LETTER : PREMIUM + 1] = NO_LABEL
    labels[~has_text, ROTATION] = NO_LABEL
    return crops, labels


def load_value_samples(path: Path) -> Batch:
    """Returns a scene's blanks and half of its other tiles."""
    labels = torch.tensor(json.loads(path.read_text())["values"])[:, 0]
    has_points = (labels > 0) & (labels < VALUE_CLASS_COUNT - 1)
    is_selected = ~has_points | (torch.rand(len(labels)) < 0.5)
    return read_strip(path.with_suffix(".values.jpg"))[is_selected], labels[is_selected]


def draw_peaks(targets: list[list[float]], coordinates: Tensor) -> Tensor:
    """Returns a map with a Gaussian at the centre of each (x, y, size) in `targets`."""
    x, y, size = torch.tensor(targets).view(-1, 3, 1).unbind(1)
    sigma = (0.15 * size).clamp(min=2.4)
    columns, rows = (
        torch.exp(-0.5 * ((coordinates - c) / sigma).square().clamp(max=40)) for c in (x, y)
    )
    return (rows.T @ columns).clamp(max=1)


def create_locator_maps(view: dict, view_size: int) -> Tensor:
    coordinates = torch.arange(MAP_STRIDE / 2, view_size, MAP_STRIDE)
    y, x = torch.meshgrid(coordinates, coordinates, indexing="ij")
    grid_mask = torch.zeros_like(x)
    if view["viewToBoard"]:
        homography = torch.tensor(view["viewToBoard"]).view(3, 3)
        points = torch.stack([x, y, torch.ones_like(x)], 2) @ homography.T
        radius = (points[..., :2] / points[..., 2:] - BOARD_SIZE / 2).abs().amax(2)
        grid_mask = (0.5 + 4 * (BOARD_SIZE / 2 - radius)).clamp(0, 1)
    tile_size = view["rackTiles"][0][2] if view["rackTiles"] else REFERENCE_RACK_TILE_PIXELS
    log_size = torch.full_like(x, tile_size / REFERENCE_RACK_TILE_PIXELS).log()
    cell_peaks, rack_peaks = (draw_peaks(view[key], coordinates) for key in ("cells", "rackTiles"))
    return torch.stack([cell_peaks, grid_mask, rack_peaks, log_size])


def load_locator_samples(path: Path) -> Batch:
    images = read_strip(path.with_suffix(".views.jpg"))
    views = json.loads(path.read_text())["views"]
    maps = torch.stack([create_locator_maps(view, images.shape[1]) for view in views])
    return torch.cat([images, images.flip(2)]), torch.cat([maps, maps.flip(3)])


def mirror_boards(batch: Batch) -> Batch:
    """Applies one random symmetry of the square to the cells (axis 1) of each tensor in `batch`."""
    indexes = torch.arange(CELL_COUNT).view(BOARD_SIZE, BOARD_SIZE).rot90(random.randint(0, 3))
    indexes = indexes.T if random.random() < 0.5 else indexes
    return tuple(tensor[:, indexes.flatten()] for tensor in batch)


def perturb_logits(kind_logits: Tensor) -> Tensor:
    """Adds a bias to each board and noise to each cell.

    The classifier is less reliable on real photos than on rendered ones, most of all for blanks.
    """
    board_count, _, kind_count = kind_logits.shape
    scales = torch.full((kind_count,), 1.2)
    scales[BLANK_KIND] = 3
    noise = torch.randn(board_count, 1, kind_count) + torch.randn_like(kind_logits)
    severity = torch.rand(board_count, 1, 1)
    return (1 - 0.35 * severity) * kind_logits + severity * scales * noise
