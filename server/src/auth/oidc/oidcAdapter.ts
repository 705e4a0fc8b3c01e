import { and, eq, gt, type SQL, sql } from 'drizzle-orm';
import { type Adapter, type AdapterPayload, errors } from 'oidc-provider';

import type { Database } from '../../shared/database/database.js';
import { oidcRecords } from '../../shared/database/tables/auth.js';

/** Stores the provider's records of one `model` in PostgreSQL, where every instance finds them. */
export function createOidcAdapter(database: Database, model: string): Adapter {
  const matchRecords = (...conditions: SQL[]): SQL | undefined =>
    and(eq(oidcRecords.model, model), ...conditions);

  async function findPayload(condition: SQL): Promise<AdapterPayload | undefined> {
    const [record] = await database
      .select({ payload: oidcRecords.payload })
      .from(oidcRecords)
      .where(matchRecords(condition, gt(oidcRecords.expiresAt, sql`now()`)));
    return record?.payload;
  }

  return {
    async upsert(id, payload, expiresInSeconds) {
      const values = {
        payload,
        uid: payload.uid,
        grantId: payload.grantId,
        expiresAt: sql`now() + make_interval(secs => ${expiresInSeconds})`,
      };
      await database
        .insert(oidcRecords)
        .values({ model, id, ...values })
        .onConflictDoUpdate({ target: [oidcRecords.model, oidcRecords.id], set: values });
    },
    find: (id) => findPayload(eq(oidcRecords.id, id)),
    findByUid: (uid) => findPayload(eq(oidcRecords.uid, uid)),
    findByUserCode: (userCode) =>
      findPayload(sql`${oidcRecords.payload} ->> 'userCode' = ${userCode}`),
    // The condition lets only one of several concurrent requests redeem a code.
    async consume(id) {
      const { rowCount } = await database
        .update(oidcRecords)
        .set({ payload: sql`${oidcRecords.payload} || '{"consumed": true}'` })
        .where(matchRecords(eq(oidcRecords.id, id), sql`not ${oidcRecords.payload} ? 'consumed'`));
      if (!rowCount) throw new errors.InvalidGrant(`${model} is already consumed`);
    },
    async destroy(id) {
      await database.delete(oidcRecords).where(matchRecords(eq(oidcRecords.id, id)));
    },
    async revokeByGrantId(grantId) {
      await database.delete(oidcRecords).where(matchRecords(eq(oidcRecords.grantId, grantId)));
    },
  };
}
