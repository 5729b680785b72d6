import type { QueryContext } from '../db/database';
import type { SignInCodeRow, Timestamp } from '../db/tables';

export interface SignInCodeRepository {
    /** Locks the row until the transaction ends. */
    findForUpdate(emailHash: string): Promise<SignInCodeRow | undefined>;
    upsert(signInCode: SignInCodeRow): Promise<void>;
    delete(emailHash: string): Promise<void>;
    deleteExpired(now: Timestamp): Promise<void>;
}

export function createSignInCodeRepository({ db }: QueryContext): SignInCodeRepository {
    return {
        findForUpdate: (emailHash) =>
            db
                .selectFrom('signInCodes')
                .selectAll()
                .where('emailHash', '=', emailHash)
                .forUpdate()
                .executeTakeFirst(),
        async upsert(signInCode) {
            await db
                .insertInto('signInCodes')
                .values(signInCode)
                .onConflict((conflict) => conflict.column('emailHash').doUpdateSet(signInCode))
                .execute();
        },
        async delete(emailHash) {
            await db.deleteFrom('signInCodes').where('emailHash', '=', emailHash).execute();
        },
        async deleteExpired(now) {
            await db.deleteFrom('signInCodes').where('expiresAt', '<=', now).execute();
        },
    };
}
