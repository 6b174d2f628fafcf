import * as fc from 'fast-check';

import { faultSequence } from './fault-steps';
import { Simulation } from './simulation';

// A short sequence reaches these limits. `store/limits.test.ts` covers the real ones.
jest.mock('@/engine/limits', () => ({
  ...jest.requireActual('@/engine/limits'),
  MAX_STORED_BYTES: 8000,
  MAX_LOG_ENTRY_COUNT: 14,
}));

// The invariants are the assertions of `message-model.ts` and `storage-invariants.ts`.
it('keeps every invariant under random messages, edits, restarts and failures', async () => {
  await fc.assert(fc.asyncProperty(faultSequence, (steps) => new Simulation().run(steps)));
});
