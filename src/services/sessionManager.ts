import type { SecureStorage } from '@/device/system';
import { deleteSession, loadSession, saveSession } from '@/stores/sessionStorage';
import type { Session, SessionStore } from '@/stores/sessionStore';

/** `rejected`: the server answered 401. Unlike `signOut`, it keeps the member's unsent work. */
type SessionEndReason = 'signOut' | 'rejected';

/** Data on the device that belongs to one account. */
export interface AccountResource {
    /** Runs before the session is visible to screens. */
    open?(userId: string): Promise<void>;
    /** Runs after the session has been removed from the store. */
    close(userId: string, reason: SessionEndReason): Promise<void>;
}

export interface SessionManager {
    restoreSession(): Promise<void>;
    startSession(session: Session): Promise<void>;
    markProfileCreated(): Promise<void>;
    endSession(reason: SessionEndReason): Promise<void>;
}

interface SessionManagerDependencies {
    secureStorage: SecureStorage;
    sessionStore: SessionStore;
    accountResources: AccountResource[];
}

export function createSessionManager(dependencies: SessionManagerDependencies): SessionManager {
    const { secureStorage, sessionStore, accountResources } = dependencies;

    async function activateSession(session: Session): Promise<void> {
        await Promise.all(accountResources.map((resource) => resource.open?.(session.userId)));
        sessionStore.setState({ session });
    }

    return {
        async restoreSession() {
            try {
                const session = await loadSession(secureStorage);
                if (session) await activateSession(session);
            } finally {
                sessionStore.setState({ isRestored: true });
            }
        },
        async startSession(session) {
            await saveSession(secureStorage, session);
            await activateSession(session);
        },
        async markProfileCreated() {
            const { session } = sessionStore.getState();
            if (!session || session.hasProfile) return;
            const updatedSession = { ...session, hasProfile: true };
            await saveSession(secureStorage, updatedSession);
            sessionStore.setState({ session: updatedSession });
        },
        async endSession(reason) {
            const { session } = sessionStore.getState();
            if (!session) return;
            sessionStore.setState({ session: null });
            await Promise.all([
                deleteSession(secureStorage),
                ...accountResources.map((resource) => resource.close(session.userId, reason)),
            ]);
        },
    };
}
