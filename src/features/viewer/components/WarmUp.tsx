import { useEffect } from 'react';
import { ignore } from '@/domain/ignore';
import { useRuntime } from '@/services/runtime-context';

/** Gets the engine ready to draw while the user is still choosing a document. */
export function WarmUp(): null {
  const { engine } = useRuntime();
  useEffect(() => void engine.run('warmUpDrawing', null).catch(ignore), [engine]);
  return null;
}
