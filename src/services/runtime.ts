import { openAccess, type AccessService, type AccessSurroundings } from './access/access-service';
import type { Services } from './contracts/services';
import { createOpenDocuments, type OpenDocuments } from './documents/open-documents';
import type { Engine } from './engine/client';
import { createJobRunner, type JobRunner } from './jobs/runner';
import type { DatabaseFile } from './library/database';
import { openLibrary, type Library } from './library/library';
import { createPagePictures, type PagePictures } from './rendering/page-pictures';

/** The handed-in services, and what the app builds on them. */
export interface Runtime extends Services {
  engine: Engine;
  library: Library;
  openDocuments: OpenDocuments;
  pagePictures: PagePictures;
  access: AccessService;
  jobs: JobRunner;
}

interface RuntimeParts {
  services: Services;
  engine: Engine;
  databaseFile: DatabaseFile;
  accessSurroundings: AccessSurroundings;
}

export async function openRuntime({
  services,
  engine,
  databaseFile,
  accessSurroundings,
}: RuntimeParts): Promise<Runtime> {
  const { files } = services;
  const [library, access] = await Promise.all([
    openLibrary(files, databaseFile),
    openAccess(services, accessSurroundings),
  ]);
  const jobs = createJobRunner({ files, engine, library }, access);
  const pagePictures = createPagePictures(engine);
  const openDocuments = createOpenDocuments(engine, pagePictures.forget);
  return { ...services, engine, library, access, jobs, pagePictures, openDocuments };
}
