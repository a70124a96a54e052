// A second implementation of docs/kit-format.md. It imports neither the app's code nor jszip.
import { createCipheriv, createDecipheriv } from 'node:crypto';
import { crc32, deflateRawSync } from 'node:zlib';

export function encryptKit(zipBytes, key, headerFields) {
  const iv = Buffer.alloc(12, 7);
  const fields = { version: 1, cipher: 'AES-256-GCM', ivB64: iv.toString('base64') };
  const header = Buffer.from(JSON.stringify({ ...fields, ...headerFields }, null, 1));
  const cipher = createCipheriv('aes-256-gcm', key, iv).setAAD(header);
  const ciphertext = Buffer.concat([cipher.update(zipBytes), cipher.final()]);
  return Buffer.concat([Buffer.from('AFTERME1'), header, ciphertext, cipher.getAuthTag()]);
}

export function decryptKit(kitBytes, key) {
  const headerEnd = kitBytes.indexOf('}') + 1;
  const headerBytes = kitBytes.subarray(8, headerEnd);
  const header = JSON.parse(headerBytes);
  const decipher = createDecipheriv('aes-256-gcm', key, Buffer.from(header.ivB64, 'base64'));
  decipher.setAAD(headerBytes).setAuthTag(kitBytes.subarray(-16));
  const zipBytes = decipher.update(kitBytes.subarray(headerEnd, -16));
  decipher.final();
  return { magic: kitBytes.toString('ascii', 0, 8), header, zipBytes };
}

/** Walks the local headers, which is possible only without data descriptors. */
export function listLocalEntries(zipBytes) {
  const entries = [];
  let offset = 0;
  while (zipBytes.readUInt32LE(offset) === 0x04034b50) {
    const nameEnd = offset + 30 + zipBytes.readUInt16LE(offset + 26);
    const dataStart = nameEnd + zipBytes.readUInt16LE(offset + 28);
    const data = zipBytes.subarray(dataStart, dataStart + zipBytes.readUInt32LE(offset + 18));
    entries.push({
      path: zipBytes.toString('utf8', offset + 30, nameEnd),
      flags: zipBytes.readUInt16LE(offset + 6),
      method: zipBytes.readUInt16LE(offset + 8),
      isCrcValid: zipBytes.readUInt32LE(offset + 14) === crc32(data),
      data,
    });
    offset = dataStart + data.length;
  }
  return entries;
}

const encodeUint16 = (...values) => Buffer.from(Uint16Array.from(values).buffer);
const encodeUint32 = (...values) => Buffer.from(Uint32Array.from(values).buffer);
const joinParts = (...parts) => Buffer.concat(parts.map((part) => Buffer.from(part)));

function encodeEntry(entry, localHeaderOffset) {
  const { path, isDeflated, hasDescriptor, extraField = '', comment = '' } = entry;
  const content = Buffer.from(entry.content);
  const data = isDeflated ? deflateRawSync(content) : content;
  const attributes = encodeUint16(20, hasDescriptor ? 8 : 0, isDeflated ? 8 : 0, 0, 33);
  const sizes = encodeUint32(crc32(content), data.length, entry.declaredSize ?? content.length);
  const lengths = encodeUint16(Buffer.byteLength(path), extraField.length);
  const localSizes = hasDescriptor ? encodeUint32(0, 0, 0) : sizes;
  const descriptor = hasDescriptor ? joinParts('PK\x07\x08', sizes) : '';
  const location = joinParts(
    encodeUint16(comment.length, 0, 0),
    encodeUint32(0, localHeaderOffset),
  );
  const localHeader = joinParts('PK\x03\x04', attributes, localSizes, lengths);
  const centralHeader = joinParts('PK\x01\x02\x14\x00', attributes, sizes, lengths, location);
  return {
    localRecord: joinParts(localHeader, path, extraField, data, descriptor),
    centralRecord: joinParts(centralHeader, path, extraField, comment),
  };
}

/** Each entry is `{ path, content, isDeflated?, hasDescriptor?, extraField?, comment?, declaredSize? }`. */
export function createZip(entries, zipComment = '') {
  let body = Buffer.alloc(0);
  let directory = Buffer.alloc(0);
  for (const entry of entries) {
    const { localRecord, centralRecord } = encodeEntry(entry, body.length);
    body = joinParts(body, localRecord);
    directory = joinParts(directory, centralRecord);
  }
  const endRecord = joinParts(
    'PK\x05\x06',
    encodeUint16(0, 0, entries.length, entries.length),
    encodeUint32(directory.length, body.length),
    encodeUint16(zipComment.length),
  );
  return joinParts(body, directory, endRecord, zipComment);
}
