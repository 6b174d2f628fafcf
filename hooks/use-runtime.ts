import { createContext, use } from 'react';

import { useStore } from 'zustand';

import type { Services } from '@/services/types';
import type { AppState } from '@/store/app-state';
import type { Actions, Runtime } from '@/store/create-runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('RuntimeContext has no provider');
  return runtime;
}

/** `selector` must return a primitive or a value from the state, never a new object. */
export function useStoreSelector<Value>(selector: (state: AppState) => Value): Value {
  return useStore(useRuntime().store, selector);
}

export function useActions(): Actions {
  return useRuntime().actions;
}

export function useServices(): Services {
  return useRuntime().services;
}
