import { joinParts } from '@/components/format/text';
import { SwitchRow } from '@/components/ui/list-row';
import { isAppWatched } from '@/engine/model/watched-app';
import { selectIsAppMissing, useAppLabel } from '@/hooks/use-app-info';
import { useActions, useStoreSelector } from '@/hooks/use-runtime';

import { AppAvatar } from './app-avatar';

interface AppRowProps {
  packageName: string;
  isPackageNameHidden?: boolean;
  onToggle?: (packageName: string) => void;
}

export function AppRow({ packageName, isPackageNameHidden, onToggle }: AppRowProps) {
  const { setAppWatched } = useActions();
  const label = useAppLabel(packageName);
  const isWatched = useStoreSelector((state) => isAppWatched(state.watchedApps, packageName));
  const isMissing = useStoreSelector((state) => selectIsAppMissing(state, packageName));
  return (
    <SwitchRow
      leading={<AppAvatar packageName={packageName} />}
      title={label}
      subtitle={joinParts([isMissing && 'Not installed', !isPackageNameHidden && packageName])}
      subtitleVariant="label"
      value={isWatched}
      onChange={(watched) => {
        onToggle?.(packageName);
        void setAppWatched({ packageName, label }, watched);
      }}
    />
  );
}
