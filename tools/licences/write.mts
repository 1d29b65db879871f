/** `npm run licences`: rewrites the list that the About screen shows. */
import { writeFileSync } from 'node:fs';
import { collectLicences, LICENCES_PATH } from './collect.mts';

writeFileSync(LICENCES_PATH, collectLicences());
