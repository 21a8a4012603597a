import { router } from 'expo-router';
import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import type { ReactElement } from 'react';

import { formatTimer } from '@/format/duration';
import { Text } from '@/ui/Text';
import { TopBanner } from '@/ui/TopBanner';

import { useQueues } from './queries';
import { useIsOnCall } from './useIsOnCall';
import { useWrapUpCountdown } from './useWrapUpCountdown';

/** Shows the countdown above the tabs, unless a call's banner is there. */
export function WrapUpBanner(): ReactElement | null {
  const endsAt = useQueues().data?.agentStatus?.wrapUpEndsAt;
  const isOnCall = useIsOnCall();
  return endsAt && !isOnCall ? <CountdownBanner endsAt={endsAt} /> : null;
}

function CountdownBanner({ endsAt }: { endsAt: string }): ReactElement | null {
  const remainingSec = useWrapUpCountdown(endsAt);
  if (remainingSec === 0) return null;
  return (
    <TopBanner
      icon={NotePencilIcon}
      tone="accent"
      title="Wrap-up"
      detail="End or extend"
      onPress={() => router.push('/queues')}
    >
      <Text variant="rowTitle" color="onSolid" tabular maxFontSizeMultiplier={1.3}>
        {formatTimer(remainingSec)}
      </Text>
    </TopBanner>
  );
}
