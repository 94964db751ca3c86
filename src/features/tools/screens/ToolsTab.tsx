import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Accordion } from '@/components/Accordion';
import { HeaderCard } from '@/components/Headers';
import { IconTile } from '@/components/Icon';
import { layout } from '@/components/layout';
import { AccessNotice } from '@/components/tool/AccessNotice';
import { CATEGORIES, CATEGORY_IDS, TOOLS } from '@/constants/tools';
import { useAccess, useVisibleTools } from '@/services/access/hooks';
import { ToolRow } from '../components/ToolRow';

export function ToolsTab(): ReactNode {
  const { t } = useTranslation(['tools', 'common']);
  const tools = useVisibleTools();
  const isOffline = useAccess('scan').verdict === 'offline';
  return (
    <>
      <HeaderCard title={t('common:tabs.tools')} />
      <ScrollView contentContainerStyle={layout.tabPage}>
        <AccessNotice tool="scan" />
        {!isOffline && <AccessNotice tool="protect" />}
        {CATEGORY_IDS.map((category) => (
          <Accordion
            key={category}
            title={t(`categories.${category}`)}
            leading={<IconTile name={CATEGORIES[category].icon} fill={CATEGORIES[category].color} />}
            startsOpen={category === 'security'}
          >
            {tools
              .filter((tool) => TOOLS[tool].category === category)
              .map((tool) => (
                <ToolRow key={tool} tool={tool} />
              ))}
          </Accordion>
        ))}
      </ScrollView>
    </>
  );
}
