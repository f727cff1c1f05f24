import type { ComponentType } from 'react';

import type { AiClient } from '@/ai/AiClient';
import type { DecimalSeparator } from '@/domain/format/numbers';
import type { PrintDocument } from '@/domain/print/printDocument';

import type { ImagingServices } from './imaging';

export type SqlParameter = string | number;

export interface SqlConnection {
  /** Runs one statement that returns no rows. */
  runStatement(sql: string, parameters?: SqlParameter[]): Promise<void>;
  getRows<Row>(sql: string, parameters?: SqlParameter[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface SqlDriver {
  /** Opens `fileName` in the app's private database directory, creating it if absent. */
  openConnection(fileName: string): Promise<SqlConnection>;
  /** Deletes a closed database with its `-wal` and `-shm` files. */
  deleteDatabase(fileName: string): Promise<void>;
}

export interface Clock {
  getCurrentTime(): Date;
}

export interface IdGenerator {
  generateId(): string;
}

export interface Haptics {
  playFeedback(kind: 'key' | 'success' | 'error'): void;
}

export interface KeepAwake {
  /** Stops the screen from dimming and locking until `deactivate` is called. */
  activate(): void;
  deactivate(): void;
}

export interface Locale {
  languageTag: string;
  decimalSeparator: DecimalSeparator;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  contents: string | Uint8Array;
}

export interface Sharing {
  /** Opens the share sheet. Resolves when it closes, whether or not the user cancelled. */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the temporary copies that `shareFile` and `Printing.sharePdf` wrote. */
  deleteSharedFiles(): void;
}

/** Both methods resolve when the user cancels. */
export interface Printing {
  /** Opens the system's print dialog. */
  printDocument(printDocument: PrintDocument): Promise<void>;
  /** Renders a PDF and opens the share sheet. */
  sharePdf(printDocument: PrintDocument): Promise<void>;
}

export type DocumentPickerResult =
  | { status: 'picked'; fileName: string; bytes: Uint8Array }
  | { status: 'tooLarge' }
  | { status: 'cancelled' };

export interface DocumentPicker {
  /** Does not read a file above `maximumByteCount`, and keeps no copy of the file. */
  pickDocument(maximumByteCount: number): Promise<DocumentPickerResult>;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
  /** Resolves to an empty string if the clipboard holds no text or the user denies access. */
  readText(): Promise<string>;
}

export interface CipherParameters {
  key: Uint8Array;
  nonce: Uint8Array;
  /** Authenticated but not encrypted. */
  associatedData: Uint8Array;
}

/** scrypt and AES-256-GCM. A ciphertext ends with its 16-byte authentication tag. */
export interface Cipher {
  generateRandomBytes(byteCount: number): Uint8Array;
  deriveKey(
    passphrase: Uint8Array,
    salt: Uint8Array,
    options: { N: number; r: number; p: number; byteCount: number },
  ): Promise<Uint8Array>;
  encrypt(plaintext: Uint8Array, parameters: CipherParameters): Uint8Array;
  /** Throws if authentication fails. */
  decrypt(ciphertext: Uint8Array, parameters: CipherParameters): Uint8Array;
}

export interface TemporaryFiles {
  /** Deletes the copies of picked files and images that libraries leave in the cache. */
  deleteTemporaryFiles(): void;
}

export interface DeviceSecurity {
  /** Asks for biometrics or the passcode. `unavailable` means that the device has neither. */
  authenticate(): Promise<'success' | 'failure' | 'unavailable'>;
  setAppSwitcherCovered(isCovered: boolean): Promise<void>;
}

export interface Connectivity {
  isConnected(): Promise<boolean>;
  /** Calls `listener` when the network state changes. Returns a function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface SystemSettings {
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
}

export interface DatePickerProps {
  value: Date;
  onSelect: (date: Date) => void;
  onDismiss: () => void;
}

/** The device capabilities. An entry point or a test passes them to `App`. */
export interface Services extends ImagingServices {
  /** `null` when the build has no backend configured. */
  aiClient: AiClient | null;
  sqlDriver: SqlDriver;
  clock: Clock;
  idGenerator: IdGenerator;
  haptics: Haptics;
  keepAwake: KeepAwake;
  locale: Locale;
  sharing: Sharing;
  printing: Printing;
  documentPicker: DocumentPicker;
  clipboard: Clipboard;
  connectivity: Connectivity;
  deviceSecurity: DeviceSecurity;
  cipher: Cipher;
  temporaryFiles: TemporaryFiles;
  systemSettings: SystemSettings;
  /** Displays the system's calendar while mounted: inline on iOS, as a dialog on Android. */
  DatePicker: ComponentType<DatePickerProps>;
}
