import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { useDateFormat } from '../../shell/use-date-format';
import { useTimeZone } from '../../shell/use-time';
import { Row } from '../../ui/layout';
import { List, ListRow } from '../../ui/list';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';

interface Props {
  label: string;
  value: number;
  onChange: (day: number) => void;
}

/** The system's own date picker: a control in the form on iOS, a dialog on Android. */
export function DayField({ label, value, onChange }: Props): ReactNode {
  const colors = useColors();
  const formatDate = useDateFormat('date');
  const picker = {
    value: new Date(value),
    timeZoneName: useTimeZone(),
    onValueChange: (_event: unknown, day: Date) => onChange(day.getTime()),
  };

  if (Platform.OS === 'android') {
    return (
      <List>
        <ListRow
          icon="calendar-outline"
          title={label}
          detail={formatDate(value)}
          onPress={() => DateTimePickerAndroid.open({ ...picker, mode: 'date' })}
        />
      </List>
    );
  }

  return (
    <Row spread wrap>
      <Text aria-hidden>{label}</Text>
      <DateTimePicker
        {...picker}
        mode="date"
        display="compact"
        accessibilityLabel={label}
        accentColor={colors.accent}
      />
    </Row>
  );
}
