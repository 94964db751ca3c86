import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { Sheet, SheetRow } from '@/components/overlay/Sheet';
import { showFailure } from '@/components/overlay/Toast';
import { usePalette } from '@/components/palette';
import { SwitchRow } from '@/components/Rows';
import { Setting } from '@/components/Setting';
import { Tappable } from '@/components/Tappable';
import { ProgressCard } from '@/components/tool/ProgressCard';
import { useJob } from '@/services/jobs/use-job';
import { useRuntime } from '@/services/runtime-context';
import { addSamples } from './samples/add-samples';
import { SAMPLE_PASSWORD } from './samples/catalogue';
import { devText } from './strings';
import { BEHAVIOURS, useDevState, VENDORS } from './vendors/state';

function PanelSheet({ onClose }: { onClose(): void }): ReactNode {
  const { access } = useRuntime();
  const dev = useDevState();
  const { state, start, cancel } = useJob<void>();

  function change(changes: Partial<typeof dev>): void {
    useDevState.setState(changes);
    void access.refresh();
  }

  async function add(): Promise<void> {
    const outcome = await start(addSamples);
    if (outcome.phase === 'failed') showFailure(outcome.failure);
    if (outcome.phase === 'done') onClose();
  }

  return (
    <Sheet title={devText('panel')} onClose={onClose}>
      {state.phase === 'running' && <ProgressCard jobId={state.id} onCancel={cancel} />}
      <SheetRow
        icon="file-plus"
        label={devText('addSamples')}
        hint={devText('samplePassword', { password: SAMPLE_PASSWORD })}
        onPress={add}
      />
      <SheetRow
        icon="x-circle"
        label={devText('endPro')}
        disabled={!dev.entitlement?.isPro}
        onPress={() => change({ entitlement: null })}
      />
      <SheetRow
        icon="rotate-ccw"
        label={devText('resetCounters')}
        disabled={!dev.usage}
        onPress={() => change({ usage: null })}
      />
      <SwitchRow
        label={devText('hasVendors')}
        hint={devText('hasVendorsHint')}
        value={dev.hasVendors}
        onChange={(hasVendors) => change({ hasVendors })}
      />
      {VENDORS.map((vendor) => (
        <View key={vendor} style={styles.vendor}>
          <Setting
            label={devText(vendor)}
            choices={BEHAVIOURS.map((value) => ({ value, label: devText(value) }))}
            value={dev[vendor]}
            onChange={(behaviour) => change({ [vendor]: behaviour })}
          />
        </View>
      ))}
    </Sheet>
  );
}

export function DevPanel(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { muted } = usePalette();
  if (isOpen) return <PanelSheet onClose={() => setIsOpen(false)} />;
  return (
    <Tappable
      label={devText('panel')}
      hitSlop={12}
      onPress={() => setIsOpen(true)}
      style={[layout.centered, styles.handle, { backgroundColor: muted }]}
    >
      <Icon name="code" size={12} color="canvas" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    left: 0,
    top: '62%',
    width: 16,
    height: 56,
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
  },
  vendor: { marginTop: 12 },
});
