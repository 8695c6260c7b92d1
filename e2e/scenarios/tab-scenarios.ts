import type { Scenario } from '../support/scenario';

const firstLaunch: Scenario = {
  name: 'the first launch',
  async run(app, inspectState) {
    await inspectState('onboarding');
    await app.getDiffRow('L3').tap();
    await inspectState('onboarding-solved');
    await app.tapButton('Start reviewing');
    await inspectState('home-new');
    await app.openTab('Stats');
    await inspectState('stats-empty');
    await app.openTab('Library');
    await app.selectOption('Bookmarks');
    await inspectState('bookmarks-empty');
  },
};

export const tabsWithProgress: Scenario = {
  name: 'the tabs with some progress',
  options: { sample: 'partial' },
  async run(app, inspectState) {
    await inspectState('home');
    await app.tapButton('Laravel Beginner');
    await inspectState('problem-list');
    await app.tapButton('Back');
    await app.tapButton('Weak spots only');
    await inspectState('weak-spots');
    await app.tapButton('Back');
    await app.openTab('Stats');
    await inspectState('stats');
    await app.tapButton(/\d miss/);
    await inspectState('most-missed');
    await app.tapButton('Back');
    await app.openTab('Settings');
    await inspectState('settings');
  },
};

export const library: Scenario = {
  name: 'the library',
  options: { sample: 'partial' },
  async run(app, inspectState) {
    await app.openTab('Library');
    await inspectState('library-topics');
    await app.tapButton('N+1 queries');
    await inspectState('topic');
    await app.tapButton('Back');
    await app.selectOption('Bookmarks');
    await inspectState('bookmarks');
    await app.selectOption('Glossary');
    await inspectState('glossary');
    await app.page.getByRole('textbox').fill('zebra');
    await inspectState('glossary-no-match');
  },
};

export const settingsPages: Scenario = {
  name: 'the settings pages',
  options: {},
  async run(app, inspectState) {
    await app.openTab('Settings');
    await app.tapButton('How scoring works');
    await inspectState('scoring');
    await app.tapButton('Back');
    await app.tapButton('About');
    await inspectState('about');
    await app.tapButton('Octicons');
    await inspectState('license');
    await app.tapButton('Back');
    await app.tapButton('Back');
    await app.tapButton('Reset progress');
    await inspectState('reset-dialog');
    await app.tapButton('Reset');
    await inspectState('reset-toast');
  },
};

const wordingQuiz: Scenario = {
  name: 'a wording quiz round',
  options: {},
  async run(app, inspectState) {
    const commentName = /.{25}/;
    await app.tapButton('Wording quiz');
    await inspectState('quiz-question');
    await app.tapButton(commentName);
    await inspectState('quiz-reveal');
    for (let itemNumber = 2; itemNumber <= 5; itemNumber += 1) {
      await app.tapButton('Next');
      await app.tapButton(commentName);
    }
    await app.tapButton('Next');
    await inspectState('quiz-summary');
    await app.tapButton('Done');
    await app.openTab('Stats');
    await inspectState('stats-quiz-only');
  },
};

const completion: Scenario = {
  name: 'a finished curriculum',
  options: { sample: 'freePassed', ads: 'noFill' },
  async run(app, inspectState) {
    await inspectState('home-free-finished');
    await app.load({ sample: 'allPassed', ads: 'noFill' });
    await app.openTab('Stats');
    await inspectState('stats-finished');
    await app.openTab('Home');
    await app.tapButton('See the advanced pack');
    await app.tapButton('Buy · $4.99');
    await inspectState('store-owned');
    await app.dismissSheet();
    await inspectState('home-finished');
  },
};

export const tabScenarios = [
  firstLaunch,
  tabsWithProgress,
  library,
  settingsPages,
  wordingQuiz,
  completion,
];
