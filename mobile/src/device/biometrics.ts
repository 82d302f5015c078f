import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

/** "noPasscode" means that this phone has no way at all to tell who is holding it. */
export type OwnerCheck = 'confirmed' | 'declined' | 'noPasscode';

export interface Biometrics {
  /** Asks for Face ID, a fingerprint or the phone's passcode. */
  checkOwner(reason: string): Promise<OwnerCheck>;
}

export const biometrics: Biometrics = {
  async checkOwner(reason) {
    const result = await authenticateAsync({ promptMessage: reason, requireConfirmation: false });
    if (result.success) return 'confirmed';

    // iOS also reports no security when it merely cannot check, so the error has to agree.
    const mayLackPasscode = result.error === 'passcode_not_set' || result.error === 'not_enrolled';
    if (!mayLackPasscode) return 'declined';

    return (await getEnrolledLevelAsync()) === SecurityLevel.NONE ? 'noPasscode' : 'declined';
  },
};
