import { Suspense, lazy } from 'react';

import { RuntimeContext } from '@/hooks/use-runtime';
import type { Runtime } from '@/store/create-runtime';

// Loaded on first render, so that a headless start evaluates no router, screen or animation module.
const AppRouter = lazy(async () => ({ default: (await import('./app-router')).AppRouter }));

export function AppRoot({ runtime }: { runtime: Runtime }) {
  return (
    <RuntimeContext value={runtime}>
      <Suspense>
        <AppRouter />
      </Suspense>
    </RuntimeContext>
  );
}
