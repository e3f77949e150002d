import {
  BLANK,
  formatRack,
  LANGUAGES,
  parseRack,
  type RackFormat,
  type RuleSet,
} from '@word-finder/engine/rules';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../ui/controls/Chip';
import { Notice } from '../../ui/feedback/Notice';
import { TileInput } from '../../ui/tiles/TileInput';
import type { TileAction } from '../../ui/tiles/TileRow';
import { getTileFace } from '../tileFaces';
import { MicButton } from '../voice/MicButton';
import { LetterKeys } from './LetterKeys';

interface RackFieldProps {
  label: string;
  placeholder: string;
  /** The text as typed. What `parseRack` omits from it is explained in a notice. */
  text: string;
  format: RackFormat;
  ruleSet: RuleSet;
  autoFocus?: boolean;
  isInSheet?: boolean;
  onChangeText(text: string): void;
}

export function RackField({
  text,
  format,
  ruleSet,
  isInSheet,
  onChangeText,
  ...inputProps
}: RackFieldProps): ReactNode {
  const { t } = useTranslation();
  const { tiles, notices } = parseRack(text, format);
  const value = formatRack(tiles, format);
  const hasManyKeys = LANGUAGES[format.language].extraLetters.length > 1;

  function getSplitAction(tile: string, index: number): TileAction {
    const splitTiles = [...tiles.slice(0, index), ...tile, ...tiles.slice(index + 1)];
    return {
      label: t('input.splitTile', { tile }),
      onPress: () => onChangeText(formatRack(splitTiles, format)),
    };
  }

  return (
    <>
      <TileInput
        {...inputProps}
        value={value}
        tiles={tiles.map((tile, index) => ({
          ...getTileFace(tile, ruleSet),
          action: tile.length > 1 ? getSplitAction(tile, index) : undefined,
        }))}
        keys={
          <>
            {format.maxBlankCount > 0 && (
              <Chip
                {...(hasManyKeys ? { label: BLANK } : { icon: Plus, label: t('input.blank') })}
                accessibilityLabel={t('input.addBlank')}
                onPress={() => onChangeText(value + BLANK)}
              />
            )}
            <LetterKeys
              language={format.language}
              onPress={(letter) => onChangeText(value + letter)}
            />
          </>
        }
        actions={
          <MicButton
            field="rack"
            language={format.language}
            isInSheet={isInSheet}
            onText={onChangeText}
          />
        }
        onChangeText={onChangeText}
      />
      {notices.map((notice) => (
        <Notice
          key={notice}
          message={t(`input.notices.${notice}`, {
            limit: notice === 'tooManyBlanks' ? format.maxBlankCount : format.maxTileCount,
          })}
        />
      ))}
    </>
  );
}
