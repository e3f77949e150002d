import { getRuleSet, type LanguageCode, type RuleSet } from '@word-finder/engine/rules';
import { createContext, useMemo, type ReactNode } from 'react';
import { map } from 'rxjs';

import { observeImportedLists, type ImportedList } from '../database/importedLists';
import { BUNDLED_DICTIONARIES, type Dictionary } from '../services/dictionaries';
import { useServices } from './services';
import { useSettings, useUpdateSettings } from './settings';
import { useObservable } from './useObservable';
import { useRequiredContext } from './useRequiredContext';

const DictionariesContext = createContext<Dictionary[] | null>(null);

function listDictionaries(importedLists: ImportedList[]): Dictionary[] {
  return [
    ...BUNDLED_DICTIONARIES,
    ...importedLists.map((list) => ({ ...list, variant: 'imported' as const })),
  ];
}

export function DictionariesProvider({ children }: { children: ReactNode }): ReactNode {
  const { database } = useServices();
  const dictionaries = useObservable(
    useMemo(() => observeImportedLists(database).pipe(map(listDictionaries)), [database]),
  );

  return dictionaries && <DictionariesContext value={dictionaries}>{children}</DictionariesContext>;
}

/** Returns the bundled dictionaries, followed by the imported ones. */
export function useDictionaries(): Dictionary[] {
  return useRequiredContext(DictionariesContext, 'DictionariesProvider');
}

/** Returns the dictionary `id`, or the active dictionary if `id` is omitted or was deleted. */
export function useDictionary(id?: string): Dictionary {
  const dictionaries = useDictionaries();
  const { dictionaryId: activeId } = useSettings();

  return (
    dictionaries.find((dictionary) => dictionary.id === id) ??
    dictionaries.find((dictionary) => dictionary.id === activeId) ??
    dictionaries[0]
  );
}

/** Returns a function that makes a dictionary the active one, unless it was deleted. */
export function useActivateDictionary(): (id: string) => Promise<void> {
  const dictionaries = useDictionaries();
  const updateSettings = useUpdateSettings();

  return async (dictionaryId) => {
    if (dictionaries.some(({ id }) => id === dictionaryId)) {
      await updateSettings({ dictionaryId });
    }
  };
}

/** Returns the rule set chosen in Settings, with the tiles of `language`. */
export function useRuleSet(language: LanguageCode): RuleSet {
  const { ruleSetId } = useSettings();
  return useMemo(() => getRuleSet(ruleSetId, language), [ruleSetId, language]);
}
