import type { PropsWithChildren } from 'react';

import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import type { IncomingNotification } from '@/engine/model/incoming-notification';
import { RuntimeContext } from '@/hooks/use-runtime';
import { createRuntime } from '@/store/create-runtime';

import { receiveMessage } from './builders';
import type { FakeServices } from './fakes/fake-services';

/** Starts a new process over `services`, and opens the route `initialUrl` as a link would. */
export async function renderApp(services: FakeServices, initialUrl = '/') {
  const runtime = createRuntime(services);
  function RuntimeProvider({ children }: PropsWithChildren) {
    return <RuntimeContext value={runtime}>{children}</RuntimeContext>;
  }
  renderRouter('./app', { initialUrl, wrapper: RuntimeProvider });
  await flushUpdates();
  return services;
}

export async function relaunchApp(services: FakeServices) {
  screen.unmount();
  await renderApp(services);
}

/** Runs the pending promises and the next few animation frames, on the fake timers. */
export async function flushUpdates() {
  await act(() => jest.advanceTimersByTimeAsync(50));
}

export async function deliverMessage(
  services: FakeServices,
  fields: Partial<IncomingNotification> = {},
) {
  await act(() => receiveMessage(services, fields));
  await flushUpdates();
}

export async function returnToForeground(services: FakeServices) {
  act(() => services.foregroundEvents.emit());
  await flushUpdates();
}
