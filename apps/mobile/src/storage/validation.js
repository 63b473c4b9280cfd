import { validateEvents, validateProfile } from '@dwindle/schemas';

import { StorageError } from './errors';
import { EVENT_COLLECTIONS, mapCollections } from './records';

function assertValid(validate, value) {
  if (validate(value)) return;
  const [{ instancePath, message, params }] = validate.errors;
  const path = `records${instancePath}`;
  throw new StorageError('corrupt', `${path} ${message}: ${JSON.stringify(params)}`, { path });
}

export function assertValidProfile(profile) {
  assertValid(validateProfile, profile);
}

export function assertValidEvents(events) {
  assertValid(validateEvents, events);
}

export function assertValidRecords(records) {
  const entries = Object.entries(records).filter(([field]) => !EVENT_COLLECTIONS.includes(field));
  assertValidProfile(Object.fromEntries(entries));
  assertValidEvents(mapCollections(collection => records[collection]));
}
