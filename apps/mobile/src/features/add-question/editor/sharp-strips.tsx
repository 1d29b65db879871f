import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useApp } from '@/application/app';
import { viewStrips } from '@/application/draft/scan-photos';
import { ImageLayer } from '@/shared/components/canvas/layers';
import { rectOf, type Rect, type Region } from '@/shared/core/canvas/geometry';
import { useDraftStore } from '../draft/draft-context';
import type { ShownPage } from './markup';

interface SharpStripsProps {
  pageId: number;
  page: ShownPage;
  onScreen: (region: Region) => Rect;
}

/** A long picture's preview is too narrow to read, so strips of the original are laid over it. */
export function SharpStrips({
  pageId,
  page: { scan, preview },
  onScreen,
}: SharpStripsProps): ReactNode {
  const app = useApp();
  const store = useDraftStore();
  const { data: strips = [] } = useQuery({
    queryKey: ['page strips', preview.path],
    queryFn: () =>
      scan ? viewStrips(app, store, { ...store.pages.get(pageId), scan }, preview.look) : [],
  });

  return strips.map(({ region, picture }) => {
    const { x, y, width } = onScreen(region);
    return (
      <ImageLayer
        key={picture.path}
        uri={app.files.uriOf(picture.path)}
        rect={rectOf(picture)}
        viewport={{ x, y, scale: width / picture.width }}
      />
    );
  });
}
