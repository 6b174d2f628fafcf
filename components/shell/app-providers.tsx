import type { PropsWithChildren } from 'react';

import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { SnackbarProvider } from '@/components/ui/snackbar-provider';
import { useColors } from '@/hooks/use-colors';
import { TimeContext, useTickingTime } from '@/hooks/use-time';

export function AppProviders({ children }: PropsWithChildren) {
  const { background } = useColors();
  const time = useTickingTime();
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: background }}>
      <KeyboardProvider>
        <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
          <TimeContext value={time}>
            <StatusBar style="auto" />
            <SnackbarProvider>{children}</SnackbarProvider>
          </TimeContext>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
