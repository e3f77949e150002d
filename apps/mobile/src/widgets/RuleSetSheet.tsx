import {
  getRuleSet,
  getRuleSetIds,
  type LanguageCode,
  type RuleSetId,
} from '@word-finder/engine/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '../ui/overlays/OptionSheet';
import { BoardThumbnail } from './games/BoardThumbnail';

interface RuleSetSheetProps {
  language: LanguageCode;
  value: RuleSetId;
  onChange(id: RuleSetId): void;
  onClose(): void;
}

const THUMBNAIL_SIZE = 68;

export function RuleSetSheet({ language, ...sheetProps }: RuleSetSheetProps): ReactNode {
  const { t } = useTranslation();
  const options = getRuleSetIds(language).map((id) => {
    const { layout, bingoBonus } = getRuleSet(id, language);
    return {
      value: id,
      title: t(`ruleSets.names.${id}`),
      subtitle: t('ruleSets.bingoBonus', { bonus: bingoBonus }),
      leading: <BoardThumbnail layout={layout} size={THUMBNAIL_SIZE} />,
    };
  });

  return <OptionSheet title={t('ruleSets.title')} options={options} {...sheetProps} />;
}
