import { lookupWord } from '@word-finder/engine/lexicon';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Dictionary } from '../../services/dictionaries';
import { useLexicon } from '../../state/lexicon';
import { Notice } from '../../ui/feedback/Notice';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout/Stack';
import { Text } from '../../ui/Text';
import { getDictionaryName } from '../../widgets/dictionaryNames';

export function Validity({
  word,
  dictionary,
}: {
  word: string;
  dictionary: Dictionary;
}): ReactNode {
  const { t } = useTranslation();
  const { data: lexicon, isError, refetch } = useLexicon(dictionary);

  if (isError) {
    return (
      <Notice
        tone="danger"
        message={t('dictionary.loadFailedTitle')}
        action={{ label: t('common.tryAgain'), onPress: () => void refetch() }}
      />
    );
  }
  if (lexicon === undefined) {
    return <Text color="textMuted">{t('dictionary.loading')}</Text>;
  }

  const isValid = lookupWord(lexicon, word) !== null;
  const color = isValid ? 'primary' : 'danger';
  return (
    <Row gap="sm">
      <Icon icon={isValid ? CircleCheck : CircleX} color={color} />
      <Text variant="bodyStrong" color={color}>
        {t(isValid ? 'wordDetail.validIn' : 'wordDetail.notValidIn', {
          dictionary: getDictionaryName(dictionary, t),
        })}
      </Text>
    </Row>
  );
}
