import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

export interface ChatMessage {
  id: string;
  conversationKey: string;
  text: string;
  isOwn: boolean;
}

/** A part of Android that covers the app. */
export type SystemScreen =
  | { kind: 'access' | 'appInfo' }
  | { kind: 'date' | 'time'; initialDate: Date; resolve: (date: Date | null) => void };

export interface SimulatorState {
  hasAccess: boolean;
  isBound: boolean;
  hasDoNotDisturb: boolean;
  isStorageFull: boolean;
  isTileActive: boolean;
  clockOffsetMs: number;
  messages: ChatMessage[];
  isAppOpen: boolean;
  /** Each new value starts a new app process. */
  processId: number;
  systemScreen: SystemScreen | null;
}

export type SimulatorStore = ReturnType<typeof createSimulatorStore>;

export function createSimulatorStore() {
  return createStore<SimulatorState>()(
    persist(
      (): SimulatorState => ({
        hasAccess: false,
        isBound: true,
        hasDoNotDisturb: false,
        isStorageFull: false,
        isTileActive: true,
        clockOffsetMs: 0,
        messages: [],
        isAppOpen: true,
        processId: 0,
        systemScreen: null,
      }),
      {
        name: 'simulator',
        partialize: (state) => ({ ...state, isAppOpen: true, systemScreen: null }),
      },
    ),
  );
}
