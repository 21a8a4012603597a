import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useCallback, useEffect, useMemo, useRef, useState } from 'react';

import { useCurrentUser } from '@/auth/currentUser';
import { List } from '@/ui/List';
import { ListHeader } from '@/ui/ListHeader';

import { AlphabetIndex } from './AlphabetIndex';
import type { Contact } from './contact';
import { ContactRow } from './ContactRow';
import { ContactSheet } from './ContactSheet';
import { type ContactListItem, findSectionIndex, insertSectionLetters } from './listItems';
import { NoMatches } from './NoMatches';
import { searchContacts } from './search';

const MIN_INDEXED_CONTACT_COUNT = 10;
const DRAW_DISTANCE = 250;
// Each keystroke replaces the rendered rows, so a search renders few beyond the screen.
const SEARCH_DRAW_DISTANCE = 30;
// FlashList also rerenders the unused rows in its pool whenever the data changes.
const MAX_POOLED_ROW_COUNT = 2;

const getItemKey = (item: ContactListItem) =>
  typeof item === 'string' ? `letter:${item}` : item.id;
const getItemType = (item: ContactListItem) => typeof item;

interface ContactListProps {
  contacts: Contact[];
  query: string;
}

export function ContactList({ contacts, query }: ContactListProps): ReactElement {
  const { region } = useCurrentUser().company;
  const listRef = useRef<FlashListRef<ContactListItem>>(null);
  const [selectedId, setSelectedId] = useState<string>();
  const isSearching = query.trim() !== '';
  const items = useMemo(() => {
    const entries = searchContacts(contacts, query);
    return isSearching ? entries.map(({ contact }) => contact) : insertSectionLetters(entries);
  }, [contacts, query, isSearching]);

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  const selectContact = useCallback(({ id }: Contact) => setSelectedId(id), []);
  const scrollToLetter = useCallback(
    (letter: string) =>
      void listRef.current?.scrollToIndex({ index: findSectionIndex(items, letter) }),
    [items],
  );
  const renderItem = useCallback(
    ({ item }: { item: ContactListItem }) =>
      typeof item === 'string' ? (
        <ListHeader title={item} />
      ) : (
        <ContactRow contact={item} region={region} onPress={selectContact} />
      ),
    [region, selectContact],
  );

  if (items.length === 0) return <NoMatches message="Try another name or number." />;
  return (
    <>
      <List
        ref={listRef}
        data={items}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        renderItem={renderItem}
        drawDistance={isSearching ? SEARCH_DRAW_DISTANCE : DRAW_DISTANCE}
        maxItemsInRecyclePool={MAX_POOLED_ROW_COUNT}
        showsVerticalScrollIndicator={isSearching}
      />
      {!isSearching && contacts.length >= MIN_INDEXED_CONTACT_COUNT && (
        <AlphabetIndex onSelect={scrollToLetter} />
      )}
      <ContactSheet
        contact={selectedId ? contacts.find(({ id }) => id === selectedId) : undefined}
        onClose={() => setSelectedId(undefined)}
      />
    </>
  );
}
