import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const DISCLAIMERS = [
  { name: 'doctor', icon: 'medkit-outline', text: 'profile.disclaimers.doctor.text' },
  { name: 'device', icon: 'alert-circle-outline', text: 'profile.disclaimers.device.text' },
  { name: 'phone', icon: 'phone-portrait-outline', text: 'backup.disclaimer' },
] as const;

export function Disclaimers(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="gap-3">
      {DISCLAIMERS.map(({ name, icon, text }) => (
        <View key={name} className="gap-0.5">
          <View className="flex-row items-center gap-1">
            <Icon name={icon} size={22} />
            <Text heading={2} bold className="flex-1">
              {t(`profile.disclaimers.${name}.title`)}
            </Text>
          </View>
          <Text tone="muted">{t(text)}</Text>
        </View>
      ))}
    </Card>
  );
}
