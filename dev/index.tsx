import { registerRootComponent } from 'expo';

import { AppRoot } from '@/components/shell/app-root';
import { createRuntime } from '@/store/create-runtime';

import { SimulatedPhone } from './simulator/simulated-phone';
import { SimulatorPage } from './simulator/simulator-page';

declare global {
  interface Window {
    phone: SimulatedPhone;
  }
}

// The top page simulates the phone. The app runs in its iframe, so reloading that is a real process restart.
if (window.parent === window) {
  window.phone = new SimulatedPhone();
  registerRootComponent(function Simulator() {
    return <SimulatorPage phone={window.phone} />;
  });
} else {
  const { phone } = window.parent;
  const runtime = phone.startProcess(createRuntime);
  if (phone.store.getState().isAppOpen) {
    registerRootComponent(function Root() {
      return <AppRoot runtime={runtime} />;
    });
  }
}
