import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import { Notice } from '../../ui/feedback/Notice';
import { Section } from '../../ui/layout/Section';
import { RowLabel } from '../../ui/lists/labeledRows';
import { ListRow } from '../../ui/lists/ListRow';
import { RowGroup } from '../../ui/lists/RowGroup';
import { SkeletonRows } from '../../ui/lists/SkeletonRows';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme/createStyles';
import { RADII } from '../../ui/theme/tokens';
import { getDictionaryTitle } from '../../widgets/dictionaryNames';
import { useOtherDictionaries } from './useOtherDictionaries';
import type { WordVerdict } from './verifyWords';

export function OtherDictionaries({ verdicts }: { verdicts: WordVerdict[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const result = useOtherDictionaries(verdicts.map(({ typedWord }) => typedWord));
  const title = verdicts.every(({ isValid }) => isValid)
    ? t('verifier.alsoValidIn')
    : t('verifier.otherDictionaries');

  if (result === undefined) {
    return (
      <Section title={title}>
        <SkeletonRows label={t('verifier.checkingOthers')} rowCount={2} />
      </Section>
    );
  }

  const { matches, hasUnreadableFile } = result;
  const languages = [...new Set(matches.map(({ language }) => language))];
  return (
    <Section title={title}>
      {hasUnreadableFile && <Notice message={t('verifier.unreadableOthers')} />}
      {languages.length === 0 ? (
        <Text color="textMuted">{t('verifier.noOthers')}</Text>
      ) : (
        <RowGroup>
          {languages.map((language) => (
            <ListRow key={language}>
              <View aria-hidden style={styles.languageCode}>
                <Text variant="captionStrong" allowFontScaling={false}>
                  {language.toUpperCase()}
                </Text>
              </View>
              <RowLabel
                title={LANGUAGE_NAMES[language]}
                subtitle={matches
                  .filter((match) => match.language === language)
                  .map((match) => getDictionaryTitle(match, t))
                  .join(', ')}
              />
            </ListRow>
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

const useStyles = createStyles((colors) => ({
  languageCode: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 36,
    height: 36,
    borderRadius: RADII.round,
    backgroundColor: colors.surfaceMuted,
  },
}));
