export const PLACEHOLDERS = ['{name}', '{first_name}', '{app}'] as const;

export type Placeholder = (typeof PLACEHOLDERS)[number];

const PLACEHOLDER_PATTERN = /\{(?:name|first_name|app)\}/g;
const LETTER = /\p{L}/u;

/** Expands in one pass, so a placeholder inside a sender's name stays text. */
export function expandPlaceholders(reply: string, sender: string, appLabel: string): string {
  const values: Record<string, string> = {
    '{name}': sender,
    '{first_name}': getFirstName(sender),
    '{app}': appLabel,
  } satisfies Record<Placeholder, string>;
  return reply.replace(PLACEHOLDER_PATTERN, (placeholder) => values[placeholder] ?? placeholder);
}

function getFirstName(sender: string): string {
  // A phone number has no first name, and WhatsApp prefixes an unsaved contact with "~".
  if (!LETTER.test(sender)) return sender;
  return sender
    .replace(/^[~\s]+/, '')
    .split(/\s/, 1)
    .join('');
}
