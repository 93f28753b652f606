import { getFunctionsBaseUrl } from '@sorrel/domain';
import { renderBackOffice } from './renderBackOffice';
import { createFirebaseClient } from './services/firebaseClient';

function readSetting(name: string): string {
  const value: unknown = import.meta.env[name];
  if (typeof value !== 'string' || value === '') {
    throw new Error(
      `${name} was not set at build time; see backoffice/.env.example`,
    );
  }
  return value;
}

const projectId = readSetting('VITE_FIREBASE_PROJECT_ID');

renderBackOffice({
  ...createFirebaseClient({
    projectId,
    apiKey: readSetting('VITE_FIREBASE_API_KEY'),
    appId: readSetting('VITE_FIREBASE_APP_ID'),
  }),
  functionsBaseUrl: getFunctionsBaseUrl(projectId, null),
  clock: { getNowMs: () => Date.now() },
});
