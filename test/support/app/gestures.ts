import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

// Everything is found by role and label, as a screen reader would find it.

export async function tap(name, role = 'button') {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export function choose(name) {
  return tap(name, 'radio');
}

export async function type(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** Moves a slider by that many steps: up when positive, down when negative. */
export async function slide(name, steps) {
  const nativeEvent = { actionName: steps > 0 ? 'increment' : 'decrement' };

  for (let step = 0; step < Math.abs(steps); step += 1) {
    await fireEventAsync(await screen.findByRole('adjustable', { name }), 'accessibilityAction', {
      nativeEvent,
    });
  }
}

/** The back gesture, or Android's Back button. */
export function goBack() {
  return happen(() => router.back());
}

/** Does something from outside the screen, such as moving the clock, and lets the app react. */
export async function happen(event) {
  await act(async () => {
    await event();
  });
}
