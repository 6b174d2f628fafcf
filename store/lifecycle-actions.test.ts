import { buildServices } from '@/test/builders';
import { launchApp } from '@/test/faults/launch-app';

it('checks notification access on each return to the foreground', async () => {
  const services = buildServices();
  const { actions, store } = await launchApp(services);
  services.listener.hasAccess = false;
  await actions.refresh();
  expect(store.getState()).toMatchObject({ isAccessGranted: false, isConnected: false });
});

it('launches although the installed apps cannot be listed', async () => {
  const services = buildServices();
  services.appDirectory.listInstalledApps = () => Promise.reject(new Error('Binder failure'));
  const { store } = await launchApp(services);
  expect(store.getState()).toMatchObject({
    isHydrated: true,
    installedApps: null,
    hasAppListFailed: true,
  });
});

it('keeps an export for its share target until the next process launches', async () => {
  const services = buildServices();
  const { actions } = await launchApp(services);
  await actions.exportRules();
  await actions.launch();
  expect(services.fileTransfer.exportedFiles).toHaveLength(1);
  await launchApp(services);
  expect(services.fileTransfer.exportedFiles).toEqual([]);
});
