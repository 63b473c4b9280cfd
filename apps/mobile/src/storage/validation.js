import { validateEvents, validateProfile } from '@dwindle/schemas';

import { StorageError } from './errors';
import { mapCollections, pickProfile } from './records';

function assertValid(validate, value) {
  if (validate(value)) return;
  const [{ instancePath, message, params }] = validate.errors;
  throw new StorageError('corrupt', `records${instancePath} ${message}: ${JSON.stringify(params)}`);
}

export function assertValidProfile(profile) {
  assertValid(validateProfile, profile);
}

export function assertValidEvents(events) {
  assertValid(validateEvents, events);
}

export function assertValidRecords(records) {
  assertValidProfile(pickProfile(records));
  assertValidEvents(mapCollections(collection => records[collection]));
}
