import type { Call } from '@/domain/calls/call';
import { buildNewChat, buildPreview, getChatId, type Message, type MessageContent } from '@/domain/chats/chat';
import { maskPhone } from '@/domain/phone';
import { MINUTE_MS } from '@/domain/time';
import { writeChat } from '@/functions/src/chats/chatRecords';
import { readRecord } from '@/functions/src/core/records';

import { getSandboxMediaUrl } from '../settings';
import { DEMO_AGENTS } from './agents';
import { writeRecord, type SeedContext } from './context';

export const DELIVERED_SYNC = {
  status: 'synced',
  failure: null,
  payloadHash: '',
  version: 0,
  failureCount: 0,
  retryAt: null,
} as const;

type MessageRow = [minutesAgo: number, direction: Message['direction'], content: string | MessageContent];

export interface ChatSeed {
  agentId: string;
  portalUserRef: string;
  displayName: string;
  /** The raw number that the portal user gave. */
  phone?: string;
  unreadCount?: number;
  /** Oldest first. */
  rows: MessageRow[];
}

const agentId = DEMO_AGENTS.chenJing.id;
const CALLER = { agentId, portalUserRef: 'U-mr-jiang', displayName: '蒋先生', phone: '13700007315', rows: [] };

/** Writes a chat whose outbound messages are delivered, and returns its id. */
export async function writeConversation(
  context: Pick<SeedContext, 'db' | 'getNowMs'>,
  { portalUserRef, displayName, phone, unreadCount = 0, rows, ...owner }: ChatSeed,
): Promise<string> {
  const { db, getNowMs } = context;
  const chatId = getChatId(owner.agentId, portalUserRef);
  const messages = await Promise.all(
    rows.map(([minutesAgo, direction, content], index) =>
      writeRecord(
        context,
        'messages',
        { ...owner, id: `message-${index}` },
        {
          ...{ chatId, direction, portalUserRef },
          ...(direction === 'outbound' && { portalSync: DELIVERED_SYNC }),
          content: typeof content === 'string' ? { type: 'text', text: content } : content,
          sentAt: getNowMs() - minutesAgo * MINUTE_MS,
        },
      ),
    ),
  );
  const inboundCount = rows.filter(([, direction]) => direction === 'inbound').length;
  const chat = {
    ...buildNewChat(portalUserRef, displayName),
    ...{ ...owner, id: chatId, updatedAt: 0, inboundCount },
    readCount: inboundCount - unreadCount,
    lastMessage: messages.map(buildPreview).at(-1) ?? null,
  };
  await db.runTransaction(async (transaction) => writeChat({ db, transaction }, chat, phone));
  return chatId;
}

function listChatSeeds({ address }: SeedContext): ChatSeed[] {
  const kitchenPhoto = { url: getSandboxMediaUrl(address, 'kitchen-1.jpg'), width: 1200, height: 900 };
  return [
    {
      ...{ agentId, portalUserRef: 'U-mr-zhou', displayName: '周先生' },
      rows: [
        [58, 'inbound', '你好，世纪公园附近有三房吗？'],
        [57, 'outbound', '有的。这套南北通透，离地铁站400米。'],
        [56, 'outbound', { type: 'listing', listingId: 'riverside-garden' }],
        [51, 'inbound', '看着不错，这两天能看房吗？'],
        [50, 'outbound', '可以，钥匙在门店。我在小区东门等您。'],
      ],
    },
    {
      ...{ agentId, portalUserRef: 'U-ms-lin', displayName: '林女士', unreadCount: 1 },
      rows: [
        [1580, 'inbound', '厨房的橱柜会留下吗？'],
        [1575, 'outbound', { type: 'image', ...kitchenPhoto }],
        [1574, 'outbound', '会的，橱柜和烟机灶具业主都留下。'],
        [24, 'inbound', '好的。贷款材料我准备得差不多了，收入证明需要盖章吗？'],
      ],
    },
    {
      ...{ agentId, portalUserRef: 'U-mr-xu', displayName: '徐先生' },
      rows: [
        [2960, 'outbound', { type: 'listing', listingId: 'harbour-lofts' }],
        [2900, 'inbound', '押一付三可以吗？下个月初入住。'],
        [2895, 'outbound', '我问过业主了，没问题。'],
      ],
    },
    {
      ...{ agentId, portalUserRef: 'U-ms-ye', displayName: '叶女士', phone: '13600005508', unreadCount: 2 },
      rows: [
        [7, 'inbound', { type: 'listing', listingId: 'century-court' }],
        [6, 'inbound', '这套还在吗？方便的话给我打电话，136****5508'],
      ],
    },
    CALLER,
  ];
}

async function seedCalls(context: SeedContext): Promise<void> {
  const nowMs = context.getNowMs();
  const rows: [clientId: string, minutesAgo: number, status: Call['status'], durationSec: number][] = [
    ['mr-he', 190, 'noAnswer', 0],
    ['mr-zhou', 1440, 'ended', 252],
    ['ms-lin', 2880, 'ended', 388],
  ];
  for (const [clientId, minutesAgo, status, durationSec] of rows) {
    const client = await readRecord(context, 'clients', clientId);
    if (!client?.phoneMasked) throw new Error(`The seed has no client ${clientId} with a phone`);
    const startedAt = nowMs - minutesAgo * MINUTE_MS;
    await writeRecord(
      context,
      'calls',
      { id: `call-${clientId}`, agentId },
      {
        ...{ clientId, status, startedAt, durationSec },
        direction: 'outbound',
        target: { collection: 'clients', recordId: clientId },
        contactName: client.name,
        phoneMasked: client.phoneMasked,
        ringingParty: 'contact',
        connectedAt: durationSec > 0 ? startedAt : null,
      },
    );
  }
  await writeRecord(
    context,
    'calls',
    { id: 'call-missed', agentId },
    {
      direction: 'inbound',
      target: { collection: 'chats', recordId: getChatId(agentId, CALLER.portalUserRef) },
      clientId: null,
      contactName: CALLER.displayName,
      phoneMasked: maskPhone(CALLER.phone),
      status: 'noAnswer',
      ringingParty: 'agent',
      startedAt: nowMs - 41 * MINUTE_MS,
      connectedAt: null,
      durationSec: 0,
    },
  );
}

export async function seedChats(context: SeedContext): Promise<void> {
  for (const chatSeed of listChatSeeds(context)) await writeConversation(context, chatSeed);
  await seedCalls(context);
}
