import type { Section } from '@/components/ui/sectioned-list';
import { MESSAGING_PACKAGE_NAMES } from '@/constants/messaging-apps';
import { normalizeText } from '@/engine/matching/normalize';
import { type WatchedApp, findApp } from '@/engine/model/watched-app';
import type { InstalledApp } from '@/services/types';

const SEARCH_OPTIONS = { caseSensitive: false, ignoreDiacritics: true, ignorePunctuation: false };

/** The apps that the owner has chosen or has had a message in, then installed messaging apps. */
export function getAppSections(
  knownApps: WatchedApp[],
  installedApps: InstalledApp[],
): Section<InstalledApp>[] {
  const suggestedApps = getOtherApps(knownApps, installedApps).filter((app) =>
    MESSAGING_PACKAGE_NAMES.has(app.packageName),
  );
  return [
    { title: 'Watched', items: sortByLabel(knownApps.filter((app) => app.watched)) },
    { title: 'Not watched', items: sortByLabel(knownApps.filter((app) => !app.watched)) },
    { title: 'Messaging apps on this phone', items: sortByLabel(suggestedApps) },
  ];
}

export function searchApps(query: string, knownApps: WatchedApp[], installedApps: InstalledApp[]) {
  const normalizedQuery = normalizeText(query, SEARCH_OPTIONS);
  const matchingApps = [...knownApps, ...getOtherApps(knownApps, installedApps)].filter((app) =>
    normalizeText(`${app.label}\n${app.packageName}`, SEARCH_OPTIONS).includes(normalizedQuery),
  );
  return sortByLabel(matchingApps);
}

export function sortByLabel(apps: InstalledApp[]): InstalledApp[] {
  const { compare } = new Intl.Collator();
  return [...apps].sort((left, right) => compare(left.label, right.label));
}

function getOtherApps(knownApps: WatchedApp[], installedApps: InstalledApp[]): InstalledApp[] {
  return installedApps.filter((app) => !findApp(knownApps, app.packageName));
}
