import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppNavigation } from '../../navigation/useAppNavigation';
import { TextButton } from '../../ui/controls/TextButton';
import { Column } from '../../ui/layout/Stack';
import { RowLabel } from '../../ui/lists/labeledRows';
import { ListRow } from '../../ui/lists/ListRow';
import { RowGroup } from '../../ui/lists/RowGroup';
import { createStyles } from '../../ui/theme/createStyles';
import { SPACING } from '../../ui/theme/tokens';
import { GameThumbnail } from '../../widgets/games/GameThumbnail';
import { getEntryTitle, useSavedGames } from '../../widgets/games/useSavedGames';

/** Offers the newest saved photo, or else the newest game. */
export function ContinueCard(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const savedGames = useSavedGames();
  const entry = savedGames?.scans.at(0) ?? savedGames?.games.at(0);

  return (
    entry && (
      <RowGroup>
        <View style={styles.row}>
          <Column fills>
            <ListRow onPress={() => savedGames?.openEntry(entry)}>
              <GameThumbnail entry={entry} />
              <RowLabel title={t('games.continue')} subtitle={getEntryTitle(entry, t)} />
            </ListRow>
          </Column>
          <TextButton
            isSmall
            label={t('games.title')}
            onPress={() => navigation.navigate('games')}
          />
        </View>
      </RowGroup>
    )
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.lg,
    backgroundColor: colors.surface,
  },
}));
