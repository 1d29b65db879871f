import { space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewerProps } from '@/infrastructure/ports/pdf';
import { useColors } from '@/shared/theme/colors';

const FIT_WIDTH = 0;

export function PdfViewer({ uri, onLoad, onPageChange, onFailure }: PdfViewerProps): ReactNode {
  const colors = useColors();

  function showPage(page: number, pageCount: number): void {
    // On Android, `onLoadComplete` does not always arrive.
    onLoad();
    onPageChange({ page, pageCount });
  }

  return (
    <Pdf
      source={{ uri }}
      fitPolicy={FIT_WIDTH}
      spacing={space.s12}
      trustAllCerts={false}
      renderActivityIndicator={() => <View />}
      onLoadComplete={onLoad}
      onPageChanged={showPage}
      onError={onFailure}
      style={{ flex: 1, backgroundColor: colors.well }}
    />
  );
}
