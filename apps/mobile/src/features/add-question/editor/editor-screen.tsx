import { sizes, space } from '@ramak/tokens';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { useAction } from '@/application/hooks/use-action';
import type { Picture } from '@/infrastructure/ports/photos';
import { Measured } from '@/shared/components/canvas/measured';
import { Button } from '@/shared/components/controls/button';
import { RoundButton } from '@/shared/components/controls/round-button';
import { ToolTray } from '@/shared/components/controls/tool-tray';
import { Note } from '@/shared/components/display/text';
import { Screen } from '@/shared/components/layout/screen';
import { TopBar } from '@/shared/components/navigation/top-bar';
import { useLeave } from '@/shared/components/navigation/use-leave';
import { useLeaveGuard } from '@/shared/components/navigation/use-leave-guard';
import { Banner } from '@/shared/components/status/banner';
import { parseId } from '@/shared/core/route-params';
import { useTranslation } from '@/shared/i18n/use-translation';
import { SchemeContext } from '@/shared/theme/colors';
import { NO_EDIT, type DraftItem } from '../draft/draft';
import { useDraft, useDraftStore } from '../draft/draft-context';
import { EditorCanvas } from './editor-canvas';
import { createEditorStore, selectedArea, type Editor } from './editor-store';
import { editsOf, framesOf, markupOf, TOOLS, turned } from './markup';
import { spokenEditing } from './spoken-editing';

export function EditorScreen(): ReactNode {
  const key = parseId(useLocalSearchParams().item);
  const item = useDraft(({ items }) => items.find((other) => other.key === key));
  if (!item?.photo.page) return <Redirect href="/" />;

  return (
    <SchemeContext value="dark">
      <GestureHandlerRootView>
        <PhotoEditor item={item} page={item.photo.page} />
      </GestureHandlerRootView>
    </SchemeContext>
  );
}

function PhotoEditor({
  item: { key, photo },
  page,
}: {
  item: DraftItem;
  page: Picture;
}): ReactNode {
  const { t } = useTranslation();
  const draft = useDraftStore();
  const leave = useLeave();
  const canCrop = photo.savedPath === null;
  const [store] = useState(() =>
    createEditorStore(markupOf(photo.edit), canCrop ? 'crop' : 'cover'),
  );
  const editor = useStore(store);

  const guard = useLeaveGuard(editor.past.length > 0, t('editor.leaveMessage'));

  const apply = useAction('edit photo', () => {
    draft.editPhoto(key, editsOf(editor.markup));
    guard.allowLeaving();
    leave();
  });

  const reset = (
    <Button
      kind="plain"
      label={t('editor.reset')}
      onPress={() => editor.commit(markupOf(NO_EDIT))}
    />
  );

  return (
    <Screen
      topBar={<TopBar exit="close" title={t(`editor.${editor.tool}`)} action={reset} />}
      actions={
        <>
          <EditorTools editor={editor} canCrop={canCrop} />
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

function EditorTools({ editor, canCrop }: { editor: Editor; canCrop: boolean }): ReactNode {
  const { t } = useTranslation();
  const isAdding = useDraft(({ questionId }) => questionId === null);
  const isOffered = { crop: canCrop, split: isAdding, cover: true };
  const tools = TOOLS.filter((tool) => isOffered[tool]);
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
          {canCrop && (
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
