import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_OPTIONS } from '../../i18n/languageNames';
import { Button } from '../../ui/controls/Button';
import { TextField } from '../../ui/controls/TextField';
import { Notice } from '../../ui/feedback/Notice';
import { Screen } from '../../ui/layout/Screen';
import { ScrollArea } from '../../ui/layout/ScrollArea';
import { Section } from '../../ui/layout/Section';
import { LinkRow } from '../../ui/lists/labeledRows';
import { RowGroup } from '../../ui/lists/RowGroup';
import { SelectRow } from '../../ui/lists/SelectRow';
import { isFileTooLarge, type ImportFailure, type ImportRequest } from './useListImport';

interface ImportFormProps {
  request: ImportRequest;
  failure: ImportFailure | null;
  onChange(request: ImportRequest): void;
  onPickFile(): void;
  onSubmit(): void;
}

export const MAX_NAME_LENGTH = 30;

export function ImportForm({
  request,
  failure,
  onChange,
  onPickFile,
  onSubmit,
}: ImportFormProps): ReactNode {
  const { t } = useTranslation();
  const isTooLarge = isFileTooLarge(request.pickedFile);
  const isNameMissing = request.name.trim() === '';
  const fileProblem = isTooLarge ? 'fileTooLarge' : failure;

  return (
    <Screen
      footer={
        <Button
          label={t('importList.submit')}
          isDisabled={isTooLarge || isNameMissing}
          onPress={onSubmit}
        />
      }
    >
      <ScrollArea>
        <Section title={t('importList.name')}>
          <TextField
            content="prose"
            label={t('importList.name')}
            value={request.name}
            maxLength={MAX_NAME_LENGTH}
            onChangeText={(name) => onChange({ ...request, name })}
          />
          {isNameMissing && <Notice message={t('importList.nameMissing')} />}
        </Section>
        <RowGroup>
          <SelectRow
            title={t('importList.language')}
            options={LANGUAGE_OPTIONS}
            value={request.language}
            onChange={(language) => onChange({ ...request, language })}
          />
          <LinkRow
            title={t('importList.file')}
            subtitle={request.pickedFile.name}
            onPress={onPickFile}
          />
        </RowGroup>
        {fileProblem && <Notice tone="danger" message={t(`importList.failures.${fileProblem}`)} />}
      </ScrollArea>
    </Screen>
  );
}
