import type { ReactNode } from 'react';

import { Screen } from '../../ui/layout/Screen';
import { ScrollArea } from '../../ui/layout/ScrollArea';
import { AppearanceSettings } from './AppearanceSettings';
import { PrivacySettings } from './PrivacySettings';
import { PurchaseSettings } from './PurchaseSettings';
import { WordSettings } from './WordSettings';

export function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <ScrollArea>
        <WordSettings />
        <AppearanceSettings />
        <PurchaseSettings />
        <PrivacySettings />
      </ScrollArea>
    </Screen>
  );
}
