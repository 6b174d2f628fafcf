import { useState } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Sheet } from '@/components/ui/sheet';
import { StepList } from '@/components/ui/step-list';
import { useStoreSelector } from '@/hooks/use-runtime';
import { useSystemSettings } from '@/hooks/use-system-settings';

import { RestrictedSettingsHelp } from './restricted-settings-help';

const RECONNECTION_STEPS = [
  'In system settings, turn Awaynote’s notification access off, then on again.',
  'On Xiaomi, Redmi and Poco phones, also allow Autostart in App info.',
  'If it keeps happening, set Awaynote’s battery use to Unrestricted.',
];

export function AccessBanner() {
  const isAccessGranted = useStoreSelector((state) => state.isAccessGranted);
  const isConnected = useStoreSelector((state) => state.isConnected);
  if (!isAccessGranted) return <NoAccessBanner />;
  return isConnected ? null : <DisconnectedBanner />;
}

function NoAccessBanner() {
  const { openAccessSettings } = useSystemSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Banner
        icon="notifications-off"
        title="Notification access is off"
        message="Turn it on so messages can be answered."
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Turn on notification access" onClose={() => setIsSheetOpen(false)}>
          <AppText color="textSecondary">
            Awaynote needs it to read new messages and use their Reply button.
          </AppText>
          <Button label="Open system settings" onPress={openAccessSettings} />
          <RestrictedSettingsHelp />
        </Sheet>
      )}
    </>
  );
}

function DisconnectedBanner() {
  const { openAccessSettings, openAppInfo } = useSystemSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Banner
        icon="link-off"
        title="Android has disconnected Awaynote"
        message="Turn notification access off and on to reconnect."
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Reconnect Awaynote" onClose={() => setIsSheetOpen(false)}>
          <Card>
            <StepList steps={RECONNECTION_STEPS} />
          </Card>
          <Button label="Open system settings" onPress={openAccessSettings} />
          <Button variant="text" label="Open App info" onPress={openAppInfo} />
        </Sheet>
      )}
    </>
  );
}
