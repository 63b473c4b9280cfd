const DEVICE_KEY_PREFIX = 'dwindle:device:';
const RECORD_KEY_PATTERN = /^dwindle:g(\d+):(?:profile|events:(\d{4}-\d{2}))$/;

/** Holds `{ version, generation }`. Writing it switches all records at once. */
export const POINTER_KEY = 'dwindle:pointer';

export function getProfileKey(generation) {
  return `dwindle:g${generation}:profile`;
}

export function getMonthKey(generation, month) {
  return `dwindle:g${generation}:events:${month}`;
}

export function getDeviceKey(name) {
  return DEVICE_KEY_PREFIX + name;
}

/** Returns `{ key, generation, month }` for each record key. A profile key has no `month`. */
export function parseRecordKeys(keys) {
  return keys
    .map(key => RECORD_KEY_PATTERN.exec(key))
    .filter(Boolean)
    .map(([key, generation, month]) => ({ key, generation: Number(generation), month }));
}

export function listDeviceValueNames(keys) {
  return keys
    .filter(key => key.startsWith(DEVICE_KEY_PREFIX))
    .map(key => key.slice(DEVICE_KEY_PREFIX.length));
}
