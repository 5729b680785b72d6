export interface Size {
    width: number;
    height: number;
}

export interface Rectangle extends Size {
    x: number;
    y: number;
}

/** Clockwise, in degrees. */
export type Rotation = 0 | 90 | 180 | 270;

export interface PhotoEdits {
    rotation: Rotation;
    /** In integer pixels of the rotated photo. */
    crop: Rectangle;
}

/** Times in the source clip. */
export interface TrimRange {
    startMs: number;
    endMs: number;
}
