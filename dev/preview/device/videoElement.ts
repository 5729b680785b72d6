export function getMediaError(element: HTMLVideoElement): Error {
    return new Error(`Video failed with code ${element.error?.code}: ${element.error?.message}`);
}

/** Rejects if `element` reports an error before `eventName`. */
export function waitForVideoEvent(
    element: HTMLVideoElement,
    eventName: 'loadeddata' | 'seeked',
): Promise<void> {
    return new Promise((resolve, reject) => {
        element.addEventListener(eventName, () => resolve(), { once: true });
        element.addEventListener('error', () => reject(getMediaError(element)), { once: true });
    });
}
