import type { AppDriver } from '../AppDriver';
import { defineScenes } from './defineScenes';

const TOOLS = ['anagram', 'scramble', 'crossword', 'honeycomb', 'pangram', 'verifier'] as const;

async function searchWithTool(app: AppDriver, tool: (typeof TOOLS)[number], text: string) {
  await app.openTool(tool);
  await app.enterText(/./, text);
  await app.getText(app.texts.intro[tool].title).waitFor({ state: 'hidden' });
  await app.getControl(/./, 'progressbar').waitFor({ state: 'hidden' });
}

defineScenes([
  ...TOOLS.map((tool) => ({
    name: `${tool}-first-use`,
    arrange: (app: AppDriver) => app.openTool(tool),
  })),
  {
    name: 'anagram-results',
    isMain: true,
    arrange: (app) => searchWithTool(app, 'anagram', 'LISTEN'),
  },
  { name: 'anagram-none', arrange: (app) => searchWithTool(app, 'anagram', 'VVQ') },
  { name: 'scramble-results', arrange: (app) => searchWithTool(app, 'scramble', 'ZULPEZ') },
  {
    name: 'crossword-results',
    isMain: true,
    arrange: (app) => searchWithTool(app, 'crossword', 'P?ZZ?E*'),
  },
  { name: 'crossword-capped', arrange: (app) => searchWithTool(app, 'crossword', 'S??????') },
  { name: 'crossword-none', arrange: (app) => searchWithTool(app, 'crossword', 'QX?Z') },
  {
    name: 'honeycomb-results',
    isMain: true,
    arrange: (app) => searchWithTool(app, 'honeycomb', 'LAPINTF'),
  },
  { name: 'honeycomb-none', arrange: (app) => searchWithTool(app, 'honeycomb', 'QXZVJKW') },
  {
    name: 'honeycomb-hints',
    async arrange(app) {
      await searchWithTool(app, 'honeycomb', 'LAPINTF');
      await app.tapControl('Hints only', 'tab');
      await app.tapControl(/^PL × /);
    },
  },
  { name: 'pangram-results', arrange: (app) => searchWithTool(app, 'pangram', 'OKINGRW') },
  {
    name: 'verifier-valid',
    isMain: true,
    arrange: (app) => searchWithTool(app, 'verifier', 'TAXI'),
  },
  { name: 'verifier-not-valid', arrange: (app) => searchWithTool(app, 'verifier', 'PERRO') },
  {
    name: 'verifier-several-words',
    arrange: (app) => searchWithTool(app, 'verifier', "QI ZAQ DON'T"),
  },
]);
