import { useRouter } from 'expo-router';

import { AppListStatus } from '@/components/apps/app-list-status';
import { AppRow } from '@/components/apps/app-row';
import { getAppSections, sortByLabel } from '@/components/apps/app-sections';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useWatchedAppCount } from '@/hooks/use-reply-status';
import { useStoreSelector } from '@/hooks/use-runtime';

import { OnboardingStep } from './onboarding-step';

export function AppsStep() {
  const router = useRouter();
  const knownApps = useStoreSelector((state) => state.watchedApps);
  const installedApps = useStoreSelector((state) => state.installedApps);
  const hasApps = useWatchedAppCount() > 0;
  // One list, so that a row stays where it is when it is switched on.
  const apps = sortByLabel(
    getAppSections(knownApps, installedApps ?? []).flatMap(({ items }) => items),
  );

  return (
    <OnboardingStep
      stepNumber={2}
      title="Which apps should it answer?"
      description="Messages in any other app are never answered or saved."
      footer={
        <Button
          variant={hasApps ? 'primary' : 'tonal'}
          label={hasApps ? 'Continue' : 'Choose later'}
          onPress={() => router.navigate('/first-rule')}
        />
      }
    >
      <RowGroup>
        {apps.map(({ packageName }) => (
          <AppRow key={packageName} packageName={packageName} isPackageNameHidden />
        ))}
        <ListRow
          icon="search"
          title={apps.length > 0 ? 'Find another app' : 'Find an app'}
          subtitle="Search everything on this phone"
          trailingIcon="chevron-right"
          onPress={() => router.navigate('/app-picker')}
        />
      </RowGroup>
      <AppListStatus />
    </OnboardingStep>
  );
}
