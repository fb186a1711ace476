import { SHADOWS } from '@/theme';
import { Icon, TAB_ROLE, Text, Touchable } from '@/ui';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export const TABS = [
  { route: 'index', label: 'Map', icon: 'map' },
  { route: 'search', label: 'Search', icon: 'search' },
  { route: 'post', label: 'Post', icon: 'add-circle' },
  { route: 'more', label: 'More', icon: 'ellipsis-horizontal-circle' },
] as const;

const GAP_BELOW = 12;
/** Any larger, and the four labels no longer fit across a small phone. */
const LARGEST_LABEL_SCALE = 1.4;

export function FloatingTabs({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const activeRoute = state.routes[state.index]?.name;

  return (
    <View
      role="tablist"
      className="absolute left-4 right-4 flex-row rounded-full border border-line bg-surface p-1"
      style={[SHADOWS.floating, { bottom: insets.bottom + GAP_BELOW }]}
    >
      {TABS.map(({ route, label, icon }) => {
        const isActive = route === activeRoute;
        const tone = isActive ? 'accent' : 'soft';
        return (
          <Touchable
            key={route}
            role={TAB_ROLE}
            aria-label={label}
            aria-selected={isActive}
            onPress={() => navigation.navigate(route)}
            className={`min-h-12 flex-1 items-center justify-center rounded-full ${isActive ? 'bg-accent-tint' : 'bg-surface'}`}
          >
            <Icon name={isActive ? icon : `${icon}-outline`} tone={tone} />
            <Text variant="tiny" tone={tone} maxFontSizeMultiplier={LARGEST_LABEL_SCALE}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
