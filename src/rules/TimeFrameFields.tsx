import type { ReactElement } from 'react';
import { useController, useFormState } from 'react-hook-form';

import { useCurrentUser } from '@/auth/currentUser';
import { getCityName } from '@/settings/timeZones';
import { getAdapters } from '@/device/adapters';
import { Choice } from '@/ui/Choice';
import { FieldError } from '@/ui/FieldError';
import { Column, Row } from '@/ui/Flex';
import { Section } from '@/ui/Section';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Text } from '@/ui/Text';
import { createStyles, radii, spacing } from '@/ui/theme';

import { type RuleForm, TIME_FRAME_RULES } from './ruleForm';
import { DAY_NAMES, getShortDayName } from './ruleSummary';
import { parseTimeOfDay, serializeTimeOfDay } from './timeOfDay';

const TIME_FRAMES = [
  { value: 'always', label: 'Always' },
  { value: 'scheduled', label: 'Days and times' },
] as const;

const DAYS = DAY_NAMES.map((_, index) => index + 1);

export function TimeFrameFields({ form }: { form: RuleForm }): ReactElement {
  const { control } = form;
  const { field } = useController({ control, name: 'timeFrame' });
  const { errors } = useFormState({ control });
  const timeError = (errors.end ?? errors.start)?.message;
  const { timeZone } = useCurrentUser();
  const isScheduled = field.value === 'scheduled';
  const zoneNote = `In your time zone, ${getCityName(timeZone)}.`;

  return (
    <Section title="Time frame" footer={isScheduled && !timeError ? zoneNote : undefined}>
      <SegmentedControl
        label="Time frame"
        options={TIME_FRAMES}
        value={field.value}
        onChange={field.onChange}
      />
      {isScheduled && (
        <Column gap="sm">
          <DayChoices form={form} />
          <FieldError message={errors.days?.message} />
          <Row gap="sm" wrap>
            <TimeField form={form} name="start" label="Start" isInvalid={Boolean(errors.start)} />
            <TimeField form={form} name="end" label="End" isInvalid={Boolean(errors.end)} />
          </Row>
          <FieldError message={timeError} align="right" />
        </Column>
      )}
    </Section>
  );
}

function DayChoices({ form }: { form: RuleForm }): ReactElement {
  const styles = useStyles();
  const { field } = useController({
    control: form.control,
    name: 'days',
    rules: TIME_FRAME_RULES.days,
  });
  const days = field.value;

  function toggleDay(toggledDay: number): void {
    const nextDays = DAYS.filter((day) => days.includes(day) !== (day === toggledDay));
    field.onChange(nextDays);
    void form.trigger('days');
  }

  return (
    <Row gap="xs" justify="space-between" style={styles.days}>
      {DAYS.map((day) => (
        <Choice
          key={day}
          label={getShortDayName(day)}
          aria-label={DAY_NAMES[day - 1]}
          shape="circle"
          multiple
          selected={days.includes(day)}
          onPress={() => toggleDay(day)}
        />
      ))}
    </Row>
  );
}

interface TimeFieldProps {
  form: RuleForm;
  name: 'start' | 'end';
  label: string;
  isInvalid: boolean;
}

function TimeField({ form, name, label, isInvalid }: TimeFieldProps): ReactElement {
  const styles = useStyles();
  const { DateTimeInput } = getAdapters();
  const rules = name === 'end' ? TIME_FRAME_RULES.end : undefined;
  const { field } = useController({ control: form.control, name, rules });
  return (
    <Row justify="space-between" style={[styles.timeField, isInvalid && styles.invalid]}>
      <Text aria-hidden variant="secondary" color="muted">
        {label}
      </Text>
      <DateTimeInput
        label={`${label} time`}
        mode="time"
        value={parseTimeOfDay(field.value)}
        onChange={(date) => {
          field.onChange(serializeTimeOfDay(date, name));
          void form.trigger(['start', 'end']);
        }}
      />
    </Row>
  );
}

const useStyles = createStyles((theme) => ({
  days: { paddingVertical: spacing.xs },
  timeField: {
    flexGrow: 1,
    minHeight: 52,
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.field,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  invalid: { borderColor: theme.tones.danger.text },
}));
