import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import CameraIcon from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderItem } from '../../navigation/HeaderItem';
import type { ScreenProps } from '../../navigation/routes';
import type { CameraHandle } from '../../services/camera';
import { useServices } from '../../state/services';
import { Button } from '../../ui/controls/Button';
import { StateView } from '../../ui/feedback/StateView';
import { Screen } from '../../ui/layout/Screen';
import { ScrollArea } from '../../ui/layout/ScrollArea';
import { Column } from '../../ui/layout/Stack';
import { ThemeProvider } from '../../ui/theme/ThemeProvider';
import { CreditsBadge } from '../../widgets/CreditsBadge';
import { CaptureControls } from './capture/CaptureControls';
import { useCapture } from './capture/useCapture';
import { Viewfinder } from './capture/Viewfinder';

/** The entry to Board Coach. Like a camera app, it is dark in both themes. */
export function CaptureScreen({ route }: ScreenProps<'boardCoach'>): ReactNode {
  const { t } = useTranslation();
  const { camera, device, photoLibrary } = useServices();
  const isFocused = useIsFocused();
  const cameraRef = useRef<CameraHandle>(null);
  const { isCapturing, scanPhoto, typeBoard } = useCapture(route.params?.game);
  const { data: access, refetch } = useQuery({
    queryKey: ['cameraAccess'],
    queryFn: () => camera.getAccess(),
    networkMode: 'always',
  });

  function pickPhoto(): void {
    scanPhoto(() => photoLibrary.pickPhoto());
  }

  async function requestAccess(): Promise<void> {
    await camera.requestAccess();
    await refetch();
  }

  const controls = (
    <CaptureControls
      canTakePhoto={access === 'granted' && !isCapturing}
      onTakePhoto={() => scanPhoto(async () => cameraRef.current?.capturePhoto())}
      onPickPhoto={pickPhoto}
      onTypeBoard={typeBoard}
    />
  );

  return (
    <ThemeProvider isDark>
      <HeaderItem>
        <ThemeProvider isDark>
          <CreditsBadge />
        </ThemeProvider>
      </HeaderItem>
      <Screen footer={controls}>
        {access === 'granted' ? (
          <Viewfinder>
            <camera.CameraView ref={cameraRef} isActive={isFocused} />
          </Viewfinder>
        ) : (
          <ScrollArea>
            {access && (
              <StateView
                icon={access === 'undetermined' ? CameraIcon : CameraOff}
                title={t(`capture.${access}.title`)}
                message={t(`capture.${access}.message`)}
              >
                <Column gap="sm">
                  {access === 'undetermined' ? (
                    <Button label={t('capture.continue')} onPress={requestAccess} />
                  ) : (
                    <Button label={t('capture.choosePhoto')} onPress={pickPhoto} />
                  )}
                  {access === 'denied' && (
                    <Button
                      variant="secondary"
                      label={t('common.openSettings')}
                      onPress={() => void device.openSystemSettings()}
                    />
                  )}
                </Column>
              </StateView>
            )}
          </ScrollArea>
        )}
      </Screen>
    </ThemeProvider>
  );
}
