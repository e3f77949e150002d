/**
 * A lexicon file is handled as a binary string, one character per byte. Integers are little-endian.
 *
 *   header  magic (4 bytes), format version (1), language code (2), `HEADER_INTEGERS` (4 each)
 *   nodes   word code (1), edge count (1), index of the first edge (3); children precede parents
 *   edges   child node and symbol (3, or 4 if `nodeCount` requires it), in the order of their nodes
 */
import { LANGUAGE_CODES, type LanguageCode } from '../rules/languages';
import { SYMBOL_BIT_COUNT } from './symbols';

const MAGIC = 'WFLX';
const FORMAT_VERSION = 1;
const HEADER_INTEGERS = [
  'wordCount',
  'nodeCount',
  'edgeCount',
  'letterRoot',
  'tileRoot',
  'alphabeticalTileRoot',
] as const;

const VERSION_OFFSET = MAGIC.length;
const LANGUAGE_OFFSET = VERSION_OFFSET + 1;
const INTEGERS_OFFSET = LANGUAGE_OFFSET + 2;
const INTEGER_SIZE = 4;
const MAX_NODE_COUNT_FOR_SHORT_EDGES = 1 << (24 - SYMBOL_BIT_COUNT);

export const HEADER_SIZE = INTEGERS_OFFSET + HEADER_INTEGERS.length * INTEGER_SIZE;
export const NODE_SIZE = 5;

type HeaderIntegers = Record<(typeof HEADER_INTEGERS)[number], number>;

export interface FileHeader extends HeaderIntegers {
  language: LanguageCode;
}

interface NodeRecord {
  wordCode: number;
  edgeCount: number;
  firstEdge: number;
}

type LexiconFormatErrorCode = 'notALexicon' | 'unsupportedVersion' | 'truncated';

export class LexiconFormatError extends Error {
  readonly code: LexiconFormatErrorCode;

  constructor(code: LexiconFormatErrorCode, message: string) {
    super(message);
    this.name = 'LexiconFormatError';
    this.code = code;
  }
}

export function getEdgeSize({ nodeCount }: FileHeader): number {
  return nodeCount <= MAX_NODE_COUNT_FOR_SHORT_EDGES ? 3 : 4;
}

export function getEdgeOffset(header: FileHeader, edgeIndex: number): number {
  return HEADER_SIZE + header.nodeCount * NODE_SIZE + edgeIndex * getEdgeSize(header);
}

function encodeInteger(value: number, byteCount: number): string {
  const bytes = String.fromCharCode(
    value & 0xff,
    (value >> 8) & 0xff,
    (value >> 16) & 0xff,
    value >>> 24,
  );
  return bytes.slice(0, byteCount);
}

function readInteger(file: string, offset: number, byteCount: number): number {
  let value = 0;
  for (let index = byteCount - 1; index >= 0; index--) {
    value = value * 256 + file.charCodeAt(offset + index);
  }
  return value;
}

export function encodeHeader(header: FileHeader): string {
  const integers = HEADER_INTEGERS.map((name) => encodeInteger(header[name], INTEGER_SIZE));
  return MAGIC + encodeInteger(FORMAT_VERSION, 1) + header.language + integers.join('');
}

/** Throws `LexiconFormatError` unless `file` is a complete lexicon file of the supported version. */
export function readHeader(file: string): FileHeader {
  if (!MAGIC.startsWith(file.slice(0, MAGIC.length))) {
    throw new LexiconFormatError('notALexicon', `Invalid lexicon file: expected magic "${MAGIC}".`);
  }
  assertMinLength(file, LANGUAGE_OFFSET);
  const formatVersion = file.charCodeAt(VERSION_OFFSET);
  if (formatVersion !== FORMAT_VERSION) {
    throw new LexiconFormatError(
      'unsupportedVersion',
      `Unsupported formatVersion ${formatVersion} in lexicon file: expected ${FORMAT_VERSION}.`,
    );
  }
  assertMinLength(file, HEADER_SIZE);
  const language = LANGUAGE_CODES.find((code) => file.startsWith(code, LANGUAGE_OFFSET));
  if (language === undefined) {
    throw new LexiconFormatError('notALexicon', 'Invalid lexicon file: unknown language code.');
  }
  const integers = Object.fromEntries(
    HEADER_INTEGERS.map((name, index) => [
      name,
      readInteger(file, INTEGERS_OFFSET + index * INTEGER_SIZE, INTEGER_SIZE),
    ]),
  ) as HeaderIntegers;
  const header = { language, ...integers };
  assertMinLength(file, getEdgeOffset(header, header.edgeCount));
  return header;
}

function assertMinLength(file: string, minLength: number): void {
  if (file.length < minLength) {
    throw new LexiconFormatError(
      'truncated',
      `Truncated lexicon file of ${file.length} bytes: expected at least ${minLength}.`,
    );
  }
}

export function encodeNode({ wordCode, edgeCount, firstEdge }: NodeRecord): string {
  return String.fromCharCode(wordCode, edgeCount) + encodeInteger(firstEdge, 3);
}

export function readNode(file: string, node: number): NodeRecord {
  const offset = HEADER_SIZE + node * NODE_SIZE;
  return {
    wordCode: file.charCodeAt(offset),
    edgeCount: file.charCodeAt(offset + 1),
    firstEdge: readInteger(file, offset + 2, 3),
  };
}

export function encodeEdge(header: FileHeader, edge: number): string {
  return encodeInteger(edge, getEdgeSize(header));
}

export function readEdge(file: string, header: FileHeader, edgeIndex: number): number {
  return readInteger(file, getEdgeOffset(header, edgeIndex), getEdgeSize(header));
}
