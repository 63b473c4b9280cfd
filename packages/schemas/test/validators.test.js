import { readFileSync } from 'node:fs';

import { createValidatorSource, OUTPUT_URL } from '../scripts/validatorSource.js';

test('the generated validators match the schemas (if not, run `npm run schemas:generate`)', () => {
  const isCurrent = readFileSync(OUTPUT_URL, 'utf8') === createValidatorSource();

  expect(isCurrent).toBe(true);
});
