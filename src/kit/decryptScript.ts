/** Published with the format. It depends on Node's standard library only. */
export const DECRYPT_SCRIPT = String.raw`const { createDecipheriv } = require('node:crypto');
const { readFileSync, writeFileSync } = require('node:fs');

const [kitPath, cardText, zipPath] = process.argv.slice(2);
if (!zipPath) throw new Error('Usage: node decrypt-kit.cjs KIT_FILE "KEY" OUTPUT_ZIP');

// cardText is the printed key or the text of the QR code.
const keyHex = cardText.split(':').pop().replace(/[\s-]/g, '');
if (!/^[0-9a-f]{64}$/i.test(keyHex)) throw new Error('KEY must be 64 hexadecimal digits');

const kit = readFileSync(kitPath);
if (kit.toString('latin1', 0, 8) !== 'AFTERME1') throw new Error('Not a version 1 Family Kit');
const headerEnd = kit.indexOf('}') + 1;
const header = kit.subarray(8, headerEnd);
const iv = Buffer.from(JSON.parse(header.toString()).ivB64, 'base64');

const decipher = createDecipheriv('aes-256-gcm', Buffer.from(keyHex, 'hex'), iv);
decipher.setAAD(header);
decipher.setAuthTag(kit.subarray(-16));
const zip = decipher.update(kit.subarray(headerEnd, -16));
decipher.final(); // Throws if the key is wrong or the file is damaged.

writeFileSync(zipPath, zip, { flag: 'wx', mode: 0o600 });
console.log('Unzip ' + zipPath + ' and start with README.txt.');`;
