import type { ReactNode } from 'react';

import { type PressableProps, StyleSheet, View } from 'react-native';

import { SPACING, type TextVariant, type Tone } from '@/constants/theme';

import { AppText } from './app-text';
import { Icon, type IconName, IconTile } from './icon';
import { RowPressable } from './row-pressable';
import { SwitchTrack } from './switch';

interface RowContentProps {
  title: string;
  subtitle?: string;
  subtitleVariant?: TextVariant;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
}

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  trailingIcon?: IconName;
  accessibility?: Pick<PressableProps, 'role' | 'aria-checked' | 'aria-expanded'>;
}

export function ListRow({ onPress, trailingIcon, accessibility, ...props }: ListRowProps) {
  const content = (
    <>
      <RowContent {...props} />
      {trailingIcon && <Icon name={trailingIcon} />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <RowPressable
      {...accessibility}
      aria-label={[props.title, props.subtitle].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </RowPressable>
  );
}

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...props }: SwitchRowProps) {
  return (
    <ListRow
      {...props}
      accessibility={{ role: 'switch', 'aria-checked': value }}
      onPress={() => onChange(!value)}
      trailing={<SwitchTrack value={value} />}
    />
  );
}

function RowContent(props: RowContentProps) {
  const { title, subtitle, subtitleVariant = 'caption', icon, tone, leading, trailing } = props;
  return (
    <>
      {icon ? <IconTile name={icon} tone={tone} /> : leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={tone === 'error' ? 'error' : 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant={subtitleVariant} color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
