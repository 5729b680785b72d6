import { z } from 'zod';
import { idSchema, timestampSchema } from './common';
import { MAX_FRIEND_COUNT, MAX_GROUP_NAME_LENGTH } from './limits';
import { createTextSchema } from './text';

export const groupNameSchema = createTextSchema({ minLength: 1, maxLength: MAX_GROUP_NAME_LENGTH });
const memberIdsSchema = z.array(idSchema).max(MAX_FRIEND_COUNT);

export const groupSchema = z.object({
    id: idSchema,
    ownerId: idSchema,
    name: z.string(),
    memberIds: z.array(idSchema),
    createdAt: timestampSchema,
});
export type Group = z.infer<typeof groupSchema>;

export const groupListSchema = z.object({ groups: z.array(groupSchema) });
export type GroupList = z.infer<typeof groupListSchema>;

export const createGroupBodySchema = z.object({
    name: groupNameSchema,
    memberIds: memberIdsSchema.default([]),
});
export type CreateGroupBody = z.input<typeof createGroupBodySchema>;

export const updateGroupBodySchema = z.object({
    name: groupNameSchema.optional(),
    /** Replaces the whole member list. */
    memberIds: memberIdsSchema.optional(),
});
export type UpdateGroupBody = z.input<typeof updateGroupBodySchema>;
