import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ChoiceRows } from '@/components/Choices';
import { Sheet } from '@/components/overlay/Sheet';
import type { Player, SleepTimer } from '@/services/listen/player';
import { Pill } from './Pill';

const TIMERS: SleepTimer[] = ['off', 5, 15, 30, 60, 'endOfPage'];

export function SleepControl({ player }: { player: Player }): ReactNode {
  const { t } = useTranslation('listen');
  const timer = useStore(player.state, ({ sleepTimer }) => sleepTimer);
  const minutes = useStore(player.state, ({ secondsToSleep }) => Math.max(1, Math.ceil(secondsToSleep / 60)));
  const [isOpen, setIsOpen] = useState(false);
  const choices = TIMERS.map((value) => ({
    value,
    label: typeof value === 'number' ? t('sleep.minutes', { count: value }) : t(`sleep.${value}`),
  }));

  function choose(chosen: SleepTimer): void {
    player.setSleepTimer(chosen);
    setIsOpen(false);
  }

  const remaining = timer === 'endOfPage' ? t('sleep.pageLeft') : t('sleep.minutesLeft', { minutes });
  return (
    <>
      <Pill
        icon="moon"
        label={t('sleep.title')}
        text={timer === 'off' ? undefined : remaining}
        isActive={timer !== 'off'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('sleep.title')} onClose={() => setIsOpen(false)}>
          <ChoiceRows label={t('sleep.title')} choices={choices} value={timer} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}
