import type { TFunction } from 'i18next';
import type { FieldBox, FormField } from '@/domain/form';

export interface FieldSpot {
  field: FormField;
  box: FieldBox;
}

interface FieldControl {
  role: 'checkbox' | 'radio' | 'button';
  label: string;
  'aria-checked'?: boolean;
}

export function spotsOn(page: number, fields: FormField[]): FieldSpot[] {
  return fields.flatMap((field) => field.boxes.filter((box) => box.page === page).map((box) => ({ field, box })));
}

/** What a spot is to a screen reader, on the page and in the list of fields. */
export function controlOf({ field, box }: FieldSpot, t: TFunction<'sign'>): FieldControl {
  if (field.kind !== 'check' && field.kind !== 'radio') return { role: 'button', label: field.label };
  const hasOthers = field.boxes.some(({ state }) => state.value !== box.state.value);
  return {
    role: field.kind === 'radio' ? 'radio' : 'checkbox',
    label: hasOthers ? t('form.choice', { field: field.label, option: box.state.label }) : field.label,
    'aria-checked': field.value === box.state.value,
  };
}

/** The words that a text field or a list shows. */
export function valueText({ kind, value, options }: FormField): string | undefined {
  if (kind !== 'text' && kind !== 'list') return undefined;
  const labels = [value].flat().map((each) => options.find((option) => option.value === each)?.label ?? each);
  return labels.join(', ') || undefined;
}
