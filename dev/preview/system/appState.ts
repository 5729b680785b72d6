/** react-native-web derives `AppState` from the document's visibility. */
export function setAppState(state: 'active' | 'background'): void {
    if (state === 'background') {
        Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
    } else {
        Reflect.deleteProperty(document, 'visibilityState');
    }
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
}
