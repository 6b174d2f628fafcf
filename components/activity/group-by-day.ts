import { formatDay } from '@/components/format/time';
import type { Section } from '@/components/ui/sectioned-list';
import type { LogEntry } from '@/engine/model/log-entry';
import type { DisplayTime } from '@/hooks/use-time';

export function groupByDay(entries: LogEntry[], time: DisplayTime): Section<LogEntry>[] {
  const sections: Section<LogEntry>[] = [];
  let previousDay = '';
  for (const entry of entries) {
    const day = new Date(entry.at).toDateString();
    if (day !== previousDay) sections.push({ title: formatDay(entry.at, time), items: [] });
    sections.at(-1)?.items.push(entry);
    previousDay = day;
  }
  return sections;
}
