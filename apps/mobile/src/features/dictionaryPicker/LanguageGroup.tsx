import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Dictionary } from '../../services/dictionaries';
import { useDictionary } from '../../state/dictionaries';
import { Column } from '../../ui/layout/Stack';
import { OptionRow } from '../../ui/lists/labeledRows';
import { RowGroup } from '../../ui/lists/RowGroup';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme/createStyles';
import { SPACING } from '../../ui/theme/tokens';
import { getDictionaryTitle } from '../../widgets/dictionaryNames';
import { DeleteListButton } from './DeleteListButton';

interface LanguageGroupProps {
  title: string;
  dictionaries: Dictionary[];
  onSelect(dictionary: Dictionary): void;
}

export function LanguageGroup({ title, dictionaries, onSelect }: LanguageGroupProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { id: activeId } = useDictionary();

  function renderDictionary(dictionary: Dictionary): ReactNode {
    const source = dictionary.variant === 'imported' ? t('importList.source') : dictionary.source;
    const isSelected = dictionary.id === activeId;

    return (
      <View key={dictionary.id} style={[styles.row, isSelected && styles.selectedRow]}>
        <Column fills>
          <OptionRow
            title={getDictionaryTitle(dictionary, t)}
            subtitle={`${t('common.words', { count: dictionary.wordCount })} · ${source}`}
            isSelected={isSelected}
            onPress={() => onSelect(dictionary)}
          />
        </Column>
        {dictionary.variant === 'imported' && <DeleteListButton list={dictionary} />}
      </View>
    );
  }

  return (
    dictionaries.length > 0 && (
      <View role="group" aria-label={title} style={styles.group}>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <RowGroup>{dictionaries.map(renderDictionary)}</RowGroup>
      </View>
    )
  );
}

const useStyles = createStyles((colors) => ({
  group: { gap: SPACING.sm, paddingTop: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.surface },
  selectedRow: { backgroundColor: colors.primaryMuted },
}));
