import { TabScreen } from '@/ui/TabScreen';

export default function ContactsRoute() {
  return <TabScreen title="Contacts">{null}</TabScreen>;
}
