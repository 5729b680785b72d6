import { readCurrentLocation } from './currentLocation';

const UNRESPONSIVE_LOCATION = { getCurrentCoordinates: () => new Promise<never>(() => {}) };
const { signal } = new AbortController();

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('rounds the coordinates to 4 decimals', async () => {
    const location = { getCurrentCoordinates: async () => ({ lat: 38.716749, lon: 0 }) };

    expect(await readCurrentLocation(location, signal)).toEqual({
        status: 'found',
        coordinates: { lat: 38.7167, lon: 0 },
    });
});

test('fails when location services are off', async () => {
    const location = { getCurrentCoordinates: () => Promise.reject(new Error('disabled')) };

    expect(await readCurrentLocation(location, signal)).toEqual({
        status: 'failed',
        failure: 'unavailable',
    });
});

test('times out after 10 s', async () => {
    const onResult = jest.fn();
    void readCurrentLocation(UNRESPONSIVE_LOCATION, signal).then(onResult);

    await jest.advanceTimersByTimeAsync(9_999);
    expect(onResult).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onResult).toHaveBeenCalledWith({ status: 'failed', failure: 'timeout' });
});

test('resolves at once when signal aborts', async () => {
    const controller = new AbortController();
    const pendingResult = readCurrentLocation(UNRESPONSIVE_LOCATION, controller.signal);

    controller.abort();

    expect(await pendingResult).toEqual({ status: 'cancelled' });
});

test('reads no position if signal aborted during the permission prompt', async () => {
    const controller = new AbortController();
    const location = { getCurrentCoordinates: jest.fn() };
    controller.abort();

    await readCurrentLocation(location, controller.signal);

    expect(location.getCurrentCoordinates).not.toHaveBeenCalled();
});
