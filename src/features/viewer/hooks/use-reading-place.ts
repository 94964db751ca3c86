import { useCallback, useState } from 'react';
import type { PageLayout } from '@/components/page/page-layout';
import { useCameraRig, useSight, type CameraRig, type Sight } from '@/components/page/use-camera';
import type { Rect } from '@/domain/geometry';
import { cameraOnPage, cameraOnRect, pageBeingRead } from '../reading-place';

export interface ReadingPlace {
  rig: CameraRig;
  sight: Sight;
  page: number;
  /** Shows the top of the page, or the part of it that `rect` gives in fractions. */
  goTo(page: number, rect?: Rect): void;
}

export function useReadingPlace(layout: PageLayout, startPage: number): ReadingPlace {
  const start = cameraOnPage(layout, { x: 0, y: 0, zoom: 1 }, startPage);
  const rig = useCameraRig(layout.bounds, start);
  const sight = useSight(rig);
  // The last pages cannot reach the top, so a page that was asked for counts until the reader moves on.
  const [asked, setAsked] = useState({ page: startPage, y: start.y });

  const goTo = useCallback(
    (page: number, rect?: Rect) => {
      const target = rect ? cameraOnRect(layout, rig.read(), page, rect) : cameraOnPage(layout, rig.read(), page);
      rig.jumpTo(target);
      setAsked({ page, y: target.y });
    },
    [layout, rig],
  );

  return { rig, sight, goTo, page: asked.y === sight.latest.y ? asked.page : pageBeingRead(layout, sight.latest) };
}
