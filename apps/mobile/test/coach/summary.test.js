import { coachRequestSchema } from '@dwindle/schemas';
import { deriveProgress } from '@dwindle/taper';

import { createSampleRecords } from '../../dev/samples/createSampleRecords';
import { createCoachSummary } from '../../src/screens/coach/createCoachSummary';

const TODAY = '2027-01-06';

// The server drops a field that its schema does not list, without an error.
test.each(['plan', 'stats'])('the fields of summary.%s are those that the server reads', part => {
  const records = createSampleRecords(TODAY, { dayCount: 20 });
  const summary = createCoachSummary(records, deriveProgress(records, TODAY));
  const { properties } = coachRequestSchema.properties.summary.properties[part];
  expect(Object.keys(summary[part]).sort()).toEqual(Object.keys(properties).sort());
});
