import type { Rect } from './geometry';

export type FieldKind = 'text' | 'check' | 'radio' | 'list' | 'signature' | 'button';

/** A list's value is its chosen options. That of tick boxes and radio buttons is the chosen one's state, or ''. */
export type FieldValue = string | string[];

export interface FieldOption {
  value: string;
  label: string;
}

/** One place where a field shows, in points of the displayed page. */
export interface FieldBox extends Rect {
  page: number;
  /** What choosing this tick box or radio button gives the field. */
  state: FieldOption;
}

export interface FormField {
  /** In full, with its parents' names. */
  name: string;
  label: string;
  kind: FieldKind;
  value: FieldValue;
  boxes: FieldBox[];
  isReadOnly: boolean;
  isMultiline: boolean;
  maxLength?: number;
  options: FieldOption[];
  takesSeveral: boolean;
  /** A list that also takes text that is none of its options. */
  takesOwnText: boolean;
}

export interface Form {
  /** Hidden fields are left out. */
  fields: FormField[];
  isXfaOnly: boolean;
}
