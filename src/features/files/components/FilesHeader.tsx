import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '@/components/Fields';
import { HeaderButton, HeaderCard } from '@/components/Headers';
import { useRoutes } from '@/services/navigation';
import { prefer, usePreferences } from '@/services/preferences';

interface FilesHeaderProps {
  isEmpty: boolean;
  query: string;
  onQuery(query: string): void;
}

export function FilesHeader({ isEmpty, query, onQuery }: FilesHeaderProps): ReactNode {
  const { t } = useTranslation(['files', 'trash', 'common']);
  const routes = useRoutes();
  const otherLayout = usePreferences(({ fileLayout }) => (fileLayout === 'list' ? 'grid' : 'list'));
  const actions = (
    <>
      {!isEmpty && (
        <HeaderButton
          isIconOnly
          icon={otherLayout}
          label={t(`layout.${otherLayout}`)}
          onPress={() => prefer({ fileLayout: otherLayout })}
        />
      )}
      <HeaderButton
        isIconOnly
        icon="trash-2"
        label={t('trash:title')}
        onPress={() => routes.navigate('recentlyDeleted')}
      />
    </>
  );
  return (
    <HeaderCard title={t('common:tabs.files')} actions={actions}>
      {!isEmpty && <SearchField label={t('search')} value={query} onChangeText={onQuery} />}
    </HeaderCard>
  );
}
