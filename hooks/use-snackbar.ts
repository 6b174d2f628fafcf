import { createContext, use } from 'react';

export const SnackbarContext = createContext<((message: string) => void) | null>(null);

/** Returns a function that shows a short message for a few seconds. */
export function useSnackbar(): (message: string) => void {
  const showSnackbar = use(SnackbarContext);
  if (!showSnackbar) throw new Error('SnackbarContext has no provider');
  return showSnackbar;
}
