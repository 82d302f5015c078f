import { getSentryExpoConfig } from '@sentry/react-native/metro.js';

// Expo's own configuration, plus the id by which Sentry finds the bundle's source map.
export default getSentryExpoConfig(import.meta.dirname);
