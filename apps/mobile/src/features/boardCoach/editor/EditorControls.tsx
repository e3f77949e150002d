import type { RuleSet } from '@word-finder/engine/rules';
import Camera from 'lucide-react-native/icons/camera';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Game } from '../../../database/games';
import { useSettings, useUpdateSettings } from '../../../state/settings';
import { Chip } from '../../../ui/controls/Chip';
import { ChipGroup } from '../../../ui/controls/ChipGroup';
import { DictionaryChip } from '../../../widgets/DictionaryChip';
import { RackField } from '../../../widgets/input/RackField';
import { CENTER_SQUARE, getGameRackFormat } from '../gameRules';
import type { BoardEditorState } from './useBoardEditor';

interface EditorControlsProps {
  editor: BoardEditorState;
  game: Game;
  ruleSet: RuleSet;
  onChange(game: Game): void;
  onRescan?(): void;
}

/** The actions and the rack below the board. */
export function EditorControls({
  editor,
  game,
  ruleSet,
  onChange,
  onRescan,
}: EditorControlsProps): ReactNode {
  const { t } = useTranslation();
  const { showsOnlyPlayHints } = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <>
      <RackField
        label={t('wordFinder.rack')}
        placeholder={t('editor.rackPlaceholder')}
        text={game.rack}
        format={getGameRackFormat(ruleSet)}
        ruleSet={ruleSet}
        onChangeText={(rack) => onChange({ ...game, rack })}
      />
      <ChipGroup layout="scroll">
        {editor.canUndo && (
          <Chip icon={Undo} label={t('common.undo')} onPress={editor.undoChange} />
        )}
        <Chip
          icon={KeyboardIcon}
          label={t('editor.typeWord')}
          onPress={() => editor.selectSquare(CENTER_SQUARE)}
        />
        {onRescan && <Chip icon={Camera} label={t('editor.rescan')} onPress={onRescan} />}
        <Chip
          icon={Lightbulb}
          label={t('common.hintsOnly')}
          isChecked={showsOnlyPlayHints}
          onPress={() => void updateSettings({ showsOnlyPlayHints: !showsOnlyPlayHints })}
        />
        <DictionaryChip />
      </ChipGroup>
    </>
  );
}
