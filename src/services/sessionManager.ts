import type { SecureStorage } from '@/device/system';
import { describeError } from '@/lib/errorMessages';
import { hasErrorCode } from '@/lib/errors';
import { deleteSession, loadSession, saveSession } from '@/stores/sessionStorage';
import type { Session, SessionStore } from '@/stores/sessionStore';
import type { ToastStore } from '@/stores/toastStore';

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
    /** Runs `revokeSession`, and signs out unless the session is still valid on the server. */
    signOut(revokeSession: () => Promise<void>): Promise<void>;
    /** Handles a 401 from our server. */
    handleRejection(error: unknown): void;
}

interface SessionManagerDependencies {
    secureStorage: SecureStorage;
    sessionStore: SessionStore;
    toastStore: ToastStore;
    accountResources: AccountResource[];
}

export function createSessionManager(dependencies: SessionManagerDependencies): SessionManager {
    const { secureStorage, sessionStore, toastStore, accountResources } = dependencies;
    let isSigningOut = false;

    async function activateSession(session: Session): Promise<void> {
        await Promise.all(accountResources.map((resource) => resource.open?.(session.userId)));
        sessionStore.setState({ session });
    }

    async function endSession(reason: SessionEndReason): Promise<void> {
        const { session } = sessionStore.getState();
        if (!session) return;
        sessionStore.setState({ session: null });
        await Promise.all([
            deleteSession(secureStorage),
            ...accountResources.map((resource) => resource.close(session.userId, reason)),
        ]);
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
        endSession,
        async signOut(revokeSession) {
            isSigningOut = true;
            try {
                await revokeSession();
                await endSession('signOut');
            } catch (error) {
                if (hasErrorCode(error, 'session_invalid')) await endSession('signOut');
                throw error;
            } finally {
                isSigningOut = false;
            }
        },
        handleRejection(error) {
            // A sign-out causes 401s of its own, and must still delete the drafts.
            if (isSigningOut || !sessionStore.getState().session) return;
            void endSession('rejected');
            toastStore.getState().showToast({ message: describeError(error), isOverHeader: true });
        },
    };
}
