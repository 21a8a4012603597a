import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { OfflineNotice } from '@/api/OfflineNotice';
import { CardSkeleton } from '@/ui/CardSkeleton';
import { Chip } from '@/ui/Chip';
import { Page } from '@/ui/Page';
import { QueryState } from '@/ui/QueryState';

import { AdminGuard } from './AdminGuard';
import { CompanyGreetingSection } from './CompanyGreetingSection';
import { HoldMusicSection } from './HoldMusicSection';
import { companyAudioQuery } from './queries';

export function CompanyAudioScreen(): ReactElement {
  return (
    <AdminGuard>
      <CompanyAudioPage />
    </AdminGuard>
  );
}

function CompanyAudioPage(): ReactElement {
  const query = useQuery(companyAudioQuery);
  return (
    <Page title="Company Audio" action={<Chip label="Admin" />} scroll={query.data !== undefined}>
      <QueryState query={query} loading={<CardSkeleton />}>
        {(audio) => (
          <>
            <OfflineNotice subject="company audio" updatedAt={query.dataUpdatedAt} />
            <CompanyGreetingSection audio={audio} />
            <HoldMusicSection tracks={audio.holdMusic} />
          </>
        )}
      </QueryState>
    </Page>
  );
}
