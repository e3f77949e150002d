import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings, useUpdateSettings } from '../state/settings';
import { SegmentedControl } from '../ui/controls/SegmentedControl';

interface HintModeControlProps {
  setting: 'showsOnlyDailyHints' | 'showsOnlyHoneycombHints' | 'showsOnlyPlayHints';
}

/** Switches a tool between answers and hints without spoilers. The choice is remembered. */
export function HintModeControl({ setting }: HintModeControlProps): ReactNode {
  const { t } = useTranslation();
  const showsOnlyHints = useSettings()[setting];
  const updateSettings = useUpdateSettings();

  return (
    <SegmentedControl
      options={[
        { value: 'answers', label: t('common.answers') },
        { value: 'hints', label: t('common.hintsOnly') },
      ]}
      value={showsOnlyHints ? 'hints' : 'answers'}
      onChange={(mode) => void updateSettings({ [setting]: mode === 'hints' })}
    />
  );
}
