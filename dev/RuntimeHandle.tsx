import { useEffect } from 'react';
import { useRuntime } from '@/services/runtime-context';

/** Makes the runtime a global, `runtime`, for the console and for benchmarks that need a very large library. */
export function RuntimeHandle(): null {
  const runtime = useRuntime();
  useEffect(() => void Object.assign(globalThis, { runtime }), [runtime]);
  return null;
}
