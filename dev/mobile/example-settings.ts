/** Stands in for a publisher's settings in development, in tests and in CI's builds. */
export const EXAMPLE_SETTINGS = {
  APP_ID: 'com.example.predictions',
  APPLE_TEAM_ID: 'EXAMPLE123',
  EAS_PROJECT_ID: '00000000-0000-4000-8000-000000000000',
  SERVER_URL: 'https://predictions.example.com',
  TERMS_URL: 'https://example.com/terms',
  PRIVACY_URL: 'https://example.com/privacy',
  GOOGLE_WEB_CLIENT_ID: 'web-example.apps.googleusercontent.com',
  GOOGLE_IOS_CLIENT_ID: 'ios-example.apps.googleusercontent.com',
};
