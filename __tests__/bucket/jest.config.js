const testConfig = require('../../jest.config');

const [nodeProject] = testConfig.projects;
const rootDir = `${__dirname}/../..`;

// These tests need SeaweedFS (`weed`) on PATH, so `npm test` leaves them out.
module.exports = {
  ...testConfig,
  rootDir,
  projects: [{ ...nodeProject, rootDir, displayName: 'bucket', testMatch: ['<rootDir>/__tests__/bucket/*.test.ts'] }],
};
