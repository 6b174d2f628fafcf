import { TEMPLATES } from '@/components/templates/templates';
import { MAX_NAME_LENGTH } from '@/engine/limits';
import { type RuleDraft, createRuleDraft } from '@/engine/model/rule';
import { createUniqueName, getTakenNames } from '@/engine/rules/rule-list';
import { truncateCodePoints } from '@/engine/text';
import { useStoreSelector } from '@/hooks/use-runtime';
import { useTime } from '@/hooks/use-time';

/** Each parameter is the ID of a template, app, rule or log entry, so no message text enters a route. */
export type NewRuleParams = { template?: string; app?: string; original?: string; entry?: string };

/** `appChoice` is set while the template needs the owner to choose among several watched apps. */
export function useInitialDraft(params: NewRuleParams) {
  const { now } = useTime();
  const rules = useStoreSelector((state) => state.rules);
  const watchedApps = useStoreSelector((state) => state.watchedApps).filter((app) => app.watched);
  const sample = useStoreSelector(
    (state) => state.log.find(({ id }) => id === params.entry)?.preview ?? '',
  );

  const template = TEMPLATES.find(({ id }) => id === params.template);
  const original = rules.find(({ id }) => id === params.original);
  const question = template?.appQuestion;
  const scopeApps = question
    ? watchedApps.filter(({ packageName }) => !params.app || packageName === params.app)
    : [];

  function getFields(): Partial<RuleDraft> {
    if (template) {
      const appScope = scopeApps.map((app) => app.packageName);
      return { name: template.name, appScope, ...template.createFields(now) };
    }
    // A copy of a once-per-chat rule would answer the chats that the original has already answered.
    if (original) return { ...original, enabled: original.enabled && !original.replyOnce };
    // The trigger field holds one line.
    const [trigger = ''] = sample.split('\n');
    return { name: truncateCodePoints(trigger, MAX_NAME_LENGTH), trigger };
  }

  const draft = createRuleDraft(getFields());
  return {
    draft: { ...draft, name: draft.name && createUniqueName(draft.name, getTakenNames(rules)) },
    sample,
    appChoice: question && scopeApps.length > 1 ? { question, apps: scopeApps } : null,
  };
}
