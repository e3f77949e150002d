import { useMutation } from '@tanstack/react-query';
import BookCheck from 'lucide-react-native/icons/book-check';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useDictionary } from '../../state/dictionaries';
import { useServices } from '../../state/services';
import { useUpdateSettings } from '../../state/settings';
import { Button } from '../../ui/controls/Button';
import { Notice } from '../../ui/feedback/Notice';
import { ProgressBar } from '../../ui/feedback/ProgressBar';
import { StateScreen } from '../../ui/feedback/StateScreen';
import { ImportForm, MAX_NAME_LENGTH } from './ImportForm';
import { useListImport, type ImportRequest, type ImportSummary } from './useListImport';

/** This screen and the Picker below it. */
const CLOSED_SCREEN_COUNT = 2;

function ImportSuccess({ list, skippedLineCount }: ImportSummary): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const updateSettings = useUpdateSettings();

  async function activateList(): Promise<void> {
    if ((await updateSettings({ dictionaryId: list.id })) && navigation.isFocused()) {
      navigation.pop(CLOSED_SCREEN_COUNT);
    }
  }

  return (
    <StateScreen
      icon={BookCheck}
      title={t('importList.doneTitle', { name: list.name })}
      message={t('common.words', { count: list.wordCount })}
      footer={<Button label={t('importList.activate')} onPress={activateList} />}
    >
      {skippedLineCount > 0 && (
        <Notice tone="info" message={t('importList.skippedLines', { count: skippedLineCount })} />
      )}
    </StateScreen>
  );
}

export function ImportListScreen(): ReactNode {
  const { t } = useTranslation();
  const { documentPicker } = useServices();
  const { language } = useDictionary();
  const [request, setRequest] = useState<ImportRequest | null>(null);
  const { progress, summary, failure, startImport, cancelImport } = useListImport();

  const filePick = useMutation({
    mutationFn: () => documentPicker.pickTextFile(),
    networkMode: 'always',
    onSuccess(pickedFile) {
      if (pickedFile !== null) {
        const name = pickedFile.name.replace(/\.\w+$/, '').slice(0, MAX_NAME_LENGTH);
        cancelImport();
        setRequest({ name, language, ...request, pickedFile });
      }
    },
  });

  if (summary !== undefined) {
    return <ImportSuccess {...summary} />;
  }

  if (progress !== null) {
    return (
      <StateScreen
        icon={BookOpen}
        title={t('importList.progressTitle')}
        message={t('importList.progressMessage')}
        footer={<Button variant="secondary" label={t('common.cancel')} onPress={cancelImport} />}
      >
        <ProgressBar label={t('importList.progressTitle')} fraction={progress} />
      </StateScreen>
    );
  }

  if (request !== null) {
    return (
      <ImportForm
        request={request}
        failure={filePick.isError ? 'storage' : failure}
        onChange={setRequest}
        onPickFile={filePick.mutate}
        onSubmit={() => startImport(request)}
      />
    );
  }

  return (
    <StateScreen
      icon={FileUp}
      title={t('importList.introTitle')}
      message={t('importList.introMessage')}
      footer={<Button label={t('importList.chooseFile')} onPress={filePick.mutate} />}
    >
      {filePick.isError && <Notice tone="danger" message={t('importList.failures.storage')} />}
    </StateScreen>
  );
}
