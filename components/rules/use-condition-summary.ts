import { describeFilter, describeTiming } from '@/components/format/rule';
import { joinParts, summarizeList } from '@/components/format/text';
import type { RuleDraft } from '@/engine/model/rule';
import { selectAppLabel } from '@/hooks/use-app-info';
import { useStoreSelector } from '@/hooks/use-runtime';
import { useTime } from '@/hooks/use-time';

/** "Signal and WhatsApp", or "" for no apps. */
export function useAppSummary(packageNames: string[]): string {
  return useStoreSelector((state) =>
    summarizeList(
      packageNames.map((name) => selectAppLabel(state, name)),
      2,
    ),
  );
}

/** The conditions in which `rule` differs from the defaults, or "" if there are none. */
export function useConditionSummary(rule: RuleDraft): string {
  const time = useTime();
  const apps = useAppSummary(rule.appScope);
  return joinParts([
    ...describeTiming(rule, time),
    rule.conversationFilter && describeFilter(rule.conversationFilter),
    apps && `In ${apps}`,
    !rule.skipGroups && 'Groups too',
  ]);
}
