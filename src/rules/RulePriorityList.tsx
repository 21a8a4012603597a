import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';

import { useBottomInset } from '@/ui/bottomInset';
import { Column } from '@/ui/Flex';
import { Section } from '@/ui/Section';
import { spacing } from '@/ui/theme';

import type { Rule, RuleList } from './queries';
import { RuleRow } from './RuleRow';
import { useRuleListActions } from './useRuleListActions';

const FALLBACK_NOTE =
  'The first enabled rule that matches decides. If none does, all your devices ring for 30 s, then the call goes to voicemail.';
// Lets a touch outside the handle scroll the list or swipe back.
const DRAG_ACTIVATION_DISTANCE = 5;

interface RulePriorityListProps {
  list: RuleList;
  header: ReactNode;
}

export function RulePriorityList({ list, header }: RulePriorityListProps): ReactElement {
  const { items: rules, rightNow } = list;
  const paddingBottom = useBottomInset();
  const { toggleRule, reorderRules } = useRuleListActions();

  function moveRule(rule: Rule, toIndex: number): void {
    const nextRules = rules.filter(({ id }) => id !== rule.id);
    nextRules.splice(toIndex, 0, rule);
    reorderRules(nextRules);
  }

  function renderItem({ item: rule, drag, isActive }: RenderItemParams<Rule>): ReactElement {
    const index = rules.findIndex(({ id }) => id === rule.id);
    return (
      <RuleRow
        rule={rule}
        index={index}
        ruleCount={rules.length}
        isInEffect={rule.id === rightNow.ruleId}
        isDragging={isActive}
        onDragStart={drag}
        onMove={(offset) => moveRule(rule, index + offset)}
        onToggle={(enabled) => toggleRule(rule.id, enabled)}
      />
    );
  }

  return (
    <DraggableFlatList
      data={rules}
      keyExtractor={({ id }) => id}
      renderItem={renderItem}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      onDragEnd={({ data, from, to }) => from !== to && reorderRules(data)}
      containerStyle={styles.container}
      style={styles.container}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      ListHeaderComponent={
        <Column gap="xl" style={styles.header}>
          {header}
          <Section title="Priority order" detail={rules.length > 1 ? 'Drag to reorder' : undefined}>
            {null}
          </Section>
        </Column>
      }
      ListFooterComponent={<Section footer={FALLBACK_NOTE}>{null}</Section>}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { padding: spacing.lg },
  header: { paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.sm },
});
