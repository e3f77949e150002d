import type { LanguageCode } from '@word-finder/engine/rules';
import { readLines } from '../textFiles';
import { shortenGloss } from './shortenGloss';

/** Subjects and grammar notes, which tell two senses apart without defining either. */
const SUBJECT_LABELS = new Set(readLines(__dirname, 'subjectLabels.txt'));

const TEMPLATE_REMAINS = /^(\}\}[,:; ]*)+|^\w{1,3}\||^Plural \d:? |\|.*|\u00ad|\(\)/g;
/** Markup, or a reference to a numbered sense. */
const UNUSABLE_TEXT = /[[\]{}<>#~=*_\\\p{Cc}]|\(\d\w?\)|\d\.( |$)|^\d|&\w+;/u;
const NAME_GLOSS =
  /Vorname|Familienname|Nachname|\b(Stadt|Staat|Land|Gemeinde|Markt|Ort|Ortsteil|Bundesstaat|Bundesland|Hauptstadt|Fluss|Insel|Inselstaat) (in|im|von|der|des)\b|er Fluss\b|Nebenfluss (de|von)|mansnamn|kvinnonamn|efternamn|^en stjärnbild/;
const CROSS_REFERENCE =
  /,? ?\b(voir aussi|siehe auch|zie ook|se även|vedi anche)\b.*|^(voir|siehe|zie|vedi):? (?=\S+$)/i;
const LEADING_LABEL = /^(?:\(([^()]*)\):?|([^:()]*):) */;
const LEADING_LIST_ITEM = /^([^,]*), /;
const MAX_LABEL_LENGTH = 18;
const ELABORATION_START = /;| [–—] /g;
const SENTENCE_INITIAL = /(?<=^\(?|^\([^)]*\) )\p{Lu}(?!\p{Lu})/gu;
const MIN_GLOSS_LENGTH = 3;

function isSubjectLabel(text: string): boolean {
  return text
    .split(/[,;]/)
    .every((part) => SUBJECT_LABELS.has(part.replaceAll('-', '').trim().toLowerCase()));
}

/** Keeps a short label of register or field, such as "umgangssprachlich:". */
function removeLabels(text: string, language: LanguageCode): string {
  const match = LEADING_LABEL.exec(text) ?? LEADING_LIST_ITEM.exec(text);
  if (match === null) {
    return text;
  }
  const [prefix, label = '', colonLabel = ''] = match;
  const isGermanUsageNote = language === 'de' && colonLabel.length > MAX_LABEL_LENGTH;
  const isRemovable = isGermanUsageNote || isSubjectLabel(label + colonLabel);
  return isRemovable ? removeLabels(text.slice(prefix.length), language) : text;
}

/** Returns `rawGloss` as the app shows it, or `null` if it does not define `lemma` on its own. */
export function cleanWiktionaryGloss(
  rawGloss: string,
  lemma: string,
  language: LanguageCode,
): string | null {
  const text = removeLabels(
    rawGloss.replace(TEMPLATE_REMAINS, '').replace(CROSS_REFERENCE, '').replace(/\s+/g, ' ').trim(),
    language,
  );
  const gloss = shortenGloss(text, ELABORATION_START).replace(/^[,;:. ]+|[,;:. ]+$/g, '');
  const definingText = gloss.replace(LEADING_LABEL, '');
  const isUsable =
    definingText.length >= MIN_GLOSS_LENGTH &&
    definingText.toLowerCase() !== lemma.toLowerCase() &&
    !isSubjectLabel(definingText) &&
    !UNUSABLE_TEXT.test(gloss) &&
    !NAME_GLOSS.test(gloss);
  if (!isUsable) {
    return null;
  }
  // Only the French glosses are capitalized as sentences.
  return language === 'fr'
    ? gloss.replace(SENTENCE_INITIAL, (initial) => initial.toLowerCase())
    : gloss;
}
