import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet, SheetRow } from '@/components/overlay/Sheet';
import { Tick } from '@/components/Tick';
import { GUTTER } from '@/constants/theme';
import type { FieldOption, FieldValue, FormField } from '@/domain/form';
import { valueText } from '../field-controls';
import { TextDialog } from './TextDialog';

interface FieldEditorProps {
  /** A text field or a list. */
  field: FormField;
  onFill(value: FieldValue): void;
  onClose(): void;
}

/** More options than this, such as every country, go in a list that draws only what is in view. */
const MAX_SHORT_LIST = 10;

export function FieldEditor({ field, onFill, onClose }: FieldEditorProps): ReactNode {
  const { t } = useTranslation('sign');
  const { label, options, takesSeveral } = field;
  const [isTyping, setIsTyping] = useState(field.kind === 'text');
  const chosen = [field.value].flat();

  if (isTyping) {
    return (
      <TextDialog
        title={t('form.fill')}
        label={label}
        initialText={valueText(field) ?? ''}
        isMultiline={field.isMultiline}
        maxLength={field.maxLength}
        onDone={onFill}
        onClose={onClose}
      />
    );
  }

  function toggle(value: string): void {
    const others = takesSeveral
      ? chosen.filter((each) => each !== value && options.some((option) => option.value === each))
      : [];
    onFill(chosen.includes(value) ? others : [...others, value]);
    if (!takesSeveral) onClose();
  }

  function renderOption(option: FieldOption, key?: number): ReactElement {
    const isChosen = chosen.includes(option.value);
    return (
      <SheetRow
        key={key}
        role={takesSeveral ? 'checkbox' : 'radio'}
        label={option.label.trim() || t('form.blank')}
        aria-checked={isChosen}
        onPress={() => toggle(option.value)}
      >
        <Tick isChosen={isChosen} />
      </SheetRow>
    );
  }

  const isLong = options.length > MAX_SHORT_LIST;
  const ownText = field.takesOwnText ? (
    <SheetRow icon="edit-2" label={t('form.ownText')} onPress={() => setIsTyping(true)} />
  ) : null;
  return (
    <Sheet title={label} onClose={onClose} holdsList={isLong}>
      {isLong ? (
        <FlashList
          data={options}
          renderItem={({ item }) => renderOption(item)}
          ListHeaderComponent={ownText}
          contentContainerStyle={{ paddingHorizontal: GUTTER }}
        />
      ) : (
        <>
          {ownText}
          {options.map(renderOption)}
        </>
      )}
    </Sheet>
  );
}
