import type { WordPredicate } from './reading';

/** The consonants of "'t kofschip", after which a weak verb takes -te rather than -de. */
const VOICELESS_ENDING = /([tkfspx]|ch)en$/;
const REGULAR_INFINITIVE = /[aeiouy].*[^aeiou]en$|[aeo]ien$/;
const SEPARABLE_PREFIX = /^(aan|af|bij|door|in|mee|na|neer|om|op|over|terug|toe|uit|vast|voor|weg)/;
const OPEN_FINAL_SYLLABLE = /(?<![aeiou])([aeou])([^aeiouwx])$/;

/** The vowel is long in "delen" and unstressed in "wandelen", which spelling does not show. */
function listPossibleStems(infinitive: string): string[] {
  const root = infinitive.slice(0, -'en'.length).replace(/v$/, 'f').replace(/z$/, 's');
  return [root.replace(OPEN_FINAL_SYLLABLE, '$1$1$2').replace(/([^aeiou])\1$/, '$1'), root];
}

function appendEnding(stem: string, ending: 't' | 'd'): string {
  return stem.endsWith(ending) ? stem : stem + ending;
}

/** Returns the present tense and participles of `infinitive`, and its past tense if that is weak. */
export function conjugateDutchVerb(infinitive: string, isWord: WordPredicate): string[] {
  const stem = listPossibleStems(infinitive).find((candidate) =>
    isWord(appendEnding(candidate, 't')),
  );
  if (!REGULAR_INFINITIVE.test(infinitive) || stem === undefined) {
    return [];
  }
  const presentForms = [stem, appendEnding(stem, 't'), `${infinitive}d`, `${infinitive}de`];
  const consonant = VOICELESS_ENDING.test(infinitive) ? 't' : 'd';
  const pastForms = [`${stem}${consonant}e`, `${stem}${consonant}en`];
  if (!pastForms.every(isWord)) {
    return presentForms;
  }
  const bareParticiple = appendEnding(stem, consonant);
  const participles = [
    `ge${bareParticiple}`,
    bareParticiple.replace(SEPARABLE_PREFIX, '$1ge'),
    bareParticiple,
  ];
  return [...presentForms, ...pastForms, ...participles.filter(isWord).slice(0, 1)];
}
