import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';

import { format } from 'date-fns/format';
import { useFonts } from 'expo-font';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { FONTS } from '@/constants/fonts';
import { RAISED_SHADOW, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { ChatPanel } from './chat-panel';
import type { SimulatedPhone } from './simulated-phone';
import { SystemPanel } from './system-panel';
import { SystemScreens } from './system-screens';
import { usePhoneTime } from './use-phone-time';

const PHONE_WIDTH = 390;
const PHONE_HEIGHT = 844;

export function SimulatorPage({ phone }: { phone: SimulatedPhone }) {
  const colors = useColors();
  const [areFontsLoaded] = useFonts(FONTS);
  if (!areFontsLoaded) return null;
  return (
    <ScrollView style={{ backgroundColor: colors.divider }} contentContainerStyle={styles.page}>
      <PhoneFrame phone={phone} />
      <ChatPanel phone={phone} />
      <SystemPanel phone={phone} />
    </ScrollView>
  );
}

/** In a window that is no wider than a phone, the frame fills it and the panels follow below. */
function PhoneFrame({ phone }: { phone: SimulatedPhone }) {
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  const now = usePhoneTime(phone);
  const processId = useStore(phone.store, (state) => state.processId);
  const size = { width: Math.min(width, PHONE_WIDTH), height: Math.min(height, PHONE_HEIGHT) };

  return (
    <View
      testID="phone"
      style={[size, width > PHONE_WIDTH && styles.frame, { backgroundColor: colors.background }]}
    >
      <View aria-hidden style={styles.statusBar}>
        <AppText variant="smallStrong">{format(now, 'H:mm')}</AppText>
        <Icon name="airplanemode-active" size={16} color="text" />
      </View>
      <iframe
        key={processId}
        title="Awaynote"
        src={location.pathname}
        style={{ flex: 1, border: 0 }}
      />
      <SystemScreens phone={phone} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
  },
  frame: { borderRadius: 36, overflow: 'hidden', boxShadow: RAISED_SHADOW },
  statusBar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    height: 32,
    paddingHorizontal: SPACING.xl,
  },
});
