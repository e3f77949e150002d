import { NO_NODE } from './lexicon';

const HASH_MULTIPLIER = 0x9e3779b1;

/** The nodes of a DAWG under construction, in the layout of `Lexicon`, with a hash index. */
export interface NodeTable {
  wordCodes: number[];
  firstEdges: number[];
  edges: number[];
  /** The most recent node of each hash bucket. */
  bucketHeads: Int32Array;
  /** Maps a node to the previous node of its hash bucket. */
  bucketLinks: number[];
}

export function createNodeTable(wordCount: number): NodeTable {
  return {
    wordCodes: [],
    firstEdges: [0],
    edges: [],
    bucketHeads: new Int32Array(2 * wordCount + 1).fill(NO_NODE),
    bucketLinks: [],
  };
}

/** Returns the node that has `wordCode` and `edges`, adding it to `table` if it is new. */
export function internNode(table: NodeTable, wordCode: number, edges: readonly number[]): number {
  const { bucketHeads, bucketLinks } = table;
  const bucket = hashNode(wordCode, edges) % bucketHeads.length;
  for (let node = bucketHeads[bucket]; node !== NO_NODE; node = bucketLinks[node]) {
    if (table.wordCodes[node] === wordCode && hasEdges(table, node, edges)) {
      return node;
    }
  }

  const newNode = table.wordCodes.length;
  table.wordCodes.push(wordCode);
  edges.forEach((edge) => table.edges.push(edge));
  table.firstEdges.push(table.edges.length);
  bucketLinks.push(bucketHeads[bucket]);
  bucketHeads[bucket] = newNode;
  return newNode;
}

function hashNode(wordCode: number, edges: readonly number[]): number {
  let hash = wordCode;
  for (let index = 0; index < edges.length; index++) {
    hash = Math.imul(hash, HASH_MULTIPLIER) ^ edges[index];
  }
  return hash >>> 0;
}

function hasEdges(table: NodeTable, node: number, edges: readonly number[]): boolean {
  const firstEdge = table.firstEdges[node];
  return (
    table.firstEdges[node + 1] - firstEdge === edges.length &&
    edges.every((edge, index) => edge === table.edges[firstEdge + index])
  );
}
