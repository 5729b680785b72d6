// Replaces the libraries with native code that the app imports directly, outside DeviceServices.

jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
    jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('../fakes/modules/bottomSheet'));
jest.mock('@react-native-community/netinfo', () => jest.requireActual('../fakes/modules/netInfo'));
jest.mock('expo-image-manipulator', () => jest.requireActual('../fakes/modules/imageManipulator'));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

jest.mock('expo-linking', () => ({
    ...jest.requireActual('expo-linking'),
    createURL: (path: string) => `app://${path}`,
    getLinkingURL: jest.fn(() => null),
    clearInitialURL: jest.fn(),
}));

// FlashList's own jestSetup.js mocks the same module, but also leaves `FlashList` undefined.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
    const listLayout = { x: 0, y: 0, width: 390, height: 844 };
    return {
        ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
        measureParentSize: () => listLayout,
        measureFirstChildLayout: () => listLayout,
        measureItemLayout: () => ({ ...listLayout, height: 100 }),
    };
});
