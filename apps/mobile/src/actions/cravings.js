import { deleteLog, logDrink } from './logs';

/** Returns a craving that starts at `moment` and has no duration or outcome yet. */
export function createCraving(id, moment) {
  return { id, ...moment, durationS: 0, outcome: null, trigger: null, drinkLogId: null };
}

/** Inserts `craving`, or replaces the stored craving with its id. */
export function saveCraving(records, craving) {
  return { put: { cravings: [craving] } };
}

/** Logs a drink and links `craving` to it. The trigger is stored on the log only. */
export function saveSlippedCraving(records, { craving, logInput }) {
  const change = logDrink(records, logInput);
  const slippedCraving = { ...craving, outcome: 'slipped', drinkLogId: logInput.id };
  return { ...change, put: { ...change.put, cravings: [slippedCraving] } };
}

/** Reverts `saveSlippedCraving`, given the same input. */
export function undoSlippedCraving(records, { craving, logInput }) {
  return { ...deleteLog(records, logInput.id), ...saveCraving(records, craving) };
}
