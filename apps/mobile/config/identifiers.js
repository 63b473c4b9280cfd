const APP_ID = process.env.DWINDLE_APP_ID || 'com.example.dwindle';
const APPLE_TEAM_ID = process.env.DWINDLE_APPLE_TEAM_ID;
const BUILD_NUMBER = Number(process.env.DWINDLE_BUILD_NUMBER || 1);

// iOS rejects underscores and Android rejects hyphens, so a shared identifier has neither.
if (!/^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/i.test(APP_ID)) {
  throw new Error(`DWINDLE_APP_ID must be an alphanumeric reverse-DNS name, got "${APP_ID}".`);
}

if (!Number.isInteger(BUILD_NUMBER) || BUILD_NUMBER < 1) {
  throw new Error(
    `DWINDLE_BUILD_NUMBER must be a positive integer, got "${process.env.DWINDLE_BUILD_NUMBER}".`
  );
}

module.exports = { APP_ID, APPLE_TEAM_ID, BUILD_NUMBER };
