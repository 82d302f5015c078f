import { createStandInCryptography } from '@predictions/dev-mobile/stand-ins/cryptography';

import { encryptionKeyOf, keyIdOf, parseRecoveryCode } from '../../../src/data/keys/secret';

export async function keyFromCode(recoveryCode: string) {
  const secret = parseRecoveryCode(recoveryCode);
  if (!secret) throw new Error('That is not a recovery code.');

  const cipher = await createStandInCryptography().createCipher(encryptionKeyOf(secret));
  return { id: keyIdOf(secret), cipher };
}
