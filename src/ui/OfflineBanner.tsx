import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ReactElement } from 'react';

import { Banner } from './Banner';

interface OfflineBannerProps {
  title?: string;
  message?: string;
}

export function OfflineBanner({
  title = "You're offline",
  message,
}: OfflineBannerProps): ReactElement {
  return <Banner icon={WifiSlashIcon} title={title} message={message} />;
}
