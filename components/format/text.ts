import { truncateCodePoints } from '@/engine/text';

/** "1 rule", "1,000 rules" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en')} ${count === 1 ? singular : plural}`;
}

/** "a, b and c" */
export function joinWords(words: string[]): string {
  return words.length < 2 ? words.join('') : `${words.slice(0, -1).join(', ')} and ${words.at(-1)}`;
}

/** "a, b and 3 more" */
export function summarizeList(words: string[], maxCount: number): string {
  const hiddenCount = words.length - maxCount;
  return joinWords(hiddenCount > 0 ? [...words.slice(0, maxCount), `${hiddenCount} more`] : words);
}

/** Joins the parts that are present with middle dots. */
export function joinParts(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function shortenText(text: string, maxLength: number): string {
  const start = truncateCodePoints(text, maxLength);
  return start === text ? text : `${start}…`;
}
