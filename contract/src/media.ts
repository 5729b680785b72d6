import { z } from 'zod';

export const mediaKeySchema = z.string().regex(/^[\w-]{1,64}\.(jpg|mp4)$/);

export const mediaSizeSchema = z.enum(['thumbnail', 'medium', 'full']);
export type MediaSize = z.infer<typeof mediaSizeSchema>;

/** The fields from `durationMs` to `posterKey` are null for a photo. */
export const mediaItemSchema = z.object({
    key: mediaKeySchema,
    type: z.enum(['photo', 'video']),
    width: z.int(),
    height: z.int(),
    /** Length of the source clip, before trimming. */
    durationMs: z.int().nullable(),
    trimStartMs: z.int().nullable(),
    trimEndMs: z.int().nullable(),
    /** Time in the stored file = time in the source clip - `sourceOffsetMs`. */
    sourceOffsetMs: z.int().nullable(),
    posterKey: mediaKeySchema.nullable(),
    /** Base64. A video has its poster's, and none until it is attached to a post. */
    thumbhash: z.string().nullable(),
    order: z.int(),
});
export type MediaItem = z.infer<typeof mediaItemSchema>;

const trimPointSchema = z.coerce.number().int().min(0).max(2_000_000_000);

export const uploadMediaQuerySchema = z.object({
    trimStartMs: trimPointSchema.optional(),
    trimEndMs: trimPointSchema.optional(),
});

export const mediaParamsSchema = z.object({ key: mediaKeySchema });
export const mediaQuerySchema = z.object({ size: mediaSizeSchema.default('full') });
