import type { ReactNode } from 'react';
import { useApp } from '@/application/app';
import { removeQuestion } from '@/application/draft/edit-page';
import { questionPhotoOf } from '@/application/draft/stored-photo';
import { openWholePage } from '@/application/draft/whole-pages';
import { useAction } from '@/application/hooks/use-action';
import { ToolButton, ToolRow } from '@/shared/components/controls/tool-button';
import { useConfirm } from '@/shared/components/dialogs/use-confirm';
import { useOverlay } from '@/shared/components/overlays/use-overlay';
import {
  hasProblem,
  isFilledIn,
  type DraftPage,
  type DraftPhoto,
  type DraftQuestion,
} from '@/shared/core/draft/records';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useDraftStore } from '../draft/draft-context';
import type { Tool } from '../editor/markup';
import { openEditor } from '../editor/open-editor';
import { LookSheet } from './look-sheet';

interface PhotoToolsProps {
  question: DraftQuestion;
  photo: DraftPhoto;
  page: DraftPage;
  onReplace: () => void;
}

export function PhotoTools({ question, photo, page, onReplace }: PhotoToolsProps): ReactNode {
  const app = useApp();
  const { t } = useTranslation();
  const store = useDraftStore();
  const confirm = useConfirm();
  const lookSheet = useOverlay();
  const isNew = store.kind === 'new';
  const hasFailed = photo.status === 'failed';
  const canReplace = !isNew || (hasFailed && page.role === 'question');

  const replace = useAction('replace photo', async () => {
    const count = questionPhotoOf(store, photo)?.covers.length ?? 0;
    const warning = {
      title: t('draft.replaceTitle'),
      message: t('draft.replaceMessage', { count }),
      confirmLabel: t('draft.replace'),
    };
    if (count === 0 || (await confirm(warning))) onReplace();
  });

  const remove = useAction('remove photo', async () => {
    const losesNothing = hasProblem(photo, 'unreadable') && !isFilledIn(question);
    const warning = {
      title: t('draft.removeTitle'),
      message: t('draft.removeMessage'),
      confirmLabel: t('common.remove'),
    };
    if (losesNothing || (await confirm(warning))) removeQuestion(app, store, question.id);
  });

  const editorTool = (tool: Tool): ReactNode => (
    <ToolButton
      icon={tool}
      caption={t(`editor.${tool}`)}
      disabled={!page.preview}
      onPress={() => openEditor(photo.id, tool)}
    />
  );

  return (
    <>
      <ToolRow>
        {!hasFailed && (
          <>
            {editorTool('crop')}
            {page.role === 'wholePage' ? (
              <ToolButton
                icon="pages"
                caption={t('pages.title')}
                onPress={() => openWholePage(store, page.id)}
              />
            ) : (
              isNew && editorTool('split')
            )}
            {editorTool('cover')}
            <ToolButton icon="look" caption={t('draft.look')} onPress={lookSheet.open} />
          </>
        )}
        {canReplace && (
          <ToolButton icon="photo" caption={t('draft.replace')} onPress={replace.run} />
        )}
        {isNew && (
          <ToolButton
            icon="delete"
            caption={t('common.remove')}
            spokenLabel={t('draft.removePhoto')}
            onPress={remove.run}
          />
        )}
      </ToolRow>
      <LookSheet overlay={lookSheet} question={question} look={photo.look} />
    </>
  );
}
