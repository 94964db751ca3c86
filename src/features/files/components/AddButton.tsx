import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { Sheet, SheetRow } from '@/components/overlay/Sheet';
import { BrandGradient } from '@/components/Surfaces';
import { Tappable } from '@/components/Tappable';
import { RADIUS, SHADOW } from '@/constants/theme';
import { TOOLS } from '@/constants/tools';
import { useRoutes } from '@/services/navigation';

const SCANNERS = ['scan', 'idCard'] as const;

/** Keeps Scan and Import at hand once the tiles have scrolled away. */
export function AddButton({ onImport }: { onImport(): void }): ReactNode {
  const { t } = useTranslation(['files', 'tools']);
  const routes = useRoutes();
  const [isOpen, setIsOpen] = useState(false);

  function choose(action: () => void): void {
    setIsOpen(false);
    action();
  }

  return (
    <>
      <Tappable label={t('add')} onPress={() => setIsOpen(true)} style={[styles.round, SHADOW.floating]}>
        <BrandGradient style={[layout.centered, styles.round]}>
          <Icon name="plus" size={26} color="onGradient" />
        </BrandGradient>
      </Tappable>
      {isOpen && (
        <Sheet title={t('add')} onClose={() => setIsOpen(false)}>
          {SCANNERS.map((tool) => (
            <SheetRow
              key={tool}
              icon={TOOLS[tool].icon}
              label={t(`tools:${tool}.name`)}
              hint={t(`tools:${tool}.caption`)}
              onPress={() => choose(() => routes.navigate(tool))}
            />
          ))}
          <SheetRow icon="download" label={t('importFiles')} hint={t('importKinds')} onPress={() => choose(onImport)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  round: { width: 56, height: 56, borderRadius: RADIUS.round, alignSelf: 'flex-end' },
});
