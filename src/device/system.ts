export interface SecureStorage {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
}

/** Both open the system share sheet and resolve when it closes, also on cancel. */
export interface SharingService {
    shareText(text: string): Promise<void>;
    shareFile(uri: string, mimeType: string): Promise<void>;
}

export interface ConfirmOptions {
    title: string;
    message: string;
    confirmLabel: string;
    /** "Cancel" by default. */
    cancelLabel?: string;
    isDestructive?: boolean;
}

export interface DialogService {
    /** Resolves with false when the dialog is cancelled or dismissed. */
    confirm(options: ConfirmOptions): Promise<boolean>;
}

export interface CrashReporter {
    /** Sends `error` as it is; callers remove user content first. */
    recordError(error: Error): void;
}
