import * as z from '@/vendor/zod';

import { maskPhonesInText } from '../phonesInText';
import { externalIdSchema, isoTimeSchema, recordIdSchema } from '../schemas';
import type { LiveComment, LiveSession } from './liveSession';

export const MAX_RECENT_COMMENT_COUNT = 30;

const portalCommentSchema = z.object({
  commentId: externalIdSchema,
  displayName: z.string().check(z.maxLength(60)),
  text: z.string().check(z.minLength(1), z.maxLength(500)),
  sentAt: isoTimeSchema,
});

/** The body of `portalLiveWebhook`. */
export const audienceReportSchema = z.object({
  sessionId: recordIdSchema,
  reportedAt: isoTimeSchema,
  viewerCount: z.int().check(z.nonnegative()),
  comments: z._default(z.array(portalCommentSchema).check(z.maxLength(200)), []),
});

export type AudienceReport = z.output<typeof audienceReportSchema>;

function mergeComments(storedComments: LiveComment[], portalComments: AudienceReport['comments']): LiveComment[] {
  const commentsById = new Map(storedComments.map((comment) => [comment.id, comment]));
  for (const { commentId: id, displayName, text, sentAt } of portalComments) {
    const maskedFields = { displayName: maskPhonesInText(displayName).text, text: maskPhonesInText(text).text };
    commentsById.set(id, { id, sentAt, ...maskedFields });
  }
  return [...commentsById.values()]
    .sort((left, right) => left.sentAt - right.sentAt || (left.id < right.id ? -1 : 1))
    .slice(-MAX_RECENT_COMMENT_COUNT);
}

/** Reports can repeat and arrive in any order. After the end, a late report can only raise the peak. */
export function getAudienceChanges(session: LiveSession, report: AudienceReport): Partial<LiveSession> {
  const { viewerCount, reportedAt, comments } = report;
  const peakViewers = Math.max(session.peakViewers, viewerCount);
  if (session.status === 'ended') return { peakViewers };
  return {
    peakViewers,
    recentComments: mergeComments(session.recentComments ?? [], comments),
    ...(reportedAt >= (session.viewerCountAt ?? 0) && { viewerCount, viewerCountAt: reportedAt }),
  };
}
