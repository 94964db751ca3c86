import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { DocumentThumbnail } from '@/components/document/DocumentThumbnail';
import { Label } from '@/components/Label';
import { layout } from '@/components/layout';
import { Card } from '@/components/Surfaces';
import type { DocumentRecord } from '@/domain/document';
import { formatSize } from '@/services/formats';

interface TrashedRowProps {
  document: DocumentRecord;
  daysLeft: number;
  onRestore(): void;
  onErase(): void;
}

const FEW_DAYS = 3;

export function TrashedRow({ document, daysLeft, onRestore, onErase }: TrashedRowProps): ReactNode {
  const { t } = useTranslation('trash');
  const { name, sizeBytes } = document;
  return (
    <Card style={styles.card}>
      <DocumentThumbnail document={document} size={44} />
      <View accessible style={[layout.rowText, styles.text]}>
        <Label type="name" numberOfLines={2}>
          {name}
        </Label>
        <Label type="caption" color={daysLeft <= FEW_DAYS ? 'danger' : 'muted'}>
          {`${t('daysLeft', { count: daysLeft })} • ${formatSize(sizeBytes)}`}
        </Label>
      </View>
      <IconButton icon="rotate-ccw" color="brand" label={t('restoreNamed', { name })} onPress={onRestore} />
      <IconButton icon="trash-2" color="danger" label={t('eraseNamed', { name })} onPress={onErase} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 12, paddingRight: 4, marginTop: 10 },
  text: { marginLeft: 12 },
});
