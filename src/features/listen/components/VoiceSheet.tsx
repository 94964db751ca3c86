import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/Button';
import { ChoiceRows } from '@/components/Choices';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { layout } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/overlay/Sheet';
import { MenuRow } from '@/components/Rows';
import type { Voices } from '../hooks/use-voices';

interface VoiceSheetProps {
  voices: Voices;
  onLanguage(code: string): void;
  onClose(): void;
}

export function NoVoiceNotice({ voices }: { voices: Voices }): ReactNode {
  const { t } = useTranslation('listen');
  if (voices.voice || voices.isLoading) return null;
  const text = voices.languages.length > 0 ? t('voice.missing', { language: voices.language.label }) : t('voice.none');
  return (
    <Notice tone="caution" text={text}>
      <IconButton icon="refresh-cw" color="caution" label={t('voice.checkAgain')} onPress={voices.reload} />
    </Notice>
  );
}

export function VoiceSheet({ voices, onLanguage, onClose }: VoiceSheetProps): ReactNode {
  const { t, i18n } = useTranslation('listen');
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  // Most languages write a language's name in lower case within a sentence.
  const capitalised = (name: string): string => name.charAt(0).toLocaleUpperCase(i18n.language) + name.slice(1);
  const choices = voices.choices.map(({ id, name, language: tag, isEnhanced }, index) => ({
    value: id,
    label: name ?? t('voice.numbered', { number: index + 1 }),
    hint: isEnhanced ? t('voice.enhanced', { tag }) : tag,
  }));

  function chooseLanguage(code: string): void {
    onLanguage(code);
    setIsChoosingLanguage(false);
  }

  if (isChoosingLanguage) {
    return (
      <Sheet key="languages" title={t('voice.language')} onClose={() => setIsChoosingLanguage(false)}>
        <ChoiceRows
          label={t('voice.language')}
          choices={voices.languages.map(({ value, label }) => ({ value, label: capitalised(label) }))}
          value={voices.language.value}
          onChange={chooseLanguage}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('voice.title')} onClose={onClose}>
      <View style={layout.stack}>
        <MenuRow
          icon="globe"
          label={t('voice.language')}
          hint={capitalised(voices.language.label)}
          disabled={voices.languages.length === 0}
          onPress={() => setIsChoosingLanguage(true)}
        >
          <Icon name="chevron-right" color="muted" />
        </MenuRow>
        <NoVoiceNotice voices={voices} />
        {voices.voice && (
          <ChoiceRows label={t('voice.title')} choices={choices} value={voices.voice.id} onChange={voices.choose} />
        )}
        <Label type="caption" color="muted">
          {t('voice.onDevice')}
        </Label>
      </View>
    </Sheet>
  );
}
