import { act } from '@testing-library/react-native';
import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { EventEmitter } from 'node:events';
import { AppState, BackHandler, Linking, type AppStateStatus } from 'react-native';

const emitter = new EventEmitter().setMaxListeners(0);

function addEventListener(eventName: string, listener: (event: any) => unknown): any {
    emitter.on(eventName, listener);
    return { remove: () => emitter.off(eventName, listener) };
}

// The preset's mocks of these modules never emit an event.
for (const eventSource of [AppState, BackHandler, Linking]) {
    eventSource.addEventListener = addEventListener;
}

beforeEach(() => {
    AppState.currentState = 'active';
});

export function setAppState(appState: AppStateStatus) {
    AppState.currentState = appState;
    act(() => void emitter.emit('change', appState));
}

/** Sets the link that opens the app at its next launch. */
export function setInitialLink(url: string | null) {
    jest.mocked(getLinkingURL).mockReturnValue(url);
    jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
    jest.mocked(clearInitialURL).mockImplementation(() => {
        jest.mocked(getLinkingURL).mockReturnValue(null);
    });
}

/** Delivers a link to the running app. */
export async function openLink(url: string) {
    await act(async () => void emitter.emit('url', { url }));
}

/** Calls the handlers, newest first, until one returns true. */
export function pressAndroidBackButton() {
    const handlers = emitter.listeners('hardwareBackPress').reverse();
    act(() => void handlers.some((handleBackPress) => handleBackPress()));
}
