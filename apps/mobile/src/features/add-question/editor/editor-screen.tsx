import { sizes, space } from '@ramak/tokens';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { useApp } from '@/application/app';
import { editPage, questionsRemovedBy } from '@/application/draft/edit-page';
import { useAction } from '@/application/hooks/use-action';
import type { Picture } from '@/infrastructure/ports/photos';
import { Measured } from '@/shared/components/canvas/measured';
import { Button } from '@/shared/components/controls/button';
import { RoundButton } from '@/shared/components/controls/round-button';
import { ToolTray } from '@/shared/components/controls/tool-tray';
import { useConfirm } from '@/shared/components/dialogs/use-confirm';
import { Note } from '@/shared/components/display/text';
import { Screen } from '@/shared/components/layout/screen';
import { TopBar } from '@/shared/components/navigation/top-bar';
import { useLeave } from '@/shared/components/navigation/use-leave';
import { useLeaveGuard } from '@/shared/components/navigation/use-leave-guard';
import { Banner } from '@/shared/components/status/banner';
import { isFilledIn } from '@/shared/core/draft';
import { parseId } from '@/shared/core/route-params';
import { useTranslation } from '@/shared/i18n/use-translation';
import { SchemeContext } from '@/shared/theme/colors';
import { useDraftStore } from '../draft/draft-context';
import { EditorCanvas } from './editor-canvas';
import { selectedArea, type Editor } from './editor-store';
import { cleared, editOf, framesOf, turned } from './markup';
import { openPage, type OpenedPage } from './open-page';
import { spokenEditing } from './spoken-editing';

export function EditorScreen(): ReactNode {
  const { files } = useApp();
  const store = useDraftStore();
  const questionId = parseId(useLocalSearchParams().questionId);
  // Read once, since the edit may remove the question that the editor was opened from.
  const [opened] = useState(() => (questionId === null ? null : openPage(store, questionId)));
  if (!opened) return <Redirect href="/" />;

  const { path, ...size } = opened.preview;
  return (
    <SchemeContext value="dark">
      <GestureHandlerRootView>
        <PhotoEditor opened={opened} page={{ uri: files.uriOf(path), ...size }} />
      </GestureHandlerRootView>
    </SchemeContext>
  );
}

function PhotoEditor({ opened, page }: { opened: OpenedPage; page: Picture }): ReactNode {
  const app = useApp();
  const { t } = useTranslation();
  const store = useDraftStore();
  const confirm = useConfirm();
  const leave = useLeave();
  const editor = useStore(opened.editorStore);
  // The button can still be tapped while the screen slides away.
  const isApplied = useRef(false);

  const guard = useLeaveGuard(editor.past.length > 0, t('editor.leaveMessage'));

  const apply = useAction('edit photo', async () => {
    if (isApplied.current) return;
    const edit = editOf(editor.markup);
    const removed = questionsRemovedBy(store, opened.pageId, edit);
    const warning = {
      title: t('editor.removeTitle', { count: removed.length }),
      message: t('editor.removeMessage'),
      confirmLabel: t('common.remove'),
    };
    if (removed.some(isFilledIn) && !(await confirm(warning))) return;

    editPage(app, store, opened.pageId, edit);
    isApplied.current = true;
    guard.allowLeaving();
    leave();
  });

  const reset = (
    <Button
      kind="plain"
      label={t('editor.reset')}
      onPress={() => editor.commit(cleared(editor.markup))}
    />
  );

  return (
    <Screen
      topBar={<TopBar exit="close" title={t(`editor.${editor.tool}`)} action={reset} />}
      actions={
        <>
          <EditorTools editor={editor} opened={opened} />
          <Banner message={apply.message} />
          <Button
            label={t('editor.use', { count: framesOf(editor.markup).length })}
            onPress={apply.run}
          />
        </>
      }
    >
      <Measured {...spokenEditing(editor, t)}>
        {(canvasSize) => (
          <EditorCanvas
            key={editor.markup.quarterTurns}
            editor={editor}
            page={page}
            canvasSize={canvasSize}
          />
        )}
      </Measured>
    </Screen>
  );
}

function EditorTools({
  editor,
  opened: { tools, canRotate },
}: {
  editor: Editor;
  opened: OpenedPage;
}): ReactNode {
  const { t } = useTranslation();
  const canRemove = editor.tool !== 'crop' && selectedArea(editor) !== undefined;

  return (
    <View style={styles.tools}>
      <Note isCentered>{t(`editor.${editor.tool}Hint`)}</Note>
      <View style={styles.trays}>
        <ToolTray>
          {tools.map((tool) => (
            <RoundButton
              key={tool}
              icon={tool}
              label={t(`editor.${tool}`)}
              isActive={tool === editor.tool}
              onPress={() => editor.pickTool(tool)}
            />
          ))}
          {canRotate && (
            <RoundButton
              icon="rotate"
              label={t('editor.rotate')}
              onPress={() => editor.commit(turned(editor.markup))}
            />
          )}
          <RoundButton
            icon="undo"
            label={t('common.undo')}
            disabled={editor.past.length === 0}
            onPress={editor.undo}
          />
        </ToolTray>
        {canRemove && (
          <ToolTray>
            <RoundButton icon="delete" label={t('common.remove')} onPress={editor.removeSelected} />
          </ToolTray>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tools: {
    alignItems: 'center',
    gap: space.s8,
    marginTop: -space.s12,
    marginBottom: space.s4,
  },
  trays: { flexDirection: 'row', gap: space.s8, minHeight: sizes.bar },
});
