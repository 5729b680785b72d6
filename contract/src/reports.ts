import { z } from 'zod';
import { idSchema } from './common';

const reportReasonSchema = z.enum(['spam', 'abuse', 'other']);
export type ReportReason = z.infer<typeof reportReasonSchema>;

export const createReportBodySchema = z.object({ postId: idSchema, reason: reportReasonSchema });
export type CreateReportBody = z.input<typeof createReportBodySchema>;
