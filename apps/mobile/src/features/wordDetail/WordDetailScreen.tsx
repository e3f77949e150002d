import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../navigation/routes';
import { useDictionary, useRuleSet } from '../../state/dictionaries';
import { Column, Row } from '../../ui/layout/Stack';
import { SheetContent } from '../../ui/overlays/SheetContent';
import { Text } from '../../ui/Text';
import { TileRow } from '../../ui/tiles/TileRow';
import { Meaning } from '../../widgets/results/Meaning';
import { getWordFaces } from '../../widgets/tileFaces';
import { RelatedWords } from './RelatedWords';
import { Validity } from './Validity';
import { WordActions } from './WordActions';

export function WordDetailScreen({ route, navigation }: ScreenProps<'wordDetail'>): ReactNode {
  const { t } = useTranslation();
  const { word, dictionaryId, blankPositions, bingoBonus = 0 } = route.params;
  const dictionary = useDictionary(dictionaryId);
  const ruleSet = useRuleSet(dictionary.language);
  const tiles = getWordFaces(word, ruleSet, blankPositions);
  const score = tiles.reduce((sum, { value = 0 }) => sum + value, bingoBonus);

  return (
    <SheetContent>
      <Row gap="md">
        <Column fills>
          <TileRow tiles={tiles} label={word} />
        </Column>
        <Column align="center">
          <Text variant="display" color="primary">
            {score}
          </Text>
          <Text variant="caption" color="textMuted">
            {t('common.pointsUnit', { count: score })}
          </Text>
        </Column>
      </Row>
      <Validity word={word} dictionary={dictionary} />
      <Meaning word={word} language={dictionary.language} />
      <RelatedWords
        word={word}
        dictionary={dictionary}
        onSelectWord={(relatedWord) =>
          navigation.replaceParams({ word: relatedWord, dictionaryId })
        }
      />
      <WordActions word={word} dictionaryId={dictionary.id} score={score} />
    </SheetContent>
  );
}
