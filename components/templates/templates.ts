import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import type { IconName } from '@/components/ui/icon';
import { OFFICE_HOURS } from '@/constants/office-hours';
import type { RuleDraft } from '@/engine/model/rule';

export interface Template {
  id: string;
  name: string;
  description: string;
  icon: IconName;
  /** If set, the rule is limited to one watched app, and this asks which. */
  appQuestion?: string;
  createFields: (now: number) => Partial<RuleDraft>;
}

/** A template can be saved unedited, so no reply states a price, a time or a date. */
export const TEMPLATES: Template[] = [
  {
    id: 'driving',
    name: 'Driving',
    description: 'Answers everyone while it’s on',
    icon: 'directions-car',
    createFields: () => ({
      matchType: 'all',
      reply: 'I’m driving right now. I’ll write back when I’ve stopped.',
      cooldownMin: 30,
    }),
  },
  {
    id: 'meeting',
    name: 'In a meeting',
    description: 'Answers during Do Not Disturb',
    icon: 'groups',
    createFields: () => ({
      matchType: 'all',
      reply: 'I’m in a meeting. I’ll write back as soon as I’m out.',
      requiresDoNotDisturb: true,
      cooldownMin: 60,
    }),
  },
  {
    id: 'out-of-hours',
    name: 'Out of hours',
    description: 'Evenings and weekends',
    icon: 'bedtime',
    createFields: () => ({
      matchType: 'all',
      reply: 'Thanks for your message. I’m off work now and will answer on the next working day.',
      schedule: { mode: 'outside', ...OFFICE_HOURS },
      cooldownMin: 480,
    }),
  },
  {
    id: 'holiday',
    name: 'On holiday',
    description: 'Once per person, for a week',
    icon: 'beach-access',
    createFields: (now) => ({
      matchType: 'all',
      reply: 'Hi {first_name}, I’m on holiday. I’ll answer when I’m back.',
      replyOnce: true,
      expiresAt: addDays(startOfDay(now), 7).toISOString(),
    }),
  },
  {
    id: 'moved',
    name: 'Moved to another app',
    description: 'Tells each person once',
    icon: 'exit-to-app',
    appQuestion: 'Which app have you left?',
    createFields: () => ({
      matchType: 'all',
      reply: 'I no longer check {app}. Please reach me another way.',
      replyOnce: true,
    }),
  },
  {
    id: 'prices',
    name: 'Prices and opening hours',
    description: 'A shop’s usual questions',
    icon: 'storefront',
    createFields: () => ({
      matchType: 'contains',
      trigger: 'how much',
      extraTriggers: ['price', 'prices', 'opening hours', 'are you open'],
      wholeWord: true,
      ignoreDiacritics: true,
      ignorePunctuation: true,
      reply: 'Thanks for asking! We’ll send you our prices and opening hours shortly.',
    }),
  },
];
