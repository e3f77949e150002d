import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { Icon } from '../Icon';
import { Column } from '../layout/Stack';
import { Text } from '../Text';
import { useTheme } from '../theme/ThemeProvider';
import { ListRow, type ListRowProps } from './ListRow';

interface RowLabelProps {
  title: string;
  subtitle?: string;
  /** Draws `title` in the style of result words. */
  isWord?: boolean;
}

interface PressableRowProps
  extends RowLabelProps, Omit<ListRowProps, 'children' | 'isHighlighted'> {
  leading?: ReactNode;
  onPress(): void;
}

export function RowLabel({ title, subtitle, isWord = false }: RowLabelProps): ReactNode {
  return (
    <Column fills>
      <Text variant={isWord ? 'word' : 'bodyStrong'}>{title}</Text>
      {subtitle !== undefined && (
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
      )}
    </Column>
  );
}

export function LinkRow({
  title,
  subtitle,
  isWord,
  leading,
  ...rowProps
}: PressableRowProps): ReactNode {
  return (
    <ListRow {...rowProps}>
      {leading}
      <RowLabel title={title} subtitle={subtitle} isWord={isWord} />
      <Icon icon={ChevronRight} color="textMuted" size={20} />
    </ListRow>
  );
}

export function OptionRow({
  title,
  subtitle,
  leading,
  isSelected,
  ...rowProps
}: PressableRowProps & { isSelected: boolean }): ReactNode {
  return (
    <ListRow role="radio" aria-checked={isSelected} isHighlighted={isSelected} {...rowProps}>
      {leading}
      <RowLabel title={title} subtitle={subtitle} />
      {isSelected && <Icon icon={CircleCheck} color="primary" size={24} />}
    </ListRow>
  );
}

interface SwitchRowProps extends RowLabelProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ title, subtitle, isOn, onChange }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();

  // The row only enlarges the touch target. Assistive technology operates the switch itself.
  return (
    <ListRow role="none" accessible={false} focusable={false} onPress={() => onChange(!isOn)}>
      <RowLabel title={title} subtitle={subtitle} />
      <Switch
        aria-label={title}
        value={isOn}
        onValueChange={onChange}
        trackColor={{ true: colors.primary, false: colors.clueGray }}
        thumbColor={colors.onHero}
      />
    </ListRow>
  );
}
