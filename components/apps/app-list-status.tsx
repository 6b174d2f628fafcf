import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useActions, useStoreSelector } from '@/hooks/use-runtime';

/** Shows that the list of installed apps is loading or has failed, and nothing once it is known. */
export function AppListStatus() {
  const colors = useColors();
  const { refreshInstalledApps } = useActions();
  const isLoaded = useStoreSelector((state) => state.installedApps !== null);
  const hasFailed = useStoreSelector((state) => state.hasAppListFailed);
  if (isLoaded) return null;

  return (
    <View style={styles.container}>
      {hasFailed ? (
        <Banner
          icon="apps"
          title="Couldn’t list your apps"
          message="Tap to try again."
          onPress={refreshInstalledApps}
        />
      ) : (
        <View style={styles.loading}>
          <ActivityIndicator aria-hidden color={colors.primary} />
          <AppText variant="small" color="textSecondary" style={styles.text}>
            Looking for your apps…
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: SPACING.xl },
  text: { textAlign: 'center' },
  loading: { alignItems: 'center', gap: SPACING.sm },
});
