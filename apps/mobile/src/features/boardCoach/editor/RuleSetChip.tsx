import type { RuleSet } from '@word-finder/engine/rules';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Game } from '../../../database/games';
import { HeaderItem } from '../../../navigation/HeaderItem';
import { Chip } from '../../../ui/controls/Chip';
import { useIsCompact } from '../../../ui/theme/useIsCompact';
import { RuleSetSheet } from '../../../widgets/RuleSetSheet';

interface RuleSetChipProps {
  game: Game;
  ruleSet: RuleSet;
  onChange(game: Game): void;
}

/** The header control for a game's rule set. Choosing another one discards a scanned layout. */
export function RuleSetChip({ game, ruleSet, onChange }: RuleSetChipProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const [isOpen, setIsOpen] = useState(false);
  const name = t(`ruleSets.names.${ruleSet.id}`);

  return (
    <>
      <HeaderItem>
        <Chip
          label={name}
          accessibilityLabel={`${t('ruleSets.title')}: ${name}`}
          trailingIcon={isCompact ? undefined : ChevronDown}
          onPress={() => setIsOpen(true)}
        />
      </HeaderItem>
      {isOpen && (
        <RuleSetSheet
          language={ruleSet.language}
          value={ruleSet.id}
          onChange={(ruleSetId) =>
            onChange({ ...game, ruleSetId, layout: ruleSetId === ruleSet.id ? game.layout : null })
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
