import type { Readable } from 'node:stream';

/** Both offsets are inclusive, as in an HTTP Range header. */
export interface ByteRange {
    start: number;
    end: number;
}

export interface ObjectContent<Body = Readable> {
    body: Body;
    /** The number of bytes that `body` yields. */
    byteLength: number;
}

/** A flat namespace of immutable objects, shared by all API processes. */
export interface MediaStorage {
    /** Resolves once the object is durable. An interrupted write can leave a partial object. */
    writeObject(name: string, content: ObjectContent): Promise<void>;
    /** Returns null for a missing object. `range` must lie within the object. */
    readObject(name: string, range?: ByteRange): Promise<ObjectContent<Readable | Buffer> | null>;
    /** Returns null for a missing object. */
    getByteLength(name: string): Promise<number | null>;
    /** Succeeds for a missing object. */
    deleteObject(name: string): Promise<void>;
}
