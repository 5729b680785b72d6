import { z } from 'zod';
import { userSummarySchema } from './users';

/** Newest first, and unpaged: it holds at most the caller and the caller's friends. */
export const likeListSchema = z.object({ users: z.array(userSummarySchema) });
export type LikeList = z.infer<typeof likeListSchema>;
