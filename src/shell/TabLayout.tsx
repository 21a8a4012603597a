import { Tabs } from 'expo-router/js-tabs';

import { WrapUpBanner } from '@/queues/WrapUpBanner';
import { useTheme } from '@/ui/theme';
import { TopBannerLayout } from '@/ui/TopBannerLayout';

import { AppTabBar } from './AppTabBar';

export function TabLayout() {
  const { colors } = useTheme();
  return (
    <TopBannerLayout banner={<WrapUpBanner />}>
      <Tabs
        tabBar={(props) => <AppTabBar {...props} />}
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
      >
        <Tabs.Screen name="index" />
      </Tabs>
    </TopBannerLayout>
  );
}
