import type { ReactElement } from 'react';

import { RecorderPage } from '@/audio/RecorderPage';

import { AdminGuard } from './AdminGuard';
import { saveRecordedGreeting } from './queries';

export function RecordCompanyGreetingScreen(): ReactElement {
  return (
    <AdminGuard>
      <RecorderPage
        title="Company greeting"
        prompt="Invite callers to dial an extension."
        defaultName="Welcome message"
        nameHint="Saving replaces the greeting that answers your main number."
        save={saveRecordedGreeting}
      />
    </AdminGuard>
  );
}
