import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { parseArgs } from 'node:util';

import { loadFoodShards } from './loadFoodShards';

const { values } = parseArgs({ options: { project: { type: 'string' } } });
if (values.project === undefined) {
  console.error('Usage: npm run catalog:load -- --project PROJECT_ID');
  process.exit(2);
}

const firestore = getFirestore(initializeApp({ projectId: values.project }));
loadFoodShards(firestore).then(writtenCount => {
  console.log(`Wrote ${writtenCount} changed shards to ${values.project}.`);
});
