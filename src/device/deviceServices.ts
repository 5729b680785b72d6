import type { ComponentType } from 'react';
import type { TextInputProps } from 'react-native';
import type { CameraService } from './camera';
import type { FileService } from './files';
import type { GalleryService } from './gallery';
import type { LocationService } from './location';
import type { MapService } from './map';
import type { CrashReporter, DialogService, SecureStorage, SharingService } from './system';
import type { VideoService } from './video';

/** Everything that works only on a phone. The entry point passes an implementation to `<App>`. */
export interface DeviceServices {
    /** Base URL of the API, without a trailing slash. */
    apiUrl: string;
    fetch: typeof fetch;
    camera: CameraService;
    gallery: GalleryService;
    video: VideoService;
    files: FileService;
    location: LocationService;
    map: MapService;
    secureStorage: SecureStorage;
    sharing: SharingService;
    dialogs: DialogService;
    crashReporter: CrashReporter;
    /** The text input that lets a bottom sheet avoid the keyboard. */
    SheetTextInput: ComponentType<TextInputProps>;
    openSystemSettings(): Promise<void>;
    /** Sets the color scheme of keyboards, alerts and share sheets; null follows the system. */
    overrideColorScheme(colorScheme: 'light' | 'dark' | null): void;
}
