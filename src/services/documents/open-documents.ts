import type { DocumentRecord } from '@/domain/document';
import { AppError } from '@/domain/errors';
import type { Size } from '@/domain/geometry';
import { ignore } from '@/domain/ignore';
import { once } from '@/domain/once';
import type { Remote } from '@/engine/host/protocol';
import type { Session } from '@/engine/render/sessions';
import type { PdfSource } from '@/engine/types';
import type { Engine } from '../engine/client';
import type { Library } from '../library/library';
import type { PagePictures } from '../rendering/page-pictures';
import { guessSizes, SIZED_AT_OPENING } from './page-sizes';

/** A document whose bytes are in the engine. It holds the password, so it never goes in a route, a key or a store. */
export interface OpenDocument extends Omit<Session, 'pageCount'> {
  record: DocumentRecord;
  source: Remote<PdfSource>;
}

export interface DocumentLease {
  /** Past its first pages, the sizes are a guess. */
  document: OpenDocument;
  /** The same with every size right: the very same object, if the guess was. */
  measure(): Promise<OpenDocument>;
  /** The bytes and the password are forgotten when the last lease is released. */
  release(): void;
}

export interface OpenDocuments {
  /** A document that another screen has open needs no password, and does not cross to the engine again. */
  acquire(record: DocumentRecord, password?: string): Promise<DocumentLease>;
}

interface Entry {
  opening: Promise<Omit<OpenDocument, 'record'> & { trueSizes(): Promise<Size[]> }>;
  leases: number;
}

export function createOpenDocuments(
  engine: Engine,
  library: Library,
  pictures: Pick<PagePictures, 'admit' | 'forget'>,
): OpenDocuments {
  const entries = new Map<string, Entry>();

  async function open(record: DocumentRecord, password: string | undefined): Entry['opening'] {
    if (record.needsPassword && !password) throw new AppError('passwordRequired');
    const source = { bytes: await engine.uploadFile(record.filePath), password };
    try {
      // A rebuilt record of a locked file learns its facts at the first unlock.
      if (record.pageCount === 0) await library.correctFacts(record.id, await engine.run('inspectPdf', { source }));
      const session = await engine.run('openSession', { source, sizedPages: SIZED_AT_OPENING });
      pictures.admit(session.sessionId, source);
      return { source, sessionId: session.sessionId, ...guessSizes(engine, session) };
    } catch (error) {
      engine.release(source.bytes);
      throw error;
    }
  }

  return {
    async acquire(record, password) {
      const key = `${engine.lives.getState().life}:${record.filePath}`;
      const entry = entries.get(key) ?? { opening: open(record, password), leases: 0 };
      entries.set(key, entry);
      entry.leases++;
      const { trueSizes, ...opened } = await entry.opening.catch((error: unknown) => {
        entries.delete(key);
        throw error;
      });
      const current = record.pageCount === 0 ? await library.find(record.id) : record;
      const release = once(() => {
        if (--entry.leases > 0) return;
        entries.delete(key);
        engine.release(opened.source.bytes);
        pictures.forget(opened.sessionId);
        engine.run('closeSession', { sessionId: opened.sessionId }).catch(ignore);
      });
      const document = { ...opened, record: current ?? record };
      const measure = (): Promise<OpenDocument> =>
        trueSizes().then((pageSizes) => (pageSizes === document.pageSizes ? document : { ...document, pageSizes }));
      return { document, measure, release };
    },
  };
}
