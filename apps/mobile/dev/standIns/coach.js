const FIXED_REPLY =
  'Most cravings peak and pass within a few minutes. Have a glass of cold water, then try the ' +
  '90-second craving reset. You only need to get through this one.';

const BEHAVIOR_BY_MODE = {
  working: { delayMs: 900, isFailure: false },
  slow: { delayMs: 8000, isFailure: false },
  timingOut: { delayMs: 30_000, isFailure: true },
  failing: { delayMs: 900, isFailure: true },
};

/** Gives one fixed reply. The dev value `coachMode` is a key of BEHAVIOR_BY_MODE. */
export function createCoachStandIn(devState) {
  async function simulateRequest() {
    const mode = devState.getValue('isOffline') ? 'failing' : devState.getValue('coachMode');
    const { delayMs, isFailure } = BEHAVIOR_BY_MODE[mode ?? 'working'];
    await new Promise(resolve => setTimeout(resolve, delayMs));
    if (isFailure) throw new Error(`The Coach stand-in is in mode "${mode}".`);
  }

  return {
    async sendMessage() {
      await simulateRequest();
      return { text: FIXED_REPLY };
    },
    reportReply: simulateRequest,
  };
}
