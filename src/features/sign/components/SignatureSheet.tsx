import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Label } from '@/components/Label';
import { layout } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/overlay/Sheet';
import { showFailure } from '@/components/overlay/Toast';
import { Tappable } from '@/components/Tappable';
import { useRoutes } from '@/services/navigation';
import { useRuntime } from '@/services/runtime-context';
import { listShownSignatures, useSignatures, type ShownSignature } from '@/services/signatures/queries';
import { SignaturePicture } from './SignaturePicture';

interface SignatureSheetProps {
  /** Also called, after the sheet has closed, with a signature that the user went on to draw. */
  onChoose(signature: ShownSignature): void;
  onClose(): void;
}

export function SignatureSheet({ onChoose, onClose }: SignatureSheetProps): ReactNode {
  const { t } = useTranslation('sign');
  const runtime = useRuntime();
  const routes = useRoutes();
  const { data: signatures, isError } = useSignatures();

  function choose(signature: ShownSignature): void {
    onClose();
    onChoose(signature);
  }

  function draw(): void {
    const isNew = ({ id }: ShownSignature): boolean => signatures?.every((known) => known.id !== id) ?? false;
    const stopListening = routes.addListener('focus', () => {
      stopListening();
      listShownSignatures(runtime).then((all) => all.filter(isNew).forEach(onChoose), showFailure);
    });
    onClose();
    routes.navigate('signaturePad');
  }

  return (
    <Sheet title={t('chooseSignature')} onClose={onClose}>
      <View style={layout.stack}>
        {isError && <Notice tone="danger" text={t('list.failed')} />}
        {signatures?.length === 0 && <Label color="muted">{t('list.emptyMessage')}</Label>}
        {signatures?.map((signature, index) => (
          <Tappable
            key={signature.id}
            kind="row"
            label={t('list.item', { number: signatures.length - index })}
            onPress={() => choose(signature)}
          >
            <SignaturePicture uri={signature.uri} />
          </Tappable>
        ))}
        <Button look={signatures?.length ? 'raised' : 'solid'} icon="edit-3" label={t('list.draw')} onPress={draw} />
      </View>
    </Sheet>
  );
}
