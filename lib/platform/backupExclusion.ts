import { requireOptionalNativeModule } from 'expo';

interface BackupExclusion {
  exclude(directoryPath: string): Promise<void>;
}

/** Only iOS has the module, from modules/backup-exclusion. On Android app.json turns all backup off. */
export async function excludeFromCloudBackup(directoryPath: string): Promise<void> {
  await requireOptionalNativeModule<BackupExclusion>('BackupExclusion')?.exclude(directoryPath);
}
