import { router } from 'expo-router';
import { MicrophoneIcon } from 'phosphor-react-native/src/icons/Microphone';
import { VoicemailIcon } from 'phosphor-react-native/src/icons/Voicemail';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';

import { formatTimer } from '@/format/duration';
import { useGreetings } from '@/greetings/queries';
import { Button } from '@/ui/Button';
import { FieldError } from '@/ui/FieldError';
import { MenuRow } from '@/ui/MenuRow';
import { SelectRow } from '@/ui/SelectRow';
import { Sheet } from '@/ui/Sheet';

import type { RuleForm } from './ruleForm';

export function GreetingField({ form }: { form: RuleForm }): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'greetingId' });
  const greetings = useGreetings().data ?? [];
  const [isOpen, setIsOpen] = useState(false);
  const selectedName = greetings.find(({ id }) => id === field.value)?.name;

  function selectGreeting(id: string | null): void {
    field.onChange(id);
    setIsOpen(false);
  }

  function openRecorder(): void {
    setIsOpen(false);
    router.push('/greetings/new');
  }

  return (
    <>
      <MenuRow
        label="Greeting"
        value={field.value ? selectedName : 'Default'}
        description={<FieldError message={fieldState.error?.message} />}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title="Greeting"
        subtitle="What callers hear when this rule sends them to voicemail."
        padded={false}
        onClose={() => setIsOpen(false)}
      >
        <SelectRow
          icon={VoicemailIcon}
          title="Default"
          subtitle={greetings.find(({ isDefault }) => isDefault)?.name ?? 'Built-in greeting'}
          selected={field.value === null}
          onPress={() => selectGreeting(null)}
        />
        {greetings.map(({ id, name, durationSec }) => (
          <SelectRow
            key={id}
            icon={MicrophoneIcon}
            title={name}
            subtitle={formatTimer(durationSec)}
            selected={field.value === id}
            onPress={() => selectGreeting(id)}
          />
        ))}
        <Button label="Record a greeting" variant="text" onPress={openRecorder} />
      </Sheet>
    </>
  );
}
