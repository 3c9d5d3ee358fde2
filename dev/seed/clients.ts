import { EMPTY_CLIENT_CONTENT, type ClientContent, type ClientStage } from '@/domain/clients/client';
import { maskPhone } from '@/domain/phone';
import { DAY_MS } from '@/domain/time';
import { getPhonePath, type PhoneDocument } from '@/functions/src/contacts/phones';

import { DEMO_AGENTS, DISTRICTS } from './agents';
import { writeRecord, type SeedContext } from './context';

type ClientRow = [
  id: string,
  name: string,
  stage: ClientStage,
  district: string,
  budgetMin: number,
  budgetMax: number,
  rooms: number,
  source: 'lead' | 'manual',
];

const { pudong, xuhui, jingan, minhang, changning } = DISTRICTS;
const MAX_RENT = 100_000;

const ROWS_BY_AGENT: Record<string, ClientRow[]> = {
  [DEMO_AGENTS.chenJing.id]: [
    ['mr-zhou', '周先生', 'viewing', pudong, 8_000_000, 10_000_000, 3, 'lead'],
    ['ms-lin', '林女士', 'negotiating', xuhui, 5_500_000, 6_800_000, 2, 'lead'],
    ['mr-xu', '徐先生', 'negotiating', pudong, 8000, 11_000, 2, 'lead'],
    ['ms-gao', '高敏', 'new', pudong, 8_500_000, 9_500_000, 3, 'lead'],
    ['mr-he', '何建国', 'contacted', pudong, 7_000_000, 8_600_000, 3, 'manual'],
    ['ms-tang', '唐雨欣', 'closed', xuhui, 5_000_000, 5_600_000, 2, 'manual'],
    ['mr-luo', '罗先生', 'lost', jingan, 3_500_000, 4_300_000, 1, 'manual'],
  ],
  [DEMO_AGENTS.wangLei.id]: [
    ['ms-shen', '沈女士', 'negotiating', pudong, 7_000_000, 8_000_000, 2, 'lead'],
    ['mr-ma', '马骏', 'contacted', pudong, 7_500_000, 9_000_000, 3, 'manual'],
  ],
  [DEMO_AGENTS.liNa.id]: [['mr-feng', '冯先生', 'viewing', minhang, 5_000_000, 6_000_000, 2, 'manual']],
  [DEMO_AGENTS.zhaoYang.id]: [['ms-song', '宋女士', 'new', changning, 11_000_000, 14_000_000, 4, 'lead']],
};

const DETAILS_BY_CLIENT: Record<string, Partial<ClientContent>> = {
  'mr-zhou': { areaMinM2: 100, areaMaxM2: 130 },
  'ms-lin': { notes: '婚房，首付已备好，周末才有空。' },
  'mr-he': { notes: '置换，和父母同住，必须有电梯。' },
  'mr-luo': { lostReason: '已在别处成交' },
};

/** A client who came from a lead has the `portalUserRef` `U-<client id>`. */
export async function seedClients(context: SeedContext): Promise<void> {
  const rows = Object.entries(ROWS_BY_AGENT).flatMap(([agentId, agentRows]) =>
    agentRows.map((row) => ({ agentId, row })),
  );
  for (const [index, { agentId, row }] of rows.entries()) {
    const [id, name, stage, district, budgetMin, budgetMax, rooms, source] = row;
    const phone = String(13_900_004_821 + index * 317);
    const phoneDocument: PhoneDocument = { agentId, collection: 'clients', recordId: id, phone };
    await context.db.doc(getPhonePath('clients', id)).set(phoneDocument);
    await writeRecord(
      context,
      'clients',
      { id, agentId },
      {
        ...EMPTY_CLIENT_CONTENT,
        ...DETAILS_BY_CLIENT[id],
        ...{ name, stage, budgetMin, budgetMax, rooms, source },
        ...(source === 'lead' && { portalUserRef: `U-${id}` }),
        kind: budgetMax < MAX_RENT ? 'rent' : 'sale',
        districts: [district],
        phoneMasked: maskPhone(phone),
        createdAt: context.getNowMs() - (4 + index * 5) * DAY_MS,
      },
    );
  }
}
