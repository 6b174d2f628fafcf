import { StyleSheet } from 'react-native';

import { useStore } from 'zustand';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card, RowGroup } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { SwitchRow } from '@/components/ui/list-row';
import { SPACING } from '@/constants/theme';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/engine/time';

import { createDemoData, createLargeData } from '../demo-data';
import { BrowserDateInput } from './browser-date-input';
import type { SimulatedPhone } from './simulated-phone';
import { usePhoneTime } from './use-phone-time';

const CLOCK_STEPS = { '+10 min': 10 * MINUTE_MS, '+1 hour': HOUR_MS, '+1 day': DAY_MS };

export function SystemPanel({ phone }: { phone: SimulatedPhone }) {
  const state = useStore(phone.store);
  const now = usePhoneTime(phone);
  const setClockOffset = (clockOffsetMs: number) => phone.changeOutsideApp({ clockOffsetMs });

  return (
    <Card color="background" style={styles.panel}>
      <AppText role="heading" variant="title">
        Phone
      </AppText>
      <RowGroup>
        <SwitchRow
          title="Notification access"
          value={state.hasAccess}
          onChange={(hasAccess) => phone.changeOutsideApp({ hasAccess })}
        />
        <SwitchRow
          title="Listener connected"
          value={state.isBound}
          onChange={(value) => phone.setBound(value)}
        />
        <SwitchRow
          title="Do Not Disturb"
          value={state.hasDoNotDisturb}
          onChange={(hasDoNotDisturb) => phone.store.setState({ hasDoNotDisturb })}
        />
        <SwitchRow
          title="Quick Settings tile"
          value={state.isTileActive}
          onChange={() => phone.tapTile()}
        />
        <SwitchRow
          title="Storage is full"
          value={state.isStorageFull}
          onChange={(isStorageFull) => phone.store.setState({ isStorageFull })}
        />
      </RowGroup>
      <BrowserDateInput
        type="datetime-local"
        label="Clock"
        value={new Date(now)}
        onChange={(date) => setClockOffset(date.getTime() - Date.now())}
      />
      <ChipRow>
        {Object.entries(CLOCK_STEPS).map(([label, stepMs]) => (
          <Chip
            key={label}
            label={label}
            onPress={() => setClockOffset(state.clockOffsetMs + stepMs)}
          />
        ))}
        <Chip label="Now" onPress={() => setClockOffset(0)} />
      </ChipRow>
      <ChipRow>
        <Chip
          icon="restart-alt"
          label="Restart process"
          onPress={() => phone.restartProcess({ isAppOpen: state.isAppOpen })}
        />
        <Chip
          icon={state.isAppOpen ? 'close' : 'launch'}
          label={state.isAppOpen ? 'Close app' : 'Open app'}
          onPress={() => phone.restartProcess({ isAppOpen: !state.isAppOpen })}
        />
      </ChipRow>
      <Button label="Load demo data" onPress={() => phone.loadData(createDemoData(now))} />
      <Button
        variant="text"
        label="Load 1,000 rules"
        onPress={() => phone.loadData(createLargeData(now))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {
    justifyContent: 'space-between',
    width: 380,
    maxWidth: '100%',
    minHeight: 720,
    padding: SPACING.xl,
    borderRadius: 28,
  },
});
