import { TabScreen } from '@/ui/TabScreen';

export default function MessagesRoute() {
  return <TabScreen title="Messages">{null}</TabScreen>;
}
