import { useCallback, type ReactElement } from 'react';
import type { LocalPhoto, LocalVideo } from '@/device/localMedia';
import type { VideoService, VideoViewProps } from '@/device/video';
import { HtmlVideoPlayer } from './htmlVideoPlayer';
import { createLocalPhoto, drawToCanvas } from './images';
import { waitForVideoEvent } from './videoElement';

function VideoView({ player }: VideoViewProps): ReactElement {
    const attachElement = useCallback(
        (container: HTMLDivElement | null) =>
            container?.replaceChildren((player as HtmlVideoPlayer).element),
        [player],
    );
    return (
        <div
            ref={attachElement}
            style={{ position: 'absolute', inset: 0, pointerEvents: 'none' }}
        />
    );
}

async function loadVideo(uri: string): Promise<HTMLVideoElement> {
    const element = document.createElement('video');
    element.preload = 'auto';
    element.src = uri;
    await waitForVideoEvent(element, 'loadeddata');
    return element;
}

async function readMetadata(uri: string): Promise<LocalVideo> {
    const { videoWidth: width, videoHeight: height, duration } = await loadVideo(uri);
    return { type: 'video', uri, width, height, durationMs: Math.round(duration * 1000) };
}

async function extractFrame(uri: string, timeMs: number): Promise<LocalPhoto> {
    const element = await loadVideo(uri);
    element.currentTime = timeMs / 1000;
    await waitForVideoEvent(element, 'seeked');
    const { canvas } = drawToCanvas(await createImageBitmap(element));
    return createLocalPhoto(await canvas.convertToBlob({ type: 'image/jpeg' }));
}

export const video: VideoService = {
    createPlayer: () => new HtmlVideoPlayer(),
    VideoView,
    readMetadata,
    extractApproximateFrame: extractFrame,
    extractExactFrame: extractFrame,
};
