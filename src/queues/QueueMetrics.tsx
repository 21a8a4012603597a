import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactElement } from 'react';

import { useIsOnline } from '@/api/connectivity';
import { useElapsedSec } from '@/calls/useElapsedSec';
import { formatDuration, formatTimer } from '@/format/duration';
import { Column, Row } from '@/ui/Flex';
import { useHasLargeText } from '@/ui/fontScale';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { type ColorName, createStyles, spacing } from '@/ui/theme';

import { isLongWait, type Queue } from './queueList';

// Three metrics share one row, which must fit the narrowest phone.
const MAX_FONT_SCALE = 1.3;

export function QueueMetrics({ queue, isMuted }: { queue: Queue; isMuted: boolean }): ReactElement {
  const styles = useStyles();
  const color = isMuted ? 'muted' : 'text';
  const hasLargeText = useHasLargeText();
  const agentCount = queue.agentIds.length;
  return (
    <Row
      align="stretch"
      justify="space-between"
      gap={hasLargeText ? 'sm' : 'md'}
      style={styles.row}
    >
      <Metric label="Waiting" value={String(queue.waiting)} color={color} />
      <Column style={styles.separator} />
      <LongestWait queue={queue} color={color} />
      <Column style={styles.separator} />
      <Metric
        label={agentCount === 1 ? 'Agent' : 'Agents'}
        value={String(agentCount)}
        color={color}
      />
    </Row>
  );
}

function LongestWait({ queue, color }: { queue: Queue; color: ColorName }): ReactElement {
  // Offline, the timer would keep counting for a caller who may have been answered.
  const startTime = useIsOnline() ? queue.oldestEnteredAt : null;
  const waitSec = useElapsedSec(startTime);
  const isLong = isLongWait(queue, waitSec);
  const spokenWait = formatDuration(waitSec) + (isLong ? ', long wait' : '');
  return (
    <Metric
      label="Longest wait"
      value={startTime ? formatTimer(waitSec) : '–'}
      spokenValue={startTime ? spokenWait : 'none'}
      color={isLong ? 'warning' : color}
      isWide
    />
  );
}

interface MetricProps {
  label: string;
  value: string;
  spokenValue?: string;
  color: ColorName;
  isWide?: boolean;
}

function Metric({ label, value, spokenValue = value, color, isWide }: MetricProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <Column
      accessible
      role="group"
      aria-label={`${label}: ${spokenValue}`}
      flex={!hasLargeText}
      style={isWide && styles.wideMetric}
    >
      <Row gap="xs">
        <Text variant="title" color={color} tabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {value}
        </Text>
        {color === 'warning' && <Icon icon={WarningIcon} size={16} color={color} weight="fill" />}
      </Row>
      <Text variant="secondary" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </Text>
    </Column>
  );
}

const useStyles = createStyles((theme) => ({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  separator: { width: 1, backgroundColor: theme.colors.border },
  wideMetric: { minWidth: 104 },
}));
