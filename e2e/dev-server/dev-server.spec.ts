import { expect } from '@playwright/test';

import { test } from '../support/app-page';
import { DEV_SERVER_PORT } from '../support/ports';

/** Metro compiles on the first request. */
const BUNDLE_TIMEOUT_MS = 900_000;

test.use({ baseURL: `http://localhost:${DEV_SERVER_PORT}` });
test.describe.configure({ mode: 'default', timeout: BUNDLE_TIMEOUT_MS });

test('npm run dev starts the app in a browser', async ({ app }) => {
  await app.load();

  await expect(app.getButton('Start reviewing')).toBeVisible({ timeout: BUNDLE_TIMEOUT_MS });
});

// A phone requests the entry point, which then requests the app as a lazy bundle.
for (const platform of ['ios', 'android']) {
  for (const modulePath of ['dev/index', 'dev/dev-app']) {
    test(`npm run dev serves ${modulePath} for ${platform}`, async ({ request }) => {
      const response = await request.get(`/${modulePath}.bundle`, {
        params: { platform, dev: true, lazy: true },
        timeout: BUNDLE_TIMEOUT_MS,
      });

      await expect(response).toBeOK();
    });
  }
}
