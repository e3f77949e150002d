import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/lists/ListRow';
import { RowSection } from '../../ui/lists/RowSection';
import { Text } from '../../ui/Text';

const EXAMPLES = ['ending', 'without', 'position', 'rack', 'palindrome'] as const;

export function AskExamples({ onSelect }: { onSelect(text: string): void }): ReactNode {
  const { t } = useTranslation();

  return (
    <RowSection title={t('ask.examplesTitle')}>
      {EXAMPLES.map((name) => t(`ask.examples.${name}`)).map((example) => (
        <ListRow key={example} onPress={() => onSelect(example)}>
          <Icon icon={MessageSquareText} color="primary" size={20} />
          <Text>{example}</Text>
        </ListRow>
      ))}
    </RowSection>
  );
}
