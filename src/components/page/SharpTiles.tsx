import { memo, useState, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import type { Rect, Size } from '@/domain/geometry';
import type { OpenDocument } from '@/services/documents/open-documents';
import { tilesOver } from '@/services/rendering/tiles';
import { usePagePicture } from '@/services/rendering/use-page-picture';
import { DrawnPicture } from './DrawnPicture';

/** A region of the page as drawn `widthPx` wide. */
interface Tile extends Rect {
  widthPx: number;
}

interface TileImageProps extends Tile {
  sessionId: number;
  page: number;
  /** The page's, on screen. */
  pageWidth: number;
  isWanted: boolean;
}

interface SharpTilesProps {
  document: OpenDocument;
  page: number;
  /** The page's, on screen. */
  width: number;
  /** What is in view, in fractions of the page. */
  area: Rect;
}

const TileImage = memo(function TileImage(props: TileImageProps): ReactNode {
  const { sessionId, page, widthPx, pageWidth, isWanted, ...region } = props;
  const uri = usePagePicture({ sessionId, page, widthPx, region }, isWanted ? 'detail' : null);
  const scale = pageWidth / widthPx;
  const place = {
    left: region.x * scale,
    top: region.y * scale,
    width: region.width * scale,
    height: region.height * scale,
  };
  return uri ? <DrawnPicture uri={uri} accessibilityLabel="" style={[styles.tile, place]} /> : null;
});

function tilesOf(shape: Size, widthPx: number, area: Rect): Tile[] {
  const pagePx = { width: widthPx, height: Math.round((widthPx * shape.height) / shape.width) };
  return tilesOver(area, pagePx).map((region) => ({ ...region, widthPx }));
}

const keyOf = ({ widthPx, x, y }: Tile): string => `${widthPx}:${x}:${y}`;

/** Covers the part of a page that is in view with pictures at the screen's own resolution. */
export function SharpTiles({ document: { sessionId, pageSizes }, page, width, area }: SharpTilesProps): ReactNode {
  const widthPx = PixelRatio.getPixelSizeForLayoutSize(width);
  const tiles = tilesOf(pageSizes[page - 1], widthPx, area);
  const keys = tiles.map(keyOf).join();
  // The tiles of the zoom before stay beneath, so that the page does not blur while the new ones are drawn.
  const [shown, setShown] = useState({ keys, widthPx, tiles, beneath: [] as Tile[] });
  if (shown.keys !== keys) {
    setShown({ keys, widthPx, tiles, beneath: shown.widthPx === widthPx ? shown.beneath : shown.tiles });
  }
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      {[...shown.beneath, ...shown.tiles].map((tile) => (
        <TileImage
          key={keyOf(tile)}
          {...tile}
          sessionId={sessionId}
          page={page}
          pageWidth={width}
          isWanted={tile.widthPx === widthPx}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { pointerEvents: 'none' }, tile: { position: 'absolute' } });
