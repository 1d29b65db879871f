import { useEffect, type ReactNode } from 'react';
import type { PdfViewerProps } from '@/infrastructure/ports/pdf';
import { Column } from '@/shared/components/layout/screen';
import { EmptyMessage } from '@/shared/components/status/empty-message';

export function PdfViewer({ onLoad }: PdfViewerProps): ReactNode {
  useEffect(onLoad, [onLoad]);
  return (
    <Column>
      <EmptyMessage
        icon="document"
        title="Expo Go has no PDF viewer"
        message="Share the worksheet to open it, or use a development build."
      />
    </Column>
  );
}
