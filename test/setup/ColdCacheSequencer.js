const { default: Sequencer } = require('@jest/test-sequencer');
const partition = require('lodash/partition');

/**
 * Workers that import an uncached module at the same time each transpile it. So one worker starts
 * with a UI test, which caches React Native, while the others run the tests that have no UI.
 */
module.exports = class ColdCacheSequencer extends Sequencer {
  sort(tests) {
    const [uiTests, otherTests] = partition(super.sort(tests), test => test.path.endsWith('.tsx'));
    return [...uiTests.slice(0, 1), ...otherTests, ...uiTests.slice(1)];
  }
};
