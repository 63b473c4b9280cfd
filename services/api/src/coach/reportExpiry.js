import { deleteExpiredReports } from '../db/reports.js';

const INTERVAL_MS = 60 * 60 * 1000;

/** Deletes expired reports when `app` starts, and then hourly until it closes. */
export function scheduleReportExpiry(app) {
  let timer;

  async function expireReports() {
    try {
      await deleteExpiredReports(app.database);
    } catch (error) {
      app.log.warn({ cause: error.code }, 'Deleting expired reports failed; retrying in an hour.');
    }
  }

  app.addHook('onReady', async () => {
    await expireReports();
    timer = setInterval(expireReports, INTERVAL_MS);
  });
  app.addHook('onClose', async () => clearInterval(timer));
}
