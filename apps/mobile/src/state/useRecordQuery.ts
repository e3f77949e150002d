import { useEffect } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { recordQuery, type QueryInput, type QueryTool } from '../database/queries';
import { useDictionary } from './dictionaries';
import { useDatabaseWrite } from './useDatabaseWrite';

const RECORD_DELAY_MS = 1500;

/** Adds `input` to History once it stops changing or the screen closes. `null` records nothing. */
export function useRecordQuery(tool: QueryTool, input: QueryInput | null): void {
  const runWrite = useDatabaseWrite();
  const { id: dictionaryId } = useDictionary();
  const serializedInput = JSON.stringify(input);

  const recordInput = useDebouncedCallback(() => {
    if (input !== null) {
      void runWrite((database) =>
        recordQuery(database, { ...input, tool, dictionaryId, createdAt: Date.now() }),
      );
    }
  }, RECORD_DELAY_MS);

  useEffect(() => () => recordInput.flush(), [recordInput]);

  useEffect(() => {
    recordInput();
  }, [serializedInput, dictionaryId, recordInput]);
}
