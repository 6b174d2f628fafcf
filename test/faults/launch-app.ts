import { type Runtime, createRuntime } from '@/store/create-runtime';

import type { FakeServices } from '../fakes/fake-services';
import { SimulatedProcess } from './simulated-process';

/** Starts a process over `services` and opens the app. A second call is a relaunch. */
export async function launchApp(services: FakeServices): Promise<Runtime> {
  const runtime = createRuntime(services);
  await runtime.actions.launch();
  return runtime;
}

/** Like `launchApp`, but every later service call stays pending until the test completes it. */
export async function launchSimulatedProcess(services: FakeServices): Promise<SimulatedProcess> {
  const process = new SimulatedProcess(services);
  void process.runtime.actions.launch();
  await process.runUntilIdle();
  return process;
}
