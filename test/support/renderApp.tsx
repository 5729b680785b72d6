import { focusManager } from '@tanstack/react-query';
import { act, cleanupAsync, configure, render, waitFor } from '@testing-library/react-native';
import { ExpoRoot, usePathname, type ExpoRootProps } from 'expo-router';
import { readdirSync } from 'node:fs';
import { resolve } from 'node:path';
import { createRef, useImperativeHandle, type Component, type PropsWithChildren } from 'react';
import { Dimensions, View, type LayoutChangeEvent, type ViewProps } from 'react-native';
import { ServicesProvider } from '@/contexts/ServicesContext';
import { createAppServices } from '@/services/appServices';
import { saveSession } from '@/stores/sessionStorage';
import { createFakeDevice, type FakeDevice } from '../fakes/device/fakeDevice';
import { startAppProcess } from './appProcess';
import type { Account } from './factories';
import { setInitialLink } from './systemEvents';

const ROUTE_DIRECTORY = resolve('src/app');
const WINDOW_SIZE = { width: 390, height: 844 };

/** What Metro's `require.context` returns in src/App.tsx. */
const routeContext = Object.assign(
    (routeFile: string) => jest.requireActual(resolve(ROUTE_DIRECTORY, routeFile)),
    {
        keys: () =>
            readdirSync(ROUTE_DIRECTORY, { recursive: true, encoding: 'utf8' })
                .filter((path) => /\.tsx?$/.test(path))
                .map((path) => `./${path}`),
    },
) as ExpoRootProps['context'];

// With an empty cache, compiling the routes takes longer than a test may.
routeContext.keys().forEach(routeContext);

configure({ asyncUtilTimeout: 10_000 });

const displayMetrics = { ...WINDOW_SIZE, scale: 3, fontScale: 1 };
Dimensions.set({ window: displayMetrics, screen: displayMetrics });

// The test renderer computes no layout, so each View reports the size of the window.
View.prototype.componentDidMount = function reportLayout(this: Component<ViewProps>) {
    const event = { nativeEvent: { layout: { x: 0, y: 0, ...WINDOW_SIZE } }, persist() {} };
    this.props.onLayout?.(event as LayoutChangeEvent);
};

const pathnameRef = createRef<string>();

function PathnameObserver({ children }: PropsWithChildren) {
    const pathname = usePathname();
    useImperativeHandle(pathnameRef, () => pathname);
    return children;
}

let appProcess: ReturnType<typeof startAppProcess> | undefined;

async function terminateApp() {
    await cleanupAsync();
    appProcess?.terminate();
    focusManager.setFocused(undefined);
}

afterEach(terminateApp);

interface RenderAppOptions {
    /** Stores this session first. Without it, the app starts with what the device has stored. */
    member?: Account;
    device?: FakeDevice;
    /** The link that opens the app: `app://follow?t=…`, or a path such as `/friends`. */
    url?: string;
}

/** Terminates the running app, launches the real routes, and waits for the first screen. */
export async function renderApp(options: RenderAppOptions = {}) {
    const { member, device = createFakeDevice(), url } = options;
    await terminateApp();
    if (member) {
        const { token, id: userId, hasProfile } = member;
        await saveSession(device.secureStorage, { token, userId, hasProfile });
    }
    setInitialLink(url?.replace(/^\//, 'app://') ?? null);

    // Responses of a real server arrive at any time, so updates outside `act` are expected.
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });

    appProcess = startAppProcess(device);
    const services = createAppServices(appProcess.deviceServices);
    render(
        <ServicesProvider services={services}>
            <ExpoRoot context={routeContext} wrapper={PathnameObserver} />
        </ServicesProvider>,
    );
    await waitFor(() => expect(services.sessionStore.getState().isRestored).toBe(true));
    await act(async () => {});

    return {
        device,
        services,
        getPathname: () => pathnameRef.current,
        /** Kills the app and launches it again, with the device's storage and files as they are. */
        relaunch: (link?: string) => renderApp({ device, url: link }),
    };
}
