import * as v from 'valibot';

const NullableString = v.nullish(v.string(), null);
const Flag = v.nullish(v.boolean(), false);
const Timestamp = v.pipe(v.number(), v.finite());

const PersonSchema = v.object({ name: NullableString, key: NullableString });

const MessageEntrySchema = v.object({
  text: NullableString,
  timestamp: v.nullish(Timestamp, 0),
  sender: v.nullish(PersonSchema, null),
});

/** The raw fields that the Kotlin listener copies from an Android notification. */
export const NotificationSnapshotSchema = v.object({
  packageName: v.pipe(v.string(), v.nonEmpty()),
  key: v.string(),
  postedAt: Timestamp,
  when: v.nullish(Timestamp, 0),
  category: NullableString,
  shortcutId: NullableString,
  isGroupSummary: Flag,
  isOngoing: Flag,
  isRedacted: Flag,
  isOtherProfile: Flag,
  title: NullableString,
  text: NullableString,
  subText: NullableString,
  conversationTitle: NullableString,
  isGroupConversation: v.nullish(v.boolean(), null),
  user: v.nullish(PersonSchema, null),
  messages: v.nullish(v.array(MessageEntrySchema), []),
  hasRemoteInput: Flag,
});

export type Person = v.InferOutput<typeof PersonSchema>;
export type MessageEntry = v.InferOutput<typeof MessageEntrySchema>;
export type NotificationSnapshot = v.InferOutput<typeof NotificationSnapshotSchema>;
