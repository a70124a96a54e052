import { mockQuickCrypto } from './support/quickCrypto';

test('the release entry installs Buffer before any module that can import jszip', () => {
  const importJsZip = () => jest.requireActual('jszip/dist/jszip.min.js');
  jest.doMock('../createNativePlatform', () => ({
    createNativePlatform: jest.fn(),
    JSZip: importJsZip(),
  }));
  jest.doMock('../../registerApp', () => ({ registerApp: jest.fn(), JSZip: importJsZip() }));
  mockQuickCrypto();
  expect(globalThis.Buffer).toBeUndefined();

  jest.requireActual('../../../index');

  expect(importJsZip().support.nodebuffer).toBe(true);
});
