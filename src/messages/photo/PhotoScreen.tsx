import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { Stack, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { formatDayAndTime } from '@/format/time';
import { ErrorState } from '@/ui/ErrorState';
import { Page } from '@/ui/Page';
import { QueryState } from '@/ui/QueryState';
import { useTheme } from '@/ui/theme';

import { fetchMessage, findCachedMessage } from '../messageQueries';
import { getImageSource } from './imageSources';
import { Zoomable } from './Zoomable';

export function PhotoScreen(): ReactElement {
  const { threadId, messageId } = useLocalSearchParams<{ threadId: string; messageId: string }>();
  const { colors } = useTheme();
  const [hasFailed, setHasFailed] = useState(false);
  const query = useQuery({
    queryKey: ['photo', messageId],
    queryFn: () => fetchMessage(threadId, messageId),
    initialData: () => findCachedMessage(threadId, messageId),
    meta: { persist: false },
  });

  // The refetch renews a URL that has expired.
  const reloadImage = () => query.refetch().then(() => setHasFailed(false));

  return (
    <Page
      title={query.data?.senderName ?? 'Photo'}
      subtitle={query.data && formatDayAndTime(query.data.sentAt)}
      backIcon="close"
      scroll={false}
    >
      <Stack.Screen options={{ animation: 'fade' }} />
      <QueryState
        query={query}
        isEmpty={hasFailed}
        empty={<ErrorState message="This photo couldn't be loaded." onRetry={reloadImage} />}
        loading={
          <ActivityIndicator aria-label="Loading" color={colors.muted} style={styles.fill} />
        }
      >
        {(message) => (
          <Zoomable>
            <Image
              source={getImageSource(message, 'imageUrl')}
              placeholder={getImageSource(message, 'thumbnailUrl')}
              accessibilityLabel={message.text ?? 'Photo'}
              contentFit="contain"
              placeholderContentFit="contain"
              allowDownscaling={false}
              style={styles.fill}
              onError={() => setHasFailed(true)}
            />
          </Zoomable>
        )}
      </QueryState>
    </Page>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
