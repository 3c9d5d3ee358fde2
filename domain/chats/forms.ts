import * as z from '@/vendor/zod';

import { buildTextSchema } from '../schemas';

export const MAX_QUICK_REPLY_COUNT = 20;
const MAX_QUICK_REPLY_LENGTH = 200;

/** Leaves out empty and repeated replies. */
export const quickRepliesFormSchema = z.pipe(
  z.object({ replies: z.array(z.object({ text: buildTextSchema(MAX_QUICK_REPLY_LENGTH) })) }),
  z.transform(({ replies }) => ({ quickReplies: [...new Set(replies.map(({ text }) => text).filter(Boolean))] })),
);

export function canAddQuickReply(quickReplies: string[], text: string): boolean {
  return (
    quickReplies.length < MAX_QUICK_REPLY_COUNT && text.length <= MAX_QUICK_REPLY_LENGTH && !quickReplies.includes(text)
  );
}
