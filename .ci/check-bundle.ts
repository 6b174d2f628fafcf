import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

const FORBIDDEN_SOURCE = /^(dev|test|benchmarks)\/|\.test\.tsx?$/;
const REQUIRED_SOURCES = ['index.ts', 'app/_layout.tsx', 'store/notification-handler.ts'];

/** Returns the source files of the Android bundle in `outputDirectory`, relative to the project. */
function readBundledSources(outputDirectory: string): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js/android');
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName): string[] =>
        JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources,
    )
    .map((source) => source.replace(process.cwd(), '').replace(/^\//, ''));
}

const sources = readBundledSources(process.argv[2] ?? 'build/android');
const problems = [
  ...REQUIRED_SOURCES.filter((source) => !sources.includes(source)).map(
    (source) => `${source} is missing`,
  ),
  ...sources
    .filter((source) => FORBIDDEN_SOURCE.test(source))
    .map((source) => `${source} must not be bundled`),
];

for (const problem of problems) console.error(`Android bundle: ${problem}`);
if (problems.length > 0) process.exit(1);
console.log(`Android bundle: ${sources.length} sources, none from dev/, test/ or benchmarks/`);
