import { X509Certificate } from 'node:crypto';

import { compactVerify, decodeProtectedHeader } from 'jose';
import { z } from 'zod';

import { listExtensionIds } from './certificateExtensions.js';

// Apple's root also certifies developers' keys. These extensions mark the App Store's own chain.
/** 1.2.840.113635.100.6.11.1 */
const RECEIPT_SIGNER_EXTENSION_ID = '2a864886f76364060b01';
/** 1.2.840.113635.100.6.2.1 */
const INTERMEDIATE_EXTENSION_ID = '2a864886f76364060201';

const certificateSchema = z
  .string()
  .transform((base64) => new X509Certificate(Buffer.from(base64, 'base64')));
/** The third entry is the sender's copy of the root, which is never trusted. */
const headerSchema = z.object({ x5c: z.tuple([certificateSchema, certificateSchema, z.string()]) });
const payloadSchema = z.looseObject({ signedDate: z.number() });

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

function isValidAt({ validFrom, validTo }: X509Certificate, epochMs: number): boolean {
  return Date.parse(validFrom) <= epochMs && epochMs <= Date.parse(validTo);
}

/** Returns the payload of `jws`. Throws unless an App Store certificate under `root` signed it. */
export async function verifySignedData(jws: string, root: X509Certificate): Promise<unknown> {
  const [signer, intermediate] = headerSchema.parse(decodeProtectedHeader(jws)).x5c;
  if (!isIssuedBy(intermediate, root) || !isIssuedBy(signer, intermediate))
    throw new Error('The x5c chain does not lead to the configured root certificate');
  if (
    !listExtensionIds(signer).includes(RECEIPT_SIGNER_EXTENSION_ID) ||
    !listExtensionIds(intermediate).includes(INTERMEDIATE_EXTENSION_ID)
  )
    throw new Error('The x5c chain lacks the App Store marker extensions');

  const { payload } = await compactVerify(jws, signer.publicKey, { algorithms: ['ES256'] });
  const data = payloadSchema.parse(JSON.parse(Buffer.from(payload).toString()));
  // A device keeps a signed transaction after the certificate that signed it has expired.
  if (![signer, intermediate, root].every((certificate) => isValidAt(certificate, data.signedDate)))
    throw new Error('A certificate of the x5c chain was not valid at signedDate');
  return data;
}
