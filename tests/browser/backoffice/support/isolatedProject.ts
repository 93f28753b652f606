import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import { getEmulatorVariables } from '../../../../dev/nodeEnvironment';
import { getStaff } from '../../../../functions/src/core/collections';
import { createTestUser, type TestUser } from '../../../support/testUsers';
import { openBackoffice } from '../../support/backoffice';

/** An empty Firestore database in the emulator. It has the rules, but no functions. */
export interface IsolatedProject {
  projectId: string;
  firestore: Firestore;
  pharmacist: TestUser;
}

export async function createIsolatedProject(): Promise<IsolatedProject> {
  const pharmacist = await createTestUser('Priya Shah');
  const { uid, name, email } = pharmacist;
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  Object.assign(process.env, getEmulatorVariables());
  const firestore = getFirestore(initializeApp({ projectId }, projectId));
  await getStaff(firestore)
    .doc(uid)
    .set({ userId: uid, role: 'pharmacist', name, email });
  return { projectId, firestore, pharmacist };
}

export async function openIsolatedBackoffice(
  page: Page,
  project: IsolatedProject,
  path: string,
): Promise<void> {
  await page.addInitScript(
    projectId => sessionStorage.setItem('emulatorProjectId', projectId),
    project.projectId,
  );
  await openBackoffice(page, project.pharmacist, path);
}
