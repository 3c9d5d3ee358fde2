const { default: DefaultSequencer } = require('@jest/test-sequencer');

function getProjectName(test) {
  return test.context.config.displayName.name;
}

/**
 * Starts one suite per phone preset, and runs the Node suites while those fill the transform cache. Workers that started
 * app suites together would each transform the same thousands of modules.
 */
module.exports = class Sequencer extends DefaultSequencer {
  sort(unsortedTests) {
    const tests = super.sort(unsortedTests);
    const firstAppTests = ['ios', 'android'].flatMap(
      (name) => tests.find((test) => getProjectName(test) === name) ?? [],
    );
    const nodeTests = tests.filter((test) => getProjectName(test) === 'node');
    return [...new Set([...firstAppTests, ...nodeTests, ...tests])];
  }
};
