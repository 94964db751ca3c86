import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, Chips } from '@/components/Choices';
import { GUTTER } from '@/constants/theme';
import { SCAN_FILTERS, type ScanPage } from '@/domain/scan';
import { useScan, useScanEdits } from '../hooks/use-scan';
import { PurposeDialog } from './PurposeDialog';

const AS_BUTTON = { role: 'button', 'aria-checked': undefined } as const;

/** A card's two sides share their filter. */
export function FilterChips({ page }: { page: ScanPage }): ReactNode {
  const { t } = useTranslation(['scanner', 'common']);
  const { editPages } = useScanEdits();
  return (
    <Chips
      label={t('review.filter')}
      choices={SCAN_FILTERS.map((value) => ({ value, label: t(`common:filters.${value}`) }))}
      value={page.filter}
      onChange={(filter) => editPages(({ id, side }) => (id === page.id || side !== 'none') && { filter })}
    />
  );
}

/** Floats beside the zoom buttons, with what applies to the whole scan. */
export function WholeScanChip({ page }: { page: ScanPage }): ReactNode {
  const { t } = useTranslation('scanner');
  const { mode, pages, purpose } = useScan();
  const { editPages } = useScanEdits();
  const [isEditingPurpose, setIsEditingPurpose] = useState(false);
  const { filter } = page;
  return (
    <View style={styles.corner}>
      {mode === 'idCard' && (
        <Chip
          {...AS_BUTTON}
          icon="shield"
          label={t(purpose ? 'purpose.edit' : 'purpose.add')}
          isChosen={purpose !== null}
          onPress={() => setIsEditingPurpose(true)}
        />
      )}
      {mode === 'document' && pages.some((other) => other.filter !== filter) && (
        <Chip
          {...AS_BUTTON}
          icon="layers"
          label={t('review.filterAll')}
          isChosen={false}
          onPress={() => editPages((other) => other.filter !== filter && { filter })}
        />
      )}
      {isEditingPurpose && <PurposeDialog onClose={() => setIsEditingPurpose(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ corner: { position: 'absolute', left: GUTTER, bottom: 6, maxWidth: '64%' } });
