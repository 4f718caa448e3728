import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { RunningWalk } from '@/components/map/Header/WalkClock';
import { BelowSnackbars } from '@/components/undo/BelowSnackbars';
import { colors, space, touchTarget } from '@/theme';
import type { TabRoutes } from '@/types/navigation';
import { Control } from './Control';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ICONS: Record<keyof TabRoutes, IconName> = {
  Map: 'map',
  Library: 'folder',
  Conditions: 'air',
  Settings: 'settings',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <BelowSnackbars>
      {state.routes[state.index]?.name !== 'Map' && <RunningWalk />}
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {state.routes.map(({ key, name, params }, index) => {
          const selected = index === state.index;
          const color = selected ? 'ink' : 'inkMuted';
          return (
            <Control
              key={key}
              role="tab"
              aria-label={name}
              aria-selected={selected}
              onPress={() => navigation.navigate(name, params)}
              style={[styles.tab, selected && styles.selected]}
            >
              <Icon name={ICONS[name as keyof TabRoutes]} color={color} />
              <Text size="caption" color={color} bold={selected} numberOfLines={1} tight>
                {name}
              </Text>
            </Control>
          );
        })}
      </View>
    </BelowSnackbars>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.rule, backgroundColor: colors.surface },
  tab: {
    flex: 1,
    minHeight: touchTarget,
    alignItems: 'center',
    paddingVertical: space.xs,
    borderTopWidth: 3,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.active },
});
