/** The named features of a linear model that predicts the equity of a turn's best move. */
import { LANGUAGES, type LanguageCode, type Tile } from '@word-finder/engine/rules';

export const PLACEMENT_FEATURE = 'placement';

// An L2 penalty is the noise variance of a sample, about 300, over the prior variance of the weight.
const PENALTIES_BY_KIND: Record<string, number> = {
  tile: 3,
  pair: 60,
  vowels: 0.1,
  opening: 200,
  placement: 1,
};

export function getPenalty(featureName: string): number {
  return PENALTIES_BY_KIND[featureName.split(' ')[0]];
}

export function formatTileFeature(tile: Tile): string {
  return `tile ${tile}`;
}

export function formatPairFeature(first: Tile, second: Tile): string {
  return first < second ? `pair ${first} ${second}` : `pair ${second} ${first}`;
}

export function formatVowelFeature(vowelCount: number): string {
  return `vowels ${vowelCount}`;
}

export function formatOpeningFeature(premium: string, gap: number): string {
  return `opening ${premium} ${gap}`;
}

export function getRackFeatures(rack: readonly Tile[], language: LanguageCode): string[] {
  return [
    formatVowelFeature(rack.filter((tile) => LANGUAGES[language].vowels.includes(tile)).length),
    ...rack.map(formatTileFeature),
    ...rack.flatMap((tile, index) =>
      rack.slice(0, index).map((other) => formatPairFeature(tile, other)),
    ),
  ];
}
