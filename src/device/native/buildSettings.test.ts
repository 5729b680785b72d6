import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { readBuildSettings } from './buildSettings';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));

function configureBuild({ apiUrl = '', isRelease = false }) {
    const extra = { apiUrl, hasFirebase: false, hasMapsKey: { ios: true, android: false } };
    Object.assign(Constants, { expoConfig: { extra } });
    Object.assign(globalThis, { __DEV__: !isRelease });
}

test('accepts plain HTTP in a development build', () => {
    configureBuild({ apiUrl: 'http://192.168.1.20:3000' });

    expect(readBuildSettings().apiUrl).toBe('http://192.168.1.20:3000');
});

test('names a missing API_URL', () => {
    configureBuild({});

    expect(readBuildSettings).toThrow('API_URL is not set');
});

test('refuses plain HTTP in a release build', () => {
    configureBuild({ apiUrl: 'http://api.example.com', isRelease: true });

    expect(readBuildSettings).toThrow('API_URL (http://api.example.com)');
});

test("has a map only with this platform's key", () => {
    configureBuild({ apiUrl: 'https://api.example.com' });

    expect(readBuildSettings().hasMapsKey).toBe(Platform.OS === 'ios');
});
