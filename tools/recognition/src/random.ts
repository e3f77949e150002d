import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { mersenne } from 'pure-rand/generator/mersenne';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';

/** The distributions that the renderer samples, over one seeded generator. */
export class Random {
  private readonly generator: RandomGenerator;

  constructor(seed: number) {
    this.generator = mersenne(seed);
  }

  nextFloat(min = 0, max = 1): number {
    return min + (max - min) * uniformFloat32(this.generator);
  }

  /** Returns an integer from `min` to `max`, both inclusive. */
  nextInteger(min: number, max: number): number {
    return Math.floor(this.nextFloat(min, max + 1));
  }

  nextLogUniform(min: number, max: number): number {
    return Math.exp(this.nextFloat(Math.log(min), Math.log(max)));
  }

  nextGaussian(standardDeviation: number): number {
    const radius = Math.sqrt(-2 * Math.log(1 - this.nextFloat()));
    return standardDeviation * radius * Math.cos(this.nextAngle());
  }

  nextAngle(): number {
    return this.nextFloat(0, 2 * Math.PI);
  }

  nextBoolean(probability = 0.5): boolean {
    return this.nextFloat() < probability;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.nextInteger(0, items.length - 1)];
  }

  /** Returns a key of `weights` with a probability proportional to its value. */
  pickKey<Key extends string>(weights: Readonly<Record<Key, number>>): Key {
    const keys = Object.keys(weights) as Key[];
    let remainder = this.nextFloat() * keys.reduce((total, key) => total + weights[key], 0);
    return keys.find((key) => (remainder -= weights[key]) < 0) ?? keys[0];
  }
}
