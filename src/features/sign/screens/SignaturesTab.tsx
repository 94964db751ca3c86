import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FailureState } from '@/components/FailureState';
import { HeaderButton, HeaderCard } from '@/components/Headers';
import { layout } from '@/components/layout';
import { toFailure } from '@/domain/errors';
import { useRoutes } from '@/services/navigation';
import { useSignatures } from '@/services/signatures/queries';
import { SignatureCard } from '../components/SignatureCard';

export function SignaturesTab(): ReactNode {
  const { t } = useTranslation(['sign', 'common']);
  const routes = useRoutes();
  const { data: signatures = [], isSuccess, error, refetch } = useSignatures();
  const draw = (): void => routes.navigate('signaturePad');

  return (
    <>
      <HeaderCard
        title={t('common:tabs.signatures')}
        actions={<HeaderButton icon="plus" label={t('list.new')} onPress={draw} />}
      />
      {error && <FailureState title={t('list.failed')} failure={toFailure(error)} onRetry={refetch} />}
      {isSuccess && signatures.length === 0 && (
        <EmptyState icon="pen-tool" title={t('list.emptyTitle')} message={t('list.emptyMessage')}>
          <Button icon="edit-3" label={t('list.draw')} onPress={draw} />
        </EmptyState>
      )}
      {isSuccess && signatures.length > 0 && (
        <>
          <ScrollView contentContainerStyle={layout.tabPage}>
            {signatures.map((signature, index) => (
              <SignatureCard key={signature.id} signature={signature} number={signatures.length - index} />
            ))}
          </ScrollView>
          <View style={layout.footer}>
            <Button icon="pen-tool" label={t('list.signDocument')} onPress={() => routes.navigate('sign')} />
          </View>
        </>
      )}
    </>
  );
}
