import { UserFacingError } from '@/domain/UserFacingError';

export const BACKUP_ERROR_MESSAGES = {
  notBackup: 'That file is not a gradebook backup. Choose a file that ends in .gradebook.',
  newerVersion: 'That backup was made by a newer version. Update the app, then try again.',
  truncated: 'That backup is incomplete. Download or copy it again.',
  damaged: 'That backup is damaged or has been altered. Try another copy.',
  wrongPassphrase: 'That is not the passphrase for this backup.',
  tooLarge: 'A backup can be at most 100 MB, and 300 MB unpacked.',
};

export function createBackupError(reason: keyof typeof BACKUP_ERROR_MESSAGES): UserFacingError {
  return new UserFacingError(BACKUP_ERROR_MESSAGES[reason]);
}
