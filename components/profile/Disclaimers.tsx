import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const DISCLAIMERS = [
  { name: 'doctor', icon: 'medkit-outline' },
  { name: 'device', icon: 'alert-circle-outline' },
  { name: 'phone', icon: 'phone-portrait-outline' },
] as const;

export function Disclaimers(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="gap-3">
      {DISCLAIMERS.map(({ name, icon }) => (
        <View key={name} className="gap-0.5">
          <View className="flex-row items-center gap-1">
            <Icon name={icon} size={22} />
            <Text heading={2} bold className="flex-1">
              {t(`profile.disclaimers.${name}.title`)}
            </Text>
          </View>
          <Text tone="muted">{t(`profile.disclaimers.${name}.text`)}</Text>
        </View>
      ))}
    </Card>
  );
}
