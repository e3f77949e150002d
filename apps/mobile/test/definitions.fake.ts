import type { Definition, Definitions } from '@word-finder/engine/definitions';

const ENGLISH_ENTRIES: Record<string, Definition> = {
  QUIET: { partOfSpeech: 'adjective', gloss: 'free of noise', baseWord: null },
  CRANE: { partOfSpeech: 'noun', gloss: 'a tall wading bird', baseWord: null },
  CATS: { partOfSpeech: 'noun', gloss: 'a small feline', baseWord: 'cat' },
};

export const fakeDefinitions: Definitions = {
  lookupDefinition: async (word, language) => (language === 'en' && ENGLISH_ENTRIES[word]) || null,
};
