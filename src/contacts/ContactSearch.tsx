import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/ui/SearchField';
import { spacing } from '@/ui/theme';

interface ContactSearchProps {
  placeholder: string;
  showsField: boolean;
  renderResults: (query: string) => ReactNode;
}

/** Holds the query, so that a keystroke renders only the field and the results. */
export function ContactSearch({
  placeholder,
  showsField,
  renderResults,
}: ContactSearchProps): ReactElement {
  const [query, setQuery] = useState('');
  return (
    <>
      {showsField && (
        <View style={styles.field}>
          <SearchField value={query} onChangeText={setQuery} placeholder={placeholder} />
        </View>
      )}
      <View style={styles.results}>{renderResults(query)}</View>
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  results: { flex: 1 },
});
