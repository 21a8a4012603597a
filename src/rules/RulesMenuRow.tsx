import { router } from 'expo-router';
import { ArrowsSplitIcon } from 'phosphor-react-native/src/icons/ArrowsSplit';
import type { ReactElement } from 'react';

import { MenuRow } from '@/ui/MenuRow';

import { useRules } from './queries';

export function RulesMenuRow(): ReactElement {
  const { data: list } = useRules();
  const ruleInEffect = list?.items.find(({ id }) => id === list.rightNow.ruleId);
  return (
    <MenuRow
      icon={ArrowsSplitIcon}
      label="Answering Rules"
      value={list && (ruleInEffect?.name ?? 'Ring all')}
      onPress={() => router.push('/rules')}
    />
  );
}
