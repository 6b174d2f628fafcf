import { SwitchRow } from '@/components/ui/list-row';
import { isAppWatched } from '@/engine/model/watched-app';
import { selectIsAppMissing, useAppLabel } from '@/hooks/use-app-info';
import { useActions, useAppState } from '@/hooks/use-runtime';

import { AppAvatar } from './app-avatar';

export function AppRow({ packageName }: { packageName: string }) {
  const { setAppWatched } = useActions();
  const label = useAppLabel(packageName);
  const isWatched = useAppState((state) => isAppWatched(state.watchedApps, packageName));
  const isMissing = useAppState((state) => selectIsAppMissing(state, packageName));
  return (
    <SwitchRow
      leading={<AppAvatar packageName={packageName} />}
      title={label}
      subtitle={isMissing ? `Not installed · ${packageName}` : packageName}
      subtitleVariant="label"
      value={isWatched}
      onChange={(watched) => setAppWatched({ packageName, label }, watched)}
    />
  );
}
