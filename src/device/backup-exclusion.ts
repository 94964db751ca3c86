import { requireOptionalNativeModule } from 'expo';
import { ignore } from '@/domain/ignore';

interface BackupExclusion {
  excludeDocuments(): Promise<void>;
}

// iOS can reset the flag, so it is set at every launch. Android and Expo Go have no such module.
requireOptionalNativeModule<BackupExclusion>('BackupExclusion')?.excludeDocuments().catch(ignore);
