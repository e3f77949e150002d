import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import type { BoardScan } from '../../../database/boardScans';
import { useDictionary } from '../../../state/dictionaries';
import { SegmentedControl } from '../../../ui/controls/SegmentedControl';
import { PinnedArea } from '../../../ui/layout/PinnedArea';
import { Screen } from '../../../ui/layout/Screen';
import { SPACING } from '../../../ui/theme/tokens';
import { BoardEditor } from '../editor/BoardEditor';
import { isSameSquare } from '../gameRules';
import { PhotoCrop } from './PhotoCrop';
import type { ScanEdit } from './scanMachine';
import { usePhotoSource } from './usePhotoSource';

interface ScanReviewProps {
  scan: BoardScan;
  onEdit(changes: ScanEdit): void;
  onConfirm(): void;
}

const TABS = ['board', 'photo'] as const;

export function ScanReview({ scan, onEdit, onConfirm }: ScanReviewProps): ReactNode {
  const { t } = useTranslation();
  const { id: dictionaryId } = useDictionary();
  const photoSource = usePhotoSource(scan.photo);
  const [tab, setTab] = useState<(typeof TABS)[number]>('board');
  const tabs = (
    <SegmentedControl
      options={TABS.map((value) => ({ value, label: t(`scan.tabs.${value}`) }))}
      value={tab}
      onChange={setTab}
    />
  );

  function confirmBoard(): void {
    onEdit({ game: { ...scan.game, dictionaryId } });
    onConfirm();
  }

  if (tab === 'photo') {
    return (
      <Screen>
        <PinnedArea>{tabs}</PinnedArea>
        <Image
          source={photoSource}
          accessible
          aria-label={t('scan.tabs.photo')}
          resizeMode="contain"
          style={styles.photo}
        />
      </Screen>
    );
  }

  return (
    <BoardEditor
      game={scan.game}
      header={tabs}
      uncertainSquares={scan.uncertainSquares}
      renderPhotoCrop={(square) => <PhotoCrop scan={scan} square={square} />}
      onChange={(game) => onEdit({ game })}
      onSelectSquare={(square) =>
        onEdit({
          uncertainSquares: scan.uncertainSquares.filter((other) => !isSameSquare(other, square)),
        })
      }
      onSubmit={confirmBoard}
    />
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, margin: SPACING.sm, marginBottom: 2 * SPACING.xl },
});
