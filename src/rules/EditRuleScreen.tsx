import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { ArrowsSplitIcon } from 'phosphor-react-native/src/icons/ArrowsSplit';
import { type ReactElement, useState } from 'react';

import { CardSkeleton } from '@/ui/CardSkeleton';
import { EmptyState } from '@/ui/EmptyState';
import { Page } from '@/ui/Page';
import { QueryState } from '@/ui/QueryState';

import { rulesQuery } from './queries';
import { RuleEditor } from './RuleEditor';

export function EditRuleScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(rulesQuery);
  const listedRule = query.data?.items.find((rule) => rule.id === id);
  // The editor keeps its rule after a deletion, so that it can close normally.
  const [rule, setRule] = useState(listedRule);
  if (listedRule && listedRule !== rule) setRule(listedRule);

  if (rule) return <RuleEditor rule={rule} />;
  return (
    <Page title="Edit rule" scroll={false}>
      <QueryState query={query} loading={<CardSkeleton />}>
        <EmptyState
          icon={ArrowsSplitIcon}
          title="Rule not found"
          message="It may have been deleted on another phone."
        />
      </QueryState>
    </Page>
  );
}
