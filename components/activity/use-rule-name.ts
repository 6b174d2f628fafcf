import { useStoreSelector } from '@/hooks/use-runtime';
import type { AppState } from '@/store/app-state';

export function selectRuleName({ rules }: AppState, ruleId: string): string {
  return rules.find((rule) => rule.id === ruleId)?.name ?? 'Deleted rule';
}

export function useRuleName(ruleId: string | null): string | null {
  return useStoreSelector((state) => ruleId && selectRuleName(state, ruleId));
}
