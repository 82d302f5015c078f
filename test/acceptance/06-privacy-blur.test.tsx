import { screen } from '@testing-library/react-native';

import { happen } from '../support/app/gestures';
import { openApp } from '../support/app/open-app';

// iOS is "inactive" while the app switcher is open.
test.each(['inactive', 'background'])(
  'the screen is blurred once the app is %s',
  async (presence) => {
    const { lifecycle } = await openApp();

    await happen(() => lifecycle.become(presence));

    expect(screen.getByLabelText('Blurred for privacy')).toBeOnTheScreen();
  },
);

test("the system's own protection is on before the app is ever left", async () => {
  const { screenPrivacy } = await openApp();

  expect(screenPrivacy.isProtecting()).toBe(true);
});
