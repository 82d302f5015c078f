import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import pg from 'pg';

/** React Native's test environment, with two ways out of it to the real server. */
export default class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();

    this.database = new pg.Pool({ connectionString: process.env.TEST_DATABASE_URL, max: 1 });
    this.global.serverDatabase = this.database;
    // Expo replaces the global fetch with one that needs a phone.
    this.global.nodeFetch = fetch;
  }

  async teardown() {
    await this.database.end();
    await super.teardown();
  }
}
