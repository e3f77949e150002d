import { readCompiledWords, readManifest } from './compiledLists';
import { exitWithError } from './exitWithError';

const [requestedId] = process.argv.slice(2);
const ids = readManifest().map(({ id }) => id);

if (requestedId === undefined) {
  console.log(ids.join('\n'));
} else if (ids.includes(requestedId)) {
  console.log(readCompiledWords(requestedId).join('\n'));
} else {
  exitWithError(`Unknown dictionary ID "${requestedId}": expected one of ${ids.join(', ')}.`);
}
