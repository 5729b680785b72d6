/** A temporary file on the device. Dimensions are in pixels, as displayed (after rotation). */
export interface LocalPhoto {
    type: 'photo';
    uri: string;
    width: number;
    height: number;
}

export interface LocalVideo extends Omit<LocalPhoto, 'type'> {
    type: 'video';
    durationMs: number;
}

export type LocalMedia = LocalPhoto | LocalVideo;
