import { z } from 'zod';
import { idSchema, timestampSchema } from './common';
import { userSummarySchema } from './users';

/** A malformed token passes validation, so that it gets the answer of an expired one. */
export const followBodySchema = z.object({ token: z.string().trim().max(200) });

export const followResponseSchema = z.object({ status: z.enum(['requested', 'friends']) });
export type FollowResponse = z.infer<typeof followResponseSchema>;

const followRequestSchema = z.object({ user: userSummarySchema, createdAt: timestampSchema });
export type FollowRequest = z.infer<typeof followRequestSchema>;
export const requestListSchema = z.object({ requests: z.array(followRequestSchema) });
export type RequestList = z.infer<typeof requestListSchema>;

const sentRequestSchema = z.object({ id: idSchema, createdAt: timestampSchema });
export type SentRequest = z.infer<typeof sentRequestSchema>;
export const sentRequestListSchema = z.object({ sentRequests: z.array(sentRequestSchema) });
export type SentRequestList = z.infer<typeof sentRequestListSchema>;

const friendSchema = userSummarySchema.extend({ since: timestampSchema });
export type Friend = z.infer<typeof friendSchema>;
export const friendListSchema = z.object({ friends: z.array(friendSchema) });
export type FriendList = z.infer<typeof friendListSchema>;

/** The counts cover only the posts that the caller may see. */
export const friendProfileSchema = friendSchema.extend({ postCount: z.int(), cityCount: z.int() });
export type FriendProfile = z.infer<typeof friendProfileSchema>;

export const blockBodySchema = z.object({ userId: idSchema });

const blockedUserSchema = userSummarySchema.omit({ avatarKey: true });
export type BlockedUser = z.infer<typeof blockedUserSchema>;
export const blockListSchema = z.object({ users: z.array(blockedUserSchema) });
export type BlockList = z.infer<typeof blockListSchema>;
