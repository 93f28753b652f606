import { parseReleaseSettings } from './releaseSettings';

const VARIABLES = {
  FIREBASE_API_KEY: 'api-key',
  FIREBASE_APP_ID: 'app-id',
  FIREBASE_PROJECT_ID: 'sorrel-production ',
  WEBSITE_URL: 'https://pharmacy.example',
};

describe('parseReleaseSettings', () => {
  it('maps trimmed variables to settings', () => {
    expect(parseReleaseSettings(VARIABLES)).toEqual({
      firebaseOptions: {
        apiKey: 'api-key',
        appId: 'app-id',
        projectId: 'sorrel-production',
      },
      websiteUrl: 'https://pharmacy.example',
    });
  });

  it.each(Object.keys(VARIABLES))('names %s when it is empty', name => {
    expect(() => parseReleaseSettings({ ...VARIABLES, [name]: '' })).toThrow(
      `${name} must be set in .env`,
    );
  });
});
