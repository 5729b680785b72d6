import { z } from 'zod';
import { idSchema, timestampSchema } from './common';
import { mediaKeySchema } from './media';
import { latitudeSchema, longitudeSchema, numericStringSchema, type Coordinates } from './places';

/** `west` exceeds `east` when the box crosses the antimeridian. */
export interface BoundingBox {
    west: number;
    south: number;
    east: number;
    north: number;
}

export const WORLD_BOUNDING_BOX: BoundingBox = { west: -180, south: -90, east: 180, north: 90 };

export function formatBoundingBox({ west, south, east, north }: BoundingBox): string {
    return [west, south, east, north].join(',');
}

export function isInBoundingBox({ lat, lon }: Coordinates, box: BoundingBox): boolean {
    const isInLongitudeRange =
        box.west <= box.east
            ? lon >= box.west && lon <= box.east
            : lon >= box.west || lon <= box.east;
    return isInLongitudeRange && lat >= box.south && lat <= box.north;
}

const longitudeStringSchema = numericStringSchema.pipe(longitudeSchema);
const latitudeStringSchema = numericStringSchema.pipe(latitudeSchema);

const boundingBoxSchema = z
    .string()
    .describe('west,south,east,north in degrees')
    .transform((text) => text.split(','))
    .pipe(
        z.tuple([
            longitudeStringSchema,
            latitudeStringSchema,
            longitudeStringSchema,
            latitudeStringSchema,
        ]),
    )
    .transform(([west, south, east, north]): BoundingBox => ({ west, south, east, north }))
    .refine((box) => box.south <= box.north, { error: 'south exceeds north' });

export const viewportQuerySchema = z.object({ bbox: boundingBoxSchema });

export const mapQuerySchema = viewportQuerySchema.extend({
    /** Limits the pins to posts by the members of one of the caller's groups. */
    groupId: idSchema.optional(),
});

const pinSchema = z.object({
    postId: idSchema,
    authorId: idSchema,
    lat: latitudeSchema,
    lon: longitudeSchema,
    cityKey: z.string(),
    cityName: z.string(),
    /** Always a photo: the first item, or its poster. */
    thumbnailKey: mediaKeySchema,
    createdAt: timestampSchema,
});
export type Pin = z.infer<typeof pinSchema>;

export const pinListSchema = z.object({ pins: z.array(pinSchema), isTruncated: z.boolean() });
export type PinList = z.infer<typeof pinListSchema>;
