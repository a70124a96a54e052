import { KeyObject, sign, webcrypto } from 'node:crypto';

import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DER_NULL = new Uint8Array([5, 0]);

async function createCertificate({ subject, issuer, isAuthority, oid, notAfter }) {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const extensions = [new BasicConstraintsExtension(isAuthority)];
  if (oid) extensions.push(new Extension(oid, false, DER_NULL));
  const certificate = await X509CertificateGenerator.create(
    {
      subject,
      issuer: issuer?.certificate.subject ?? subject,
      notBefore: new Date('2020-01-01'),
      notAfter: notAfter ?? new Date('2049-01-01'),
      signingAlgorithm: ALGORITHM,
      publicKey: keys.publicKey,
      signingKey: (issuer?.keys ?? keys).privateKey,
      extensions,
    },
    webcrypto,
  );
  return { certificate, keys };
}

export const encodeJwsPart = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

/** Generates a certificate chain with the App Store's structure, and signs payloads with it. */
export async function createAppleSigner({
  intermediateOid = '1.2.840.113635.100.6.2.1',
  leafOid = '1.2.840.113635.100.6.11.1',
  leafNotAfter,
} = {}) {
  const root = await createCertificate({ subject: 'CN=Test Root', isAuthority: true });
  const intermediate = await createCertificate({
    subject: 'CN=Test Intermediate',
    issuer: root,
    isAuthority: true,
    oid: intermediateOid,
  });
  const leaf = await createCertificate({
    subject: 'CN=Test Leaf',
    issuer: intermediate,
    isAuthority: false,
    oid: leafOid,
    notAfter: leafNotAfter,
  });
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  const signingKey = { key: KeyObject.from(leaf.keys.privateKey), dsaEncoding: 'ieee-p1363' };

  return {
    rootPem: root.certificate.toString('pem'),
    signPayload(payload) {
      const content = `${encodeJwsPart({ alg: 'ES256', x5c })}.${encodeJwsPart(payload)}`;
      return `${content}.${sign('sha256', Buffer.from(content), signingKey).toString('base64url')}`;
    },
  };
}
