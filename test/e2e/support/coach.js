import { DEFAULT_NOW } from './appDriver.js';

/** Launches as a subscriber on day 20 of a plan, and opens the Coach tab. */
export async function openCoach(app, { hasConsent = true, sample, devValues } = {}) {
  const settings = { coachConsentAt: hasConsent ? new Date(DEFAULT_NOW).toISOString() : null };
  await app.launch({
    sample: { dayCount: 20, hasTriggers: true, settings, ...sample },
    devValues: { subscriptionState: 'active', ...devValues },
  });
  await app.openTab('Coach');
}

export async function sendCoachMessage(app, text) {
  await app.fillField('Message', text);
  await app.tapButton('Send');
}
