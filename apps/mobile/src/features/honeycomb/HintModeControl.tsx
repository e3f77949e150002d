import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings, useUpdateSettings } from '../../state/settings';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';

/** Switches between answers and hints without spoilers. The choice is remembered. */
export function HintModeControl(): ReactNode {
  const { t } = useTranslation();
  const { showsOnlyHoneycombHints } = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <SegmentedControl
      options={[
        { value: 'answers', label: t('common.answers') },
        { value: 'hints', label: t('common.hintsOnly') },
      ]}
      value={showsOnlyHoneycombHints ? 'hints' : 'answers'}
      onChange={(mode) => void updateSettings({ showsOnlyHoneycombHints: mode === 'hints' })}
    />
  );
}
