import { addDays, deriveProgress } from '@dwindle/taper';

import { createSampleRecords } from '../../dev/samples/createSampleRecords';
import { createFormatters } from '../../src/utils/format';
import { UK_LOCALE } from '../support/locale';

export const TODAY = '2027-01-20';

export const FORMATTERS = createFormatters(UK_LOCALE, 'GBP', TODAY);

export function deriveSampleProgress(sampleOptions) {
  return deriveProgress(createSampleRecords(TODAY, sampleOptions), TODAY);
}

/** Creates one trigger event for each of `hours`, on consecutive days going back from today. */
export function createTriggerEvents(trigger, hours) {
  return hours.map((hour, index) => ({
    trigger,
    day: addDays(TODAY, -index),
    hour,
    wasResisted: true,
  }));
}
