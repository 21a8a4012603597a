import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import type { ReactElement } from 'react';

import type { DateTimeInputProps } from '@/device/DateTimeInput';
import { MIN_TOUCH_SIZE, radii, spacing, typography, useTheme } from '@/ui/theme';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDateTimeInput(props: DateTimeInputProps): ReactElement {
  const { label, mode, value, minimumDate, onChange } = props;
  const { colors, scheme } = useTheme();
  const parts = { date: format(value, PATTERNS.date), time: format(value, PATTERNS.time) };

  function handleChange(text: string) {
    const { date, time }: typeof parts = { ...parts, [mode]: text };
    const nextValue = parse(`${date} ${time}`, `${PATTERNS.date} ${PATTERNS.time}`, value);
    if (isValid(nextValue)) onChange(nextValue);
  }

  return (
    <input
      aria-label={label}
      type={mode}
      value={parts[mode]}
      min={minimumDate && format(minimumDate, PATTERNS[mode])}
      onChange={(event) => handleChange(event.target.value)}
      style={{
        height: MIN_TOUCH_SIZE,
        paddingBlock: 0,
        paddingInline: spacing.md,
        border: 'none',
        borderRadius: radii.field,
        background: colors.control,
        color: colors.text,
        colorScheme: scheme,
        fontFamily: typography.rowTitle.fontFamily,
        fontSize: typography.rowTitle.fontSize,
      }}
    />
  );
}
