import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { use, useState } from 'react';

import { SearchField } from './SearchField';
import { Text } from './Text';

function Search({ resultsPromise }: { resultsPromise?: Promise<void> }) {
  const [query, setQuery] = useState('');
  if (query && resultsPromise) use(resultsPromise);
  return (
    <>
      <SearchField value={query} onChangeText={setQuery} placeholder="Search" />
      <Text>{`Results for "${query}"`}</Text>
    </>
  );
}

const typeText = (text: string) =>
  act(async () => fireEvent.changeText(screen.getByLabelText('Search'), text));

test('shows typed text before its results have rendered', async () => {
  render(<Search resultsPromise={new Promise(() => undefined)} />);

  await typeText('ma');

  expect(screen.getByDisplayValue('ma')).toBeOnTheScreen();
  expect(screen.getByText('Results for ""')).toBeOnTheScreen();
});

test('Clear empties the field', async () => {
  render(<Search />);
  await typeText('ma');

  fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(screen.getByLabelText('Search')).toHaveDisplayValue('');
});
