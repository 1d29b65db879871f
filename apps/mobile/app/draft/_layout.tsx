import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { DraftProvider } from '@/features/add-question/draft/draft-provider';

export const unstable_settings = { anchor: 'index' };

export default function DraftLayout(): ReactNode {
  return (
    <DraftProvider>
      {/* In the editor a sideways drag draws a frame, so it must not also go back. */}
      <Stack screenOptions={{ headerShown: false, gestureEnabled: false }} />
    </DraftProvider>
  );
}
