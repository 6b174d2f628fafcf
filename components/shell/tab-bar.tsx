import { StyleSheet, View } from 'react-native';

import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { ScalingPressable } from '@/components/ui/scaling-pressable';
import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

const TABS: { routeName: string; label: string; icon: IconName }[] = [
  { routeName: 'index', label: 'Rules', icon: 'quickreply' },
  { routeName: 'apps', label: 'Apps', icon: 'apps' },
  { routeName: 'activity', label: 'Activity', icon: 'history' },
  { routeName: 'settings', label: 'Settings', icon: 'settings' },
];

/** Four labels share 320 dp, which holds "Settings" up to this font scale. */
const MAX_LABEL_SCALE = 1.5;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  return (
    <View
      collapsable={false}
      role="tablist"
      style={[styles.bar, { backgroundColor: colors.surface, paddingBottom: insets.bottom }]}
    >
      {TABS.map(({ routeName, label, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        return (
          <ScalingPressable
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <View style={styles.iconArea}>
              <Animated.View
                style={[
                  styles.pill,
                  {
                    backgroundColor: colors.primaryContainer,
                    opacity: isSelected ? 1 : 0,
                    transform: [{ scaleX: isSelected ? 1 : 0.8 }],
                    transitionProperty: ['opacity', 'transform'],
                    transitionDuration: isMotionReduced ? 0 : 200,
                  },
                ]}
              />
              <Icon name={icon} color={isSelected ? 'onPrimaryContainer' : 'textSecondary'} />
            </View>
            <AppText
              variant={isSelected ? 'labelStrong' : 'label'}
              color={isSelected ? 'text' : 'textSecondary'}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {label}
            </AppText>
          </ScalingPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 80,
    paddingVertical: SPACING.md,
  },
  iconArea: { alignItems: 'center', justifyContent: 'center', width: 64, height: 32 },
  pill: { position: 'absolute', inset: 0, borderRadius: RADIUS.pill },
});
