import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Label } from '@/components/Label';
import { Dialog } from '@/components/overlay/Dialog';
import { describeFailure } from '@/services/formats';
import type { Consent } from '@/services/jobs/use-consent';

const MOST_NAMED = 40;

export function MissingCharactersDialog({ pending }: Pick<Consent<string[]>, 'pending'>): ReactNode {
  const { t } = useTranslation('convert');
  if (!pending) return null;
  const { subject: missing, give, refuse } = pending;
  const characters = (missing.length > MOST_NAMED ? [...missing.slice(0, MOST_NAMED), '…'] : missing).join(' ');
  return (
    <Dialog title={t('text.missingTitle')} onCancel={refuse} confirm={{ label: t('text.saveAnyway'), onPress: give }}>
      <Label>{describeFailure({ code: 'missingCharacters', details: { characters } })}</Label>
      <Label color="muted">{t('text.missingEffect')}</Label>
    </Dialog>
  );
}
