import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RangeProblem } from '@/domain/page-ranges';
import { TextField, type TextFieldProps } from './Fields';

interface PageRangeFieldProps extends Partial<TextFieldProps> {
  pageCount: number;
  problem: RangeProblem | undefined;
  /** Nothing typed means every page. */
  isOptional?: boolean;
}

export function PageRangeField({ pageCount, problem, isOptional, error, ...field }: PageRangeFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('ranges.label')}
      hint={t('ranges.hint', { last: pageCount })}
      placeholder={isOptional ? t('ranges.all') : undefined}
      error={problem ? t(`ranges.${problem.kind}`, { entry: problem.entry, last: pageCount }) : error}
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      {...field}
    />
  );
}
