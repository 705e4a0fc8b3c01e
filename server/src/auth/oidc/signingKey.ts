import { createECDH } from 'node:crypto';

import type { JWK } from 'jose';

import type { Config } from '../../shared/config/config.js';
import { deriveKey } from '../../shared/config/deriveKey.js';

export const SIGNING_ALGORITHM = 'ES256';

/** Derives the ID token key pair from `SECRET_KEY`, so that all API instances have the same one. */
export function deriveSigningKeyPair(config: Config): { publicKey: JWK; privateKey: JWK } {
  const privateScalar = deriveKey(config, 'id-token');
  const curve = createECDH('prime256v1');
  curve.setPrivateKey(privateScalar);
  // An uncompressed point is one format byte, then 32 bytes each for x and y.
  const point = curve.getPublicKey();
  const publicKey = {
    kty: 'EC',
    crv: 'P-256',
    alg: SIGNING_ALGORITHM,
    x: point.toString('base64url', 1, 33),
    y: point.toString('base64url', 33),
  };
  return { publicKey, privateKey: { ...publicKey, d: privateScalar.toString('base64url') } };
}
