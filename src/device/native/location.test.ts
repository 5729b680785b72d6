import { hasServicesEnabledAsync } from 'expo-location';
import { location } from './location';

jest.mock('expo-location', () => ({
    Accuracy: {},
    hasServicesEnabledAsync: jest.fn(async () => true),
    getCurrentPositionAsync: async () => ({
        coords: { latitude: 51.4779, longitude: 0, altitude: 46 },
    }),
}));

test('returns only the latitude and longitude', async () => {
    expect(await location.getCurrentCoordinates()).toEqual({ lat: 51.4779, lon: 0 });
});

test('rejects when location services are off', async () => {
    jest.mocked(hasServicesEnabledAsync).mockResolvedValueOnce(false);

    await expect(location.getCurrentCoordinates()).rejects.toThrow('disabled');
});
