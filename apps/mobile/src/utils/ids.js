import { nanoid } from 'nanoid/non-secure';

const ID_LENGTH = 14;

/** Returns a random record id. Ids need to be unique, not unpredictable. */
export function createId() {
  return nanoid(ID_LENGTH);
}
