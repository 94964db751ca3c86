import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Size } from '@/domain/geometry';
import type { OpenDocument } from '@/services/documents/open-documents';
import { layout } from '../layout';
import { usePalette } from '../palette';
import { Measured } from './Measured';
import { layOutPage } from './page-layout';
import { PageStage } from './PageStage';
import type { ShownPage } from './StagedPage';
import { useCameraRig, useSight } from './use-camera';

/** More than any platform's own, so that a drag or a pinch of the overlay starts first, and wins. */
const YIELDING_DRAG_SLOP = 24;

interface ZoomablePageProps {
  document: OpenDocument;
  page: number;
  /** What lies exactly over the page. At rest, one of its points is one point of the screen. */
  children?(shown: ShownPage): ReactNode;
}

function FittedPage({ document, page, viewport, children }: ZoomablePageProps & { viewport: Size }): ReactNode {
  const { pageSizes } = document;
  const { frames, bounds } = useMemo(() => layOutPage(pageSizes, page, viewport), [pageSizes, page, viewport]);
  const rig = useCameraRig(bounds, { x: 0, y: 0, zoom: 1 });
  const sight = useSight(rig);
  return (
    <PageStage
      document={document}
      frames={frames}
      rig={rig}
      sight={sight}
      dragSlop={YIELDING_DRAG_SLOP}
      overlay={children}
    />
  );
}

/** Fills its parent with one page, which starts out whole and can be zoomed and moved. */
export function ZoomablePage(props: ZoomablePageProps): ReactNode {
  return (
    <View style={[layout.fill, { backgroundColor: usePalette().well }]}>
      <Measured>{(viewport) => <FittedPage key={props.page} {...props} viewport={viewport} />}</Measured>
    </View>
  );
}
