import { selectModelLocale } from './speechLocale';

test('prefers the requested region', () => {
  expect(selectModelLocale(['pt-BR', 'pt-PT'], 'pt-PT', ['pt-BR'])).toBe('pt-PT');
});

test("uses the player's region when the request names none", () => {
  expect(selectModelLocale(['en-US', 'en-AU'], 'en', ['de-DE', 'en-AU'])).toBe('en-AU');
});

test("uses the language's main region when the device has another language", () => {
  expect(selectModelLocale(['fr-CA', 'fr-FR'], 'fr', ['en-US'])).toBe('fr-FR');
});

test('uses any region when no preferred one has a model', () => {
  expect(selectModelLocale(['es-US'], 'es-MX', ['en-US'])).toBe('es-US');
});
