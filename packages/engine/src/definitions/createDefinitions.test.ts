import { createDefinitions } from './createDefinitions';
import { formatShard } from './shard';

const FILES = {
  'definitions/fr/index.json': JSON.stringify(['ALLER', 'IRA']),
  'definitions/fr/0.tsv': formatShard([
    {
      lemma: 'aller',
      partOfSpeech: 'verb',
      gloss: 'se déplacer',
      headword: 'ALLER',
      inflections: ['ALLEZ'],
    },
    {
      lemma: 'élève',
      partOfSpeech: 'noun',
      gloss: 'écolier',
      headword: 'ELEVE',
      inflections: ['ELEVES'],
    },
  ]),
  'definitions/fr/1.tsv': formatShard([
    {
      lemma: 'aller',
      partOfSpeech: 'verb',
      gloss: 'se déplacer',
      headword: null,
      inflections: ['IRA'],
    },
    { lemma: 'pain', partOfSpeech: null, gloss: 'aliment', headword: 'PAIN', inflections: [] },
  ]),
  'definitions/en/index.json': JSON.stringify(['PAIN']),
  'definitions/en/0.tsv': formatShard([
    { lemma: 'pain', partOfSpeech: 'noun', gloss: 'suffering', headword: 'PAIN', inflections: [] },
  ]),
};

function setUpDefinitions() {
  const readTextFile = jest.fn(async (path) => FILES[path]);
  return { readTextFile, ...createDefinitions(readTextFile) };
}

test('keys definitions by language', async () => {
  const { lookupDefinition } = setUpDefinitions();

  expect(await lookupDefinition('PAIN', 'en')).toEqual({
    partOfSpeech: 'noun',
    gloss: 'suffering',
    baseWord: null,
  });
  expect(await lookupDefinition('PAIN', 'fr')).toEqual({
    partOfSpeech: null,
    gloss: 'aliment',
    baseWord: null,
  });
});

test.each([
  ['ALLEZ', 'aller'],
  ['IRA', 'aller'],
  ['ELEVES', 'élève'],
  ['ELEVE', null],
])('gives %s the base word %s', async (word, baseWord) => {
  const { lookupDefinition } = setUpDefinitions();

  expect(await lookupDefinition(word, 'fr')).toMatchObject({ baseWord });
});

test.each(['AA', 'ALLE', 'ALLERS', 'ZOO', ''])(
  'returns null for the undefined word "%s"',
  async (word) => {
    const { lookupDefinition } = setUpDefinitions();

    expect(await lookupDefinition(word, 'fr')).toBeNull();
  },
);

test('reads no file for a language without definitions', async () => {
  const { lookupDefinition, readTextFile } = setUpDefinitions();

  expect(await lookupDefinition('PAN', 'es')).toBeNull();
  expect(readTextFile).not.toHaveBeenCalled();
});

test('shares reads between concurrent lookups', async () => {
  const { lookupDefinition, readTextFile } = setUpDefinitions();

  await Promise.all([lookupDefinition('ALLER', 'fr'), lookupDefinition('ELEVE', 'fr')]);

  expect(readTextFile.mock.calls).toEqual([
    ['definitions/fr/index.json'],
    ['definitions/fr/0.tsv'],
  ]);
});

test('retries after a failed read', async () => {
  const { lookupDefinition, readTextFile } = setUpDefinitions();
  readTextFile.mockRejectedValueOnce(new Error('EIO'));

  await expect(lookupDefinition('PAIN', 'en')).rejects.toThrow('EIO');
  expect(await lookupDefinition('PAIN', 'en')).toMatchObject({ gloss: 'suffering' });
});
