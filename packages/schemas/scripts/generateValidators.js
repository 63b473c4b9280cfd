import { writeFileSync } from 'node:fs';

import { createValidatorSource, OUTPUT_URL } from './validatorSource.js';

writeFileSync(OUTPUT_URL, createValidatorSource());
