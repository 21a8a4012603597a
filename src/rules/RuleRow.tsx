import { router } from 'expo-router';
import { DotsSixVerticalIcon } from 'phosphor-react-native/src/icons/DotsSixVertical';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useCurrentUser } from '@/auth/currentUser';
import { Chip } from '@/ui/Chip';
import { Divider } from '@/ui/Divider';
import { Column, Row } from '@/ui/Flex';
import { triggerHaptic } from '@/ui/haptics';
import { Icon } from '@/ui/Icon';
import { Switch } from '@/ui/Switch';
import { Text } from '@/ui/Text';
import { createStyles, MIN_TOUCH_SIZE, radii, spacing } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import type { Rule } from './queries';
import { describeAction, describeTimeFrame } from './ruleSummary';

interface RuleRowProps {
  rule: Rule;
  index: number;
  ruleCount: number;
  isInEffect: boolean;
  isDragging: boolean;
  onDragStart: () => void;
  onMove: (offset: 1 | -1) => void;
  onToggle: (enabled: boolean) => void;
}

/** One row of a card. Each row draws its share of the border, since rows move independently. */
export function RuleRow(props: RuleRowProps): ReactElement {
  const { rule, index, ruleCount, isDragging } = props;
  const styles = useStyles();
  const { region } = useCurrentUser().company;
  const isFirst = index === 0;
  const isLast = index === ruleCount - 1;
  const moveActions = [
    ...(isFirst ? [] : [{ name: 'moveUp', label: 'Move up' }]),
    ...(isLast ? [] : [{ name: 'moveDown', label: 'Move down' }]),
  ];

  return (
    <View
      style={[
        styles.cell,
        (isFirst || isDragging) && styles.first,
        (isLast || isDragging) && styles.last,
        isDragging && styles.dragging,
      ]}
    >
      {!isFirst && !isDragging && <Divider inset={MIN_TOUCH_SIZE} />}
      <Row align="stretch">
        <Touchable
          aria-label={`Reorder ${rule.name}, priority ${index + 1} of ${ruleCount}`}
          accessibilityActions={moveActions}
          onAccessibilityAction={({ nativeEvent }) =>
            props.onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
          }
          onPressIn={() => {
            triggerHaptic();
            props.onDragStart();
          }}
          style={styles.handle}
        >
          <Icon icon={DotsSixVerticalIcon} color="muted" weight="bold" />
        </Touchable>
        <Touchable
          feedback="highlight"
          onPress={() => router.push(`/rules/${rule.id}`)}
          style={styles.summary}
        >
          <Row gap="xs" wrap style={styles.title}>
            <Text variant="label" color={rule.enabled ? 'text' : 'muted'}>
              {rule.name}
            </Text>
            {rule.enabled && props.isInEffect && <Chip label="In effect" tone="success" />}
            {rule.enabled && rule.neverMatches && <Chip label="Never applies" tone="warning" />}
          </Row>
          <Text variant="secondary" color="muted">
            {describeTimeFrame(rule)}
          </Text>
          <Text variant="secondary" color="muted">
            {describeAction(rule, region)}
          </Text>
          {rule.enabled && rule.neverMatches && (
            <Text variant="secondary" color="warning">
              Rules above it always match first.
            </Text>
          )}
        </Touchable>
        <Column justify="center" style={styles.toggle}>
          <Switch label={rule.name} value={rule.enabled} onValueChange={props.onToggle} />
        </Column>
      </Row>
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  cell: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  dragging: { borderColor: theme.tones.accent.text, backgroundColor: theme.colors.raised },
  handle: {
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    touchAction: 'none',
  },
  summary: { flex: 1, gap: spacing.xxs, paddingVertical: spacing.md },
  title: { columnGap: spacing.sm },
  toggle: { paddingLeft: spacing.sm, paddingRight: spacing.lg },
}));
