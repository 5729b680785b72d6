import { createStore, type StoreApi } from 'zustand';
import type { DeviceServices } from '@/device/deviceServices';

interface FilmstripState {
    /** `uri` is null for a frame that could not be decoded. */
    frames: { timeMs: number; uri: string | null }[];
}

interface FilmstripLoader {
    store: StoreApi<FilmstripState>;
    /** Replaces the frames that still wait for extraction. Extracted frames are kept. */
    requestFrames(timesMs: number[]): void;
    /** Deletes the file of each frame, including the one being extracted. */
    deleteFrames(): void;
}

/** Extracts one frame at a time, since each extraction holds a video decoder. */
export function createFilmstripLoader(
    { video, files }: Pick<DeviceServices, 'video' | 'files'>,
    videoUri: string,
): FilmstripLoader {
    const store = createStore<FilmstripState>(() => ({ frames: [] }));
    let requestedTimesMs: number[] = [];
    let isExtracting = false;

    function isMissing(timeMs: number): boolean {
        return store.getState().frames.every((frame) => frame.timeMs !== timeMs);
    }

    function deleteFrameFile(uri: string | null): void {
        if (uri !== null) void files.deleteFile(uri);
    }

    async function extractNextFrame(): Promise<void> {
        const timeMs = requestedTimesMs.find(isMissing);
        if (isExtracting || timeMs === undefined) return;

        isExtracting = true;
        const { uri } = await video
            .extractApproximateFrame(videoUri, timeMs)
            .catch(() => ({ uri: null }));
        isExtracting = false;

        if (requestedTimesMs.includes(timeMs)) {
            store.setState(({ frames }) => ({ frames: [...frames, { timeMs, uri }] }));
        } else {
            deleteFrameFile(uri);
        }
        await extractNextFrame();
    }

    return {
        store,
        requestFrames(timesMs) {
            requestedTimesMs = timesMs;
            void extractNextFrame();
        },
        deleteFrames() {
            requestedTimesMs = [];
            store.getState().frames.forEach(({ uri }) => deleteFrameFile(uri));
            store.setState({ frames: [] });
        },
    };
}
