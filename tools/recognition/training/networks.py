"""The networks. Each takes and returns the tensors that the server exchanges with it."""

import torch
from torch import Tensor, nn

BOARD_SIZE = 15
# The class counts of cellClasses.ts, in the order of a cell's labels in the training set.
HEAD_SIZES = {"kind": 3, "letter": 37, "premium": 5, "rotation": 4, "medium": 2}
APPEARANCE_SIZE = 4
VALUE_CLASS_COUNT = 12


def create_convolution(
    input_channels: int,
    output_channels: int,
    kernel_size: int = 3,
    stride: int = 1,
    padding: int = 1,
) -> nn.Module:
    return nn.Sequential(
        nn.Conv2d(input_channels, output_channels, kernel_size, stride, padding, bias=False),
        nn.BatchNorm2d(output_channels),
        nn.ReLU(inplace=True),
    )


class Residual(nn.Sequential):
    def forward(self, features: Tensor) -> Tensor:
        return features + super().forward(features)


class Locator(nn.Module):
    """A U-Net from RGB bytes (batch, height, width, 3) to four maps at stride 4.

    The maps are the logits of a cell's centre, of the grid's area and of a rack tile's centre,
    and the logarithm of a rack tile's size. `height` and `width` are multiples of 16.
    """

    def __init__(self) -> None:
        super().__init__()
        self.encode_4 = nn.Sequential(
            create_convolution(3, 24, 8, 4, 2), create_convolution(24, 24)
        )
        self.encode_8 = nn.Sequential(create_convolution(24, 40, 4, 2), create_convolution(40, 40))
        self.encode_16 = nn.Sequential(
            create_convolution(40, 64, 4, 2),
            *(Residual(create_convolution(64, 64)) for _ in range(3)),
            create_convolution(64, 40, 1, 1, 0),
        )
        self.upsample = nn.Upsample(scale_factor=2, mode="bilinear")
        self.decode_8 = create_convolution(40, 24)
        self.decode_4 = nn.Sequential(create_convolution(24, 16), nn.Conv2d(16, 4, 3, padding=1))

    def forward(self, images: Tensor) -> Tensor:
        # On a logarithmic scale, edges have the same contrast in shade as in light.
        pixels = torch.log(images.float() + 24).permute(0, 3, 1, 2) - 4.8
        stride_4 = self.encode_4(pixels)
        stride_8 = self.encode_8(stride_4)
        stride_16 = self.encode_16(stride_8)
        stride_8 = self.decode_8(stride_8 + self.upsample(stride_16))
        return self.decode_4(stride_4 + self.upsample(stride_8))


class Classifier(nn.Module):
    """Maps crops of RGB bytes (batch, 40, 40, 3) to the logits of each head and an appearance."""

    def __init__(self) -> None:
        super().__init__()
        self.body = nn.Sequential(
            create_convolution(3, 16, 4, 2),
            create_convolution(16, 40, 4, 2),
            Residual(create_convolution(40, 40)),
            create_convolution(40, 72, 3, 2),
            Residual(create_convolution(72, 72)),
            create_convolution(72, 96, 3, 1, 0),
            nn.Flatten(),
            nn.Linear(96 * 3 * 3, 160, bias=False),
            nn.BatchNorm1d(160),
            nn.ReLU(),
        )
        self.heads = nn.Linear(160, sum(HEAD_SIZES.values()))

    def forward(self, crops: Tensor) -> tuple[Tensor, ...]:
        pixels = crops.float()
        logits = self.heads(self.body(normalize_crops(pixels)))
        return *logits.split(list(HEAD_SIZES.values()), 1), measure_appearance(pixels)


class ValueReader(nn.Module):
    """Maps tile faces of RGB bytes (batch, 40, 40, 3) to the logits of their point values."""

    def __init__(self) -> None:
        super().__init__()
        self.body = nn.Sequential(
            create_convolution(3, 24, 4, 2),
            create_convolution(24, 32, 4, 2),
            Residual(create_convolution(32, 32)),
            create_convolution(32, 64, 1, 1, 0),
            # The value may be in any corner.
            nn.MaxPool2d(10),
            create_convolution(64, 48, 1, 1, 0),
            nn.Flatten(),
            nn.Linear(48, VALUE_CLASS_COUNT),
        )

    def forward(self, crops: Tensor) -> Tensor:
        return self.body(normalize_crops(crops.float()))


def normalize_crops(pixels: Tensor) -> Tensor:
    """Gives each crop the same brightness and contrast, and moves its channels to axis 1."""
    centered = pixels - pixels.mean((1, 2, 3), keepdim=True)
    contrast = centered.abs().mean((1, 2, 3), keepdim=True)
    return (centered / (contrast + 6)).permute(0, 3, 1, 2)


