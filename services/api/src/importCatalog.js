import path from 'node:path';
import { loadConfig } from './config.js';
import { runWithDatabase } from './db/connection.js';
import { prepareDatabase } from './db/prepare.js';
import { importExportFile } from './import/importer.js';

function printProgress({ rowCount, importedCount }) {
  console.log(`Read ${rowCount} rows, imported ${importedCount}.`);
}

function printRejections({ rejectionCounts }) {
  for (const reason of Object.keys(rejectionCounts).sort()) {
    console.log(`  Skipped, ${reason}: ${rejectionCounts[reason]}`);
  }
}

const fileArguments = process.argv.slice(2);
if (fileArguments.length !== 1) {
  console.error('Usage: npm run catalog:import -- FILE');
  process.exit(1);
}
// npm runs scripts in the project root, and records the caller's directory in INIT_CWD.
const filePath = path.resolve(process.env.INIT_CWD ?? '', fileArguments[0]);

try {
  const databaseUrl = loadConfig().DATABASE_URL;
  await prepareDatabase(databaseUrl);
  const totals = await runWithDatabase(databaseUrl, database =>
    importExportFile(database, filePath, printProgress)
  );
  printProgress(totals);
  printRejections(totals);
} catch (error) {
  console.error(`Importing ${filePath} failed: ${error.message}`);
  process.exitCode = 1;
}
