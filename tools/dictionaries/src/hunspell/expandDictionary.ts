import { groupValues } from '../groupValues';
import { filterForms, type Lexeme } from '../words/lexeme';
import { parseAffixFile, type AffixRule } from './parseAffixFile';
import { parseDictionaryFile, type DictionaryEntry } from './parseDictionaryFile';

export interface ExpansionOptions {
  /** Flags of the suffixes that derive a new lexeme (-ness) rather than inflect one (-s). */
  derivationFlags?: readonly string[];
  isExcludedRule?: (rule: AffixRule) => boolean;
}

interface Form {
  text: string;
  flags: readonly string[];
}

type RulesByFlag = ReadonlyMap<string, readonly AffixRule[]>;

interface Grammar {
  prefixes: RulesByFlag;
  suffixes: RulesByFlag;
  derivationFlags: readonly string[];
  /** A form with one of these flags is not a word by itself. */
  boundFlags: readonly string[];
}

const NON_LETTER = /\P{L}/u;

function hasAnyFlag({ flags }: Form, expectedFlags: readonly string[]): boolean {
  return expectedFlags.some((flag) => flags.includes(flag));
}

function indexRules(rules: readonly AffixRule[], kind: AffixRule['kind']): RulesByFlag {
  return groupValues(rules.filter((rule) => rule.kind === kind).map((rule) => [rule.flag, rule]));
}

function findRules({ text, flags }: Form, rulesByFlag: RulesByFlag): AffixRule[] {
  const isApplicable = ({ kind, strip, condition }: AffixRule): boolean =>
    (kind === 'prefix' ? text.startsWith(strip) : text.endsWith(strip)) && condition.test(text);
  return flags.flatMap((flag) => rulesByFlag.get(flag)?.filter(isApplicable) ?? []);
}

function applyRule(text: string, { kind, strip, append }: AffixRule): string {
  return kind === 'prefix'
    ? append + text.slice(strip.length)
    : text.slice(0, text.length - strip.length) + append;
}

function applyRules(form: Form, rulesByFlag: RulesByFlag): Form[] {
  return findRules(form, rulesByFlag).map((rule) => ({
    text: applyRule(form.text, rule),
    flags: rule.continuationFlags,
  }));
}

/** Returns the distinct words among `base`, its suffixed forms and their continuations. */
function inflectForm(base: Form, { prefixes, suffixes, boundFlags }: Grammar): string[] {
  const affixedForms = applyRules(base, suffixes).flatMap((form) => [
    form,
    ...applyRules(form, suffixes),
    ...applyRules(form, prefixes),
  ]);
  const words = [base, ...affixedForms].filter((form) => !hasAnyFlag(form, boundFlags));
  return [...new Set(words.map(({ text }) => text))];
}

/** Returns the lexeme of `entry`, followed by one lexeme for each of its derivation flags. */
function expandSuffixes({ text, flags, lemma }: DictionaryEntry, grammar: Grammar): Lexeme[] {
  const isDerivation = (flag: string): boolean => grammar.derivationFlags.includes(flag);
  const inflectionFlags = flags.filter((flag) => !isDerivation(flag));
  const derivedLexemes = flags
    .filter(isDerivation)
    .map((flag) => inflectForm({ text, flags: [flag] }, grammar).filter((form) => form !== text))
    .filter((forms) => forms.length > 0)
    .map((forms) => ({ lemma: forms[0], forms }));

  return [
    { lemma, forms: inflectForm({ text, flags: inflectionFlags }, grammar) },
    ...derivedLexemes,
  ];
}

/** Returns one entry for each prefix of `entry`, with the suffix flags that combine with it. */
function expandPrefixes(entry: DictionaryEntry, grammar: Grammar): DictionaryEntry[] {
  const crossProductFlags = entry.flags.filter(
    (flag) => grammar.suffixes.get(flag)?.[0].isCrossProduct,
  );
  return findRules(entry, grammar.prefixes).map((rule) => {
    const text = applyRule(entry.text, rule);
    const inheritedFlags = rule.isCrossProduct ? crossProductFlags : [];
    return { text, flags: [...inheritedFlags, ...rule.continuationFlags], lemma: text };
  });
}

/**
 * Returns the lexemes that a Hunspell dictionary defines by affixation.
 *
 * Generates no compound, and applies no affix that contains a hyphen or an apostrophe. Omits
 * `KEEPCASE` entries, which are unit symbols and abbreviations.
 */
export function expandDictionary(
  affixContent: string,
  dictionaryContent: string,
  { derivationFlags = [], isExcludedRule = () => false }: ExpansionOptions = {},
): Lexeme[] {
  const { directives, rules } = parseAffixFile(affixContent);
  const getFlags = (...names: string[]): string[] =>
    names.flatMap((name) => directives.get(name) ?? []);
  const includedRules = rules.filter(
    (rule) => !NON_LETTER.test(rule.append) && !isExcludedRule(rule),
  );
  const grammar: Grammar = {
    prefixes: indexRules(includedRules, 'prefix'),
    suffixes: indexRules(includedRules, 'suffix'),
    derivationFlags,
    boundFlags: getFlags('NEEDAFFIX', 'ONLYINCOMPOUND'),
  };

  const entries = parseDictionaryFile(dictionaryContent, directives.get('FLAG'));
  const excludedFlags = getFlags('FORBIDDENWORD', 'KEEPCASE', 'ONLYINCOMPOUND');
  const lexemes = entries
    .filter((entry) => !hasAnyFlag(entry, excludedFlags))
    .flatMap((entry) => [entry, ...expandPrefixes(entry, grammar)])
    .flatMap((entry) => expandSuffixes(entry, grammar));

  const forbiddenFlags = getFlags('FORBIDDENWORD');
  const forbiddenWords = new Set(
    entries.filter((entry) => hasAnyFlag(entry, forbiddenFlags)).map(({ text }) => text),
  );
  return filterForms(lexemes, (form) => !forbiddenWords.has(form));
}
