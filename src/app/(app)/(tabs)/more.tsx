import { SignOutRow } from '@/auth/SignOutRow';
import { MenuGroup } from '@/ui/MenuGroup';
import { ScrollArea } from '@/ui/ScrollArea';
import { TabScreen } from '@/ui/TabScreen';

export default function MoreRoute() {
  return (
    <TabScreen title="More">
      <ScrollArea>
        <MenuGroup>
          <SignOutRow />
        </MenuGroup>
      </ScrollArea>
    </TabScreen>
  );
}
