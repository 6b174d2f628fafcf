import { StyleSheet, View } from 'react-native';

import MaterialIcons from '@expo/vector-icons/MaterialIcons';

import { type ColorRole, RADIUS, TONES, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

export function Icon({ name, size = 24, color = 'textSecondary' }: IconProps) {
  const colors = useColors();
  return <MaterialIcons aria-hidden name={name} size={size} color={colors[color]} />;
}

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ name, tone = 'moss', size = 40 }: IconTileProps) {
  const colors = useColors();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors[background] }]}>
      <Icon name={name} size={Math.round(size * 0.55)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
