import type { StoredData } from '@/store/app-state';

/** A setting, whether an app is watched, or a rule's name. Null means that the rule is absent. */
type Value = boolean | string | null;

/**
 * What the owner has asked for, kept apart from the store. A change is confirmed once the process is
 * idle and shows no failed write. After a restart, any value since the confirmed one is allowed.
 */
export class OwnerModel {
  private readonly fields = new Map<string, { current: Set<Value>; stored: Set<Value> }>();
  private readonly unconfirmedErasures = new Set<string>();
  private readonly confirmedErasures = new Set<string>();

  set(name: string, value: Value) {
    const field = this.getField(name);
    field.current = new Set([value]);
    field.stored.add(value);
  }

  /** Adds `value` to the values that `name` can have. */
  allow(name: string, value: Value) {
    const field = this.getField(name);
    field.current.add(value);
    field.stored.add(value);
  }

  isAllowed(name: string, value: Value): boolean {
    return this.getField(name).current.has(value);
  }

  getNames(prefix: string): string[] {
    return [...this.fields.keys()].filter((name) => name.startsWith(prefix));
  }

  erase(items: string[]) {
    for (const item of items) this.unconfirmedErasures.add(item);
  }

  isErased = (item: string) => this.unconfirmedErasures.has(item) || this.isErasureConfirmed(item);
  isErasureConfirmed = (item: string) => this.confirmedErasures.has(item);

  confirm() {
    for (const field of this.fields.values()) field.stored = new Set(field.current);
    for (const item of this.unconfirmedErasures) this.confirmedErasures.add(item);
    this.unconfirmedErasures.clear();
  }

  restart() {
    for (const field of this.fields.values()) field.current = new Set(field.stored);
    this.unconfirmedErasures.clear();
  }

  private getField(name: string) {
    const field = this.fields.get(name) ?? {
      current: new Set<Value>([null]),
      stored: new Set<Value>([null]),
    };
    this.fields.set(name, field);
    return field;
  }
}

/** Returns a unique name for each item of `data` that can be erased. */
export function listErasableItems({
  rules,
  log,
  cooldowns,
}: Pick<StoredData, 'rules' | 'log' | 'cooldowns'>): string[] {
  return [
    ...rules.map((rule) => `rule:${rule.id}`),
    ...log.map((entry) => `entry:${entry.id}`),
    ...log.filter((entry) => entry.preview ?? entry.replyPreview).map(({ id }) => `preview:${id}`),
    ...cooldowns.map((mark) => `mark:${mark.conversationKey}:${mark.lastReplyAt}`),
  ];
}
