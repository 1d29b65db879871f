import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import { useApp } from '@/application/app';
import { openQuestion } from '@/application/draft/change-draft';
import type { DraftStore } from '@/application/draft/draft-store';
import {
  findQuestionWithProblem,
  problemOf,
  type QuestionProblem,
} from '@/application/draft/question-labels';
import { saveDraft } from '@/application/draft/save-draft';
import { useAction, type Action } from '@/application/hooks/use-action';
import { useProgress } from '@/shared/components/dialogs/use-progress';
import { useLeave } from '@/shared/components/navigation/use-leave';
import { useToast } from '@/shared/components/overlays/toast';
import { hasProblem, type DraftPhoto, type DraftQuestion } from '@/shared/core/draft/records';
import { TEXT_LIMITS } from '@/shared/core/text';
import type { Translate } from '@/shared/i18n/translate';
import { useTranslation } from '@/shared/i18n/use-translation';
import { haptics } from '@/shared/theme/haptics';
import { useDraft, useDraftStore } from '../draft/draft-context';
import { namePhotos } from './name-photos';

export interface Saving {
  button: { label: string; disabled: boolean; isBusy: boolean; onPress: () => void };
  /** Names the photos that will be left out. */
  warning: string | null;
  error: string | null;
  /** Save was refused, and the open question still has no subject. */
  needsSubject: boolean;
}

/** A question that cannot be saved opens instead, and its error shows until it is corrected. */
export function useSaveDraft(open: DraftQuestion): Saving {
  const { t } = useTranslation();
  const store = useDraftStore();
  const save = useSaveAction();
  const [refusedId, setRefusedId] = useState<number | null>(null);
  const problem = useDraft(() =>
    refusedId === open.id && store.photos.find(open.photoId) ? problemOf(store, open) : null,
  );
  const questionCount = useDraft((draft) => draft.questionIds.length);
  const isAdding = useDraft((draft) => draft.addingCount > 0);
  const failedIds = useDraft((draft) => draft.failedPhotoIds);

  // Save tries a photo again if there was no space for it, so only unreadable ones are left out.
  const leftOut = failedIds
    .map(store.photos.get)
    .filter((photo) => hasProblem(photo, 'unreadable'));
  const count = questionCount - leftOut.filter((photo) => isQuestionPhoto(store, photo)).length;
  const names = namePhotos(
    store,
    leftOut.map(({ id }) => id),
    t,
  );

  const onPhotoMended = useEffectEvent(save.clearMessage);
  useEffect(
    () =>
      store.state.subscribe((now, before) => {
        if (now.failedPhotoIds.length < before.failedPhotoIds.length) onPhotoMended();
      }),
    [store],
  );

  function submit(): void {
    const refused = findQuestionWithProblem(store);
    setRefusedId(refused?.id ?? null);
    Keyboard.dismiss();
    if (refused) openQuestion(store, refused.id);
    else save.run();
  }

  return {
    button: {
      label:
        store.kind === 'new'
          ? t('draft.save', { count: Math.max(1, count) })
          : t('draft.saveChanges'),
      disabled: count === 0 || isAdding,
      isBusy: save.isBusy,
      onPress: submit,
    },
    warning: leftOut.length > 0 ? t('draft.willBeLeftOut', { names }) : null,
    error: problem ? describeProblem(problem, t) : save.message,
    needsSubject: problem === 'noSubject',
  };
}

function isQuestionPhoto(store: DraftStore, { id, pageId }: DraftPhoto): boolean {
  const { role, previewPhotoId } = store.pages.get(pageId);
  return role !== 'solution' && id !== previewPhotoId;
}

function describeProblem(problem: QuestionProblem, t: Translate): string {
  if (problem === 'noSubject') return t('draft.subjectNeeded');
  const field = t(problem === 'answer' ? 'common.correctAnswer' : `common.${problem}`);
  return t('draft.fieldTooLong', { field, limit: TEXT_LIMITS[problem] });
}

/** Saves the draft behind a progress dialog, and leaves the form. */
function useSaveAction(): Action<[]> {
  const app = useApp();
  const store = useDraftStore();
  const { t } = useTranslation();
  const toast = useToast();
  const leave = useLeave();
  const progress = useProgress();

  return useAction('save questions', async () => {
    // The dialog blocks the form, so nothing typed during the save can be lost.
    const count = await progress.run(
      { icon: 'archive', title: t('draft.saving'), message: t('common.preparingPhotos') },
      (job) => saveDraft(app, store, job),
    );
    haptics.succeeded();
    if (store.kind === 'new') {
      const { failedPhotoIds } = store.state.getState();
      const names = namePhotos(store, failedPhotoIds, t);
      toast(t(failedPhotoIds.length > 0 ? 'draft.savedWithout' : 'draft.saved', { count, names }));
      router.dismissTo('/');
    } else {
      toast(t('draft.changesSaved'));
      leave();
    }
  });
}
