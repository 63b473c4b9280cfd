/** The values of a request stand-in's mode, by their label in the dev panel. */
export const REQUEST_MODES = {
  Working: 'working',
  Slow: 'slow',
  'Timing out': 'timingOut',
  Failing: 'failing',
};

function waitUnlessAborted(delayMs, signal) {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(resolve, delayMs);
    signal?.addEventListener('abort', () => {
      clearTimeout(timeoutId);
      reject(new Error('The request was aborted.'));
    });
  });
}

/** Returns `simulateRequest(signal)`, which behaves as the dev value `modeName` specifies. */
export function createRequestSimulator(devState, modeName, delayMsByMode) {
  return async function simulateRequest(signal) {
    const selectedMode = devState.getValue(modeName) ?? 'working';
    const mode = devState.getValue('isOffline') ? 'failing' : selectedMode;

    await waitUnlessAborted(delayMsByMode[mode], signal);
    if (mode === 'timingOut' || mode === 'failing') {
      throw new Error(`The request failed because ${modeName} is '${mode}'.`);
    }
  };
}
