const MAX_GLOSS_LENGTH = 100;

/** About one result row. A longer gloss loses its optional parts. */
const PREFERRED_GLOSS_LENGTH = 60;

/** A shorter beginning seldom says more than the kind of thing: "a tool". */
const MIN_CUT_LENGTH = 32;

const PARENTHESES = /\s*\((?:[^()]|\([^()]*\))*\)/g;
const LAST_PARTIAL_WORD = /[\s,;:]+\S*$/;

/**
 * Shortens a long `gloss` by dropping its parentheses, then what follows the first match of the
 * global pattern `elaborationStart`. One that still exceeds `MAX_GLOSS_LENGTH` ends in an ellipsis.
 */
export function shortenGloss(gloss: string, elaborationStart: RegExp): string {
  let text = gloss;
  if (text.length > PREFERRED_GLOSS_LENGTH) {
    text = text.replace(PARENTHESES, '').trim();
  }
  if (text.length > PREFERRED_GLOSS_LENGTH) {
    const cut = [...text.matchAll(elaborationStart)].find(({ index }) => index >= MIN_CUT_LENGTH);
    text = text.slice(0, cut?.index);
  }
  if (text.length > MAX_GLOSS_LENGTH) {
    text = `${text.slice(0, MAX_GLOSS_LENGTH).replace(LAST_PARTIAL_WORD, '')}…`;
  }
  return text;
}
