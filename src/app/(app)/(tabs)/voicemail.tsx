import { TabScreen } from '@/ui/TabScreen';

export default function VoicemailRoute() {
  return <TabScreen title="Voicemail">{null}</TabScreen>;
}
