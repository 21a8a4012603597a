import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useCurrentUser } from '@/auth/currentUser';

import { ContactEditor } from './ContactEditor';
import { appendNumber, getFormValues } from './contactForm';

export function NewContactScreen(): ReactElement {
  const { name = '', number = '' } = useLocalSearchParams<{ name?: string; number?: string }>();
  const { region } = useCurrentUser().company;
  const numbers = appendNumber([], number);
  return <ContactEditor defaultValues={getFormValues({ name, numbers, email: null }, region)} />;
}
