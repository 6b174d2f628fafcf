import * as fc from 'fast-check';

// A fixed seed keeps CI reproducible. For a long run: PROPERTY_RUNS=10000 PROPERTY_SEED=7 npm test
fc.configureGlobal({
  seed: Number(process.env.PROPERTY_SEED ?? 1),
  numRuns: Number(process.env.PROPERTY_RUNS ?? 200),
});

// The default timeout of 5 seconds would fail a long run.
if (process.env.PROPERTY_RUNS) jest.setTimeout(3_600_000);
