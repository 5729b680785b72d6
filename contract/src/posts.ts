import { z } from 'zod';
import { idSchema, nextCursorSchema, timestampSchema } from './common';
import { MAX_CAPTION_LENGTH, MAX_GROUP_COUNT, MAX_MEDIA_ITEM_COUNT } from './limits';
import { mediaItemSchema, mediaKeySchema } from './media';
import { placeInputSchema, placeSchema } from './places';
import { createTextSchema } from './text';
import { userSummarySchema } from './users';

export const captionSchema = createTextSchema({
    minLength: 0,
    maxLength: MAX_CAPTION_LENGTH,
    isMultiline: true,
});

const audienceSchema = z.enum(['all', 'groups']);
export type Audience = z.infer<typeof audienceSchema>;

/** Ids that name none of the author's groups grant nothing; with none left, only the author sees the post. */
const groupIdsSchema = z.array(idSchema).max(MAX_GROUP_COUNT);

export const postSchema = z.object({
    id: idSchema,
    authorId: idSchema,
    author: userSummarySchema,
    caption: z.string(),
    media: z.array(mediaItemSchema),
    place: placeSchema.nullable(),
    /** Sent to the author only. */
    audience: audienceSchema.optional(),
    /** Sent to the author only. */
    groupIds: z.array(idSchema).optional(),
    /** Sent to the author only, and not in pages, where it would repeat up to 1,000 ids a post. */
    allowedViewerIds: z.array(idSchema).optional(),
    state: z.enum(['uploading', 'published', 'deleted']),
    isLikedByViewer: z.boolean(),
    likeCount: z.int(),
    commentCount: z.int(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
});
export type Post = z.infer<typeof postSchema>;

export const postPageSchema = z.object({
    posts: z.array(postSchema),
    nextCursor: nextCursorSchema,
});
export type PostPage = z.infer<typeof postPageSchema>;

export const createPostBodySchema = z.object({
    id: idSchema,
    caption: captionSchema.default(''),
    media: z
        .array(z.object({ key: mediaKeySchema, posterKey: mediaKeySchema.nullish() }))
        .min(1)
        .max(MAX_MEDIA_ITEM_COUNT),
    place: placeInputSchema.nullish(),
    audience: audienceSchema,
    groupIds: groupIdsSchema.default([]),
});
export type CreatePostBody = z.input<typeof createPostBodySchema>;

export const updatePostBodySchema = z.object({
    caption: captionSchema.optional(),
    audience: audienceSchema.optional(),
    groupIds: groupIdsSchema.optional(),
    /** null removes the place. */
    place: placeInputSchema.nullish(),
});
export type UpdatePostBody = z.input<typeof updatePostBodySchema>;
