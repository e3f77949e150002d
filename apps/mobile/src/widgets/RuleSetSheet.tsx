import {
  BOARD_SIZE,
  getRuleSet,
  getRuleSetIds,
  type LanguageCode,
  type Layout,
  type RuleSetId,
} from '@word-finder/engine/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Rect } from 'react-native-svg';

import { OptionSheet } from '../ui/overlays/OptionSheet';
import type { ColorName } from '../ui/theme/colors';
import { useTheme } from '../ui/theme/ThemeProvider';

interface RuleSetSheetProps {
  language: LanguageCode;
  value: RuleSetId;
  onChange(id: RuleSetId): void;
  onClose(): void;
}

/** Maps a character of a `Layout` to the color of its premium square. */
export const PREMIUM_COLORS: Record<string, ColorName | undefined> = {
  d: 'doubleLetter',
  t: 'tripleLetter',
  D: 'doubleWord',
  T: 'tripleWord',
};

const THUMBNAIL_SIZE = 68;

function BoardThumbnail({ layout }: { layout: Layout }): ReactNode {
  const { colors } = useTheme();
  const paddedSize = BOARD_SIZE + 2;

  return (
    <Svg
      width={THUMBNAIL_SIZE}
      height={THUMBNAIL_SIZE}
      viewBox={`-1 -1 ${paddedSize} ${paddedSize}`}
    >
      <Rect x={-1} y={-1} width={paddedSize} height={paddedSize} rx={2} fill={colors.square} />
      {[...layout.join('')].map((premium, index) => {
        const color = PREMIUM_COLORS[premium];
        return (
          color && (
            <Rect
              key={index}
              x={index % BOARD_SIZE}
              y={Math.floor(index / BOARD_SIZE)}
              width={1}
              height={1}
              rx={0.25}
              fill={colors[color]}
            />
          )
        );
      })}
    </Svg>
  );
}

export function RuleSetSheet({ language, ...sheetProps }: RuleSetSheetProps): ReactNode {
  const { t } = useTranslation();
  const options = getRuleSetIds(language).map((id) => {
    const { layout, bingoBonus } = getRuleSet(id, language);
    return {
      value: id,
      title: t(`ruleSets.names.${id}`),
      subtitle: t('ruleSets.bingoBonus', { bonus: bingoBonus }),
      leading: <BoardThumbnail layout={layout} />,
    };
  });

  return <OptionSheet title={t('ruleSets.title')} options={options} {...sheetProps} />;
}
