import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useApp } from '@/application/app';
import { closeDraft } from '@/application/draft/close-draft';
import { createDraftStore } from '@/application/draft/draft-store';
import { readDraft, resumePreparing } from '@/application/draft/open-draft';
import { logAs } from '@/infrastructure/ports/error-log';
import { LoadingScreen } from '@/shared/components/status/loading-screen';
import type { Draft } from '@/shared/core/draft/draft';
import { parseId } from '@/shared/core/route-params';
import { DraftContext } from './draft-context';
import { useRecoveredPick } from './interrupted-pick';

/** Holds one draft for the form, the camera and the photo editor. */
export function DraftProvider({ children }: { children: ReactNode }): ReactNode {
  const { database } = useApp();
  const [editedId] = useState(parseId(useLocalSearchParams().question));
  const query = useQuery({
    queryKey: ['draft', editedId],
    queryFn: () => database.readTogether((sql) => readDraft(sql, editedId)),
  });

  if (!query.data) return <LoadingScreen query={query} />;
  return <OpenDraft draft={query.data}>{children}</OpenDraft>;
}

function OpenDraft({ draft, children }: { draft: Draft; children: ReactNode }): ReactNode {
  const app = useApp();
  const [store] = useState(() => createDraftStore(app, draft));

  useEffect(() => {
    resumePreparing(app, store);
    return () => void closeDraft(app, store).catch(logAs(app.errorLog, 'close draft'));
  }, [app, store]);
  useRecoveredPick(store, draft.fields.pickTarget);

  return <DraftContext value={store}>{children}</DraftContext>;
}
