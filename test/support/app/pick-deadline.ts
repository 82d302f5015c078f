import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { choose } from './gestures';

/** Answers the system's date and time picker with this moment. */
export async function pickDeadline(time) {
  if (Platform.OS === 'android') {
    jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockImplementation(({ onValueChange }) => onValueChange({}, new Date(time)));
    await choose('Pick a time');
    return;
  }

  await choose('Pick a time');
  await fireEventAsync(screen.getByLabelText('Deadline'), 'change', {
    nativeEvent: { timestamp: time },
  });
}
