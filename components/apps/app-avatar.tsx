import { Image, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { RADIUS, TONES } from '@/constants/theme';
import { truncateCodePoints } from '@/engine/text';
import { useAppIconUri, useAppLabel } from '@/hooks/use-app-info';
import { useColors } from '@/hooks/use-colors';

/** The app's icon, or its initial while the icon loads and after the app is uninstalled. */
export function AppAvatar({ packageName }: { packageName: string }) {
  const label = useAppLabel(packageName);
  const uri = useAppIconUri(packageName);
  return uri ? (
    <Image aria-hidden source={{ uri }} style={styles.size} />
  ) : (
    <Initial name={label} />
  );
}

export function Initial({ name }: { name: string }) {
  const colors = useColors();
  const { background, foreground } = name.length % 3 === 0 ? TONES.clay : TONES.moss;
  return (
    <View aria-hidden style={[styles.size, styles.circle, { backgroundColor: colors[background] }]}>
      <AppText variant="heading" color={foreground} allowFontScaling={false}>
        {truncateCodePoints(name, 1).toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  size: { width: 40, height: 40 },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
