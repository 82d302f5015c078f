import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { Button } from '../../src/ui/button';
import { FieldError } from '../../src/ui/field-error';
import { Screen } from '../../src/ui/screen';

const VIEWPORT_HEIGHT = 600;
const ERROR_HEIGHT = 20;
const { scrollTo } = ScrollView.prototype;
const { measureLayout } = View.prototype;

function Form({ errors = [] }) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <Screen footer={<Button label="Save" onPress={jest.fn()} />}>
        <FieldError message={errors[0]} />
        <FieldError message={errors[1]} />
      </Screen>
    </SafeAreaProvider>
  );
}

/** The test renderer lays nothing out, so each test says where things are. */
function openForm({ scrolledTo = 0, keyboardHeight = 0 } = {}) {
  scrollTo.mockReset();
  KeyboardController.isVisible.mockReturnValue(keyboardHeight > 0);
  KeyboardController.state.mockReturnValue({ height: keyboardHeight });
  render(<Form />);

  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: scrolledTo } } });
}

function showErrorsAt(...tops) {
  const unmeasured = [...tops];
  measureLayout.mockImplementation((_, answer) => answer(0, unmeasured.shift(), 0, ERROR_HEIGHT));

  screen.rerender(<Form errors={tops.map(() => 'Something is missing.')} />);
}

const offsetsScrolledTo = () => scrollTo.mock.calls.map(([{ y }]) => y);

test('an error that can be seen moves nothing', () => {
  openForm();

  showErrorsAt(400);

  expect(offsetsScrolledTo()).toEqual([]);
});

test('an error further down is brought to the bottom of the screen', () => {
  openForm();

  showErrorsAt(900);

  expect(offsetsScrolledTo()).toEqual([332]);
});

test('an error behind the keyboard is brought above it', () => {
  openForm({ keyboardHeight: 300 });

  showErrorsAt(400);

  expect(offsetsScrolledTo()).toEqual([132]);
});

test('an error further up comes back with its field', () => {
  openForm({ scrolledTo: 800 });

  showErrorsAt(200);

  expect(offsetsScrolledTo()).toEqual([60]);
});

test('of two errors, the first is shown', () => {
  openForm();

  showErrorsAt(900, 1500);

  expect(offsetsScrolledTo()).toEqual([332]);
});

test('an error that follows a mended one is shown too', () => {
  openForm();
  showErrorsAt(400);
  showErrorsAt();

  showErrorsAt(900);

  expect(offsetsScrolledTo()).toEqual([332]);
});

test('trying again goes back to the error that is left', () => {
  openForm();
  showErrorsAt(400);
  measureLayout.mockImplementation((_, answer) => answer(0, 900, 0, ERROR_HEIGHT));

  fireEvent(screen.getByRole('button', { name: 'Save' }), 'touchEnd');

  expect(offsetsScrolledTo()).toEqual([332]);
});
