import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { replayScenario } from '@/dev/replay/replay-scenario';
import { type Scenario, parseScenarioFile } from '@/dev/replay/scenario-file';
import type { Schedule } from '@/engine/model/rule';

import { buildNotification } from './builders';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const SCENARIO_DIRECTORY = 'test/fixtures/scenarios';
const SAMPLE_EVENT =
  '{"packageName":"com.example.chat","key":"0|com.example.chat|42","conversationTitle":"Sam R","sender":"Sam R","text":"are you free?","isGroup":false,"hasRemoteInput":true,"isSelf":false,"postedAt":1780000000000}';

const scenarios = readdirSync(path.join(ROOT_DIRECTORY, SCENARIO_DIRECTORY), {
  recursive: true,
  encoding: 'utf8',
})
  .filter((fileName) => fileName.endsWith('.json'))
  .flatMap((fileName) =>
    parseScenarioFile(
      readFileSync(path.join(ROOT_DIRECTORY, SCENARIO_DIRECTORY, fileName), 'utf8'),
    ).map((scenario, index, rows) => ({
      title: rows.length > 1 ? `${fileName} row ${index}` : fileName,
      scenario,
    })),
  );

describe('scenario files', () => {
  it.each(scenarios)('gives the expected results for $title', async ({ scenario }) => {
    const expectedResults = scenario.steps.map((step) => step.expected ?? {});
    expect(await replayScenario(scenario)).toMatchObject(expectedResults);
  });

  it('answers the sample event', async () => {
    const results = await replayScenario({
      rules: [{ trigger: 'free', reply: 'Not today' }],
      steps: [{ notification: JSON.parse(SAMPLE_EVENT) }],
    });
    expect(results).toMatchObject([{ outcome: 'replied', replyCount: 1, replyText: 'Not today' }]);
  });
});

describe('replay command', () => {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'awaynote-replay-'));
  afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

  function writeScenario(fileName: string, scenario: Scenario): string {
    const filePath = path.join(temporaryDirectory, fileName);
    writeFileSync(filePath, JSON.stringify(scenario));
    return filePath;
  }

  function runReplay(fileArguments: string[], timeZone = 'UTC') {
    const { status, stdout, stderr } = spawnSync(
      process.execPath,
      ['--import=tsx', 'dev/replay/cli.ts', ...fileArguments],
      {
        cwd: ROOT_DIRECTORY,
        env: { ...process.env, INIT_CWD: ROOT_DIRECTORY, TZ: timeZone },
        encoding: 'utf8',
      },
    );
    const lines = stdout
      .split('\n')
      .filter(Boolean)
      .map((line) => JSON.parse(line));
    return { status, lines, stderr };
  }

  it('prints one JSON line per step, without message fields for a rejected snapshot', () => {
    const scenario = `${SCENARIO_DIRECTORY}/formats/mattermost-summary-copies-message.json`;
    expect(runReplay([scenario])).toEqual({
      status: 0,
      stderr: '',
      lines: [
        { scenario, stepIndex: 0, replyCount: 0, replyText: null, outcome: null, reason: null },
        {
          scenario,
          stepIndex: 1,
          replyCount: 1,
          replyText: "Busy right now, I'll get back to you.",
          outcome: 'replied',
          reason: null,
          conversationTitle: '@ivo',
          sender: '@ivo',
          text: 'Can you review the rota?',
          isGroup: false,
        },
      ],
    });
  });

  it('reports a result that differs from the expected one on standard error', () => {
    const steps = [{ notification: buildNotification(), expected: { replyCount: 1 } }];
    const { stderr } = runReplay([writeScenario('mismatch.json', { rules: [], steps })]);
    expect(stderr).toContain('step 0: expected replyCount to be 1, got 0');
  });

  it('names an unreadable file, replays the others and exits with status 1', () => {
    const { status, lines, stderr } = runReplay([
      'missing.json',
      `${SCENARIO_DIRECTORY}/conditions/placeholders.json`,
    ]);
    expect(stderr).toMatch(/^missing\.json: /);
    expect(lines).toHaveLength(1);
    expect(status).toBe(1);
  });

  // A Jest worker cannot change its time zone, so these run in a child process.
  it.each([
    {
      change: 'start',
      replyCountByTime: {
        '2027-03-13T21:59-05:00': 0,
        '2027-03-13T22:00-05:00': 1,
        '2027-03-14T01:59-05:00': 1,
        '2027-03-14T03:00-04:00': 1,
        '2027-03-14T06:59-04:00': 1,
        '2027-03-14T07:00-04:00': 0,
      },
    },
    {
      change: 'end',
      replyCountByTime: {
        '2027-11-06T21:59-04:00': 0,
        '2027-11-06T22:00-04:00': 1,
        '2027-11-07T01:30-04:00': 1,
        '2027-11-07T01:30-05:00': 1,
        '2027-11-07T06:59-05:00': 1,
        '2027-11-07T07:00-05:00': 0,
      },
    },
  ])(
    'keeps local hours across the $change of daylight-saving time',
    ({ change, replyCountByTime }) => {
      const schedule: Schedule = {
        mode: 'inside',
        weekdays: [6],
        startTime: '22:00',
        endTime: '07:00',
      };
      const filePath = writeScenario(`${change}.json`, {
        rules: [{ matchType: 'all', cooldownMin: 0, schedule }],
        steps: Object.keys(replyCountByTime).map((time) => ({
          notification: buildNotification({ postedAt: Date.parse(time) }),
        })),
      });
      const { lines } = runReplay([filePath], 'America/New_York');
      expect(lines.map((line) => line.replyCount)).toEqual(Object.values(replyCountByTime));
    },
  );
});
