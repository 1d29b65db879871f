import { useEffect, type ReactNode } from 'react';
import type { PdfViewerProps } from '@/infrastructure/ports/pdf';
import type { WheelProps } from '@/infrastructure/ports/system';
import type { ClockTime } from '@/shared/core/clock-time';
import type { Day } from '@/shared/core/days';
import { useScheme } from '@/shared/theme/colors';

export function PdfViewer({ uri, onLoad }: PdfViewerProps): ReactNode {
  useEffect(onLoad, [onLoad]);
  return <iframe title="PDF" src={`${uri}#toolbar=0&view=FitH`} style={{ flex: 1, border: 0 }} />;
}

export function TimeWheel(props: WheelProps<ClockTime>): ReactNode {
  return <Wheel type="time" {...props} />;
}

export function DayWheel(props: WheelProps<Day>): ReactNode {
  return <Wheel type="date" {...props} />;
}

function Wheel({
  type,
  value,
  onChange,
}: WheelProps<string> & { type: 'time' | 'date' }): ReactNode {
  return (
    <input
      type={type}
      defaultValue={value}
      onChange={({ target }) => onChange(target.value || value)}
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
