import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

// `useLaunch` hides the splash screen once the data and the fonts are loaded.
void preventAutoHideAsync();

const routes = require.context('../../app');

export function AppRouter() {
  return <ExpoRoot context={routes} />;
}
