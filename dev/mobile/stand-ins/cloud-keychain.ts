// Phones that are handed the same one behave like iPhones that share an iCloud Keychain.
export { createStandInSecureStore as createStandInCloudKeychain } from './secure-store';
