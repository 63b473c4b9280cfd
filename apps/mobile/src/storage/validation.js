import { createValidator, eventsSchema, profileSchema } from '@dwindle/schemas';

import { StorageError } from './errors';
import { mapCollections, pickProfile } from './records';

const findProfileError = createValidator(profileSchema);
const findEventsError = createValidator(eventsSchema);

function throwSchemaError({ instancePath, message, params }) {
  throw new StorageError('corrupt', `records${instancePath} ${message}: ${JSON.stringify(params)}`);
}

export function assertValidProfile(profile) {
  const error = findProfileError(profile);
  if (error) throwSchemaError(error);
}

export function assertValidEvents(events) {
  const error = findEventsError(events);
  if (error) throwSchemaError(error);
}

export function assertValidRecords(records) {
  assertValidProfile(pickProfile(records));
  assertValidEvents(mapCollections(collection => records[collection]));
}
