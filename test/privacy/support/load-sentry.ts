// Sentry starts an interval as it loads and never clears it, which would keep Jest from exiting.
jest.useFakeTimers();
jest.requireActual('@sentry/react-native');
jest.useRealTimers();
