import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { getCalendars } from 'expo-localization';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { formatTime } from '@/format/time';
import { Button } from '@/ui/Button';
import { useTheme } from '@/ui/theme';

export interface DateTimeInputProps {
  /** The accessible name. */
  label: string;
  /** The part of `value` that is edited. The other part is preserved. */
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  onChange: (value: Date) => void;
}

/** Shows `value` as a compact button that opens the system's picker. */
export function DateTimeInput({ label, onChange, ...props }: DateTimeInputProps): ReactElement {
  const { scheme, tones } = useTheme();
  const pickerProps = { ...props, onValueChange: (_: unknown, value: Date) => onChange(value) };
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        accessibilityLabel={label}
        accentColor={tones.accent.text}
        display="compact"
        themeVariant={scheme}
      />
    );
  }
  const text = props.mode === 'date' ? format(props.value, 'EEE, MMM d') : formatTime(props.value);
  const is24Hour = getCalendars()[0].uses24hourClock ?? undefined;
  return (
    <Button
      label={text}
      aria-label={`${label}, ${text}`}
      variant="neutral"
      size="small"
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour })}
    />
  );
}
