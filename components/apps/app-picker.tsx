import { useState } from 'react';

import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { Footnote } from '@/components/ui/section-text';
import { SectionedList } from '@/components/ui/sectioned-list';
import { TextField } from '@/components/ui/text-field';
import { SPACING } from '@/constants/theme';
import { useStoreSelector } from '@/hooks/use-runtime';

import { AppListStatus } from './app-list-status';
import { AppRow } from './app-row';
import { getAppSections, searchApps } from './app-sections';
import { usePinnedApps } from './use-pinned-apps';

export function AppPicker() {
  const { apps: knownApps, pinApp, unpinApps } = usePinnedApps();
  const installedApps = useStoreSelector((state) => state.installedApps);
  const [query, setQuery] = useState('');

  const isSearching = query.trim() !== '';
  const sections = isSearching
    ? [{ title: 'Results', items: searchApps(query, knownApps, installedApps ?? []) }]
    : getAppSections(knownApps, installedApps ?? []);
  const hasRows = sections.some((section) => section.items.length > 0);

  function changeQuery(text: string) {
    setQuery(text);
    unpinApps();
  }

  const header = (
    <>
      {!isSearching && knownApps.length === 0 && (
        <EmptyState
          isCompact
          icon="apps"
          title="No apps yet"
          message="Receive a message in an app, then it will appear here."
        />
      )}
      {isSearching && !hasRows && installedApps && (
        <EmptyState
          isCompact
          icon="search-off"
          title="No app found"
          message="Check the spelling, or search by package name."
        />
      )}
    </>
  );
  const footer = (
    <>
      <AppListStatus />
      {hasRows && (
        <Footnote>Messages in apps you don’t watch are never answered or saved.</Footnote>
      )}
    </>
  );

  return (
    <>
      <View style={styles.search}>
        <TextField
          isLabelHidden
          label="Search installed apps"
          placeholder="Search installed apps"
          value={query}
          onChangeText={changeQuery}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          leading={<Icon name="search" />}
          trailing={
            query !== '' && (
              <IconButton icon="close" label="Clear search" onPress={() => changeQuery('')} />
            )
          }
        />
      </View>
      <SectionedList
        // Each query starts at the top of its own results.
        key={query}
        sections={sections}
        getKey={(app) => app.packageName}
        renderItem={(app) => (
          <AppRow key={app.packageName} packageName={app.packageName} onToggle={pinApp} />
        )}
        header={header}
        footer={footer}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingTop: 1, paddingBottom: SPACING.xs },
});
