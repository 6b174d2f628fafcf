import { useServices } from './use-runtime';
import { useSnackbar } from './use-snackbar';

/** Opens Android's settings screens, or says where to find one that the phone cannot open. */
export function useSystemSettings() {
  const { listener, openAppInfo } = useServices();
  const showSnackbar = useSnackbar();
  return {
    openAccessSettings() {
      try {
        listener.openAccessSettings();
      } catch {
        showSnackbar('Open your phone’s Settings and search for “Notification access”.');
      }
    },
    openAppInfo() {
      openAppInfo().catch(() =>
        showSnackbar('Open your phone’s Settings, then Apps, then Awaynote.'),
      );
    },
  };
}
