import { useQuery } from '@tanstack/react-query';
import { useCalendars } from 'expo-localization';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { api } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import { useApiMutation } from '@/api/useApiMutation';
import { currentUserQuery, useCurrentUser } from '@/auth/currentUser';
import { NoMatches } from '@/contacts/NoMatches';
import { Chip } from '@/ui/Chip';
import { List } from '@/ui/List';
import { Page } from '@/ui/Page';
import { QueryState } from '@/ui/QueryState';
import { SearchField } from '@/ui/SearchField';
import { SelectRow } from '@/ui/SelectRow';
import { spacing } from '@/ui/theme';
import { useCloseScreen } from '@/ui/useCloseScreen';

import { describeTimeZone, getCityName, searchTimeZones } from './timeZones';

export function TimeZoneScreen(): ReactElement {
  const closeScreen = useCloseScreen();
  const [query, setQuery] = useState('');
  const { timeZone, company } = useCurrentUser();
  const phoneTimeZone = useCalendars()[0].timeZone ?? '';
  const zonesQuery = useQuery({
    queryKey: ['timeZones'],
    queryFn: ({ signal }) => api.get('/time-zones', { signal }),
    meta: { persist: false },
  });
  const mutation = useApiMutation({
    mutationFn: (name: string) => api.patch('/me', { body: { timeZone: name } }),
    invalidates: [['rules']],
    onSuccess(user) {
      queryClient.setQueryData(currentUserQuery.queryKey, user);
      closeScreen();
    },
  });
  const selectedName = mutation.isPending ? mutation.variables : timeZone;
  const pinnedNames = [timeZone, phoneTimeZone, company.timeZone];
  const zones = searchTimeZones(zonesQuery.data?.items ?? [], query, pinnedNames);

  return (
    <Page
      title="Time zone"
      scroll={false}
      header={<SearchField value={query} onChangeText={setQuery} placeholder="Search city" />}
    >
      <QueryState
        query={zonesQuery}
        isEmpty={zones.length === 0}
        empty={<NoMatches message="Try a large city near you." />}
      >
        <List
          data={zones}
          contentContainerStyle={styles.list}
          keyExtractor={({ name }) => name}
          renderItem={({ item }) => (
            <SelectRow
              title={getCityName(item.name)}
              subtitle={describeTimeZone(item)}
              titleAccessory={item.name === phoneTimeZone && <Chip label="This phone" />}
              selected={item.name === selectedName}
              onPress={() => mutation.isPending || mutation.mutate(item.name)}
            />
          )}
        />
      </QueryState>
    </Page>
  );
}

const styles = StyleSheet.create({ list: { paddingTop: spacing.sm } });
