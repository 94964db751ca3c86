import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GUTTER, type Tone } from '@/constants/theme';
import type { DocumentRecord, Stamp } from '@/domain/document';
import { formatDate, formatSize } from '@/services/formats';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { Label } from '../Label';
import { layout } from '../layout';
import { Tappable, type TappableProps } from '../Tappable';
import { DocumentThumbnail } from './DocumentThumbnail';

interface DocumentRowProps extends Omit<TappableProps, 'label' | 'children'> {
  document: DocumentRecord;
  /** Shown at the end of the press area. */
  mark?: ReactNode;
  /** Controls at the row's end, outside its own press area. */
  children?: ReactNode;
}

const STAMP_TONES: Record<Exclude<Stamp, 'none'>, Tone> = { confidential: 'danger', draft: 'muted', private: 'brand' };

export function DocumentRow({ document, mark, children, style, ...tappable }: DocumentRowProps): ReactNode {
  const { t } = useTranslation();
  const { name, pageCount, sizeBytes, updatedAt, isEncrypted, stamp } = document;
  const caption = [t('pageCount', { count: pageCount }), formatSize(sizeBytes), formatDate(updatedAt)].join(' • ');
  return (
    <View style={[styles.row, style]}>
      <Tappable kind="row" label={name} accessibilityHint={caption} {...tappable} style={[layout.row, styles.summary]}>
        <DocumentThumbnail document={document} size={44} />
        <View style={layout.rowText}>
          <View style={layout.tightRow}>
            <Label type="name" numberOfLines={1} ellipsizeMode="middle">
              {name}
            </Label>
            {isEncrypted && (
              <View role="img" aria-label={t('protected')}>
                <Icon name="lock" size={14} color="muted" />
              </View>
            )}
            {stamp !== 'none' && <Badge text={t(`stamps.${stamp}`)} tone={STAMP_TONES[stamp]} />}
          </View>
          <Label type="caption" color="muted">
            {caption}
          </Label>
        </View>
        {mark && <View style={styles.mark}>{mark}</View>}
      </Tappable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  mark: { paddingRight: 12 },
  summary: { flex: 1, minHeight: 72, paddingLeft: GUTTER, paddingVertical: 8 },
});
