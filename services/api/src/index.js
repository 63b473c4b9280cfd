import closeWithGrace from 'close-with-grace';
import { loadConfig } from './config.js';
import { startServer } from './server.js';

try {
  const config = loadConfig();
  const app = await startServer(config);
  // A Coach request is the slowest one that can be in flight.
  closeWithGrace({ delay: config.COACH_TIMEOUT_MS + 5_000 }, async ({ err: error }) => {
    if (error) {
      app.log.error(error);
    }
    await app.close();
  });
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
