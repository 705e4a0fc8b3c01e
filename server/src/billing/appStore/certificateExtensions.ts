import type { X509Certificate } from 'node:crypto';

// node:crypto does not expose custom extensions, so they are read from the DER structure that
// RFC 5280, section 4.1, defines. `X509Certificate` has already validated the encoding.

interface DerElement {
  tag: number;
  content: Buffer;
}

const EXTENSIONS_TAG = 0xa3;
/** When set in the first length byte, the other bits count the length bytes that follow. */
const LONG_LENGTH_FLAG = 0x80;

function readElements(data: Buffer): DerElement[] {
  const elements: DerElement[] = [];
  for (let offset = 0; offset < data.length;) {
    const firstLengthByte = data[offset + 1];
    const lengthByteCount = Math.max(firstLengthByte - LONG_LENGTH_FLAG, 0);
    const length = lengthByteCount ? data.readUIntBE(offset + 2, lengthByteCount) : firstLengthByte;
    const start = offset + 2 + lengthByteCount;
    elements.push({ tag: data[offset], content: data.subarray(start, start + length) });
    offset = start + length;
  }
  return elements;
}

/** Returns the DER content of each extension's object identifier, in hexadecimal. */
export function listExtensionIds(certificate: X509Certificate): string[] {
  const [signedCertificate] = readElements(certificate.raw);
  const [toBeSigned] = readElements(signedCertificate.content);
  const field = readElements(toBeSigned.content).find(({ tag }) => tag === EXTENSIONS_TAG);
  if (!field) return [];
  const [extensions] = readElements(field.content);
  return readElements(extensions.content).map((extension) =>
    readElements(extension.content)[0].content.toString('hex')
  );
}
