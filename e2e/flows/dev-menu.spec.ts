import { expect } from '@playwright/test';

import { test } from '../support/app-page';

test.beforeEach(async ({ app }) => {
  await app.install({ menu: 'visible' });
});

test('a purchase can be restored after a simulated reinstall', async ({ app }) => {
  await app.buyAdvancedPack();

  await app.tapButton('Developer menu');
  await app.tapButton('Simulate a reinstall');
  await app.tapButton('Start reviewing');
  await app.openTab('Settings');
  await app.tapButton('Restore purchases');

  await expect(app.getText('Restored: Advanced pack.')).toBeVisible();
});

test('the menu loads sample progress', async ({ app }) => {
  await app.tapButton('Developer menu');

  await app.tapButton('freePassed');

  await expect(app.getText('44 of 64')).toBeVisible();
});

test('the menu switches the billing mode', async ({ app }) => {
  await app.tapButton('Developer menu');

  await app.selectOption('offline');
  await app.openTab('Settings');
  await app.tapButton('Restore purchases');

  await expect(app.getText('Purchases need a connection')).toBeVisible();
});
