import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { Row } from '../../../ui/layout';
import { useColors } from '../../../ui/theme';

interface Props {
  value: number;
  range: { earliest: number; latest: number };
  zone: string;
  onChange: (deadline: number) => void;
  onClose: () => void;
}

/** The system's own picker: a control in the form on iOS, two dialogs in turn on Android. */
export function DeadlinePicker(props: Props): ReactNode {
  return Platform.OS === 'android' ? (
    <DateThenTimeDialogs {...props} />
  ) : (
    <InlinePicker {...props} />
  );
}

function InlinePicker({ value, range, zone, onChange }: Props): ReactNode {
  const colors = useColors();

  return (
    <Row>
      <DateTimePicker
        accessibilityLabel="Deadline"
        mode="datetime"
        display="compact"
        value={new Date(value)}
        minimumDate={new Date(range.earliest)}
        maximumDate={new Date(range.latest)}
        timeZoneName={zone}
        accentColor={colors.accent}
        onValueChange={(_event, time) => onChange(time.getTime())}
      />
    </Row>
  );
}

function DateThenTimeDialogs({ value, range, zone, onChange, onClose }: Props): ReactNode {
  function askForTime(day: Date): void {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: day,
      timeZoneName: zone,
      onDismiss: onClose,
      onValueChange(_event, time) {
        onChange(time.getTime());
        onClose();
      },
    });
  }

  const askForDay = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: new Date(value),
      minimumDate: new Date(range.earliest),
      maximumDate: new Date(range.latest),
      timeZoneName: zone,
      onDismiss: onClose,
      onValueChange: (_event, day) => askForTime(day),
    });
  });

  useEffect(() => askForDay(), []);

  return null;
}
