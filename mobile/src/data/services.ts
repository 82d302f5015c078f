import type { AuthProvider } from '../device/auth';
import type { Clock } from '../device/clock';
import type { CloudKeychain } from '../device/cloud-keychain';
import type { Cryptography } from '../device/cryptography';
import type { Lifecycle } from '../device/lifecycle';
import type { Network } from '../device/network';
import type { SecureStore } from '../device/secure-store';
import type { Storage } from '../device/storage';

export interface ErrorReporter {
  report(error: unknown): void;
}

/** Everything that the data layer needs from the phone. */
export interface DataServices {
  /** Without a slash at the end. */
  serverUrl: string;
  clock: Clock;
  lifecycle: Lifecycle;
  network: Network;
  storage: Storage;
  secureStore: SecureStore;
  cloudKeychain: CloudKeychain;
  cryptography: Cryptography;
  auth: AuthProvider;
  monitoring: ErrorReporter;
}
