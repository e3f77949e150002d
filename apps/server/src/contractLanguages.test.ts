import { scanRequestSchema } from '@word-finder/contract';
import { LANGUAGE_CODES } from '@word-finder/engine/rules';

// The contract cannot import the engine, so it has its own list.
test("the contract accepts exactly the engine's languages", () => {
  expect(scanRequestSchema.shape.language.options).toEqual(LANGUAGE_CODES);
});
