import { createStore, type StoreApi } from 'zustand';

export interface Toast {
    message: string;
    tone?: 'info' | 'success' | 'error';
    action?: { label: string; onPress(): void };
    /** For a short toast that must not cover the controls at the top of the content. */
    isOverHeader?: boolean;
}

interface ToastState {
    toast: Toast | null;
    /** Replaces the toast that is showing. */
    showToast(toast: Toast): void;
    dismissToast(): void;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
    return createStore<ToastState>((set) => ({
        toast: null,
        showToast: (toast) => set({ toast }),
        dismissToast: () => set({ toast: null }),
    }));
}
