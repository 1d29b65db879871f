import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useApp, type App } from '@/application/app';
import { useForeground } from '@/application/hooks/use-foreground';
import { useToast } from '@/shared/components/overlays/toast';
import { LoadingScreen } from '@/shared/components/status/loading-screen';
import { parseId } from '@/shared/core/route-params';
import { useTranslation } from '@/shared/i18n/use-translation';
import { EMPTY_DRAFT, type Draft, type PhotoTarget } from './draft';
import { DraftContext } from './draft-context';
import { createDraftStore } from './draft-store';
import { takePickNote } from './interrupted-pick';
import { readDraftOf } from './saved-draft';

interface Opening {
  draft: Draft;
  /** Where an interrupted pick was headed. */
  target?: PhotoTarget;
}

async function readOpening(
  app: App,

  params: Record<string, unknown>,
): Promise<Opening> {
  const note = params.resume === undefined ? null : await takePickNote(app);
  if (note) return note;
  const questionId = parseId(params.question);
  const saved = questionId === null ? null : await readDraftOf(app.database, app.files, questionId);
  return { draft: saved ?? EMPTY_DRAFT };
}

/** Holds one draft for the form, the camera and the photo editor. */
export function DraftProvider({ children }: { children: ReactNode }): ReactNode {
  const app = useApp();
  const [params] = useState(useLocalSearchParams());
  const query = useQuery({ queryKey: ['draft', params], queryFn: () => readOpening(app, params) });

  if (!query.data) return <LoadingScreen query={query} />;
  return <OpenDraft {...query.data}>{children}</OpenDraft>;
}

function OpenDraft({ draft, target, children }: Opening & { children: ReactNode }): ReactNode {
  const app = useApp();
  const { t } = useTranslation();
  const toast = useToast();
  const [store] = useState(() => createDraftStore(app, draft));

  function recoverPick(): void {
    if (!target) return;
    app.photoPicker
      .recover()
      .then((uris) => store.addPhotos(target, uris))
      .catch((error: unknown) => {
        app.errorLog.record('recover picked photos', error);
        toast(t('draft.notPicked'));
      });
  }

  // Android hands the interrupted pick over before or just after the app is back in front.
  useForeground(recoverPick);
  const onOpen = useEffectEvent(recoverPick);

  useEffect(() => {
    onOpen();
    void store.prepare();
    return () => void store.close();
  }, [store]);

  return <DraftContext value={store}>{children}</DraftContext>;
}
