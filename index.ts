import { createElement } from 'react';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/components/shell/app-root';
import { createDeviceServices } from '@/services/device';
import { createRuntime } from '@/store/create-runtime';

// This registers the headless tasks, so it runs whether or not a screen is ever mounted.
const runtime = createRuntime(createDeviceServices());

registerRootComponent(function Root() {
  return createElement(AppRoot, { runtime });
});
