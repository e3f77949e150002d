import Bug from 'lucide-react-native/icons/bug';
import Camera from 'lucide-react-native/icons/camera';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Mic from 'lucide-react-native/icons/mic';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../ui/Icon';
import { Card } from '../../ui/layout/Card';
import { Screen } from '../../ui/layout/Screen';
import { ScrollArea } from '../../ui/layout/ScrollArea';
import { Row } from '../../ui/layout/Stack';
import { Text } from '../../ui/Text';

const TOPICS = [
  { name: 'account', icon: UserRoundX },
  { name: 'device', icon: Smartphone },
  { name: 'photos', icon: Camera },
  { name: 'voice', icon: Mic },
  { name: 'ads', icon: Megaphone },
  { name: 'crashes', icon: Bug },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScrollArea isTextOnly>
        {TOPICS.map(({ name, icon }) => (
          <Card key={name}>
            <Row gap="sm">
              <Icon icon={icon} color="primary" />
              <Text variant="heading" role="heading">
                {t(`privacy.${name}.title`)}
              </Text>
            </Row>
            <Text color="textMuted">{t(`privacy.${name}.body`)}</Text>
          </Card>
        ))}
      </ScrollArea>
    </Screen>
  );
}
