import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Game } from '../../../database/games';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { Photo } from '../../../services/camera';
import { useDictionary, useRuleSet } from '../../../state/dictionaries';
import { useCredits } from '../../../state/entitlement';
import { useServices } from '../../../state/services';
import { useShowToast } from '../../../ui/overlays/ToastProvider';
import { createGame } from '../gameRules';
import { createScan } from '../scan/scanStorage';

type GetPhoto = () => Promise<Photo | null | undefined>;

interface Capture {
  isCapturing: boolean;
  /** Starts a scan of the photo, or opens the Paywall beforehand if there is no credit. */
  scanPhoto(getPhoto: GetPhoto): void;
  typeBoard(): Promise<void>;
}

/** Without `savedGame`, the scan or the typed board starts a new game. */
export function useCapture(savedGame: Game | undefined): Capture {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useAppNavigation();
  const dictionary = useDictionary();
  const ruleSet = useRuleSet(dictionary.language);
  const { canScan } = useCredits();
  const showToast = useShowToast();

  async function getGame(): Promise<Game> {
    return savedGame
      ? { ...savedGame, dictionaryId: dictionary.id }
      : createGame(services.database, dictionary.id, ruleSet);
  }

  const { isPending, mutate } = useMutation({
    async mutationFn(getPhoto: GetPhoto) {
      const photo = await getPhoto();
      return photo && createScan(services, photo, await getGame(), dictionary.language);
    },
    networkMode: 'always',
    onError: () => showToast({ message: t('capture.failed') }),
  });

  return {
    isCapturing: isPending,
    scanPhoto(getPhoto) {
      if (!canScan) {
        navigation.navigate('paywall');
      } else if (!isPending) {
        mutate(getPhoto, { onSuccess: (scan) => scan && navigation.replace('scan', { scan }) });
      }
    },
    typeBoard: async () => navigation.replace('boardEditor', { game: await getGame() }),
  };
}
