import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CONTEXTS } from '@/lib/domain/entry';
import type { Targets } from '@/lib/domain/targets';
import { useFormat } from '@/lib/hooks/core/contexts';
import { Card } from '../../ui/Card';
import { Caption } from '../../ui/Text';
import { FactRow } from '../FactRow';

export function GuidelineTargets({ targets }: { targets: Targets }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const without = CONTEXTS.filter((context) => !targets[context]);
  return (
    <Card testID="targets" title={t('profile.targets.inUnit', { unit: format.glucoseUnitName })}>
      {CONTEXTS.filter((context) => targets[context]).map((context) => (
        <View key={context}>
          <FactRow label={format.contextName(context)} value={format.target(targets[context])} />
          {targets[context]?.isAppDefault && <Caption>{t('profile.targets.appDefault')}</Caption>}
        </View>
      ))}
      <Caption>
        {`${t('common.target.none')}: ${without.map((context) => format.contextName(context)).join(', ')}`}
      </Caption>
    </Card>
  );
}
