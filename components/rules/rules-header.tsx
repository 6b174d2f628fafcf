import { StyleSheet, View } from 'react-native';

import { useRouter } from 'expo-router';

import { AccessBanner } from '@/components/access/access-banner';
import { ReadFailureNotice } from '@/components/shell/storage-notices';
import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { SPACING } from '@/constants/theme';
import { useWatchedAppCount } from '@/hooks/use-reply-status';
import { useActions, useStoreSelector } from '@/hooks/use-runtime';

import { StatusCard } from './status-card';

export function RulesHeader() {
  const router = useRouter();
  const { restartOnboarding } = useActions();
  const hasApps = useWatchedAppCount() > 0;
  const isSetupUnfinished = useStoreSelector(
    ({ settings, rules }) => settings.onboardingSkipped && rules.length === 0,
  );
  const isSortedView = useStoreSelector(
    ({ settings, rules }) => settings.sortMode !== 'manual' && rules.length > 1,
  );

  return (
    <View style={styles.header}>
      <StatusCard />
      <ReadFailureNotice />
      {isSetupUnfinished && (
        <Banner
          icon="flag"
          title="You skipped setup"
          message="Three short steps get replies going."
          onPress={restartOnboarding}
        />
      )}
      <AccessBanner />
      {!hasApps && (
        <Banner
          icon="apps"
          title="No apps are watched"
          message="Choose which apps to answer in."
          onPress={() => router.navigate('/apps')}
        />
      )}
      {isSortedView && (
        <AppText variant="caption" color="textSecondary" style={styles.hint}>
          Drag to reorder works only in manual order, which still decides which rule answers first.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  hint: { paddingHorizontal: SPACING.xs },
});
