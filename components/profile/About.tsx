import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { APP_VERSION } from '@/lib/platform/appVersion';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { AppMark } from './AppMark';
import { Disclaimers } from './Disclaimers';
import { SourcesButton } from './SourcesButton';

function PrivacyPolicy(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('profile.about.privacy')}>
      <Text tone="muted">{t('backup.privacy')}</Text>
      <Text tone="muted">{t('backup.privacyCopies')}</Text>
      <Text tone="muted">{t('profile.about.healthText')}</Text>
    </Card>
  );
}

export function About(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-2 p-1">
        <AppMark />
        <View className="shrink">
          <Text size="lead" bold>
            {t('common.appName')}
          </Text>
          <Text tone="muted">{t('profile.about.version', { version: APP_VERSION })}</Text>
        </View>
      </View>
      <Disclaimers />
      <PrivacyPolicy />
      <SourcesButton />
    </>
  );
}
