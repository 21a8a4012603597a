import { router } from 'expo-router';
import { ArrowsSplitIcon } from 'phosphor-react-native/src/icons/ArrowsSplit';
import { VoicemailIcon } from 'phosphor-react-native/src/icons/Voicemail';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Rule } from '@/rules/queries';
import { describeTimeFrame } from '@/rules/ruleSummary';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/Flex';
import { SelectRow } from '@/ui/SelectRow';
import { Sheet } from '@/ui/Sheet';
import { spacing } from '@/ui/theme';

import type { Greeting } from './queries';

interface GreetingSheetProps {
  greeting: Greeting;
  rules: Rule[];
  onActivate: (ruleId?: string) => void;
  onDeactivate: () => void;
  onClose: () => void;
}

export function GreetingSheet(props: GreetingSheetProps): ReactElement {
  const { greeting, rules, onActivate, onDeactivate, onClose } = props;
  const createClosingHandler = (action: () => void) => () => {
    onClose();
    action();
  };

  return (
    <Sheet
      isOpen
      title={greeting.name}
      subtitle="When should callers hear this greeting?"
      padded={false}
      onClose={onClose}
    >
      <SelectRow
        icon={VoicemailIcon}
        title="Default"
        subtitle="Unless a rule has its own greeting"
        selected={greeting.isDefault}
        onPress={createClosingHandler(() => onActivate())}
      />
      {rules.map((rule) => (
        <SelectRow
          key={rule.id}
          icon={ArrowsSplitIcon}
          title={rule.name}
          subtitle={`${describeTimeFrame(rule)}${rule.enabled ? '' : ' · Rule is off'}`}
          selected={greeting.rules.some(({ id }) => id === rule.id)}
          onPress={createClosingHandler(() => onActivate(rule.id))}
        />
      ))}
      <Row gap="md" style={styles.buttons}>
        <Button
          flex
          label="Rename"
          variant="neutral"
          onPress={createClosingHandler(() => router.push(`/greetings/${greeting.id}`))}
        />
        {greeting.active && (
          <Button
            flex
            label="Stop using"
            variant="neutral"
            onPress={createClosingHandler(onDeactivate)}
          />
        )}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingTop: spacing.lg, paddingHorizontal: spacing.xl },
});
