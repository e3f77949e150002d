import { splitLines } from '../textFiles';

export interface AffixRule {
  kind: 'prefix' | 'suffix';
  flag: string;
  /** Whether the rule combines with an affix of the other kind. */
  isCrossProduct: boolean;
  strip: string;
  append: string;
  /** The flags of the affixed form. */
  continuationFlags: string[];
  condition: RegExp;
}

export interface AffixFile {
  /** Maps a directive, such as `FLAG` or `NEEDAFFIX`, to its first argument. */
  directives: ReadonlyMap<string, string>;
  rules: AffixRule[];
}

/** Splits `text` into flags. `flagType` is the argument of the `FLAG` directive. */
export function parseFlags(text: string, flagType: string | undefined): string[] {
  switch (flagType) {
    case 'long':
      return text.match(/../g) ?? [];
    case 'num':
      return text.match(/\d+/g) ?? [];
    default:
      return [...text];
  }
}

function parseAffixText(text: string): string {
  return text === '0' ? '' : text;
}

function parseCondition(condition: string, kind: AffixRule['kind']): RegExp {
  // Only `.`, `[...]` and `[^...]` are special in a condition, and a class has no ranges.
  const source = condition.replace(/[-\\$*+?(){}|]/g, '\\$&');
  return new RegExp(kind === 'prefix' ? `^${source}` : `${source}$`);
}

/** Parses the content of a Hunspell `.aff` file. See hunspell(5). */
export function parseAffixFile(content: string): AffixFile {
  const directives = new Map<string, string>();
  const crossProductByClass = new Map<string, boolean>();
  const rules: AffixRule[] = [];

  for (const line of splitLines(content)) {
    const [directive, argument, ...fields] = line.trim().split(/\s+/);
    if (directive !== 'PFX' && directive !== 'SFX') {
      directives.set(directive, argument);
      continue;
    }

    // The first line of an affix class is its header.
    const isCrossProduct = crossProductByClass.get(directive + argument);
    if (isCrossProduct === undefined) {
      crossProductByClass.set(directive + argument, fields[0] === 'Y');
      continue;
    }

    const kind = directive === 'PFX' ? 'prefix' : 'suffix';
    const [strip, affix, condition = '.'] = fields;
    const [append, flags = ''] = affix.split('/');
    rules.push({
      kind,
      flag: argument,
      isCrossProduct,
      strip: parseAffixText(strip),
      append: parseAffixText(append),
      continuationFlags: parseFlags(flags, directives.get('FLAG')),
      condition: parseCondition(condition, kind),
    });
  }

  return { directives, rules };
}
