import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ReactElement } from 'react';

import { Banner } from './Banner';

export function OfflineBanner({ message }: { message?: string }): ReactElement {
  return <Banner icon={WifiSlashIcon} title="You're offline" message={message} />;
}
