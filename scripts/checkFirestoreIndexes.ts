import { PROJECT_ID } from '@/dev/addresses';
import { clearTestProjectIds, listTestProjectIds } from '@/tests/support/server/testProjects';

import { listMissingIndexes } from './firestoreIndexes';

async function checkFirestoreIndexes(): Promise<void> {
  const missingIndexes = await listMissingIndexes([PROJECT_ID, ...listTestProjectIds()]);
  clearTestProjectIds();

  if (missingIndexes.length === 0) {
    console.log('firestore.indexes.json has every index that the tests need.');
    return;
  }
  console.error(`firestore.indexes.json lacks these indexes:\n${missingIndexes.join('\n')}`);
  console.error('If a query has only equality filters, add its fields to EQUALITY_FIELDS instead.');
  process.exitCode = 1;
}

void checkFirestoreIndexes();
