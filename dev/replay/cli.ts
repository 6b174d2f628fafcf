import { readFileSync } from 'node:fs';
import path from 'node:path';

import { type StepResult, replayScenario } from './replay-scenario';
import { type Step, parseScenarioFile } from './scenario-file';

async function replayFile(fileArgument: string) {
  // npm runs scripts in the project root, and records the caller's directory in INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', fileArgument);
  let stepIndex = 0;
  for (const scenario of parseScenarioFile(readFileSync(filePath, 'utf8'))) {
    for (const [index, result] of (await replayScenario(scenario)).entries()) {
      console.log(JSON.stringify({ scenario: fileArgument, stepIndex, ...result }));
      reportMismatches(
        `${fileArgument} step ${stepIndex}`,
        scenario.steps[index]?.expected,
        result,
      );
      stepIndex += 1;
    }
  }
}

function reportMismatches(location: string, expected: Step['expected'], result: StepResult) {
  const actualByField = new Map(Object.entries(result));
  for (const [field, expectedValue] of Object.entries(expected ?? {})) {
    const [expectedJson, actualJson] = [expectedValue, actualByField.get(field)].map((value) =>
      JSON.stringify(value),
    );
    if (expectedJson !== actualJson) {
      console.error(`${location}: expected ${field} to be ${expectedJson}, got ${actualJson}`);
    }
  }
}

async function main(fileArguments: string[]) {
  if (fileArguments.length === 0) {
    console.error('Usage: npm run --silent replay -- FILE...');
    process.exitCode = 2;
  }
  for (const fileArgument of fileArguments) {
    try {
      await replayFile(fileArgument);
    } catch (error) {
      console.error(`${fileArgument}: ${error instanceof Error ? error.message : error}`);
      process.exitCode = 1;
    }
  }
}

void main(process.argv.slice(2));
