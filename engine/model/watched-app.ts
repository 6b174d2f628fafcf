import * as v from 'valibot';

import { IsoTimeSchema } from './fields';

export const WatchedAppSchema = v.object({
  packageName: v.string(),
  label: v.string(),
  watched: v.boolean(),
  firstSeenAt: IsoTimeSchema,
});

export type WatchedApp = v.InferOutput<typeof WatchedAppSchema>;

export function findApp(apps: WatchedApp[], packageName: string): WatchedApp | undefined {
  return apps.find((app) => app.packageName === packageName);
}

export function isAppWatched(apps: WatchedApp[], packageName: string): boolean {
  return findApp(apps, packageName)?.watched ?? false;
}
