import { memo, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, PixelRatio, StyleSheet, View } from 'react-native';
import { FIXED } from '@/constants/theme';
import type { OpenDocument } from '@/services/documents/open-documents';
import type { Picture } from '@/services/rendering/page-pictures';
import { wholePageWidthPx } from '@/services/rendering/tiles';
import { usePagePicture } from '@/services/rendering/use-page-picture';
import { Icon } from '../Icon';
import { Label } from '../Label';
import { layout } from '../layout';
import { usePalette } from '../palette';
import { DrawnPicture } from './DrawnPicture';

const MIN_WIDTH_FOR_WORDS = 160;
const UNNOTICED_WAIT_MS = 400;

interface PageImageProps {
  document: OpenDocument;
  /** From 1. */
  page: number;
  /** On screen. The height follows from the page's shape. */
  width: number;
  /** Drawn after the pages that are in view. */
  isOutOfView?: boolean;
  /** Drawn last of all. */
  isThumbnail?: boolean;
}

/** A page that is being drawn again keeps its earlier picture. A list cell that now shows another page does not. */
function useLatestOf(subject: string, picture: Picture | undefined): Picture | undefined {
  const [latest, setLatest] = useState({ subject, picture });
  if (picture === undefined) return latest.subject === subject ? latest.picture : undefined;
  if (latest.subject !== subject || latest.picture !== picture) setLatest({ subject, picture });
  return picture;
}

/** So that a slow page is not taken for a blank one. */
function StillDrawing(): ReactNode {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), UNNOTICED_WAIT_MS);
    return () => clearTimeout(timer);
  }, []);
  return isSlow && <ActivityIndicator aria-hidden color={FIXED.selectionOnPaper} style={layout.fill} />;
}

function Undrawable({ page, width }: Pick<PageImageProps, 'page' | 'width'>): ReactNode {
  const { t } = useTranslation('viewer');
  const { mutedWash } = usePalette();
  const message = t('cannotDraw', { page });
  return (
    <View
      accessible
      role="img"
      aria-label={message}
      style={[layout.centered, styles.undrawable, { backgroundColor: mutedWash }]}
    >
      <Icon name="alert-triangle" color="muted" />
      {width >= MIN_WIDTH_FOR_WORDS && (
        <Label type="hint" color="muted" centered>
          {message}
        </Label>
      )}
    </View>
  );
}

export const PageImage = memo(function PageImage(props: PageImageProps): ReactNode {
  const { document, page, width, isOutOfView, isThumbnail } = props;
  const { t } = useTranslation();
  const { sessionId, pageSizes, record } = document;
  const shape = pageSizes[page - 1];
  const widthPx = wholePageWidthPx(shape, width * PixelRatio.get());
  const pageUrgency = isOutOfView ? 'near' : 'visible';
  const drawn = usePagePicture({ sessionId, page, widthPx }, isThumbnail ? 'thumbnail' : pageUrgency);
  const subject = `${record.filePath}:${page}`;
  const picture = useLatestOf(subject, drawn);
  return (
    <View style={[styles.paper, { width, height: (width * shape.height) / shape.width }]}>
      {picture === undefined && !isOutOfView && !isThumbnail && <StillDrawing />}
      {picture === null && <Undrawable page={page} width={width} />}
      {picture && (
        <DrawnPicture
          uri={picture}
          recyclingKey={subject}
          accessible={!isThumbnail}
          accessibilityLabel={t('page', { page })}
          style={layout.fill}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  paper: { backgroundColor: FIXED.paper, pointerEvents: 'none' },
  undrawable: { flex: 1, gap: 8, overflow: 'hidden' },
});
