import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { SearchField } from '@/components/Fields';
import { Label } from '@/components/Label';
import { layout } from '@/components/layout';
import { usePalette } from '@/components/palette';
import { useBackButton } from '@/components/use-back-button';
import { describeFailure } from '@/services/formats';
import type { MatchCursor } from '../hooks/use-match-cursor';
import { Bar } from './Bar';

interface FindBarProps {
  query: string;
  onChange(query: string): void;
  onClose(): void;
}

export function FindBar({ query, onChange, onClose }: FindBarProps): ReactNode {
  const { t } = useTranslation('viewer');
  useBackButton(onClose, useIsFocused());
  return (
    <Bar edge="top">
      <IconButton icon="arrow-left" label={t('find.close')} onPress={onClose} />
      <View style={styles.field}>
        <SearchField
          label={t('find.label')}
          value={query}
          onChangeText={onChange}
          autoCapitalize="none"
          autoFocus={query === ''}
        />
      </View>
    </Bar>
  );
}

interface MatchBarProps {
  query: string;
  cursor: MatchCursor;
  pageCount: number;
}

export function MatchBar({ query, cursor, pageCount }: MatchBarProps): ReactNode {
  const { t } = useTranslation('viewer');
  const { brand } = usePalette();
  const { matches, index, isSearching, pagesWithoutText, failure, step } = cursor;
  const hasNone = matches.length === 0;

  function status(): string {
    if (query.trim() === '') return t('find.hint');
    if (failure) return describeFailure(failure);
    if (index >= 0) return t('find.position', { number: index + 1, total: matches.length });
    if (isSearching) return t('find.searching');
    return t(pagesWithoutText.length === pageCount ? 'find.noText' : 'find.none');
  }

  return (
    <Bar edge="bottom">
      <View style={[layout.tightRow, styles.status]}>
        <Label type="hint" color={index >= 0 ? 'ink' : 'muted'} aria-live="polite">
          {status()}
        </Label>
        {isSearching && <ActivityIndicator color={brand} accessible accessibilityLabel={t('find.searching')} />}
      </View>
      <IconButton icon="chevron-up" label={t('find.previous')} disabled={hasNone} onPress={() => step(-1)} />
      <IconButton icon="chevron-down" label={t('find.next')} disabled={hasNone} onPress={() => step(1)} />
    </Bar>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, paddingRight: 8, paddingVertical: 3 },
  status: { flex: 1, paddingHorizontal: 12 },
});
