import * as v from 'valibot';

import { RuleDraftSchema } from '@/engine/model/rule';
import { buildNotification } from '@/test/builders';

const PartialRuleSchema = v.partial(RuleDraftSchema);

const NotificationSchema = v.object({
  packageName: v.string(),
  key: v.string(),
  conversationTitle: v.string(),
  sender: v.string(),
  text: v.string(),
  isGroup: v.boolean(),
  hasRemoteInput: v.boolean(),
  isSelf: v.boolean(),
  postedAt: v.number(),
  sentAt: v.optional(v.number()),
  isMessagingStyle: v.optional(v.boolean()),
});

const StepSchema = v.pipe(
  v.object({
    restart: v.optional(v.boolean()),
    // A malformed snapshot is a valid step: `parseSnapshot` has to reject it.
    snapshot: v.optional(v.unknown()),
    notification: v.optional(NotificationSchema),
    expected: v.optional(v.record(v.string(), v.unknown())),
  }),
  v.check(
    (step) => step.snapshot !== undefined || step.notification !== undefined,
    'Each step needs a "snapshot" or a "notification"',
  ),
);

const ScenarioSchema = v.object({ rules: v.array(PartialRuleSchema), steps: v.array(StepSchema) });

const MatchingTableSchema = v.array(
  v.object({ rule: PartialRuleSchema, text: v.string(), isMatch: v.optional(v.boolean()) }),
);

export type Scenario = v.InferOutput<typeof ScenarioSchema>;
export type Step = Scenario['steps'][number];

/** Returns the one scenario of a scenario file, or a one-step scenario per row of a matching table. */
export function parseScenarioFile(text: string): Scenario[] {
  const json: unknown = JSON.parse(text.trim());
  if (!Array.isArray(json)) return [parseOrThrow(ScenarioSchema, json)];

  return parseOrThrow(MatchingTableSchema, json).map(({ rule, text: messageText, isMatch }) => ({
    rules: [rule],
    steps: [
      {
        notification: buildNotification({ text: messageText }),
        expected: isMatch === undefined ? {} : { replyCount: isMatch ? 1 : 0 },
      },
    ],
  }));
}

function parseOrThrow<Output>(schema: v.GenericSchema<unknown, Output>, json: unknown): Output {
  const result = v.safeParse(schema, json);
  if (!result.success) throw new Error(v.summarize(result.issues));
  return result.output;
}
