import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Setting } from '@/components/Setting';
import type { PageSizeName } from '@/domain/geometry';

interface PageSizeSettingProps<Name> {
  sizes: readonly Name[];
  value: Name;
  onChange(value: NoInfer<Name>): void;
}

export function PageSizeSetting<Name extends PageSizeName>({
  sizes,
  ...choice
}: PageSizeSettingProps<Name>): ReactNode {
  const { t } = useTranslation(['convert', 'common']);
  const choices = sizes.map((value) => ({ value, label: t(`common:pageSizes.${value as PageSizeName}`) }));
  return <Setting label={t('pageSize')} choices={choices} {...choice} />;
}
