import { test as base, expect } from '@playwright/test';

import { Preview } from './preview';

/** Adds `preview`, and fails a test on a console error or a request to any other origin. */
export const test = base.extend<{ preview: Preview }>({
  preview: async ({ page, baseURL }, runTest) => {
    const problems: string[] = [];
    const isForeign = (url: URL) => url.host !== '' && url.host !== new URL(baseURL ?? '').host;
    page.on('pageerror', (error) => problems.push(`Uncaught: ${error.stack}`));
    page.on('console', (message) => {
      if (message.type() === 'error') problems.push(`Console: ${message.text()}`);
    });
    page.on('websocket', (socket) => {
      if (isForeign(new URL(socket.url()))) problems.push(`WebSocket: ${socket.url()}`);
    });
    await page.route(isForeign, (route) => {
      problems.push(`Request: ${route.request().url()}`);
      return route.abort();
    });

    await runTest(new Preview(page));

    expect(problems).toEqual([]);
  },
});
