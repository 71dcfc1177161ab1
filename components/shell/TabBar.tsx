import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pressable } from '../ui/Pressable';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const TABS = [
  { name: 'index', icon: 'reader' },
  { name: 'charts', icon: 'analytics' },
  { name: 'profile', icon: 'person' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const current = state.routes[state.index];

  function select(name: string): void {
    // A second tap on the tab in front lets its list return to the top.
    if (name === current?.name)
      navigation.emit({ type: 'tabPress', target: current.key, canPreventDefault: true });
    else navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      className="flex-row border-t border-divider bg-card"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map(({ name, icon }) => {
        const isSelected = name === current?.name;
        const tone = isSelected ? 'accent' : 'muted';
        return (
          <Pressable
            key={name}
            role="tab"
            aria-label={t(`common.tabs.${name}`)}
            aria-selected={isSelected}
            onPress={() => select(name)}
            className="min-h-control flex-1 items-center justify-center py-1 active:opacity-60"
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} tone={tone} />
            <Text size="small" bold tone={tone} maxScale={1.4}>
              {t(`common.tabs.${name}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
