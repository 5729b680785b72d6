type Listener = (state: { isConnected: boolean }) => void;

const listeners = new Set<Listener>();
let isConnected = true;

export function configure() {}

/** Like the library, reports the current state at once. */
export function addEventListener(listener: Listener) {
    listeners.add(listener);
    listener({ isConnected });
    return () => void listeners.delete(listener);
}

export function isDeviceConnected() {
    return isConnected;
}

export function setDeviceConnected(newIsConnected: boolean) {
    isConnected = newIsConnected;
    listeners.forEach((listener) => listener({ isConnected }));
}

export function resetNetInfo() {
    listeners.clear();
    isConnected = true;
}
