import { readHunspellPackage } from '../hunspell/readHunspellPackage';
import type { Lexeme } from '../words/lexeme';

/** Abbreviations, roman numerals, proper nouns, prefixes and punctuation. */
const EXCLUDED_TAG = /ABR=1|subcat=rom|CAT=(np|pref|punct)/;

export function readBrazilianLexemes(): Lexeme[] {
  return readHunspellPackage('dictionary-pt', {
    derivationFlags: [...'EGHIJKLMNOPQRSTUVWXYZ12347j'],
  });
}

export function readEuropeanPortugueseLexemes(): Lexeme[] {
  return readHunspellPackage('dictionary-pt-pt', {
    derivationFlags: [...'mHqrNWsditlhzcCMnDvBoywjGJ'],
    excludedEntry: EXCLUDED_TAG,
  });
}
