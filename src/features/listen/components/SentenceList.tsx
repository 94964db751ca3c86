import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Label } from '@/components/Label';
import { Tappable } from '@/components/Tappable';
import { FIXED, GUTTER, RADIUS } from '@/constants/theme';
import type { Sentence } from '@/engine/text/script';

interface SentenceListProps {
  sentences: Sentence[];
  current: number | null;
  coveredHeight: number;
  onChoose(sentence: number): void;
}

/** How much of what was just read stays in view above the current sentence. */
const LEAD_HEIGHT = 72;

export function SentenceList({ sentences, current, coveredHeight, onChoose }: SentenceListProps): ReactNode {
  const { t } = useTranslation('listen');
  const list = useRef<FlashListRef<Sentence>>(null);
  const isDragged = useRef(false);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const animated = !useReducedMotion();

  useEffect(() => {
    if (!isLaidOut || current === null || isDragged.current) return;
    void list.current?.scrollToIndex({ index: current, viewOffset: -LEAD_HEIGHT, animated });
  }, [isLaidOut, current, animated, coveredHeight]);

  return (
    <FlashList
      ref={list}
      data={sentences}
      extraData={current}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      onLoad={() => setIsLaidOut(true)}
      onScrollBeginDrag={() => (isDragged.current = true)}
      onScrollEndDrag={() => (isDragged.current = false)}
      renderItem={({ item: { text, startsParagraph }, index }) => (
        <Tappable
          kind="row"
          label={text}
          accessibilityHint={t('readFromHere')}
          accessibilityState={{ selected: index === current }}
          onPress={() => onChoose(index)}
          style={[
            styles.sentence,
            startsParagraph && styles.paragraph,
            index === current && styles.current,
            // The list would not scroll into its own padding to show a sentence.
            index === sentences.length - 1 && { marginBottom: coveredHeight },
          ]}
        >
          <Label type="reading" style={index === current && styles.currentText}>
            {text}
          </Label>
        </Tappable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER },
  sentence: {
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS.notice,
  },
  paragraph: { marginTop: 12 },
  current: { backgroundColor: FIXED.highlight },
  currentText: { color: FIXED.onPaper },
});
