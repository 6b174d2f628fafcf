import { Stack } from 'expo-router';

import { AppProviders } from '@/components/shell/app-providers';
import { useLaunch } from '@/hooks/use-launch';
import { useStoreSelector } from '@/hooks/use-runtime';
import { needsOnboarding } from '@/store/app-state';

export { ErrorScreen as ErrorBoundary } from '@/components/shell/error-screen';

export default function RootLayout() {
  const { isReady } = useLaunch();
  const isOnboarding = useStoreSelector(needsOnboarding);
  if (!isReady) return null;

  return (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={!isOnboarding}>
          <Stack.Screen name="(tabs)" />
        </Stack.Protected>
        <Stack.Protected guard={isOnboarding}>
          <Stack.Screen name="(onboarding)" />
        </Stack.Protected>
      </Stack>
    </AppProviders>
  );
}
