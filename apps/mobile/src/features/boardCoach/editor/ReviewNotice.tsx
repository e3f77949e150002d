import { formatSquare, type Square } from '@word-finder/engine/board';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../ui/feedback/Notice';

interface ReviewNoticeProps {
  unknownBlanks: Square[];
  uncertainSquares: Square[];
  onSelectSquare(square: Square): void;
}

export function ReviewNotice({
  unknownBlanks,
  uncertainSquares,
  onSelectSquare,
}: ReviewNoticeProps): ReactNode {
  const { t } = useTranslation();
  const square = unknownBlanks.at(0) ?? uncertainSquares.at(0);

  return (
    square && (
      <Notice
        tone="danger"
        icon={ScanSearch}
        message={
          unknownBlanks.length > 0
            ? t('editor.unknownBlank', { square: formatSquare(square) })
            : t('editor.uncertain', { count: uncertainSquares.length })
        }
        action={{ label: t('editor.review'), onPress: () => onSelectSquare(square) }}
      />
    )
  );
}
