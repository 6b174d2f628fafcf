import { StyleSheet, View } from 'react-native';

import { type ColorRole, SPACING } from '@/constants/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

export type CheckState = 'passed' | 'failed' | 'unused';

const ICON_BY_STATE: Record<CheckState, { name: IconName; color: ColorRole }> = {
  passed: { name: 'check-circle', color: 'primary' },
  failed: { name: 'cancel', color: 'secondary' },
  unused: { name: 'remove-circle-outline', color: 'outline' },
};

interface CheckRowProps {
  state: CheckState;
  text: string;
  isEmphasized: boolean;
  detail?: string;
}

export function CheckRow({ state, text, isEmphasized, detail }: CheckRowProps) {
  return (
    <View accessible style={styles.row}>
      <Icon size={20} {...ICON_BY_STATE[state]} />
      <View style={styles.text}>
        <AppText variant={isEmphasized ? 'smallStrong' : 'small'}>{text}</AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
