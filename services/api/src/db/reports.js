import { runQuery } from './connection.js';

const RETENTION_DAYS = 30;

export async function insertReport(database, text) {
  // PostgreSQL's text type cannot hold NUL.
  await runQuery(database('coach_reports').insert({ text: text.replaceAll('\0', '') }));
}

export async function deleteExpiredReports(database) {
  await database('coach_reports')
    .whereRaw('reported_on <= current_date - ?::integer', [RETENTION_DAYS])
    .delete();
}
