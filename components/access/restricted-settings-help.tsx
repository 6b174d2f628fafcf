import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { StepList } from '@/components/ui/step-list';
import { SPACING } from '@/constants/theme';
import { useSystemSettings } from '@/hooks/use-system-settings';

const STEPS = [
  'Try the switch once, so that Android offers the next step.',
  'Open App info and tap ⋮ at the top.',
  'Choose “Allow restricted settings”, then turn access on.',
];

export function RestrictedSettingsHelp() {
  const { openAppInfo } = useSystemSettings();
  return (
    <Card>
      <AppText role="heading" variant="heading">
        Is the switch greyed out?
      </AppText>
      <AppText variant="small" color="textSecondary">
        Android calls this a “restricted setting” for apps that didn’t come from an app store.
      </AppText>
      <StepList steps={STEPS} />
      <Button
        variant="tonal"
        label="Open App info"
        onPress={openAppInfo}
        style={{ marginTop: SPACING.xs }}
      />
    </Card>
  );
}
