import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenWordDetail } from '../../navigation/useOpenWordDetail';
import { Icon } from '../../ui/Icon';
import { RowLabel } from '../../ui/lists/labeledRows';
import { ListRow } from '../../ui/lists/ListRow';
import { RowGroup } from '../../ui/lists/RowGroup';
import type { WordVerdict } from './verifyWords';

export function VerdictRows({ verdicts }: { verdicts: WordVerdict[] }): ReactNode {
  const { t } = useTranslation();
  const openWordDetail = useOpenWordDetail();

  return (
    <RowGroup>
      {verdicts.map(({ typedWord, word, problem, isValid, score }) => (
        <ListRow
          key={typedWord}
          onPress={problem === null ? () => openWordDetail({ word }) : undefined}
        >
          <RowLabel
            isWord
            title={typedWord}
            subtitle={
              isValid
                ? t('common.points', { count: score })
                : t(`verifier.problems.${problem ?? 'notListed'}`)
            }
          />
          <Icon icon={isValid ? CircleCheck : CircleX} color={isValid ? 'primary' : 'danger'} />
        </ListRow>
      ))}
    </RowGroup>
  );
}
