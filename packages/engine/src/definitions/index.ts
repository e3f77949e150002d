export { createDefinitions } from './createDefinitions';
export {
  DEFINITION_LANGUAGES,
  PARTS_OF_SPEECH,
  type Definition,
  type Definitions,
  type PartOfSpeech,
} from './definition';
export { formatShard, getIndexPath, getShardPath, type ShardEntry } from './shard';
