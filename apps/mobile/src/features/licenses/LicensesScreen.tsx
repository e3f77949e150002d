import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/controls/Button';
import { Screen } from '../../ui/layout/Screen';
import { CardList } from '../../ui/lists/CardList';
import { groupIntoSections } from '../../ui/lists/groupIntoSections';
import { LinkRow } from '../../ui/lists/labeledRows';
import { Sheet } from '../../ui/overlays/Sheet';
import { Text } from '../../ui/Text';
import { listLicenseNotices, type LicenseNotice } from './licenseNotices';

export function LicensesScreen(): ReactNode {
  const { t } = useTranslation();
  const [openNotice, setOpenNotice] = useState<LicenseNotice | null>(null);
  const sections = groupIntoSections(
    listLicenseNotices(),
    ({ usage }) => usage,
    (usage) => t(`licenses.usages.${usage}`),
  );

  return (
    <Screen>
      <CardList
        sections={sections}
        renderItem={(notice) => (
          <LinkRow
            title={notice.name}
            subtitle={notice.license.replace('LicenseRef-', '')}
            onPress={() => setOpenNotice(notice)}
          />
        )}
      />
      {openNotice && (
        <Sheet title={openNotice.name} onClose={() => setOpenNotice(null)}>
          {/* iOS draws nothing for a single text view as long as a whole license. */}
          {openNotice.text.split(/\n\s*\n/).map((paragraph, index) => (
            <Text key={index} variant="caption" color="textMuted" selectable>
              {paragraph.trim().replace(/\s+/g, ' ')}
            </Text>
          ))}
          <Button
            variant="secondary"
            label={t('common.done')}
            onPress={() => setOpenNotice(null)}
          />
        </Sheet>
      )}
    </Screen>
  );
}
