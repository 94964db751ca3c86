import { Image } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, View } from 'react-native';
import { FIXED } from '@/constants/theme';
import { ignore } from '@/domain/ignore';
import type { OpenDocument } from '@/services/documents/open-documents';
import { useRuntime } from '@/services/runtime-context';
import { layout } from '../layout';

interface PageImageProps {
  document: OpenDocument;
  /** From 1. */
  page: number;
  /** On screen. The height follows from the page's shape. */
  width: number;
  /** Thumbnails are drawn after every page that is in view. */
  isThumbnail?: boolean;
}

export function PageImage({ document: { sessionId, pageSizes }, page, width }: PageImageProps): ReactNode {
  const { t } = useTranslation();
  const { engine } = useRuntime();
  const [uri, setUri] = useState<string>();
  const widthPx = PixelRatio.getPixelSizeForLayoutSize(width);
  const size = pageSizes[page - 1];
  useEffect(() => {
    engine.run('drawPageForScreen', { sessionId, page, widthPx }).then(setUri, ignore);
  }, [engine, sessionId, page, widthPx]);
  return (
    <View style={{ width, height: (width * size.height) / size.width, backgroundColor: FIXED.paper }}>
      {uri && (
        <Image
          source={{ uri }}
          cachePolicy="none"
          contentFit="fill"
          accessibilityLabel={t('page', { page })}
          style={layout.fill}
        />
      )}
    </View>
  );
}
