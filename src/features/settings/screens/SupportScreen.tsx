import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, ScrollView, View } from 'react-native';
import { Button } from '@/components/Button';
import { TextField } from '@/components/Fields';
import { BackHeader } from '@/components/Headers';
import { layout } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { LeaveGuard } from '@/components/overlay/LeaveGuard';
import { Screen } from '@/components/Screen';
import { Card } from '@/components/Surfaces';
import { useIsPro } from '@/services/access/hooks';
import { useRuntime } from '@/services/runtime-context';
import { mailtoUrl, supportMessage } from '../support-message';
import { APP_VERSION } from '../version';

const ADDRESS = process.env.EXPO_PUBLIC_SUPPORT_EMAIL;

export function SupportScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const { sharing } = useRuntime();
  const isPro = useIsPro();
  const [subject, setSubject] = useState('');
  const [text, setText] = useState('');
  const [sentText, setSentText] = useState('');
  const [hasFailed, setHasFailed] = useState(false);

  function send(): void {
    const message = supportMessage({ subject, text, isPro, build: `${APP_VERSION}, ${Platform.OS}` });
    const handedOver = ADDRESS
      ? Linking.openURL(mailtoUrl(ADDRESS, message))
      : sharing.shareText(message.subject, message.body);
    setHasFailed(false);
    setSentText(text);
    handedOver.catch(() => setHasFailed(true));
  }

  return (
    <Screen>
      <BackHeader title={t('support.title')} />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.page}>
        {isPro && <Notice tone="caution" icon={{ material: 'crown-outline' }} text={t('support.priority')} />}
        <Card>
          <TextField label={t('support.subject')} value={subject} onChangeText={setSubject} />
          <TextField
            multiline
            label={t('support.message')}
            hint={t('support.attached')}
            value={text}
            onChangeText={setText}
            style={{ minHeight: 160 }}
          />
        </Card>
      </ScrollView>
      <View style={layout.footer}>
        {hasFailed && (
          <Notice
            tone="danger"
            text={ADDRESS ? t('support.noMailApp', { address: ADDRESS }) : t('support.notShared')}
          />
        )}
        <Button
          icon="send"
          label={t(ADDRESS ? 'support.draft' : 'support.share')}
          disabled={text.trim() === ''}
          onPress={send}
        />
      </View>
      <LeaveGuard hasChanges={hasFailed || text !== sentText} />
    </Screen>
  );
}
