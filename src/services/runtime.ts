import type { DocumentRecord } from '@/domain/document';
import { openAccess, type AccessService, type AccessSurroundings } from './access/access-service';
import type { Services } from './contracts/services';
import { createOpenDocuments, type OpenDocuments } from './documents/open-documents';
import type { Engine } from './engine/client';
import { createJobRunner, type JobRunner } from './jobs/runner';
import type { DatabaseFile } from './library/database';
import { openLibrary, type Library } from './library/library';
import { replacingIfDamaged } from './recovery/damaged-database';
import { rebuildRecords, type RebuildOptions } from './recovery/rebuild';
import { createPagePictures, type PagePictures } from './rendering/page-pictures';
import { openScanner, type Scanner } from './scans/scanner';

/** The handed-in services, and what the app builds on them. */
export interface Runtime extends Services {
  engine: Engine;
  library: Library;
  openDocuments: OpenDocuments;
  pagePictures: PagePictures;
  access: AccessService;
  jobs: JobRunner;
  scanner: Scanner;
}

interface RuntimeParts {
  services: Services;
  engine: Engine;
  databaseFile: DatabaseFile;
  accessSurroundings: AccessSurroundings;
  rebuild: RebuildOptions;
}

export async function openRuntime({
  services,
  engine,
  databaseFile,
  accessSurroundings,
  rebuild,
}: RuntimeParts): Promise<Runtime> {
  const { files } = services;
  let salvaged: DocumentRecord[] = [];
  const [library, access] = await Promise.all([
    openLibrary(
      files,
      replacingIfDamaged(databaseFile, files, (records) => (salvaged = records)),
    ),
    openAccess(services, accessSurroundings),
  ]);
  const tools = { files, engine, library };
  await rebuildRecords(tools, salvaged, rebuild);
  const scanner = await openScanner(tools, services.imaging);
  const jobs = createJobRunner(tools, access);
  const pagePictures = createPagePictures(engine);
  const openDocuments = createOpenDocuments(engine, library, pagePictures);
  return { ...services, engine, library, access, jobs, scanner, pagePictures, openDocuments };
}
