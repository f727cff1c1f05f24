import type * as NodeCrypto from 'node:crypto';

import { concatenateBytes } from '@/domain/concatenateBytes';
import type { Cipher } from '@/services/types';

export type CryptoModule = Pick<
  typeof NodeCrypto,
  'randomBytes' | 'scrypt' | 'createCipheriv' | 'createDecipheriv'
>;

const ALGORITHM = 'aes-256-gcm';
const TAG_LENGTH = 16;
/** The default of 32 MiB is just below what N = 32768 and r = 8 need. */
const SCRYPT_MEMORY_LIMIT = 64 * 1024 * 1024;

/** Takes the module as a parameter, so that tests run this code on Node's own implementation. */
export function createCipher(cryptoModule: CryptoModule): Cipher {
  return {
    generateRandomBytes: (byteCount) => cryptoModule.randomBytes(byteCount),

    deriveKey(passphrase, salt, { byteCount, ...cost }) {
      const options = { ...cost, maxmem: SCRYPT_MEMORY_LIMIT };
      return new Promise((resolve, reject) => {
        cryptoModule.scrypt(passphrase, salt, byteCount, options, (error, key) =>
          error ? reject(error) : resolve(key),
        );
      });
    },

    encrypt(plaintext, { key, nonce, associatedData }) {
      const cipher = cryptoModule.createCipheriv(ALGORITHM, key, nonce);
      cipher.setAAD(associatedData);
      return concatenateBytes([cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
    },

    decrypt(ciphertext, { key, nonce, associatedData }) {
      const decipher = cryptoModule.createDecipheriv(ALGORITHM, key, nonce);
      decipher.setAAD(associatedData);
      decipher.setAuthTag(ciphertext.slice(-TAG_LENGTH));
      return concatenateBytes([
        decipher.update(ciphertext.subarray(0, -TAG_LENGTH)),
        decipher.final(),
      ]);
    },
  };
}
