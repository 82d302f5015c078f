import { createStandInNotifications } from '@predictions/dev-mobile/stand-ins/notifications';
import { waitFor } from '@testing-library/react-native';

import { happen } from '../../../../test/support/app/gestures';
import { openApp } from '../../../../test/support/app/open-app';

export function openWithPermission(permission, options = {}) {
  const notifications = createStandInNotifications();
  notifications.setPermission(permission);

  return openApp({ ...options, services: { notifications } });
}

/** Opens the app on worries that have reminders, and waits until those are scheduled. */
export async function openWithReminders(worries, options = {}) {
  const app = await openWithPermission('granted', { worries, ...options });
  await waitFor(() => expect(app.notifications.scheduled()).not.toEqual([]));

  return app;
}

export async function leaveAndReturn({ lifecycle }) {
  await happen(() => lifecycle.become('background'));
  await happen(() => lifecycle.become('active'));
}
