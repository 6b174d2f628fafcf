import { useEffect } from 'react';

import { useFonts } from 'expo-font';
import { hide } from 'expo-splash-screen';

import { FONTS } from '@/constants/fonts';

import { useActions, useServices, useStoreSelector } from './use-runtime';

/** Loads data and fonts behind the splash screen, and keeps the device status current after that. */
export function useLaunch(): { isReady: boolean } {
  const actions = useActions();
  const { listener, onForeground } = useServices();
  const isHydrated = useStoreSelector((state) => state.isHydrated);
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = isHydrated && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void actions.launch();
  }, [actions]);
  useEffect(() => onForeground(actions.refresh), [actions, onForeground]);
  useEffect(() => listener.onConnectionChange(actions.refreshListenerStatus), [actions, listener]);
  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);

  return { isReady };
}
