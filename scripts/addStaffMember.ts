import { parseArgs } from 'node:util';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { emailSchema } from '@/domain/account';
import { addStaffMember } from '@/functions/src/moderation/staffMembers';

const USAGE = 'Usage: npm run staff:add -- --project <id> --email <address>';

/** Appoints a staff member with the operator's Application Default Credentials. */
async function runScript(): Promise<void> {
  const { values } = parseArgs({
    options: { project: { type: 'string' }, email: { type: 'string' } },
  });
  const email = emailSchema.safeParse(values.email).data;
  if (!values.project || !email) throw new Error(USAGE);

  const app = initializeApp({ projectId: values.project });
  try {
    await addStaffMember({ auth: getAuth(app), firestore: getFirestore(app) }, { email });
    console.log(`${email} is now a staff member of ${values.project}.`);
  } finally {
    await deleteApp(app);
  }
}

runScript().catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
