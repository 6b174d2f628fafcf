import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './app-text';

export function StepList({ steps }: { steps: string[] }) {
  return steps.map((step, index) => (
    <View key={step} style={styles.step}>
      <AppText variant="smallStrong" color="primary">
        {index + 1}.
      </AppText>
      <AppText variant="small" style={styles.text}>
        {step}
      </AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
