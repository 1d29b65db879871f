import { sizes, space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceKey } from '@/shared/components/controls/choice-key';
import { Note } from '@/shared/components/display/text';
import type { FrameGroup } from '@/shared/core/draft/frame-groups';
import type { PageFrame } from '@/shared/core/draft/records';
import type { Translate } from '@/shared/i18n/translate';
import { useTranslation } from '@/shared/i18n/use-translation';
import { isLongPicture } from './editor-canvas';
import { selectedArea, type Editor } from './editor-store';
import { optionsOfFrame, type FrameOptions } from './frame-labels';
import { isWholePage, untakenFrames, withFrame } from './markup';

interface SelectionBarProps {
  editor: Editor;
  pageId: number;
  groups: FrameGroup[];
}

/** What can be done with the selected frame or cover. With none selected, what the tool does. */
export function SelectionBar({ editor, pageId, groups }: SelectionBarProps): ReactNode {
  const { t } = useTranslation();
  const { tool, markup, selected } = editor;

  if (tool === 'crop' || selected === null || !selectedArea(editor)) {
    return (
      <View style={styles.bar}>
        <Note isCentered style={styles.hint}>
          {hintFor(editor, t)}
        </Note>
      </View>
    );
  }

  const frame = tool === 'split' ? markup.split[selected] : undefined;
  return (
    <View style={styles.bar}>
      {frame && (
        <FrameRoleKeys
          role={frame.role}
          options={optionsOfFrame(groups, { pageId, frame }, isWholePage(markup))}
          onChange={(changes) =>
            editor.commit(withFrame(markup, selected, { ...frame, ...changes }))
          }
        />
      )}
      <ChoiceKey
        label={t('common.remove')}
        textKind="tag"
        onPress={editor.removeSelected}
        style={styles.key}
      />
    </View>
  );
}

interface FrameRoleKeysProps {
  role: PageFrame['role'];
  options: FrameOptions;
  onChange: (changes: Partial<PageFrame>) => void;
}

function FrameRoleKeys({ role, options, onChange }: FrameRoleKeysProps): ReactNode {
  const { t } = useTranslation();
  const roleKey = (name: 'continuation' | 'passage'): ReactNode => (
    <ChoiceKey
      label={t(`editor.${name}`)}
      textKind="tag"
      isOn={role === name}
      onPress={() => onChange({ role: role === name ? 'question' : name })}
      style={styles.key}
    />
  );

  return (
    <>
      {options.canHavePassage && (
        <ChoiceKey
          label={t('editor.withPassage')}
          textKind="tag"
          isOn={options.hasPassage}
          onPress={() => onChange({ hasPassage: !options.hasPassage })}
          style={styles.key}
        />
      )}
      {options.canContinue && roleKey('continuation')}
      {roleKey('passage')}
    </>
  );
}

function hintFor({ tool, markup }: Editor, t: Translate): string {
  const hint = t(
    untakenFrames(markup, tool).length > 0 && tool === 'split'
      ? 'editor.tapHint'
      : `editor.${tool}Hint`,
  );
  return isLongPicture(markup.page.preview) ? `${hint} ${t('editor.scrollHint')}` : hint;
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center', gap: space.s4, minHeight: sizes.target },
  hint: { flex: 1, alignSelf: 'center' },
  key: { flexShrink: 1, maxWidth: '34%' },
});
