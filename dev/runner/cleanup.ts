const callbacks: (() => unknown)[] = [];

export function registerCleanup(callback: () => unknown): void {
    callbacks.unshift(callback);
}

/** Runs the callbacks in reverse order of registration. */
export async function runCleanup(): Promise<void> {
    for (const callback of callbacks) await callback();
}
