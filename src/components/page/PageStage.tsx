import type { ReactNode } from 'react';
import { areaInView } from './camera';
import { CameraGestures } from './CameraGestures';
import { framesBetween, type PageFrame } from './page-layout';
import { StagedPage, type StagedPageProps } from './StagedPage';
import { ZoomButtons } from './ZoomButtons';

interface PageStageProps extends Omit<StagedPageProps, 'frame'> {
  frames: PageFrame[];
  /** How far a finger goes before it moves the pages. */
  dragSlop?: number;
}

/** Pages under a camera. Only those in view, or within a screen of it, are mounted. */
export function PageStage({ frames, dragSlop = 6, ...staged }: PageStageProps): ReactNode {
  const { rig, sight } = staged;
  const { y, height } = areaInView(sight.latest, rig.bounds.viewport);
  return (
    <>
      <CameraGestures rig={rig} dragSlop={dragSlop}>
        {framesBetween(frames, y - height, y + 2 * height).map((frame) => (
          <StagedPage key={frame.page} frame={frame} {...staged} />
        ))}
      </CameraGestures>
      <ZoomButtons rig={rig} zoom={sight.settled.zoom} />
    </>
  );
}
