import { fireEventAsync, screen } from '@testing-library/react-native';

// A stack renders the buttons of a hidden header too, and leaves the hiding to the native side.
function isShown(element) {
  return element === null || (!element.props.hidden && isShown(element.parent));
}

export async function tapHelpInHeader() {
  const buttons = await screen.findAllByRole('button', { name: 'Crisis help' });

  await fireEventAsync.press(buttons.find(isShown));
}
