import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PRESENCE_APPEARANCE } from '@/presence/presenceAppearance';
import { useOwnPresence } from '@/presence/status';
import { Dot } from '@/ui/Dot';
import { MenuGroup } from '@/ui/MenuGroup';
import { MenuRow } from '@/ui/MenuRow';

export function StatusGroup(): ReactElement {
  const { state, note } = useOwnPresence();
  const { label, tone } = PRESENCE_APPEARANCE[state];
  return (
    <MenuGroup>
      <MenuRow
        leading={
          <View style={styles.dot}>
            <Dot tone={tone} size={12} />
          </View>
        }
        label={label}
        description={note}
        value="My status"
        onPress={() => router.push('/settings/status')}
      />
    </MenuGroup>
  );
}

// Centres the dot on the icon column of the other groups.
const styles = StyleSheet.create({ dot: { paddingLeft: 9, paddingRight: 5 } });
