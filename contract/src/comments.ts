import { z } from 'zod';
import { idSchema, nextCursorSchema, timestampSchema } from './common';
import { MAX_COMMENT_LENGTH } from './limits';
import { createTextSchema } from './text';
import { userSummarySchema } from './users';

export const commentTextSchema = createTextSchema({
    minLength: 1,
    maxLength: MAX_COMMENT_LENGTH,
    isMultiline: true,
});

export const commentSchema = z.object({
    id: idSchema,
    postId: idSchema,
    author: userSummarySchema,
    text: z.string(),
    createdAt: timestampSchema,
});
export type Comment = z.infer<typeof commentSchema>;

/** Newest first. */
export const commentPageSchema = z.object({
    comments: z.array(commentSchema),
    nextCursor: nextCursorSchema,
});
export type CommentPage = z.infer<typeof commentPageSchema>;

/** The client generates `id`; a repeat by the same writer returns the existing comment. */
export const createCommentBodySchema = z.object({ id: idSchema, text: commentTextSchema });
export type CreateCommentBody = z.input<typeof createCommentBodySchema>;
