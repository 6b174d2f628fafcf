import { useEffect, useState } from 'react';

import { StyleSheet, View } from 'react-native';

import { useRouter } from 'expo-router';

import { RestrictedSettingsHelp } from '@/components/access/restricted-settings-help';
import { CorruptionNotice, ReadFailureNotice } from '@/components/shell/storage-notices';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Icon, type IconName, IconTile } from '@/components/ui/icon';
import { SPACING } from '@/constants/theme';
import { useServices, useStoreSelector } from '@/hooks/use-runtime';
import { useSystemSettings } from '@/hooks/use-system-settings';

import { NotificationIllustration } from './notification-illustration';
import { OnboardingStep } from './onboarding-step';

const BENEFITS: { icon: IconName; text: string }[] = [
  { icon: 'wifi-off', text: 'No internet. Nothing leaves your phone.' },
  { icon: 'checklist', text: 'Only the apps you choose are answered.' },
  { icon: 'pause-circle', text: 'Pause everything with one switch.' },
];

export function AccessStep() {
  const router = useRouter();
  const { onForeground } = useServices();
  const { openAccessSettings } = useSystemSettings();
  const isGranted = useStoreSelector((state) => state.isAccessGranted);
  const [hasReturned, setHasReturned] = useState(false);
  useEffect(() => onForeground(() => setHasReturned(true)), [onForeground]);

  const statusColor = isGranted ? 'primary' : 'warning';
  const hero = (
    <>
      <ReadFailureNotice />
      <CorruptionNotice />
      {hasReturned && !isGranted ? <RestrictedSettingsHelp /> : <NotificationIllustration />}
    </>
  );
  const footer = (
    <>
      <View accessible aria-live="polite" style={[styles.row, styles.status]}>
        <Icon name={isGranted ? 'check-circle' : 'lock'} size={20} color={statusColor} />
        <AppText variant="smallStrong" color={statusColor} style={styles.text}>
          {isGranted ? 'Access granted' : 'Access not granted'}
        </AppText>
      </View>
      {isGranted ? (
        <Button label="Continue" onPress={() => router.navigate('/choose-apps')} />
      ) : (
        <Button label="Open system settings" onPress={openAccessSettings} />
      )}
    </>
  );

  return (
    <OnboardingStep
      stepNumber={1}
      title="Let Awaynote answer while you’re away"
      description="It needs notification access to read new messages and use their Reply button."
      hero={hero}
      footer={footer}
    >
      {BENEFITS.map(({ icon, text }) => (
        <View key={text} style={styles.row}>
          <IconTile name={icon} />
          <AppText variant="small" style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
    </OnboardingStep>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  status: { justifyContent: 'center', gap: SPACING.sm },
  text: { flexShrink: 1 },
});
