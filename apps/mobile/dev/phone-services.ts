import { isRunningInExpoGo } from 'expo';
import { expoServices } from '@/infrastructure/device/expo-services';
import { showRemindersInForeground } from '@/infrastructure/device/system/notifications';
import type { HostServices } from './host-services';

export const bundlerHost = String(process.env.EXPO_PUBLIC_LAN_ADDRESS);

export async function createServices(): Promise<HostServices> {
  const { PdfViewer } = isRunningInExpoGo()
    ? await import('./stand-ins/expo-go-pdf-viewer')
    : await import('@/infrastructure/device/pdf/pdf-viewer');
  showRemindersInForeground();
  return { ...expoServices, PdfViewer };
}
