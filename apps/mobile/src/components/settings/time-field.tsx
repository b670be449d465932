import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useCalendars } from 'expo-localization';
import { useTheme } from 'expo-router';
import { Platform } from 'react-native';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFormat } from '@/hooks/use-format';
import type { TimeFieldProps } from './time-field.types';

/** The pickers need a date. Today would lack an hour when the clocks go forward. */
const PLAIN_DAY = '2025-01-15';

/** The platform's own time picker: in place on iOS, and a dialog on Android. */
export function TimeField({ label, value, onChange }: TimeFieldProps) {
  const format = useFormat();
  const { dark } = useTheme();
  const [{ uses24hourClock }] = useCalendars();
  const picker = {
    mode: 'time',
    value: dayjs(`${PLAIN_DAY}T${value}`).toDate(),
    onValueChange: (_event: unknown, picked: Date) => onChange(dayjs(picked).format('HH:mm')),
  } as const;

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        accessibilityLabel={label}
        themeVariant={dark ? 'dark' : 'light'}
      />
    );
  }
  const time = format.time(picker.value.getTime());
  return (
    <Touchable
      aria-label={`${label}, ${time}`}
      className="justify-center rounded-control border border-line px-3"
      onPress={() =>
        DateTimePickerAndroid.open({ ...picker, is24Hour: uses24hourClock ?? undefined })
      }
    >
      <Text mono bold>
        {time}
      </Text>
    </Touchable>
  );
}
