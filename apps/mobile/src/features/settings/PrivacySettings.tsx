import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAdStatus, useReportAd } from '../../state/ads';
import { useIsSubscriber } from '../../state/entitlement';
import { useServices } from '../../state/services';
import { useSettings, useUpdateSettings } from '../../state/settings';
import { LinkRow, SwitchRow } from '../../ui/lists/labeledRows';
import { RowSection } from '../../ui/lists/RowSection';

function AdRows(): ReactNode {
  const { t } = useTranslation();
  const { ads } = useServices();
  const { adConsent } = useSettings();
  const updateSettings = useUpdateSettings();
  const queryClient = useQueryClient();
  const adStatus = useAdStatus();
  const reportAd = useReportAd();
  const privacyOptions = useMutation({
    mutationFn: () => ads.showPrivacyOptions(),
    networkMode: 'always',
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['adStatus'] }),
  });

  return (
    <>
      <SwitchRow
        title={t('ads.personalized')}
        subtitle={t('ads.personalizedHint')}
        isOn={adConsent === 'granted'}
        onChange={(isOn) => void updateSettings({ adConsent: isOn ? 'granted' : 'denied' })}
      />
      {adStatus?.requiresPrivacyOptions && (
        <LinkRow
          title={t('ads.privacyOptions')}
          subtitle={privacyOptions.isError ? t('common.checkConnection') : undefined}
          onPress={privacyOptions.mutate}
        />
      )}
      <LinkRow title={t('ads.report')} onPress={reportAd} />
    </>
  );
}

export function PrivacySettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isSubscriber = useIsSubscriber();
  const { sendsCrashReports } = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <RowSection title={t('settings.privacyAndLegal')}>
      <SwitchRow
        title={t('settings.crashReports')}
        subtitle={t('settings.crashReportsHint')}
        isOn={sendsCrashReports}
        onChange={(isOn) => void updateSettings({ sendsCrashReports: isOn })}
      />
      {!isSubscriber && <AdRows />}
      <LinkRow title={t('privacy.title')} onPress={() => navigation.navigate('privacy')} />
      <LinkRow title={t('licenses.title')} onPress={() => navigation.navigate('licenses')} />
    </RowSection>
  );
}
