/** The `demo-` prefix stops the Firebase CLI and SDKs from contacting a real project. */
export const EMULATOR_PROJECT_ID = 'demo-sorrel';

export const EMULATOR_FIREBASE_OPTIONS = {
  apiKey: 'demo-api-key',
  appId: 'demo-app-id',
  projectId: EMULATOR_PROJECT_ID,
};
