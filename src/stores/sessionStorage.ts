import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SecureStorage } from '@/device/system';
import type { Session } from './sessionStore';

const TOKEN_KEY = 'pinfolk.token';
const ACCOUNT_KEY = 'pinfolk.account';

export async function saveSession(secureStorage: SecureStorage, session: Session): Promise<void> {
    const { token, ...account } = session;
    await secureStorage.setItem(TOKEN_KEY, token);
    await AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(account));
}

export async function deleteSession(secureStorage: SecureStorage): Promise<void> {
    await AsyncStorage.removeItem(ACCOUNT_KEY);
    await secureStorage.removeItem(TOKEN_KEY);
}

/** The iOS keychain survives an uninstall and AsyncStorage does not, so a lone token is deleted. */
export async function loadSession(secureStorage: SecureStorage): Promise<Session | null> {
    const [token, accountJson] = await Promise.all([
        secureStorage.getItem(TOKEN_KEY),
        AsyncStorage.getItem(ACCOUNT_KEY),
    ]);
    if (token === null || accountJson === null) {
        await deleteSession(secureStorage);
        return null;
    }
    return { ...(JSON.parse(accountJson) as Omit<Session, 'token'>), token };
}
