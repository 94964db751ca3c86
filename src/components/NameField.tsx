import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@/domain/limits';
import { findNameProblem } from '@/domain/names';
import { TextField, type TextFieldProps } from './Fields';

/** A document's name, with its error beside it. */
export function NameField(field: Partial<TextFieldProps> & { value: string }): ReactNode {
  const { t } = useTranslation();
  const problem = findNameProblem(field.value);
  const error = problem && t(`name.${problem}`, { limit: LIMITS.nameLength });
  return <TextField label={t('name.label')} returnKeyType="done" error={error} {...field} />;
}
