import { useEffect, useState } from 'react';

import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';

/** Holds back any navigation away from the screen while `isDirty`, until the owner confirms it. */
export function useExitGuard(isDirty: boolean) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [exit, setExit] = useState<{ navigate: () => void } | null>(null);

  usePreventRemove(isDirty && exit === null, ({ data }) => setBlockedAction(data.action));

  // The navigation has to wait for the render that lifts the guard.
  useEffect(() => {
    exit?.navigate();
  }, [exit]);

  return {
    isExiting: exit !== null,
    isConfirmingDiscard: blockedAction !== null,
    cancelDiscard: () => setBlockedAction(null),
    confirmDiscard: () => blockedAction && navigation.dispatch(blockedAction),
    exitUnguarded: (navigate: () => void) => setExit({ navigate }),
  };
}
