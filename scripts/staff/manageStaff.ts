import { parseArgs } from 'node:util';
import { STAFF_ROLES } from '@sorrel/domain';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as yup from 'yup';
import { grantStaffRole, revokeStaffRole } from './staffRoles';
import type { StaffDependencies } from './staffRoles';

const USAGE = `Usage:
  npm run staff -- grant --project ID --email EMAIL --role ${STAFF_ROLES.join('|')} --name NAME
  npm run staff -- revoke --project ID --email EMAIL`;

const revokeOptionsSchema = yup.object({
  project: yup.string().trim().required(),
  email: yup.string().trim().lowercase().email().required(),
});

const grantOptionsSchema = revokeOptionsSchema.shape({
  role: yup.string().trim().lowercase().oneOf(STAFF_ROLES).required(),
  name: yup.string().trim().required(),
});

function createDependencies(projectId: string): StaffDependencies {
  const app = initializeApp({ projectId });
  return {
    auth: getAuth(app),
    firestore: getFirestore(app),
    clock: { getNowMs: Date.now },
  };
}

async function runGrant(options: unknown): Promise<void> {
  const { project, ...member } = grantOptionsSchema.validateSync(options, {
    stripUnknown: true,
  });
  const dependencies = createDependencies(project);
  const { isNewUser } = await grantStaffRole(dependencies, member);
  console.log(`Granted role ${member.role} to ${member.email}.`);
  if (isNewUser) {
    const link = await dependencies.auth.generatePasswordResetLink(
      member.email,
    );
    console.log(`Send them this link to set a password: ${link}`);
  }
}

async function runRevoke(options: unknown): Promise<void> {
  const { project, email } = revokeOptionsSchema.validateSync(options);
  await revokeStaffRole(createDependencies(project), email);
  console.log(`Revoked the role of ${email}.`);
}

async function runCommand(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      project: { type: 'string' },
      email: { type: 'string' },
      role: { type: 'string' },
      name: { type: 'string' },
    },
  });
  // Joined so that an unquoted second word of --name is an error.
  switch (positionals.join(' ')) {
    case 'grant':
      return runGrant(values);
    case 'revoke':
      return runRevoke(values);
    default:
      throw new Error(
        `command must be grant or revoke, got "${positionals.join(' ')}"`,
      );
  }
}

runCommand().catch((error: unknown) => {
  console.error(`${String(error)}\n\n${USAGE}`);
  process.exitCode = 1;
});
