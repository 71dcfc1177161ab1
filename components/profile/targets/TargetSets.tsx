import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TARGET_SETS, type TargetSet } from '@/lib/domain/targets';
import { Pressable } from '../../ui/Pressable';
import { Icon } from '../../ui/Icon';
import { Caption, Text } from '../../ui/Text';
import { RowCard } from '../RowCard';

interface Props {
  value: TargetSet;
  onChange(value: TargetSet): void;
}

export function TargetSets({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <RowCard role="radiogroup" aria-label={t('profile.pages.targets')}>
      {TARGET_SETS.map((set) => (
        <Pressable
          key={set}
          role="radio"
          aria-label={t(`profile.targets.sets.${set}`)}
          accessibilityHint={t(`profile.targets.setHelp.${set}`)}
          aria-checked={set === value}
          onPress={() => onChange(set)}
          className="min-h-control flex-row items-center gap-2 px-3 py-1.5 active:bg-well"
        >
          <Icon
            name={set === value ? 'checkmark-circle' : 'ellipse-outline'}
            tone={set === value ? 'accent' : 'muted'}
          />
          <View className="flex-1">
            <Text bold>{t(`profile.targets.sets.${set}`)}</Text>
            <Caption>{t(`profile.targets.setHelp.${set}`)}</Caption>
          </View>
        </Pressable>
      ))}
    </RowCard>
  );
}
