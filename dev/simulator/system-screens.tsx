import { type PropsWithChildren, useState } from 'react';

import { StyleSheet, View } from 'react-native';

import { useStore } from 'zustand';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { SwitchRow } from '@/components/ui/list-row';
import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { BrowserDateInput } from './browser-date-input';
import type { SimulatedPhone } from './simulated-phone';
import type { SystemScreen } from './simulator-state';

/** Draws whichever part of Android covers the app. */
export function SystemScreens({ phone }: { phone: SimulatedPhone }) {
  const { systemScreen, isAppOpen, hasAccess } = useStore(phone.store);
  const backButton = (
    <Button
      label="Return to Awaynote"
      onPress={() => phone.changeOutsideApp({ systemScreen: null })}
    />
  );

  if (!isAppOpen) {
    return (
      <Overlay title="Awaynote is closed">
        <AppText color="textSecondary">No screen is mounted. Messages are still answered.</AppText>
        <Button label="Open Awaynote" onPress={() => phone.restartProcess({ isAppOpen: true })} />
      </Overlay>
    );
  }
  switch (systemScreen?.kind) {
    case undefined:
      return null;
    case 'appInfo':
      return <Overlay title="App info">{backButton}</Overlay>;
    case 'access':
      return (
        <Overlay title="Notification access">
          <RowGroup>
            <SwitchRow
              title="Allow Awaynote"
              value={hasAccess}
              onChange={(value) => phone.store.setState({ hasAccess: value })}
            />
          </RowGroup>
          {backButton}
        </Overlay>
      );
    case 'date':
    case 'time':
      return <PickerScreen key={systemScreen.kind} phone={phone} request={systemScreen} />;
  }
}

interface PickerScreenProps {
  phone: SimulatedPhone;
  request: Extract<SystemScreen, { initialDate: Date }>;
}

function PickerScreen({ phone, request }: PickerScreenProps) {
  const [value, setValue] = useState(request.initialDate);
  const title = `Pick a ${request.kind}`;

  function close(date: Date | null) {
    phone.store.setState({ systemScreen: null });
    request.resolve(date);
  }

  return (
    <Overlay title={title}>
      <BrowserDateInput type={request.kind} label={title} value={value} onChange={setValue} />
      <Button label="OK" onPress={() => close(value)} />
      <Button variant="text" label="Cancel" onPress={() => close(null)} />
    </Overlay>
  );
}

function Overlay({ title, children }: PropsWithChildren<{ title: string }>) {
  const colors = useColors();
  return (
    <View style={[styles.overlay, { backgroundColor: colors.background }]}>
      <AppText variant="overline" color="secondary">
        Simulated Android
      </AppText>
      <AppText role="heading" variant="display">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
});
