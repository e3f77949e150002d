import { readHunspellPackage } from '../hunspell/readHunspellPackage';
import type { Lexeme } from '../words/lexeme';

const UNIT_PREFIX_FLAGS = ['Um', 'Ui'];

/** The source gives every unit all 20 metric prefixes, from yocto- to yotta-. */
const COMMON_UNIT_PREFIX = /^(|giga|méga|kilo|hecto|déca|déci|centi|milli|micro|nano)$/;

export function readFrenchLexemes(): Lexeme[] {
  return readHunspellPackage('dictionary-fr', {
    isExcludedRule: ({ flag, append }) =>
      UNIT_PREFIX_FLAGS.includes(flag) && !COMMON_UNIT_PREFIX.test(append),
  });
}
