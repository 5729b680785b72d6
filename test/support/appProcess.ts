import type { DeviceServices } from '@/device/deviceServices';

const { setTimeout: scheduleTimeout } = globalThis;
const timers: ReturnType<typeof setTimeout>[] = [];

// React and Reanimated outlive a process, and schedule their work with a delay of 0.
globalThis.setTimeout = ((callback: () => void, delayMs = 0, ...parameters: []) => {
    const timer = scheduleTimeout(callback, delayMs, ...parameters);
    if (delayMs > 0) timers.push(timer);
    return timer;
}) as typeof setTimeout;

function clearTimers() {
    timers.splice(0).forEach((timer) => clearTimeout(timer));
}

// A promise chain can set a timeout after the last termination, which would keep Jest running.
afterAll(clearTimers);

/**
 * Simulates one process of the app on `device`. Unmounting alone would leave the services
 * running, and they would write to the storage of the next launch or the next test.
 */
export function startAppProcess(device: DeviceServices) {
    let isTerminated = false;

    function blockIfTerminated() {
        return isTerminated ? new Promise<never>(() => {}) : undefined;
    }

    function bindToProcess<Parameters extends unknown[], Result>(
        operation: (...parameters: Parameters) => Promise<Result>,
    ) {
        return (...parameters: Parameters) =>
            blockIfTerminated() ?? operation(...parameters).finally(blockIfTerminated);
    }

    const { files } = device;
    const deviceServices: DeviceServices = {
        ...device,
        fetch: bindToProcess(device.fetch),
        files: {
            ...files,
            importFile: bindToProcess(files.importFile),
            deleteFile: bindToProcess(files.deleteFile),
            uploadFile: bindToProcess(files.uploadFile),
            downloadFile: bindToProcess(files.downloadFile),
        },
    };

    return {
        deviceServices,
        /** Cancels the timeouts. Requests and file operations never settle from now on. */
        terminate() {
            isTerminated = true;
            clearTimers();
        },
    };
}
