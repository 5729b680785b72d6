import { z } from 'zod';

export const idSchema = z.guid().toLowerCase();
export const timestampSchema = z.iso.datetime();

export const idParamsSchema = z.object({ id: idSchema });
export const userIdParamsSchema = z.object({ userId: idSchema });

export const cursorQuerySchema = z.object({ cursor: z.string().max(200).optional() });
/** Opaque to clients; null on the last page. */
export const nextCursorSchema = z.string().nullable();
