import { NotificationsOffBanner } from '@/notifications/NotificationsOffBanner';
import { TabScreen } from '@/ui/TabScreen';

export default function CallsRoute() {
  return (
    <TabScreen title="Calls" header={<NotificationsOffBanner />}>
      {null}
    </TabScreen>
  );
}
