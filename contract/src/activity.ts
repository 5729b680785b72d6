import { z } from 'zod';
import { idSchema, nextCursorSchema, timestampSchema } from './common';
import { mediaKeySchema } from './media';
import { userSummarySchema } from './users';

const activityItemSchema = z.object({
    id: z.string(),
    type: z.enum(['like', 'comment', 'friend']),
    user: userSummarySchema,
    /** `postId` and `thumbnailKey` are null for type `friend`. */
    postId: idSchema.nullable(),
    thumbnailKey: mediaKeySchema.nullable(),
    /** Set for type `comment` only. */
    text: z.string().nullable(),
    isUnread: z.boolean(),
    createdAt: timestampSchema,
});
export type ActivityItem = z.infer<typeof activityItemSchema>;

export const activityPageSchema = z.object({
    items: z.array(activityItemSchema),
    nextCursor: nextCursorSchema,
});
export type ActivityPage = z.infer<typeof activityPageSchema>;

/** `readUntil` is the `createdAt` of the newest item that the member was shown. */
export const markActivityReadBodySchema = z.object({ readUntil: timestampSchema });
