import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import Star from 'lucide-react-native/icons/star';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteFavorite, observeIsFavorite, saveFavorite } from '../../database/favorites';
import { useServices } from '../../state/services';
import { useDatabaseWrite } from '../../state/useDatabaseWrite';
import { useObservable } from '../../state/useObservable';
import { Button } from '../../ui/controls/Button';
import { IconButton } from '../../ui/controls/IconButton';
import { useAnnouncement } from '../../ui/feedback/useAnnouncement';
import { Column, Row } from '../../ui/layout/Stack';

interface WordActionsProps {
  word: string;
  dictionaryId: string;
  score: number;
}

export function WordActions({ word, dictionaryId, score }: WordActionsProps): ReactNode {
  const { t } = useTranslation();
  const { database, device } = useServices();
  const runWrite = useDatabaseWrite();
  const isFavorite = useObservable(
    useMemo(
      () => observeIsFavorite(database, { word, dictionaryId }),
      [database, word, dictionaryId],
    ),
  );
  const [copiedWord, setCopiedWord] = useState<string | null>(null);
  const isCopied = copiedWord === word;
  useAnnouncement(isCopied ? t('wordDetail.copied') : null);

  function toggleFavorite(): void {
    const favorite = { word, dictionaryId, createdAt: Date.now() };
    device.triggerHaptic();
    void runWrite(() =>
      isFavorite ? deleteFavorite(database, favorite) : saveFavorite(database, favorite),
    );
  }

  function copyWord(): void {
    device.copyText(word);
    setCopiedWord(word);
  }

  return (
    <Row gap="sm">
      <Column fills>
        <Button
          variant={isFavorite ? 'tonal' : 'primary'}
          icon={Star}
          isIconFilled={isFavorite}
          label={isFavorite ? t('wordDetail.removeFavorite') : t('wordDetail.addFavorite')}
          onPress={toggleFavorite}
        />
      </Column>
      <IconButton
        icon={isCopied ? Check : Copy}
        label={isCopied ? t('wordDetail.copied') : t('wordDetail.copy')}
        onPress={copyWord}
      />
      <IconButton
        icon={Share}
        label={t('wordDetail.share')}
        onPress={() => void device.shareText(`${word} · ${t('common.points', { count: score })}`)}
      />
    </Row>
  );
}
