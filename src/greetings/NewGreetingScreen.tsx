import type { ReactElement } from 'react';

import { RecorderPage } from '@/audio/RecorderPage';

import { createGreeting } from './queries';

export function NewGreetingScreen(): ReactElement {
  return (
    <RecorderPage
      title="New greeting"
      prompt="Say your name and when you'll call back."
      defaultName=""
      nameHint="Only you see the name. Callers hear the greeting once you set it active."
      save={createGreeting}
    />
  );
}
