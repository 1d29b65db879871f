import { corners, space } from '@ramak/tokens';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApp } from '@/application/app';
import { Failure, failWith } from '@/application/errors/failure';
import { PermissionBanner } from '@/application/errors/permission-banner';
import { discardFiles } from '@/application/files/stored-files';
import { useAction } from '@/application/hooks/use-action';
import { printDocument } from '@/application/printing/print-document';
import { Button } from '@/shared/components/controls/button';
import { Sheet } from '@/shared/components/overlays/sheet';
import { useToast } from '@/shared/components/overlays/toast';
import type { Overlay } from '@/shared/components/overlays/use-overlay';
import { Banner } from '@/shared/components/status/banner';
import { fileNameFor } from '@/shared/core/file-name';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useColors } from '@/shared/theme/colors';
import type { WeekReport } from '../week-report';
import { reportDocument } from './report-document';
import { SHARE_CARD_SIZE, ShareCard } from './share-card';

const IMAGE_PIXELS = { width: 1080, height: 1350 };
const PREVIEW_SCALE = 0.75;

export function ShareSheet({
  overlay,
  report,
}: {
  overlay: Overlay;
  report: WeekReport;
}): ReactNode {
  const app = useApp();
  const { t, language } = useTranslation();
  const colors = useColors();
  const toast = useToast();
  const card = useRef<View>(null);
  const [isGalleryDenied, setIsGalleryDenied] = useState(false);

  async function captureImage(): Promise<string> {
    if (!card.current) throw new Failure('report.imageFailed');
    return app.screenshots.ofView(card.current, IMAGE_PIXELS).catch(failWith('report.imageFailed'));
  }

  async function shareFile(uri: string, extension: string, mimeType: string): Promise<void> {
    const name = fileNameFor(
      `${t('home.weeklyReport')} ${report.subject?.name ?? ''} ${report.dates}`,
      extension,
    );
    await app.sharing.share({ uri, name, mimeType }).finally(() => discardFiles(app, [uri]));
  }

  async function shareImage(): Promise<void> {
    await shareFile(await captureImage(), 'png', 'image/png');
  }

  async function sharePdf(): Promise<void> {
    const uri = await printDocument(app, reportDocument(report, language)).catch(
      failWith('report.pdfFailed'),
    );
    await shareFile(uri, 'pdf', 'application/pdf');
  }

  async function saveToGallery(): Promise<void> {
    const uri = await captureImage();
    const outcome = await app.gallery
      .saveImage(uri)
      .catch(failWith('report.galleryFailed'))
      .finally(() => discardFiles(app, [uri]));
    setIsGalleryDenied(outcome === 'denied');
    if (outcome === 'saved') overlay.closeThen(() => toast(t('report.saved')));
  }

  // One action for all three, because Android throws if a second share starts during the first.
  const send = useAction('share report', (way: () => Promise<void>) => way(), 'failure.notShared');

  return (
    <Sheet
      overlay={overlay}
      title={t('report.shareTitle')}
      action={
        <>
          <Banner message={send.message} />
          {isGalleryDenied && <PermissionBanner message={t('report.galleryDenied')} />}
          <View style={styles.buttons}>
            <Button
              kind="outline"
              label={t('report.sharePdf')}
              onPress={() => send.run(sharePdf)}
              style={styles.half}
            />
            <Button
              kind="outline"
              label={t('report.saveToGallery')}
              onPress={() => send.run(saveToGallery)}
              style={styles.half}
            />
          </View>
          <Button
            icon="share"
            label={t('report.shareImage')}
            isBusy={send.isBusy}
            onPress={() => send.run(shareImage)}
          />
        </>
      }
    >
      <View style={[styles.preview, { borderColor: colors.rule }]}>
        {/* The picture is taken of a full-size card, which lies hidden under the preview. */}
        <View ref={card} collapsable={false} aria-hidden style={styles.original}>
          <ShareCard report={report} />
        </View>
        <View style={styles.scaled}>
          <ShareCard report={report} />
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: {
    width: SHARE_CARD_SIZE.width * PREVIEW_SCALE,
    height: SHARE_CARD_SIZE.height * PREVIEW_SCALE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: corners.control,
  },
  original: { position: 'absolute' },
  scaled: { ...SHARE_CARD_SIZE, transform: [{ scale: PREVIEW_SCALE }] },
  buttons: { flexDirection: 'row', gap: space.s12 },
  half: { flex: 1 },
});
