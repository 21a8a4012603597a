import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import type { ReactElement } from 'react';

import { useIsOnline } from '@/api/connectivity';
import { formatWeekdayAndTime } from '@/format/time';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/Flex';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

import type { RuleList } from './queries';

export function RightNowCard({ rightNow }: Pick<RuleList, 'rightNow'>): ReactElement {
  const isOnline = useIsOnline();
  return (
    <Card tone="accent" role="status" accessible>
      <Row justify="space-between" gap="xs" wrap>
        <Row gap="sm">
          <Icon icon={ClockIcon} size={16} color="accent" weight="fill" />
          <Text variant="overline" color="accent">
            {isOnline ? 'Right now' : 'Last checked'}
          </Text>
        </Row>
        <Text variant="secondary" color="accent" tabular>
          {formatWeekdayAndTime(rightNow.at, rightNow.timeZone)}
        </Text>
      </Row>
      <Column gap="sm">
        <Text variant="heading">{rightNow.title}</Text>
        <Text variant="callout" color="accent">
          {rightNow.detail}
        </Text>
      </Column>
    </Card>
  );
}
