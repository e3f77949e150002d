"""The Muon optimizer (Jordan et al., 2024): momentum, orthogonalized for each weight matrix.

torch.optim.Muon accepts no convolution kernels and computes in bfloat16, which most CPUs emulate.
"""

import torch
from torch import Tensor

MOMENTUM = 0.9
WEIGHT_DECAY = 0.02
NEWTON_SCHULZ_COEFFICIENTS = (3.4445, -4.7750, 2.0315)
NEWTON_SCHULZ_ITERATIONS = 4


def orthogonalize_matrix(matrix: Tensor) -> Tensor:
    linear, cubic, quintic = NEWTON_SCHULZ_COEFFICIENTS
    matrix = matrix / (matrix.norm() + 1e-7)
    for _ in range(NEWTON_SCHULZ_ITERATIONS):
        gram = matrix @ matrix.T
        matrix = linear * matrix + (cubic * gram + quintic * gram @ gram) @ matrix
    return matrix


class Muon(torch.optim.Optimizer):
    def __init__(self, parameters: list[Tensor], learning_rate: float) -> None:
        super().__init__(parameters, {"lr": learning_rate})

    @torch.no_grad()
    def step(self) -> None:
        for group in self.param_groups:
            for parameter in group["params"]:
                velocity = self.state[parameter].setdefault("velocity", torch.zeros_like(parameter))
                velocity.lerp_(parameter.grad, 1 - MOMENTUM)
                update = orthogonalize_matrix(parameter.grad.lerp(velocity, MOMENTUM).flatten(1))
                parameter.mul_(1 - group["lr"] * WEIGHT_DECAY)
                parameter.sub_(update.view(parameter.shape), alpha=group["lr"])
