import { createStandInAuth } from '@predictions/dev-mobile/stand-ins/auth';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { AppleAuthenticationButton } from 'expo-apple-authentication';

import { openFreshInstall } from '../../../test/support/app/open-app';
import { AppleButton } from '../../src/device/apple-button';

// The library's native half, which Android lacks.
jest.mock('expo-apple-authentication/build/ExpoAppleAuthenticationButton', () => 'NativeButton');

test("Apple's own button signs in", async () => {
  const auth = { ...createStandInAuth(['apple']), systemButtons: { apple: AppleButton } };
  const app = await openFreshInstall({ at: '/sign-in', services: { auth } });

  await fireEventAsync.press(screen.UNSAFE_getByType(AppleAuthenticationButton));

  await waitFor(() => expect(app.account).not.toBeNull());
});
