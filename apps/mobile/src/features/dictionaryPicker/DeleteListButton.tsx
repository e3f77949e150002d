import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Database } from '../../database/createDatabase';
import { deleteImportedList, type ImportedList } from '../../database/importedLists';
import { saveSettings } from '../../database/settings';
import { getDefaultDictionary, getLexiconPath } from '../../services/dictionaries';
import { useServices } from '../../state/services';
import { useSettings } from '../../state/settings';
import { useDatabaseWrite } from '../../state/useDatabaseWrite';
import { IconButton } from '../../ui/controls/IconButton';
import { ConfirmDialog } from '../../ui/overlays/ConfirmDialog';

export function DeleteListButton({ list }: { list: ImportedList }): ReactNode {
  const { t } = useTranslation();
  const { files } = useServices();
  const { dictionaryId: activeId } = useSettings();
  const runWrite = useDatabaseWrite();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteList(database: Database): Promise<void> {
    const replacementId = getDefaultDictionary(list.language).id;
    if (activeId === list.id) {
      await saveSettings(database, { dictionaryId: replacementId });
    }
    await deleteImportedList(database, list.id, replacementId);
    await files.deleteFile(getLexiconPath(list.id));
  }

  return (
    <>
      <IconButton
        variant="plain"
        icon={Trash}
        label={t('common.deleteItem', { item: list.name })}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('importList.deleteTitle', { name: list.name })}
          message={t('importList.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => void runWrite(deleteList)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
