import type { Scenario } from '../support/scenario';

export const failures: Scenario = {
  name: 'the error screens',
  options: { scenario: 'corruptContent' },
  expectedMessage: /file is not a database|user_version is 99|Simulated render error/,
  async run(app, inspectState) {
    await inspectState('home-corrupt-content');
    await app.load({ scenario: 'unreadableDatabase' });
    await inspectState('error-unreadable-database');
    await app.load({ scenario: 'newerDatabase' });
    await inspectState('error-newer-database');
    await app.load({ scenario: 'renderError' });
    await inspectState('error-render');
  },
};
