import { Buffer as NodeBuffer } from 'node:buffer';
import nodeCrypto from 'node:crypto';

function toArrayBuffer(bytes) {
  return new Uint8Array(bytes).buffer;
}

function createCipher({ isCipher, cipherType, cipherKey, iv }) {
  const create = isCipher ? nodeCrypto.createCipheriv : nodeCrypto.createDecipheriv;
  const cipher = create(cipherType, new Uint8Array(cipherKey), new Uint8Array(iv));
  return {
    update: (data) => toArrayBuffer(cipher.update(new Uint8Array(data))),
    final: () => toArrayBuffer(cipher.final()),
    setAAD: (data) => Boolean(cipher.setAAD(new Uint8Array(data))),
    setAuthTag: (tag) => Boolean(cipher.setAuthTag(new Uint8Array(tag))),
    getAuthTag: () => toArrayBuffer(cipher.getAuthTag()),
  };
}

function createHash() {
  let hash;
  return {
    createHash: (algorithm) => void (hash = nodeCrypto.createHash(algorithm)),
    update: (data) => void hash.update(new Uint8Array(data)),
    digest: () => toArrayBuffer(hash.digest()),
  };
}

const hybridObjectFactories = {
  Cipher: () => ({ getCipherInfo: (name) => nodeCrypto.getCipherInfo(name) }),
  CipherFactory: () => ({ createCipher }),
  Hash: createHash,
  Utils: () => ({ bufferToString: (data, encoding) => NodeBuffer.from(data).toString(encoding) }),
};

/**
 * Replaces only the C++ below react-native-quick-crypto, and removes the global Buffer, which
 * Hermes lacks. Call it before requiring the modules under test.
 */
export function mockQuickCrypto() {
  jest.doMock('react-native-nitro-modules', () => ({
    NitroModules: { createHybridObject: (name) => hybridObjectFactories[name]?.() },
  }));
  jest.doMock('react-native-quick-base64', () => jest.requireActual('base64-js'));
  delete globalThis.Buffer;
}
