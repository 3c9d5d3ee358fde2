import { writeFileSync } from 'node:fs';

import { buildIndexes } from './buildIndexes';

writeFileSync('firestore.indexes.json', `${JSON.stringify(buildIndexes(), null, 2)}\n`);
