import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES, LANGUAGES } from '@/domain/languages';
import { SCAN_FILTERS } from '@/domain/scan';
import { prefer, usePreferences, type Preferences } from '@/services/preferences';
import { ChoiceSetting, Group } from './Group';

const THEMES = ['system', 'light', 'dark'] as const;
const PAGE_SIZES = ['a4', 'letter', 'fit'] as const;

export function AppearanceGroup(): ReactNode {
  const { t } = useTranslation('settings');
  const preferences = usePreferences();
  return (
    <Group title={t('appearance')} icon="globe">
      <ChoiceSetting<Preferences['language']>
        label={t('language')}
        choices={[
          { value: 'system', label: t('phoneLanguage') },
          ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
        ]}
        value={preferences.language}
        onChange={(language) => prefer({ language })}
      />
      <ChoiceSetting
        label={t('theme')}
        choices={THEMES.map((value) => ({ value, label: t(`themes.${value}`) }))}
        value={preferences.theme}
        onChange={(theme) => prefer({ theme })}
      />
    </Group>
  );
}

export function DefaultsGroup(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const preferences = usePreferences();
  return (
    <Group title={t('defaults')} icon="sliders">
      <ChoiceSetting
        label={t('scanFilter')}
        choices={SCAN_FILTERS.map((value) => ({ value, label: t(`common:filters.${value}`) }))}
        value={preferences.defaultFilter}
        onChange={(defaultFilter) => prefer({ defaultFilter })}
      />
      <ChoiceSetting
        label={t('pageSize')}
        choices={PAGE_SIZES.map((value) => ({ value, label: t(`common:pageSizes.${value}`) }))}
        value={preferences.defaultPageSize}
        onChange={(defaultPageSize) => prefer({ defaultPageSize })}
      />
    </Group>
  );
}
