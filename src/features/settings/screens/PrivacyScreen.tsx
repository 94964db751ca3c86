import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BackHeader } from '@/components/Headers';
import { IconTile } from '@/components/Icon';
import { Label } from '@/components/Label';
import { layout } from '@/components/layout';
import { Sheet } from '@/components/overlay/Sheet';
import { usePalette } from '@/components/palette';
import { Screen } from '@/components/Screen';
import { Card } from '@/components/Surfaces';
import { GUTTER } from '@/constants/theme';
import { useRuntime } from '@/services/runtime-context';
import licences from '../../../../assets/generated/licences.json';
import { LinkRow } from '../components/Group';

const PROMISES = [
  ['onDevice', 'smartphone'],
  ['sharing', 'share'],
  ['backups', 'cloud-off'],
  ['passwords', 'key'],
] as const;

function Promises(): ReactNode {
  const { t } = useTranslation('settings');
  const { brandWash } = usePalette();
  const { subscription, adSlot, quotaCheck } = useRuntime();
  const network = [subscription || adSlot || quotaCheck ? 'vendors' : 'noNetwork', 'wifi'] as const;
  return (
    <View style={{ gap: 24 }}>
      <Card title={t('privacy.promise')}>
        {[...PROMISES, network].map(([promise, icon]) => (
          <View key={promise} style={[layout.row, { alignItems: 'flex-start' }]}>
            <IconTile name={icon} size={32} color="brand" fill={brandWash} />
            <Label style={layout.fill}>{t(`privacy.${promise}`)}</Label>
          </View>
        ))}
      </Card>
      <Label type="button" role="heading">
        {t('privacy.licences')}
      </Label>
    </View>
  );
}

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const [shown, setShown] = useState<(typeof licences)[number] | null>(null);
  return (
    <Screen>
      <BackHeader title={t('privacy.title')} />
      <FlashList
        data={licences}
        ListHeaderComponent={Promises}
        contentContainerStyle={{ padding: GUTTER }}
        renderItem={({ item }) => <LinkRow label={item.name} hint={item.licence} onPress={() => setShown(item)} />}
      />
      {shown && (
        <Sheet title={shown.name} onClose={() => setShown(null)}>
          <Label type="caption" selectable>
            {shown.text || shown.licence}
          </Label>
        </Sheet>
      )}
    </Screen>
  );
}
