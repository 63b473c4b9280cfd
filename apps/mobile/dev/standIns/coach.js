import { createRequestSimulator } from './requestSimulator';

const FIXED_REPLY =
  'Most cravings peak and pass within a few minutes. Have a glass of cold water, then try the ' +
  '90-second craving reset. You only need to get through this one.';

const DELAY_MS_BY_MODE = { working: 900, slow: 8000, timingOut: 30_000, failing: 900 };

/** Gives one fixed reply. The dev value `coachMode` is one of REQUEST_MODES. */
export function createCoachStandIn(devState) {
  const simulateRequest = createRequestSimulator(devState, 'coachMode', DELAY_MS_BY_MODE);

  return {
    async sendMessage() {
      await simulateRequest();
      return { text: FIXED_REPLY };
    },
    reportReply: () => simulateRequest(),
  };
}
