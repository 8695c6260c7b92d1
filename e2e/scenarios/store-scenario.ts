import type { DevOptions } from '@/dev/dev-options';

import type { AppPage } from '../support/app-page';
import type { Scenario } from '../support/scenario';

async function openStore(app: AppPage, billing: DevOptions['billing']) {
  await app.load({ billing });
  await app.openTab('Settings');
  await app.tapButton('Store');
}

export const store: Scenario = {
  name: 'the store',
  options: {},
  async run(app, inspectState) {
    await app.tapButton('Laravel Advanced');
    await inspectState('problem-list-locked');
    await app.tapButton(/locked$/);
    await inspectState('store-priced');
    await app.tapButton('Restore purchases');
    await inspectState('store-nothing-to-restore');
    await app.tapButton('Buy · $1.99');
    await app.tapButton('Restore purchases');
    await inspectState('store-restored');
    await openStore(app, 'slow');
    await inspectState('store-loading');
    await app.tapButton('Buy · $4.99');
    await inspectState('store-waiting');
    await openStore(app, 'offline');
    await inspectState('store-offline');
    await openStore(app, 'refuse');
    await app.tapButton('Buy · $4.99');
    await inspectState('store-refused');
    await openStore(app, 'unavailable');
    await inspectState('store-unavailable');
  },
};
