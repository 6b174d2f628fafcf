import { REASON_TEXT } from '@/components/format/reason';
import { Badge, type BadgeProps } from '@/components/ui/badge';
import type { LogEntry, Outcome } from '@/engine/model/log-entry';

export const OUTCOME_BADGES: Record<Outcome, Required<BadgeProps>> = {
  replied: { label: 'Replied', tone: 'moss', icon: 'reply' },
  skipped: { label: 'Skipped', tone: 'neutral', icon: 'redo' },
  failed: { label: 'Failed', tone: 'error', icon: 'error-outline' },
};

export function OutcomeBadge({ entry }: { entry: LogEntry }) {
  const badge = OUTCOME_BADGES[entry.outcome];
  return <Badge {...badge} icon={entry.reason ? REASON_TEXT[entry.reason].icon : badge.icon} />;
}
