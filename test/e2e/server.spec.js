// Journeys through the real API client, the real server and PostgreSQL. Only the model is a mock.
import { upsertImportedDrinks } from '../../services/api/src/db/drinks.js';
import { startTestApp } from '../../services/api/test/support/app.js';
import { createTestDatabase } from '../../services/api/test/support/database.js';
import { IMPORTED_DRINK } from '../../services/api/test/support/fixtures.js';
import { MOCK_REPLY, startMockModelServer } from '../../services/api/test/support/modelServer.js';
import { openCoach, sendCoachMessage } from './support/coach.js';
import { expect, test as baseTest } from './support/fixtures.js';

const test = baseTest.extend({
  server: async ({ page }, provide) => {
    const testDatabase = await createTestDatabase();
    const modelServer = await startMockModelServer();
    const api = await startTestApp(testDatabase.url, {
      COACH_MODEL_URL: modelServer.url,
      CORS_ORIGINS: '*',
    });

    await provide({ url: api.listeningOrigin, database: api.database, modelServer });

    await page.close();
    await Promise.all([api.close(), modelServer.close()]);
    await testDatabase.drop();
  },
});

const STORED_MESSAGES = Array.from({ length: 12 }, (_value, index) => ({
  id: `message-${index}`,
  at: `2027-01-05T10:${10 + index}:00.000Z`,
  day: '2027-01-05',
  time: `10:${10 + index}`,
  role: index % 2 === 0 ? 'user' : 'coach',
  text: `Earlier message ${index}`,
  reported: false,
}));

test('a drink that only the server knows is found and logged', async ({ app, page, server }) => {
  await upsertImportedDrinks(server.database, [IMPORTED_DRINK]);
  await app.launch({ sample: { dayCount: 0 }, devValues: { catalogUrl: server.url } });

  await app.tapButton('Log drink');
  await page.getByRole('textbox').fill('zefyrix plum');
  await app.tapButton(/^Zephyrix Glacier Plum/);
  await app.tapButton(/^Log 1 can/);

  await expect(app.getText('106 mg of 400 mg today')).toBeVisible();
});

test('only the summary, 10 messages and the text leave the device', async ({
  app,
  page,
  server,
}) => {
  await openCoach(app, {
    hasConsent: false,
    sample: { coachMessages: STORED_MESSAGES },
    devValues: { coachUrl: server.url },
  });
  const sentBodies = [];
  page.on('request', request => {
    if (request.method() === 'POST') sentBodies.push(request.postDataJSON());
  });

  await sendCoachMessage(app, 'I am so tired');
  await expect(app.getControl('Agree and continue')).toBeVisible();
  expect(sentBodies).toEqual([]);
  await app.tapButton('Agree and continue');
  await expect(app.getText(MOCK_REPLY)).toBeVisible();

  expect(sentBodies).toEqual([
    {
      summary: {
        plan: {
          goalType: 'stop',
          baselinePerWeek: 14,
          targetPerWeek: 0,
          paceFactor: 0.2,
          weekIndex: 2,
          quota: 9,
          nextQuota: 7,
          dailyLimitMg: 400,
        },
        stats: {
          usedThisWeek: 8,
          dayOfWeek: 7,
          caffeineTodayMg: 0,
          currentStreak: 20,
          longestStreak: 20,
          cansAvoided: 7,
          cravingsResisted: 10,
        },
        topTriggers: ['tiredness', 'stress', 'boredom'],
      },
      history: STORED_MESSAGES.slice(2).map(({ role, text }) => ({ role, text })),
      text: 'I am so tired',
    },
  ]);
  const prompt = server.modelServer.requests[0].body.messages;
  expect(prompt[0].content).toContain('Cans so far this week: 8');
  expect(prompt.at(-1)).toEqual({ role: 'user', content: 'I am so tired' });
});

test('a confirmed report stores the text of that reply', async ({ app, server }) => {
  await openCoach(app, {
    sample: { coachMessages: STORED_MESSAGES.slice(0, 2) },
    devValues: { coachUrl: server.url },
  });

  await app.tapButton('Report this reply');
  await app.tapButton('Send report');

  await expect(app.getText('Reported')).toBeVisible();
  expect(await server.database('coach_reports').pluck('text')).toEqual(['Earlier message 1']);
});
