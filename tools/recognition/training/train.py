"""Trains one network, continuing from its checkpoint if there is one, and exports it to ONNX."""

import argparse
import random
from collections.abc import Iterator
from functools import cache
from itertools import islice
from pathlib import Path

import torch
from torch import Tensor, nn
from torch.nn import functional

import batches
from batches import CELL_COUNT, Batch
from muon import Muon
from networks import APPEARANCE_SIZE, HEAD_SIZES, Classifier, Context, Locator, ValueReader

BUILD_DIRECTORY = Path(__file__).parents[1] / "build"
MODEL_DIRECTORY = Path(__file__).parents[3] / "apps/server/models"
HEAD_LOSS_WEIGHTS = torch.tensor([2, 1, 0.2, 0.25, 0.05])
WARMUP_STEPS = 40
LOG_INTERVAL_STEPS = 200


def stream_locator_losses(network: Locator, options: argparse.Namespace) -> Iterator[Tensor]:
    stream = batches.stream_batches(
        options.scenes, ".views.jpg", batches.load_locator_samples, 12, 100
    )
    for images, expected in stream:
        actual = network(images)
        map_losses = functional.binary_cross_entropy_with_logits(
            actual[:, :3], expected[:, :3], reduction="none"
        ).mean((0, 2, 3))
        size_loss = (expected[:, 2] * (actual[:, 3] - expected[:, 3]).abs()).mean()
        yield torch.stack([4 * map_losses[0], map_losses[1], 12 * map_losses[2], 12 * size_loss])


def stream_classifier_losses(network: Classifier, options: argparse.Namespace) -> Iterator[Tensor]:
    stream = batches.stream_batches(
        options.scenes, ".cells.jpg", batches.load_classifier_samples, 256, 300
    )
    for crops, labels in stream:
        *head_logits, _ = network(crops)
        losses = [
            functional.cross_entropy(logits, expected, ignore_index=batches.NO_LABEL).nan_to_num()
            for logits, expected in zip(head_logits, labels.T, strict=True)
        ]
        yield HEAD_LOSS_WEIGHTS * torch.stack(losses)


def stream_value_losses(network: ValueReader, options: argparse.Namespace) -> Iterator[Tensor]:
    stream = batches.stream_batches(
        options.scenes, ".values.jpg", batches.load_value_samples, 128, 400
    )
    for crops, expected in stream:
        yield functional.cross_entropy(network(crops), expected)[None]


def stream_context_losses(network: Context, options: argparse.Namespace) -> Iterator[Tensor]:
    classifier = Classifier().eval().to(memory_format=torch.channels_last)
    classifier.load_state_dict(torch.load(options.checkpoints / "classifier.pt"))

    @cache
    @torch.no_grad()
    def classify_board(path: Path) -> Batch:
        crops, labels = batches.load_cells(path)
        kind_logits, *_, appearance = classifier(crops[:CELL_COUNT])
        comparison = network.compare_cells(kind_logits[None], appearance[None])
        return kind_logits[None].clone(), comparison, labels[None, :CELL_COUNT, batches.KIND]

    for batch in batches.stream_batches(options.scenes, ".cells.jpg", classify_board, 16, 320):
        kind_logits, comparison, expected = batches.mirror_boards(batch)
        actual = network.revise_kinds(batches.perturb_logits(kind_logits), comparison)
        yield CELL_COUNT * functional.cross_entropy(actual.transpose(1, 2), expected)[None]


def minimize_losses(
    network: nn.Module, losses: Iterator[Tensor], options: argparse.Namespace
) -> None:
    *hidden_parameters, output_weight, output_bias = network.parameters()
    matrices = [p for p in hidden_parameters if p[0].numel() >= 16]
    others = [p for p in hidden_parameters if p[0].numel() < 16]
    optimizers = [
        Muon(matrices, options.learning_rate),
        torch.optim.Adam([*others, output_weight, output_bias], options.learning_rate / 4),
    ]

    def get_rate_factor(step: int) -> float:
        return min((step + 1) / WARMUP_STEPS, 1, 1.4 * (1 - step / options.steps))

    schedulers = [torch.optim.lr_scheduler.LambdaLR(o, get_rate_factor) for o in optimizers]
    recent_losses = []
    for step, loss_terms in enumerate(islice(losses, options.steps), 1):
        network.zero_grad()
        loss_terms.sum().backward()
        for optimizer, scheduler in zip(optimizers, schedulers, strict=True):
            optimizer.step()
            scheduler.step()
        recent_losses.append(loss_terms.detach())
        if step % LOG_INTERVAL_STEPS == 0 or step == options.steps:
            print(step, torch.stack(recent_losses).mean(0).numpy().round(4), flush=True)
            recent_losses.clear()
            torch.save(network.state_dict(), options.checkpoints / f"{options.network}.pt")


def export_network(network: nn.Module, path: Path) -> None:
    if isinstance(network, Locator):
        inputs = {"images": torch.zeros(1, 64, 64, 3, dtype=torch.uint8)}
        output_names, dynamic_axes = ["maps"], {"images": {1: "height", 2: "width"}}
    elif isinstance(network, Classifier | ValueReader):
        inputs = {"crops": torch.zeros(2, 40, 40, 3, dtype=torch.uint8)}
        output_names = [*HEAD_SIZES, "appearance"] if isinstance(network, Classifier) else ["value"]
        dynamic_axes = {"crops": {0: "batch"}}
    else:
        sizes = {"kind": HEAD_SIZES["kind"], "appearance": APPEARANCE_SIZE}
        inputs = {name: torch.zeros(1, CELL_COUNT, size) for name, size in sizes.items()}
        output_names, dynamic_axes = ["revisedKind"], None
    torch.onnx.export(
        network.eval(),
        tuple(inputs.values()),
        path,
        input_names=list(inputs),
        output_names=output_names,
        dynamic_axes=dynamic_axes,
        opset_version=17,
        dynamo=False,
        # Folding would store the distance matrices of Context, 4 MB in all.
        do_constant_folding=False,
    )


def main() -> None:
    tasks = {
        "locator": (Locator, stream_locator_losses),
        "classifier": (Classifier, stream_classifier_losses),
        "value": (ValueReader, stream_value_losses),
        "context": (Context, stream_context_losses),
    }
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("network", choices=tasks)
    parser.add_argument("--steps", type=int, required=True)
    parser.add_argument("--learning-rate", type=float, default=0.02)
    parser.add_argument("--seed", type=int, default=1)
    parser.add_argument("--scenes", type=Path, default=BUILD_DIRECTORY / "scenes")
    parser.add_argument("--checkpoints", type=Path, default=BUILD_DIRECTORY / "checkpoints")
    parser.add_argument("--output", type=Path, default=MODEL_DIRECTORY)
    options = parser.parse_args()

    random.seed(options.seed)
    torch.manual_seed(options.seed)
    torch.set_flush_denormal(True)
    create_network, stream_losses = tasks[options.network]
    network = create_network().to(memory_format=torch.channels_last)
    options.checkpoints.mkdir(parents=True, exist_ok=True)
    checkpoint_path = options.checkpoints / f"{options.network}.pt"
    if checkpoint_path.exists():
        network.load_state_dict(torch.load(checkpoint_path))
    minimize_losses(network, stream_losses(network, options), options)
    export_network(network, options.output / f"{options.network}.onnx")


if __name__ == "__main__":
    main()
