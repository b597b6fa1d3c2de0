import { test as baseTest, expect } from '@playwright/test';

import { startPreviewServer } from '../../scripts/previewServer';

/** Every test fails on a console error, an uncaught exception or a request that leaves localhost. */
export const test = baseTest.extend<{ pageGuard: void }, { previewUrl: string }>({
  previewUrl: [
    // Playwright requires a destructuring pattern, even without dependencies.
    async ({ browserName: _browserName }, provide) => {
      const { url, server } = await startPreviewServer();
      await provide(url);
      server.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ previewUrl }, provide) => provide(previewUrl),

  pageGuard: [
    async ({ context, previewUrl }, provide) => {
      const violations: string[] = [];
      context.on('weberror', (webError) => violations.push(String(webError.error())));
      context.on('console', (message) => {
        if (message.type() === 'error') violations.push(message.text());
      });
      await context.route(
        (url) => url.origin !== previewUrl,
        (route) => {
          violations.push(`Request to ${route.request().url()}`);
          return route.abort();
        },
      );
      await provide();
      expect(violations).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
