import { useEffect, type ReactNode } from 'react';
import type { PdfViewerProps } from '@/infrastructure/ports/pdf';
import type { TimeWheelProps } from '@/infrastructure/ports/system';
import { useScheme } from '@/shared/theme/colors';

export function PdfViewer({ uri, onLoad }: PdfViewerProps): ReactNode {
  useEffect(onLoad, [onLoad]);
  return <iframe title="PDF" src={`${uri}#toolbar=0&view=FitH`} style={{ flex: 1, border: 0 }} />;
}

export function TimeWheel({ time, onChange }: TimeWheelProps): ReactNode {
  return (
    <input
      type="time"
      defaultValue={time}
      onChange={({ target }) => onChange(target.value || time)}
      style={{
        colorScheme: useScheme(),
        fontSize: 28,
        padding: 12,
        border: 'none',
        borderRadius: 12,
        alignSelf: 'center',
      }}
    />
  );
}
