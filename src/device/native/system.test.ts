import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { setItemAsync } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Alert, Share } from 'react-native';
import { createCrashReporter } from './crashReporter';
import { dialogs } from './dialogs';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';

jest.mock('@react-native-firebase/crashlytics', () => ({
    getCrashlytics: jest.fn(() => 'instance'),
    recordError: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'thisDeviceOnly',
    setItemAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

describe('dialogs', () => {
    function openDialog() {
        const alertSpy = jest.spyOn(Alert, 'alert').mockImplementation();
        const pendingAnswer = dialogs.confirm({
            title: 'Delete?',
            message: '',
            confirmLabel: 'Delete',
            isDestructive: true,
        });
        const [, , buttons, options] = alertSpy.mock.lastCall!;
        return { pendingAnswer, buttons, options };
    }

    test.each([
        { style: 'destructive', expectedAnswer: true },
        { style: 'cancel', expectedAnswer: false },
    ])('resolves with $expectedAnswer for the $style button', async ({ style, expectedAnswer }) => {
        const { pendingAnswer, buttons } = openDialog();

        buttons!.find((button) => button.style === style)!.onPress!();

        expect(await pendingAnswer).toBe(expectedAnswer);
    });

    test("resolves with false when Android's back button dismisses it", async () => {
        const { pendingAnswer, options } = openDialog();

        options!.onDismiss!();

        expect(await pendingAnswer).toBe(false);
    });
});

describe('sharing', () => {
    test('resolves when the member cancels sharing a text', async () => {
        const shareSpy = jest
            .spyOn(Share, 'share')
            .mockResolvedValue({ action: 'dismissedAction' });

        await sharing.shareText('Join me');

        expect(shareSpy).toHaveBeenCalledWith({ message: 'Join me' });
    });

    test('shares a file with its type', async () => {
        await sharing.shareFile('file:///export.zip', 'application/zip');

        expect(shareAsync).toHaveBeenCalledWith('file:///export.zip', {
            mimeType: 'application/zip',
        });
    });
});

describe('secure storage', () => {
    test('keeps a value out of backups', async () => {
        await secureStorage.setItem('key', 'value');

        expect(setItemAsync).toHaveBeenCalledWith('key', 'value', {
            keychainAccessible: 'thisDeviceOnly',
        });
    });
});

describe('crash reporter', () => {
    test('does not call Crashlytics in a build without Firebase', () => {
        createCrashReporter(false).recordError(new Error('TypeError'));

        expect(getCrashlytics).not.toHaveBeenCalled();
    });

    test("starts Crashlytics at once, so that the app's error handler can wrap the library's", () => {
        createCrashReporter(true);

        expect(getCrashlytics).toHaveBeenCalled();
    });

    test('records an error', () => {
        const error = new Error('TypeError');

        createCrashReporter(true).recordError(error);

        expect(recordError).toHaveBeenCalledWith('instance', error);
    });
});
