import { router } from 'expo-router';
import { ArrowsSplitIcon } from 'phosphor-react-native/src/icons/ArrowsSplit';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactElement } from 'react';

import { OfflineNotice } from '@/api/OfflineNotice';
import { Button } from '@/ui/Button';
import { CardSkeleton } from '@/ui/CardSkeleton';
import { EmptyState } from '@/ui/EmptyState';
import { Page } from '@/ui/Page';
import { QueryState } from '@/ui/QueryState';

import { useRules } from './queries';
import { RightNowCard } from './RightNowCard';
import { RulePriorityList } from './RulePriorityList';

function openNewRule(): void {
  router.push('/rules/new');
}

export function RulesScreen(): ReactElement {
  const query = useRules();
  const isEmpty = query.data?.items.length === 0;
  const header = query.data && (
    <>
      <OfflineNotice subject="rules" updatedAt={query.dataUpdatedAt} />
      <RightNowCard rightNow={query.data.rightNow} />
    </>
  );

  return (
    <Page
      title="Answering Rules"
      action={<Button label="New" size="small" icon={PlusIcon} onPress={openNewRule} />}
      scroll={isEmpty}
    >
      {isEmpty && header}
      <QueryState
        query={query}
        loading={<CardSkeleton />}
        isEmpty={isEmpty}
        empty={
          <EmptyState
            icon={ArrowsSplitIcon}
            title="No rules yet"
            message="Forward calls at lunch, or send them to voicemail after hours."
            action={{ label: 'Create a rule', onPress: openNewRule }}
          />
        }
      >
        {(list) => <RulePriorityList list={list} header={header} />}
      </QueryState>
    </Page>
  );
}
