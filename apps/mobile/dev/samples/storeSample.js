import { createMoment } from '@dwindle/taper';

import { createEmptyRecords, createStore } from '../../src/storage';
import { createSampleRecords } from './createSampleRecords';

/** Replaces the stored records with a sample that ends today, or with none if `options` is null. */
export async function storeSample({ storage, clock }, options) {
  const { day } = createMoment(clock.getNow(), options?.settings?.dayStartHour);
  const store = createStore(storage);
  await store.load();
  await store.replaceRecords(options ? createSampleRecords(day, options) : createEmptyRecords());
}
