import { sizes, space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceKey } from '@/shared/components/controls/choice-key';
import { Note } from '@/shared/components/display/text';
import type { FrameGroup } from '@/shared/core/draft/frame-groups';
import type { PageFrame } from '@/shared/core/draft/records';
import type { Translate } from '@/shared/i18n/translate';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useLayout } from '@/shared/theme/use-layout';
import { isLongPicture } from './editor-scene';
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
      <BarKey label={t('common.remove')} onPress={editor.removeSelected} />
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
    <BarKey
      label={t(`editor.${name}`)}
      isOn={role === name}
      onPress={() => onChange({ role: role === name ? 'question' : name })}
    />
  );

  return (
    <>
      {options.canHavePassage && (
        <BarKey
          label={t('editor.withPassage')}
          isOn={options.hasPassage}
          onPress={() => onChange({ hasPassage: !options.hasPassage })}
        />
      )}
      {options.canContinue && roleKey('continuation')}
      {roleKey('passage')}
    </>
  );
}

/** Four fit in a row of the narrowest phone, or two in large text. */
function BarKey(props: { label: string; isOn?: boolean; onPress: () => void }): ReactNode {
  const { hasLargeText } = useLayout();
  return <ChoiceKey {...props} textKind="tag" style={hasLargeText ? styles.wideKey : styles.key} />;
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
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.s4,
    minHeight: sizes.target,
  },
  hint: { flex: 1, alignSelf: 'center' },
  key: { flexBasis: 0, maxWidth: '34%' },
  wideKey: { flexBasis: '40%' },
});
