import type { FirebaseOptions } from 'firebase/app';

interface ReleaseSettings {
  firebaseOptions: FirebaseOptions;
  websiteUrl: string;
}

/** `variables` holds the contents of .env, as compiled in by react-native-config. */
export function parseReleaseSettings(
  variables: Record<string, string | undefined>,
): ReleaseSettings {
  function requireVariable(name: string): string {
    const value = variables[name]?.trim();
    if (!value) {
      throw new Error(`${name} must be set in .env; see .env.example`);
    }
    return value;
  }

  return {
    firebaseOptions: {
      apiKey: requireVariable('FIREBASE_API_KEY'),
      appId: requireVariable('FIREBASE_APP_ID'),
      projectId: requireVariable('FIREBASE_PROJECT_ID'),
    },
    websiteUrl: requireVariable('WEBSITE_URL'),
  };
}
