import type { Readable } from 'node:stream';
import type { MediaItem, MediaSize } from '@pinfolk/contract';

export interface Rendition {
    size: MediaSize;
    byteLength: number;
    openBody(): Readable;
}

export interface ProcessedMedia {
    attributes: Omit<MediaItem, 'key' | 'posterKey' | 'order'>;
    renditions: Rendition[];
}
