import type { RateLimitRepository } from '../../server/src/auth/rateLimitRepository';
import type { SessionRepository } from '../../server/src/auth/sessionRepository';
import type { SignInCodeRepository } from '../../server/src/auth/signInCodeRepository';
import type { UserRepository } from '../../server/src/users/userRepository';
import type { MemoryStore } from './memoryStore';

export function createMemoryUserRepository({ users }: MemoryStore): UserRepository {
    return {
        find: async (filter) => users.find(filter),
        async findOrInsert(newUser) {
            const user = users.find({ email: newUser.email }) ?? {
                ...newUser,
                displayName: null,
                avatarKey: null,
                inviteToken: null,
                inviteTokenIssuedAt: null,
                activityReadUntil: null,
                deleted: false,
            };
            users.insertIfAbsent({ id: user.id }, user);
            return user;
        },
        listForUpdate: async (ids) =>
            users.filter((user) => ids.includes(user.id) && !user.deleted),
        update: async (id, changes) => users.update({ id }, changes),
    };
}

export function createMemorySessionRepository({ sessions, users }: MemoryStore): SessionRepository {
    return {
        async findByTokenHash(tokenHash) {
            const session = sessions.find({ tokenHash });
            const user = session && users.find({ id: session.userId, deleted: false });
            return user && { ...session, hasProfile: user.displayName !== null };
        },
        insert: async (session) => sessions.insert(session),
        setExpiry: async (tokenHash, expiresAt) => sessions.update({ tokenHash }, { expiresAt }),
        async deleteByTokenHash(tokenHash) {
            sessions.delete({ tokenHash });
        },
        async deleteByUser(userId) {
            sessions.delete({ userId });
        },
        async deleteExpired(now) {
            sessions.delete((session) => session.expiresAt <= now);
        },
    };
}

export function createMemorySignInCodeRepository({
    signInCodes,
}: MemoryStore): SignInCodeRepository {
    return {
        findForUpdate: async (emailHash) => signInCodes.find({ emailHash }),
        upsert: async (row) => signInCodes.upsert({ emailHash: row.emailHash }, row),
        async delete(emailHash) {
            signInCodes.delete({ emailHash });
        },
        async deleteExpired(now) {
            signInCodes.delete((row) => row.expiresAt <= now);
        },
    };
}

export function createMemoryRateLimitRepository({ rateLimits }: MemoryStore): RateLimitRepository {
    return {
        async incrementCount(keyHash, now, expiresAt) {
            const openWindow = rateLimits.find(
                (row) => row.keyHash === keyHash && row.expiresAt > now,
            );
            const row = openWindow
                ? { ...openWindow, requestCount: openWindow.requestCount + 1 }
                : { keyHash, requestCount: 1, expiresAt };
            rateLimits.upsert({ keyHash }, row);
            return row;
        },
        async decrementCount(keyHash) {
            const row = rateLimits.find({ keyHash });
            if (row) rateLimits.update({ keyHash }, { requestCount: row.requestCount - 1 });
        },
        async deleteExpired(now) {
            rateLimits.delete((row) => row.expiresAt <= now);
        },
    };
}
