import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
    VideoView as ExpoVideoView,
    type VideoPlayer as ExpoVideoPlayer,
    type VideoThumbnail,
} from 'expo-video';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { LocalPhoto } from '../localMedia';
import type { VideoService, VideoViewProps } from '../video';
import { files } from './files';
import { createPlayer, type NativeVideoPlayer } from './videoPlayer';

const FRAME_QUALITY = 0.85;

function VideoView({ player }: VideoViewProps): ReactElement {
    return (
        <ExpoVideoView
            player={(player as NativeVideoPlayer).expoPlayer}
            style={StyleSheet.absoluteFill}
            contentFit="contain"
            // Native controls, which full screen forces, could seek outside the trim range.
            nativeControls={false}
            fullscreenOptions={{ enable: false }}
            allowsVideoFrameAnalysis={false}
            // Android's default surface cannot be clipped, or layered over a poster.
            surfaceType="textureView"
        />
    );
}

async function inspectVideo<T>(
    uri: string,
    readValue: (expoPlayer: ExpoVideoPlayer) => T | Promise<T>,
): Promise<T> {
    const player = createPlayer();
    try {
        await player.load({ uri });
        return await readValue(player.expoPlayer);
    } finally {
        player.release();
    }
}

async function saveFrame(frame: VideoThumbnail): Promise<LocalPhoto> {
    const context = ImageManipulator.manipulate(frame);
    const image = await context.renderAsync().finally(() => context.release());
    const { uri, width, height } = await image
        .saveAsync({ format: SaveFormat.JPEG, compress: FRAME_QUALITY })
        .finally(() => image.release());
    return { type: 'photo', uri, width, height };
}

async function extractApproximateFrame(videoUri: string, timeMs: number): Promise<LocalPhoto> {
    const options = { time: Math.round(timeMs), quality: FRAME_QUALITY };
    const { uri, width, height } = await getThumbnailAsync(videoUri, options);
    return { type: 'photo', uri, width, height };
}

export const video: VideoService = {
    createPlayer,
    VideoView,
    async readMetadata(uri) {
        const durationSeconds = await inspectVideo(uri, (expoPlayer) => expoPlayer.duration);
        // A track's size ignores its rotation; a decoded frame has the size as displayed.
        const { uri: frameUri, width, height } = await extractApproximateFrame(uri, 0);
        await files.deleteFile(frameUri);
        return {
            type: 'video',
            uri,
            width,
            height,
            durationMs: Math.round(durationSeconds * 1000),
        };
    },
    extractApproximateFrame,
    async extractExactFrame(uri, timeMs) {
        const [frame] = await inspectVideo(uri, (expoPlayer) =>
            expoPlayer.generateThumbnailsAsync([timeMs / 1000]),
        );
        if (!frame) throw new Error(`video has no frame at timeMs (${timeMs})`);
        return saveFrame(frame).finally(() => frame.release());
    },
};
