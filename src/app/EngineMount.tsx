import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { EngineHost } from '@/services/contracts/engine-host';
import type { Engine } from '@/services/engine/client';

/** Gives each life of the engine a host of its own. */
export function EngineMount({ engine, Host }: { engine: Engine; Host: EngineHost }): ReactNode {
  const { life, connection } = useStore(engine.lives);
  return <Host key={life} channelRef={connection.attach} onMessage={connection.receive} onStop={engine.restart} />;
}
