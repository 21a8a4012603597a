import { screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { mockApi, setOnline } from '@/testing/api';
import { renderScreen } from '@/testing/render';
import { Button } from '@/ui/Button';
import { FormTextField } from '@/ui/FormTextField';

import { sendRequest } from './http';
import { queryClient } from './queryClient';
import { useApiMutation } from './useApiMutation';

function NameForm() {
  const form = useForm({ defaultValues: { name: '' } });
  const { mutate } = useApiMutation({
    mutationFn: () => sendRequest({ method: 'post', url: '/names' }),
    invalidates: [['names']],
    successMessage: 'Saved',
    form,
  });
  return (
    <>
      <FormTextField control={form.control} name="name" label="Name" />
      <Button label="Save" onPress={() => mutate()} />
    </>
  );
}

async function submitForm() {
  renderScreen(<NameForm />);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
}

test('a success invalidates the listed queries', async () => {
  queryClient.setQueryData(['names', 'all'], []);
  mockApi.onPost('/names').reply(204);
  await submitForm();
  await screen.findByText('Saved');
  expect(queryClient.getQueryState(['names', 'all'])?.isInvalidated).toBe(true);
});

test('a timeout offers Retry, which repeats the request', async () => {
  mockApi.onPost('/names').timeoutOnce().onPost('/names').reply(204);
  await submitForm();
  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));
  expect(await screen.findByText('Saved')).toBeOnTheScreen();
});

test("a refusal shows the server's message without Retry", async () => {
  mockApi.onPost('/names').reply(409, { code: 'in_use', message: 'This name is in use.' });
  await submitForm();
  expect(await screen.findByText('This name is in use.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('a field error appears beside its field instead of in a toast', async () => {
  mockApi.onPost('/names').reply(422, { message: 'Invalid', fieldErrors: { name: 'Too long' } });
  await submitForm();
  expect(await screen.findByText('Too long')).toBeOnTheScreen();
  expect(screen.queryByText('Invalid')).toBeNull();
});

test('an offline change fails immediately and is not sent on reconnect', async () => {
  setOnline(false);
  await submitForm();
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  setOnline(true);
  expect(mockApi.history).toHaveLength(0);
});

test('a lost response invalidates the cache, since the change may have been applied', async () => {
  queryClient.setQueryData(['names', 'all'], []);
  mockApi.onPost('/names').timeout();
  await submitForm();
  await screen.findByRole('button', { name: 'Retry' });
  expect(queryClient.getQueryState(['names', 'all'])?.isInvalidated).toBe(true);
});
