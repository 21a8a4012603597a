import { ArrowBendUpRightIcon } from 'phosphor-react-native/src/icons/ArrowBendUpRight';
import { DevicesIcon } from 'phosphor-react-native/src/icons/Devices';
import { ListNumbersIcon } from 'phosphor-react-native/src/icons/ListNumbers';
import { VoicemailIcon } from 'phosphor-react-native/src/icons/Voicemail';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Choice } from '@/ui/Choice';
import { Column, Row } from '@/ui/Flex';
import { FormTextField } from '@/ui/FormTextField';
import { MenuGroup } from '@/ui/MenuGroup';
import { Section } from '@/ui/Section';
import { Slider } from '@/ui/Slider';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

import { GreetingField } from './GreetingField';
import type { RuleForm } from './ruleForm';

const ACTION_ROWS = [
  [
    { value: 'simultaneous', label: 'Ring together', icon: DevicesIcon },
    { value: 'sequential', label: 'Ring in sequence', icon: ListNumbersIcon },
  ],
  [
    { value: 'forward', label: 'Forward', icon: ArrowBendUpRightIcon },
    { value: 'voicemail', label: 'Voicemail', icon: VoicemailIcon },
  ],
] as const;

const EXPLANATIONS = {
  simultaneous: 'All your phones ring at once, then the call goes to voicemail.',
  sequential: 'Your mobile rings first, then your desk phone, then the call goes to voicemail.',
  forward: "If the number doesn't answer in time, the call goes to your business voicemail.",
  voicemail: "Your phones don't ring. Callers hear the greeting right away.",
};

const formatSeconds = (durationSec: number): string => `${durationSec} s`;

export function ActionFields({ form }: { form: RuleForm }): ReactElement {
  const { field } = useController({ control: form.control, name: 'action' });
  return (
    <>
      <Section title="Action">
        <Column role="radiogroup" aria-label="Action" gap="sm">
          {ACTION_ROWS.map((options) => (
            <Row key={options[0].value} gap="sm">
              {options.map(({ value, ...option }) => (
                <Choice
                  key={value}
                  {...option}
                  selected={field.value === value}
                  onPress={() => field.onChange(value)}
                />
              ))}
            </Row>
          ))}
        </Column>
      </Section>
      {field.value === 'forward' && (
        <FormTextField
          control={form.control}
          name="forwardTo"
          label="Forward to"
          placeholder="Phone number"
          keyboardType="phone-pad"
          autoComplete="tel"
        />
      )}
      <MenuGroup dividerInset={spacing.lg} footer={EXPLANATIONS[field.value]}>
        {field.value !== 'voicemail' && <RingTimeoutField form={form} />}
        <GreetingField form={form} />
      </MenuGroup>
    </>
  );
}

function RingTimeoutField({ form }: { form: RuleForm }): ReactElement {
  const { field } = useController({ control: form.control, name: 'ringTimeoutSec' });
  return (
    <Column style={styles.ringTimeout}>
      <Row aria-hidden justify="space-between" gap="sm">
        <Text variant="label">Ring timeout</Text>
        <Text variant="bodyStrong" color="accent" tabular style={styles.value}>
          {formatSeconds(field.value)}
        </Text>
      </Row>
      <Slider
        label="Ring timeout"
        value={field.value}
        min={10}
        max={60}
        step={5}
        formatValue={formatSeconds}
        onChange={field.onChange}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  ringTimeout: { padding: spacing.lg, paddingBottom: spacing.xs },
  value: { flexShrink: 0 },
});
