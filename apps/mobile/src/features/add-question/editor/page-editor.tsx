import { space, textScaleLimits } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { useApp } from '@/application/app';
import { groupsAfter } from '@/application/draft/edit-page';
import { viewPage } from '@/application/draft/scan-photos';
import { useAction } from '@/application/hooks/use-action';
import { Measured } from '@/shared/components/canvas/measured';
import { ToolButton, ToolRow } from '@/shared/components/controls/tool-button';
import { TextScaleLimit } from '@/shared/components/display/text';
import { useColumnStyle } from '@/shared/components/layout/screen';
import { Banner } from '@/shared/components/status/banner';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useDraftStore } from '../draft/draft-context';
import { EditorCanvas } from './editor-canvas';
import type { Editor } from './editor-store';
import { editOf, turned } from './markup';
import type { OpenedPage } from './open-page';
import { SelectionBar } from './selection-bar';
import { spokenEditing } from './spoken-editing';

/** A page with its frames and covers, over the tools that change them. */
export function PageEditor({ opened }: { opened: OpenedPage }): ReactNode {
  const store = useDraftStore();
  const { t } = useTranslation();
  const column = useColumnStyle();
  const editor = useStore(opened.editorStore);
  const groups = groupsAfter(store, opened.pageId, editOf(editor.markup));

  return (
    <GestureHandlerRootView>
      <Measured {...spokenEditing(editor, t)}>
        {(canvasSize) => (
          <EditorCanvas
            key={editor.markup.page.quarterTurns}
            pageId={opened.pageId}
            editor={editor}
            groups={groups}
            canvasSize={canvasSize}
          />
        )}
      </Measured>
      <TextScaleLimit value={textScaleLimits.figure}>
        <View style={[column, styles.tools]}>
          <SelectionBar editor={editor} pageId={opened.pageId} groups={groups} />
          <EditorTools editor={editor} opened={opened} />
        </View>
      </TextScaleLimit>
    </GestureHandlerRootView>
  );
}

function EditorTools({ editor, opened }: { editor: Editor; opened: OpenedPage }): ReactNode {
  const app = useApp();
  const { t } = useTranslation();
  const store = useDraftStore();

  const rotate = useAction(
    'rotate photo',
    async () => {
      const before = editor.markup.page;
      const page = {
        ...store.pages.get(opened.pageId),
        quarterTurns: (before.quarterTurns + 1) % 4,
      };
      const view = await viewPage(app, store, page, opened.look);
      // The student may have drawn, or undone an earlier turn, while the page was being scanned.
      const { markup } = opened.editorStore.getState();
      if (markup.page === before) editor.commit(turned(markup, view));
    },
    'draft.photoNotRead',
  );

  return (
    <>
      <Banner message={rotate.message} />
      <ToolRow>
        {opened.tools.map((tool) => (
          <ToolButton
            key={tool}
            icon={tool}
            caption={t(`editor.${tool}`)}
            isActive={tool === editor.tool}
            onPress={() => editor.pickTool(tool)}
          />
        ))}
        <ToolButton
          icon="rotate"
          caption={t('editor.rotate')}
          isBusy={rotate.isBusy}
          onPress={rotate.run}
        />
        <ToolButton
          icon="undo"
          caption={t('common.undo')}
          disabled={editor.past.length === 0}
          onPress={editor.undo}
        />
      </ToolRow>
    </>
  );
}

const styles = StyleSheet.create({
  tools: { gap: space.s4, paddingVertical: 0 },
});
