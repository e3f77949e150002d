import { useMutation, useQueryClient } from '@tanstack/react-query';
import { importWordList, MAX_WORD_LIST_BYTES, WordListError } from '@word-finder/engine/lexicon';
import type { LanguageCode } from '@word-finder/engine/rules';
import { useEffect, useRef, useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { saveImportedList, type ImportedList } from '../../database/importedLists';
import { getDefaultDictionary, getLexiconPath } from '../../services/dictionaries';
import { runInSteps } from '../../services/runInSteps';
import type { PickedDocument } from '../../services/storage';
import { writeFileWithRow } from '../../services/writeFileWithRow';
import { getLexiconQuery } from '../../state/lexicon';
import { useServices } from '../../state/services';

export interface ImportRequest {
  pickedFile: PickedDocument;
  name: string;
  language: LanguageCode;
}

export interface ImportSummary {
  list: ImportedList;
  skippedLineCount: number;
}

export type ImportFailure = WordListError['code'] | 'storage';

interface ListImport {
  /** From 0 to 1 while an import runs. */
  progress: number | null;
  summary: ImportSummary | undefined;
  failure: ImportFailure | null;
  startImport(request: ImportRequest): void;
  /** Also clears `failure`. */
  cancelImport(): void;
}

export function isFileTooLarge({ byteCount }: PickedDocument): boolean {
  return byteCount > MAX_WORD_LIST_BYTES;
}

export function useListImport(): ListImport {
  const services = useServices();
  const queryClient = useQueryClient();
  const [progress, setProgress] = useState(0);
  const abortControllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function importList({ pickedFile, name, language }: ImportRequest): Promise<ImportSummary> {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setProgress(0);

    const reference = await queryClient.fetchQuery(
      getLexiconQuery(services, getDefaultDictionary(language)),
    );
    const steps = importWordList(atob(await pickedFile.readBase64()), reference);
    const { file, wordCount, skippedLineCount } = await runInSteps(steps, {
      signal,
      onProgress: setProgress,
    });
    const list = {
      id: createUuid(),
      name: name.trim(),
      language,
      wordCount,
      createdAt: Date.now(),
    };
    await writeFileWithRow(services.files, getLexiconPath(list.id), btoa(file), () => {
      signal.throwIfAborted();
      return saveImportedList(services.database, list);
    });
    return { list, skippedLineCount };
  }

  const { data, error, isPending, mutate, reset } = useMutation({
    mutationFn: importList,
    networkMode: 'always',
  });

  return {
    progress: isPending ? progress : null,
    summary: data,
    failure: error && (error instanceof WordListError ? error.code : 'storage'),
    startImport: mutate,
    cancelImport() {
      abortControllerRef.current?.abort();
      reset();
    },
  };
}
