import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { readBuildSettings } from './buildSettings';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));

function configureBuild({ apiUrl = '', hostUri = '', isRelease = false }) {
    const extra = { apiUrl, hasFirebase: false, hasMapsKey: { ios: true, android: false } };
    Object.assign(Constants, { expoConfig: { hostUri, extra } });
    Object.assign(globalThis, { __DEV__: !isRelease });
}

test("defaults to port 3000 on Metro's host in development", () => {
    configureBuild({ hostUri: '192.168.1.20:8081' });

    expect(readBuildSettings().apiUrl).toBe('http://192.168.1.20:3000');
});

test('prefers the configured API_URL', () => {
    configureBuild({ apiUrl: 'https://api.example.com', hostUri: '192.168.1.20:8081' });

    expect(readBuildSettings().apiUrl).toBe('https://api.example.com');
});

test('refuses plain HTTP in a release build', () => {
    configureBuild({ apiUrl: 'http://api.example.com', isRelease: true });

    expect(readBuildSettings).toThrow('API_URL (http://api.example.com)');
});

test("has a map only with this platform's key", () => {
    configureBuild({ apiUrl: 'https://api.example.com' });

    expect(readBuildSettings().hasMapsKey).toBe(Platform.OS === 'ios');
});
