import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { failingAs } from '@/domain/errors';
import { ignore } from '@/domain/ignore';
import type { PickedFile } from '@/domain/routes';
import type { LogoPreview } from '@/engine/marks/logo-preview';
import type { Engine } from '@/services/engine/client';
import { useRuntime } from '@/services/runtime-context';

interface Logo extends PickedFile {
  preview: LogoPreview;
}

export interface LogoChoice {
  /** The last one that could be read. */
  logo: Logo | undefined;
  isReading: boolean;
  error: Error | null;
  choose(pick: () => Promise<PickedFile[]>): void;
}

async function previewOf(engine: Engine, uri: string): Promise<LogoPreview> {
  const logo = await engine.uploadFile(uri);
  const worker = engine.startWorker();
  return worker.run('previewLogo', { logo }).finally(() => {
    worker.end();
    engine.release(logo);
  });
}

/** The picker's copies are deleted when the screen closes. */
export function useLogo(): LogoChoice {
  const { engine, files } = useRuntime();
  const [logo, setLogo] = useState<Logo>();
  const [copies] = useState(() => new Set<string>());
  useEffect(() => () => copies.forEach((uri) => files.remove(uri).catch(ignore)), [copies, files]);

  const { mutate, isPending, error } = useMutation({
    gcTime: 0,
    async mutationFn(pick: () => Promise<PickedFile[]>) {
      const [picked] = await pick();
      if (!picked) return;
      copies.add(picked.uri);
      const preview = await failingAs('damagedImage', () => previewOf(engine, picked.uri), { name: picked.name });
      setLogo({ ...picked, preview });
    },
  });
  return { logo, error, isReading: isPending, choose: mutate };
}
