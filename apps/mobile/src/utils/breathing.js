export const RESET_DURATION_S = 90;

/** One breath. `endExpansion` is the ring's size at the end of the phase, from 0 to 1. */
export const BREATH_PHASES = [
  { label: 'Breathe in', endS: 4, endExpansion: 1 },
  { label: 'Hold', endS: 8, endExpansion: 1 },
  { label: 'Breathe out', endS: 14, endExpansion: 0 },
];

export const BREATH_DURATION_S = BREATH_PHASES.at(-1).endS;

/** Returns the whole seconds from `startMs` to `nowMs`, clamped to the reset's duration. */
export function getElapsedSeconds(startMs, nowMs) {
  return Math.min(Math.max(0, Math.floor((nowMs - startMs) / 1000)), RESET_DURATION_S);
}

/** Returns the phase in progress at `elapsedS`, with the seconds left of it as `remainingS`. */
export function getBreathPhase(elapsedS) {
  const breathElapsedS = elapsedS % BREATH_DURATION_S;
  const phase = BREATH_PHASES.find(({ endS }) => breathElapsedS < endS);
  const remainingS = Math.min(phase.endS - breathElapsedS, RESET_DURATION_S - elapsedS);
  return { ...phase, remainingS };
}

/** Formats the time left of the reset at `elapsedS` as 'm:ss'. */
export function formatRemainingTime(elapsedS) {
  const remainingS = RESET_DURATION_S - elapsedS;
  return `${Math.floor(remainingS / 60)}:${String(remainingS % 60).padStart(2, '0')}`;
}