def measure_appearance(pixels: Tensor) -> Tensor:
    """Returns each cell's median color, which ignores its ink, and its deviation from it."""
    samples = torch.log(pixels[:, 10:31:3, 10:31:3] + 16).flatten(1, 2)
    median = samples.topk(samples.shape[1] // 2, dim=1).values[:, -1:]
    deviation = (samples - median).abs().mean((1, 2))
    return torch.cat([median[:, 0], deviation[:, None]], 1)


class Context(nn.Module):
    """Revises the kind logits (batch, 225, 3) of a board's cells by comparing the cells.

    A blank differs from an empty square mainly in having the color of that board's tiles, and in
    completing a word.
    """

    # The scale of the difference between two cells in: brightness, hue, position, and position
    # up to the board's symmetries, under which premium squares keep their color.
    KERNEL_SCALES = (
        (3, 8, 0.07, 0),
        (3, 25, 0.07, 0),
        (12, 20, 0.1, 0),
        (6, 15, 0.35, 0),
        (20, 45, 0.3, 0),
        (5, 12, 0, 3),
    )

    def __init__(self) -> None:
        super().__init__()
        axis = torch.arange(BOARD_SIZE).float() - BOARD_SIZE // 2
        self.register_buffer("positions", torch.cartesian_prod(axis, axis))
        kind_count = HEAD_SIZES["kind"]
        input_size = 3 * kind_count + 2 * len(self.KERNEL_SCALES) + 8
        self.body = nn.Sequential(
            create_convolution(input_size, 48, 1, 1, 0),
            create_convolution(48, 24, 1, 1, 0),
            *(Residual(create_convolution(24, 24)) for _ in range(3)),
            create_convolution(24, 32, 1, 1, 0),
            nn.Conv2d(32, kind_count, 1),
        )

    def compare_cells(self, kind_logits: Tensor, appearance: Tensor) -> Tensor:
        """Returns features of how much each cell resembles the cells with and without a letter."""
        positions = self.positions
        orbits = torch.stack([positions.abs().amin(1), positions.abs().amax(1)], 1)
        red, green, blue, deviation = appearance.split(1, 2)
        brightness = (red + green + blue) / 3
        hue = torch.cat([red - green, (red + green) / 2 - blue], 2)
        distances = [get_squared_distances(p) for p in (brightness, hue, positions, orbits)]
        is_other_cell = (distances[2] > 0.5).float()
        has_letter = kind_logits.softmax(2)[:, :, 1:2]
        groups = torch.cat([has_letter, 1 - has_letter], 2)

        features = []
        for scales in self.KERNEL_SCALES:
            exponent = sum(s**2 * d for s, d in zip(scales, distances, strict=True))
            weights = torch.exp(-exponent.clamp(max=30)) * is_other_cell
            features.append(torch.log(weights @ groups + 0.01) / 2)

        color = torch.cat([2 * brightness, 5 * hue], 2)
        proximity = is_other_cell / (1 + distances[2]) ** 2
        difference = color - proximity @ (has_letter * color) / (proximity @ has_letter + 1e-6)
        is_center = (orbits[:, 1:] == 0).float().expand_as(deviation)
        return torch.cat([*features, difference, difference.abs(), 6 * deviation, 4 * is_center], 2)

    def revise_kinds(self, kind_logits: Tensor, comparison: Tensor) -> Tensor:
        kinds = kind_logits.softmax(2)
        log_kinds = torch.log(kinds + 1e-5)
        tiles = 1 - kinds[:, :, :1]
        tile_mean = (tiles * log_kinds).sum(1, keepdim=True) / (tiles.sum(1, keepdim=True) + 1)
        features = torch.cat(
            [log_kinds / 3, 2 * kinds, tile_mean.expand_as(kinds) / 3, comparison], 2
        )
        grid = features.reshape(-1, BOARD_SIZE, BOARD_SIZE, features.shape[2]).permute(0, 3, 1, 2)
        return log_kinds + self.body(grid).flatten(2).transpose(1, 2)

    def forward(self, kind_logits: Tensor, appearance: Tensor) -> Tensor:
        return self.revise_kinds(kind_logits, self.compare_cells(kind_logits, appearance))


def get_squared_distances(points: Tensor) -> Tensor:
    norms = points.square().sum(-1, keepdim=True)
    return norms + norms.transpose(-1, -2) - 2 * points @ points.transpose(-1, -2)
