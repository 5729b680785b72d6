import { render } from '@testing-library/react-native';
import { scanFromURLAsync } from 'expo-camera';
import { createRef } from 'react';
import type { CameraHandle, CameraViewProps } from '../camera';
import { camera } from './camera';

const mockViews: any[] = [];

jest.mock('expo-camera', () => ({
    Camera: {
        getCameraPermissionsAsync: async () => ({ granted: true }),
        getMicrophonePermissionsAsync: async () => ({ granted: false, canAskAgain: false }),
    },
    scanFromURLAsync: jest.fn(),
    CameraView: class extends jest.requireActual('react').Component {
        takePictureAsync = jest.fn();
        recordAsync = jest.fn();
        stopRecording = jest.fn();
        componentDidMount = () => mockViews.push(this);
        render = () => null;
    },
}));

function renderCamera(overrides: Partial<CameraViewProps> = {}) {
    const ref = createRef<CameraHandle>();
    const props: CameraViewProps = {
        ref,
        mode: 'photo',
        facing: 'back',
        flash: 'off',
        zoom: 0,
        isMuted: false,
        onReady: jest.fn(),
        onError: jest.fn(),
        ...overrides,
    };
    const { rerender } = render(<camera.CameraView {...props} />);
    return { handle: ref.current!, expoView: mockViews.at(-1), props, rerender };
}

test('reads the camera and microphone permissions separately', async () => {
    expect(await camera.permission.getStatus()).toBe('granted');
    expect(await camera.microphonePermission.getStatus()).toBe('denied');
});

test.each([
    { mode: 'photo', flash: 'on', expected: { mode: 'picture', flash: 'on', enableTorch: false } },
    { mode: 'video', flash: 'on', expected: { mode: 'video', flash: 'off', enableTorch: true } },
    { mode: 'video', flash: 'auto', expected: { mode: 'video', flash: 'off', enableTorch: false } },
] as const)('maps flash $flash in $mode mode', ({ mode, flash, expected }) => {
    expect(renderCamera({ mode, flash }).expoView.props).toMatchObject(expected);
});

test('leaves the shutter animation to the app', () => {
    expect(renderCamera().expoView.props.animateShutter).toBe(false);
});

test('records without sound when muted', () => {
    expect(renderCamera({ mode: 'video', isMuted: true }).expoView.props.mute).toBe(true);
});

test('remounts the native view when the mode changes, and directs the handle to the new one', () => {
    const { handle, expoView, props, rerender } = renderCamera();

    rerender(<camera.CameraView {...props} mode="video" />);
    handle.stopRecording();

    expect(expoView.stopRecording).not.toHaveBeenCalled();
    expect(mockViews.at(-1).stopRecording).toHaveBeenCalled();
});

test('returns a photo with its size', async () => {
    const { handle, expoView } = renderCamera();
    const photo = { uri: 'file:///photo.jpg', width: 3024, height: 4032 };
    expoView.takePictureAsync.mockResolvedValue({ ...photo, format: 'jpg' });

    expect(await handle.takePhoto()).toEqual({ type: 'photo', ...photo });
});

test('records H.264 with the time limit in seconds', async () => {
    const { handle, expoView } = renderCamera({ mode: 'video' });
    expoView.recordAsync.mockResolvedValue({ uri: 'file:///clip.mov' });

    const uri = await handle.recordVideo({ maxDurationMs: 60_000 });

    expect(uri).toBe('file:///clip.mov');
    expect(expoView.recordAsync.mock.lastCall[0]).toMatchObject({ codec: 'avc1', maxDuration: 60 });
});

test('rejects a recording that produced no file', async () => {
    const { handle } = renderCamera({ mode: 'video' });

    await expect(handle.recordVideo({ maxDurationMs: 60_000 })).rejects.toThrow('no file');
});

test('reports a mount failure as an Error', () => {
    const { expoView, props } = renderCamera();

    expoView.props.onMountError({ message: 'camera in use' });

    expect(props.onError).toHaveBeenCalledWith(new Error('camera in use'));
});

test.each([
    { platform: 'iOS', result: { data: 'app://follow?t=abc' } },
    { platform: 'Android', result: { data: 'follow', raw: 'app://follow?t=abc' } },
])('passes on the whole payload of a scan on $platform', ({ result }) => {
    const onScan = jest.fn();
    render(<camera.QrScannerView isTorchOn={false} onScan={onScan} />);

    mockViews.at(-1).props.onBarcodeScanned(result);

    expect(onScan).toHaveBeenCalledWith('app://follow?t=abc');
});

test('resolves with null for an image without a QR code', async () => {
    jest.mocked(scanFromURLAsync).mockResolvedValue([]);

    expect(await camera.scanQrImage('file:///photo.jpg')).toBeNull();
});
