import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAdStatus, useReportAd } from '../../state/ads';
import { useServices } from '../../state/services';
import { useSettings } from '../../state/settings';
import { TextButton } from '../../ui/controls/TextButton';
import { createStyles } from '../../ui/theme/createStyles';
import { SPACING } from '../../ui/theme/tokens';

function FramedBanner(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { ads } = useServices();
  const { adConsent } = useSettings();
  const navigation = useAppNavigation();
  const reportAd = useReportAd();
  const [isLoaded, setIsLoaded] = useState(false);

  return (
    <View style={isLoaded && [styles.footer, { paddingBottom: insets.bottom }]}>
      {isLoaded && (
        <View style={styles.actions}>
          <TextButton isSmall color="textMuted" label={t('ads.report')} onPress={reportAd} />
          <TextButton
            isSmall
            label={t('ads.remove')}
            onPress={() => navigation.navigate('paywall')}
          />
        </View>
      )}
      <ads.AdBanner
        isPersonalized={adConsent === 'granted'}
        onLoad={() => setIsLoaded(true)}
        onError={() => setIsLoaded(false)}
      />
    </View>
  );
}

/** Takes no space until an ad has loaded, and requests none while another screen covers Home. */
export function AdFooter(): ReactNode {
  const adStatus = useAdStatus();
  const isFocused = useIsFocused();
  return isFocused && adStatus?.canRequestAds && <FramedBanner />;
}

const useStyles = createStyles((colors) => ({
  footer: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  actions: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
  },
}));
