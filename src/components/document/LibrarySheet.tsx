import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GUTTER } from '@/constants/theme';
import type { DocumentRecord } from '@/domain/document';
import { useDocumentList } from '@/services/library/queries';
import { Button } from '../Button';
import { SearchField } from '../Fields';
import { Label } from '../Label';
import { layout } from '../layout';
import { Sheet } from '../overlay/Sheet';
import { Tick } from '../Tick';
import { DocumentRow } from './DocumentRow';

export interface PickerProps {
  multiple?: boolean;
  /** At least one, in the order that they were chosen. */
  onPick(documents: DocumentRecord[]): void;
  onClose(): void;
}

export function LibrarySheet({ multiple, onPick, onClose }: PickerProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState<DocumentRecord[]>([]);
  const { documents, loadMore } = useDocumentList('date', query);

  function renderRow(document: DocumentRecord): ReactNode {
    if (!multiple) return <DocumentRow document={document} onPress={() => onPick([document])} />;
    const others = chosen.filter(({ id }) => id !== document.id);
    const isChosen = others.length < chosen.length;
    return (
      <DocumentRow
        document={document}
        role="checkbox"
        aria-checked={isChosen}
        mark={<Tick isChosen={isChosen} />}
        onPress={() => setChosen(isChosen ? others : [...chosen, document])}
      />
    );
  }

  return (
    <Sheet title={t('pick.fromFiles')} onClose={onClose} holdsList>
      <View style={{ paddingHorizontal: GUTTER }}>
        <SearchField label={t('pick.search')} value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        data={documents}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <>{renderRow(item)}</>}
        onEndReached={loadMore}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          documents && (
            <Label color="muted" centered style={layout.page}>
              {t(query ? 'pick.noMatch' : 'pick.empty')}
            </Label>
          )
        }
      />
      {multiple && (
        <View style={layout.page}>
          <Button
            label={t('pick.add', { total: chosen.length })}
            disabled={chosen.length === 0}
            onPress={() => onPick(chosen)}
          />
        </View>
      )}
    </Sheet>
  );
}
