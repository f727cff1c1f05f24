import nodeCrypto from 'node:crypto';

import { View } from 'react-native';

import { createCipher } from '@/platform/createCipher';
import type { Services, SharedFile } from '@/services/types';

import { createTestConnectivity } from './createTestConnectivity';
import { createDatabaseServices } from './databaseServices';
import { createSampleImagingServices } from '../dev/imaging/createSampleImagingServices';

/** Real SQLite, sample pages, and `jest.fn` stand-ins for the other device capabilities. */
export function createTestServices(overrides: Partial<Services> = {}) {
  const services = {
    ...createDatabaseServices(),
    ...createSampleImagingServices(),
    aiClient: null,
    haptics: { playFeedback: jest.fn() },
    keepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    locale: { languageTag: 'en-GB', decimalSeparator: '.' as const },
    sharing: {
      shareFile: jest.fn<Promise<void>, [SharedFile]>(async () => {}),
      deleteSharedFiles: jest.fn(),
    },
    printing: {
      printDocument: jest.fn().mockResolvedValue(undefined),
      sharePdf: jest.fn().mockResolvedValue(undefined),
    },
    documentPicker: { pickDocument: jest.fn().mockResolvedValue({ status: 'cancelled' }) },
    clipboard: {
      copyText: jest.fn().mockResolvedValue(undefined),
      readText: jest.fn().mockResolvedValue(''),
    },
    connectivity: createTestConnectivity(true),
    systemSettings: { openAppSettings: jest.fn().mockResolvedValue(undefined) },
    cipher: createCipher(nodeCrypto),
    temporaryFiles: { deleteTemporaryFiles: jest.fn() },
    deviceSecurity: {
      authenticate: jest.fn().mockResolvedValue('success'),
      setAppSwitcherCovered: jest.fn().mockResolvedValue(undefined),
    },
    // Choose a date with fireEvent(screen.getByLabelText('Calendar'), 'select', date).
    DatePicker: (props) => <View aria-label="Calendar" {...props} />,
  };
  return { ...services, ...overrides } as typeof services;
}

export type TestServices = ReturnType<typeof createTestServices>;
