import { paperColors, sizes, space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isIllegible } from '@/application/draft/stored-photo';
import { Button } from '@/shared/components/controls/button';
import { cardSurface } from '@/shared/components/display/card';
import { Text } from '@/shared/components/display/text';
import { useOverlay } from '@/shared/components/overlays/use-overlay';
import { Banner } from '@/shared/components/status/banner';
import {
  isUncropped,
  type DraftPage,
  type DraftPhoto,
  type DraftQuestion,
} from '@/shared/core/draft/records';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useColors } from '@/shared/theme/colors';
import { useLayout } from '@/shared/theme/use-layout';
import { useDraftPage, useDraftPhoto, useDraftStore } from '../draft/draft-context';
import { openEditor } from '../editor/open-editor';
import { EnlargeableDraftPhoto, PhotoProblemBanner } from './draft-photo-view';
import { SourceSheet } from './photo-source';
import { PhotoTools } from './photo-tools';

/** The picture gives way so that the form fits. In large text the form scrolls anyway. */
const MIN_PICTURE_HEIGHTS = { usual: 104, largeText: 180 };

/** The open question, as large as the form allows, over the tools for its photo. */
export function PhotoCard({ question }: { question: DraftQuestion }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const minHeight = MIN_PICTURE_HEIGHTS[useLayout().hasLargeText ? 'largeText' : 'usual'];
  const replaceSheet = useOverlay();
  const photo = useDraftPhoto(question.photoId);
  const page = useDraftPage(photo?.pageId ?? null);
  if (!photo || !page) return null;

  return (
    <>
      <SourceSheet
        overlay={replaceSheet}
        title={t('common.questionPhoto')}
        target={{ slot: 'photo', questionId: question.id }}
      />
      <PhotoProblemBanner photoId={photo.id} />
      <PhotoProblemBanner photoId={question.solutionId} />
      <Banner kind="info" message={isIllegible(photo) ? t('draft.illegible') : null} />
      <View style={[cardSurface(colors), styles.card]}>
        <SeveralQuestionsRow photo={photo} page={page} />
        {photo.status !== 'failed' && (
          <View
            style={[
              styles.pictures,
              { minHeight, backgroundColor: colors.rule, borderColor: colors.rule },
            ]}
          >
            <EnlargeableDraftPhoto
              photoId={photo.id}
              label={t('common.questionPhoto')}
              style={styles.question}
            />
            {question.solutionId !== null && (
              <EnlargeableDraftPhoto
                photoId={question.solutionId}
                label={t('common.solutionPhoto')}
                style={styles.solution}
              />
            )}
          </View>
        )}
        <PhotoTools question={question} photo={photo} page={page} onReplace={replaceSheet.open} />
      </View>
    </>
  );
}

/** Nothing is cropped unasked, so a photo of several questions only says so. */
function SeveralQuestionsRow({ photo, page }: { photo: DraftPhoto; page: DraftPage }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { kind } = useDraftStore();
  const count = page.scan?.frames.filter(({ role }) => role === 'question').length ?? 0;
  if (kind === 'edit' || count < 2 || !isUncropped(photo)) return null;

  return (
    <View style={[styles.notice, { backgroundColor: colors.dueTint }]}>
      <Text kind="small" style={styles.noticeText}>
        {t('draft.severalQuestions', { count })}
      </Text>
      <Button
        kind="plain"
        label={t('draft.choose')}
        spokenLabel={t('draft.chooseQuestions')}
        onPress={() => openEditor(photo.id, 'split')}
        style={styles.choose}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, overflow: 'hidden' },
  pictures: {
    flexGrow: 1,
    flexDirection: 'row',
    gap: 1,

    borderBottomWidth: 1,
  },
  question: { flex: 3, padding: space.s4, backgroundColor: paperColors.photoGround },
  solution: { flex: 1, backgroundColor: paperColors.photoGround },
  notice: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.s12 },
  noticeText: { flex: 1 },
  choose: { minHeight: sizes.target },
});
