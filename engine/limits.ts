export const MAX_NAME_LENGTH = 60;
export const MAX_TRIGGER_LENGTH = 500;
export const MAX_REPLY_LENGTH = 1000;
export const MAX_EXTRA_TRIGGER_COUNT = 20;
export const MAX_COOLDOWN_MIN = 1440;
export const MIN_THRESHOLD = 50;
export const MAX_THRESHOLD = 100;
export const MAX_RULE_COUNT = 1000;
export const MAX_LOG_ENTRY_COUNT = 2000;
export const MAX_MESSAGE_LENGTH = 65_536;
export const MAX_REGEX_DEPTH = 50;
export const MAX_REPLIES_PER_HOUR = 10;
export const MAX_IMPORT_BYTES = 5_000_000;
export const PREVIEW_LENGTH = 80;
export const REGEX_TIMEOUT_MS = 50;

/** Per storage key. Android writes a row above 1–2 MB, but cannot read it back. */
export const MAX_STORED_BYTES = 900_000;
