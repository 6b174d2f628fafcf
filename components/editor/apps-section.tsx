import { useState } from 'react';

import { AppAvatar } from '@/components/apps/app-avatar';
import { useAppSummary } from '@/components/rules/use-condition-summary';
import { Collapsible, type Expansion } from '@/components/ui/collapsible';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { isAppWatched } from '@/engine/model/watched-app';
import { selectIsAppMissing, useAppLabel } from '@/hooks/use-app-info';
import { useStoreSelector } from '@/hooks/use-runtime';
import { useSnackbar } from '@/hooks/use-snackbar';

import type { SectionProps } from './section-props';

const ALL_APPS = 'All watched apps';

export function AppsSection({
  draft,
  onChange,
  ...expansion
}: Omit<SectionProps, 'errors'> & Expansion) {
  const { appScope } = draft;
  const showSnackbar = useSnackbar();
  const knownApps = useStoreSelector((state) => state.watchedApps);
  // An imported rule can name apps that are not watched. They stay listed after being unticked.
  const [initialScope] = useState(appScope);
  const watchedNames = knownApps.filter((app) => app.watched).map((app) => app.packageName);
  const packageNames = [...new Set([...watchedNames, ...initialScope])];
  const summary = useAppSummary(appScope);

  function toggleApp(packageName: string) {
    const otherNames = appScope.filter((name) => name !== packageName);
    if (!appScope.includes(packageName)) onChange({ appScope: [...appScope, packageName] });
    else if (otherNames.length > 0) onChange({ appScope: otherNames });
    // An empty scope means every app, which unticking one must not cause.
    else showSnackbar(`Keep one app, or choose “${ALL_APPS}”`);
  }

  return (
    <Collapsible
      {...expansion}
      icon="apps"
      title="Apps"
      summary={summary ? `Only ${summary}` : ALL_APPS}
    >
      <ListRow
        title={ALL_APPS}
        subtitle={
          packageNames.length === 0 ? 'Watch an app first to limit a rule to it' : undefined
        }
        trailing={<Checkbox isChecked={appScope.length === 0} />}
        accessibility={{ role: 'checkbox', 'aria-checked': appScope.length === 0 }}
        onPress={() => onChange({ appScope: [] })}
      />
      {packageNames.map((packageName) => (
        <ScopeRow
          key={packageName}
          packageName={packageName}
          isChecked={appScope.includes(packageName)}
          onPress={() => toggleApp(packageName)}
        />
      ))}
    </Collapsible>
  );
}

interface ScopeRowProps {
  packageName: string;
  isChecked: boolean;
  onPress: () => void;
}

function ScopeRow({ packageName, isChecked, onPress }: ScopeRowProps) {
  const label = useAppLabel(packageName);
  const note = useStoreSelector((state) => {
    if (selectIsAppMissing(state, packageName)) return 'Not on this phone';
    return isAppWatched(state.watchedApps, packageName) ? undefined : 'Not watched';
  });
  return (
    <ListRow
      leading={<AppAvatar packageName={packageName} />}
      title={label}
      subtitle={note}
      trailing={<Checkbox isChecked={isChecked} />}
      accessibility={{ role: 'checkbox', 'aria-checked': isChecked }}
      onPress={onPress}
    />
  );
}

function Checkbox({ isChecked }: { isChecked: boolean }) {
  return isChecked ? (
    <Icon name="check-box" color="primary" />
  ) : (
    <Icon name="check-box-outline-blank" color="outline" />
  );
}
