import { X509CertificateGenerator, BasicConstraintsExtension, Extension } from '@peculiar/x509';
import { CompactSign, generateKeyPair } from 'jose';

const ASN1_NULL = new Uint8Array([5, 0]);

async function createCertificate({ name, issuer, isCa = true, markerId }) {
  const { publicKey, privateKey } = await generateKeyPair('ES256');
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    notBefore: new Date('2026-01-01'),
    notAfter: new Date('2028-01-01'),
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-256' },
    extensions: [
      new BasicConstraintsExtension(isCa, undefined, true),
      ...(markerId ? [new Extension(markerId, false, ASN1_NULL)] : []),
    ],
  });
  return { certificate, privateKey };
}

export function createRootCertificate() {
  return createCertificate({ name: 'Test Root' });
}

/** Returns a function that signs a payload as the App Store does, with a new chain under `root`. */
export async function createSigner(root, { intermediate = {}, leaf = {} } = {}) {
  const authority = await createCertificate({
    name: 'Test Intermediate',
    issuer: root,
    markerId: '1.2.840.113635.100.6.2.1',
    ...intermediate,
  });
  const signer = await createCertificate({
    name: 'Test Receipt Signer',
    issuer: authority,
    isCa: false,
    markerId: '1.2.840.113635.100.6.11.1',
    ...leaf,
  });
  const x5c = [signer, authority, root].map(({ certificate }) => certificate.toString('base64'));
  return (payload) =>
    new CompactSign(Buffer.from(JSON.stringify(payload)))
      .setProtectedHeader({ alg: 'ES256', x5c })
      .sign(signer.privateKey);
}

/** A Builder subscription for January 2027. */
export function createTransactionPayload(user, overrides = {}) {
  return {
    transactionId: '1001',
    originalTransactionId: '1001',
    bundleId: 'com.brickorbit.app',
    environment: 'Production',
    productId: 'com.brickorbit.app.builder.monthly',
    appAccountToken: user.id,
    purchaseDate: Date.parse('2027-01-01'),
    expiresDate: Date.parse('2027-02-01'),
    signedDate: Date.parse('2027-01-01'),
    ...overrides,
  };
}
