import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Label } from '@/components/Label';
import { layout } from '@/components/layout';
import { Dialog } from '@/components/overlay/Dialog';
import { showFailure } from '@/components/overlay/Toast';
import { Card } from '@/components/Surfaces';
import { formatDay } from '@/services/formats';
import { useSignatureChange, type ShownSignature } from '@/services/signatures/queries';
import { removeSignature } from '@/services/signatures/store';
import { SignaturePicture } from './SignaturePicture';

export function SignatureCard({ signature, number }: { signature: ShownSignature; number: number }): ReactNode {
  const { t } = useTranslation(['sign', 'common']);
  const removal = useSignatureChange(removeSignature);
  const [isAsking, setIsAsking] = useState(false);

  function remove(): void {
    setIsAsking(false);
    removal.mutate(signature, { onError: showFailure });
  }

  return (
    <Card style={styles.card}>
      <SignaturePicture uri={signature.uri} label={t('list.item', { number })} />
      <View style={[layout.row, styles.footer]}>
        <Label type="caption" color="muted" style={layout.fill}>
          {t('list.drawnOn', { date: formatDay(signature.createdAt) })}
        </Label>
        <IconButton
          icon="trash-2"
          color="danger"
          label={t('list.delete', { number })}
          onPress={() => setIsAsking(true)}
        />
      </View>
      {isAsking && (
        <Dialog
          title={t('list.deleteTitle')}
          message={t('list.deleteMessage')}
          onCancel={() => setIsAsking(false)}
          confirm={{ label: t('common:delete'), look: 'danger', onPress: remove }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 8, paddingBottom: 0, gap: 0 }, footer: { paddingLeft: 8 } });
