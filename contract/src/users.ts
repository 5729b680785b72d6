import { z } from 'zod';
import { idSchema } from './common';
import { MAX_DISPLAY_NAME_LENGTH } from './limits';
import { mediaKeySchema } from './media';
import { createTextSchema } from './text';

export const displayNameSchema = createTextSchema({
    minLength: 1,
    maxLength: MAX_DISPLAY_NAME_LENGTH,
});

/** All that one member can learn of another. */
export const userSummarySchema = z.object({
    id: idSchema,
    displayName: z.string(),
    avatarKey: mediaKeySchema.nullable(),
});
export type UserSummary = z.infer<typeof userSummarySchema>;

export const profileSchema = userSummarySchema.extend({
    email: z.string(),
    postCount: z.int(),
    cityCount: z.int(),
    friendCount: z.int(),
});
export type Profile = z.infer<typeof profileSchema>;

export const createProfileBodySchema = z.object({
    displayName: displayNameSchema,
    /** null removes the avatar. */
    avatarKey: mediaKeySchema.nullish(),
});
export type CreateProfileBody = z.input<typeof createProfileBodySchema>;

export const updateProfileBodySchema = createProfileBodySchema.partial();
export type UpdateProfileBody = z.input<typeof updateProfileBodySchema>;
