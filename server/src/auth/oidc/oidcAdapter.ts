import { and, eq, gt, type SQL, sql } from 'drizzle-orm';
import { type Adapter, type AdapterPayload, errors } from 'oidc-provider';

import type { Database, Queryable } from '../../shared/database/database.js';
import { oidcRecords } from '../../shared/database/tables/auth.js';

/** PostgreSQL cannot store or compare the character U+0000, which a request parameter may hold. */
function rejectNulCharacter(value: unknown): void {
  if (JSON.stringify(value).includes('\\u0000'))
    throw new errors.InvalidRequest('A parameter contains a NUL character');
}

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
      rejectNulCharacter(payload);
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
    async find(id) {
      rejectNulCharacter(id);
      return findPayload(eq(oidcRecords.id, id));
    },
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

/** Searches the whole payload, because each model stores the subject under a different path. */
export async function deleteOidcRecords(database: Queryable, authSubject: string): Promise<void> {
  await database
    .delete(oidcRecords)
    .where(sql`strpos(${oidcRecords.payload}::text, ${authSubject}) > 0`);
}
