import { AGENT_DEFAULTS, type Agent, type Invitation } from '@/domain/agents/agent';
import { maskPhone } from '@/domain/phone';
import { SHANGHAI } from '@/domain/regions';
import { DAY_MS } from '@/domain/time';
import { getPhoneIndexPath } from '@/functions/src/auth/signIn';
import { getPhonePath, type PhoneDocument } from '@/functions/src/contacts/phones';
import type { Dependencies } from '@/functions/src/dependencies';

import { writeRecord, type SeedContext } from './context';

export const DEMO_INVITATION_CODE = 'MENPAY88';
const DEMO_STORE = { storeId: 'century-park-store', storeName: '世纪公园店' };

export const DISTRICTS = {
  huangpu: '310101',
  xuhui: '310104',
  changning: '310105',
  jingan: '310106',
  yangpu: '310110',
  minhang: '310112',
  jiading: '310114',
  pudong: '310115',
  qingpu: '310118',
};

/** `phone` is the raw number. */
export type AgentSeed = Pick<Agent, 'id' | 'name' | 'phone' | 'districts'> & Partial<Agent> & { balanceFen?: number };

const { pudong, xuhui, jingan, minhang, changning, yangpu } = DISTRICTS;

export const DEMO_AGENTS = {
  chenJing: {
    id: 'chen-jing',
    name: '陈静',
    phone: '13800000001',
    role: 'manager',
    districts: [pudong, xuhui, jingan],
  },
  wangLei: { id: 'wang-lei', name: '王磊', phone: '13800000002', role: 'agent', districts: [pudong, yangpu] },
  liNa: { id: 'li-na', name: '李娜', phone: '13800000003', role: 'agent', districts: [xuhui, minhang] },
  zhaoYang: { id: 'zhao-yang', name: '赵阳', phone: '13800000004', role: 'agent', districts: [jingan, changning] },
} satisfies Record<string, AgentSeed>;

/** Writes what a first sign-in and `createAgent` would. */
export async function writeAgent(
  dependencies: Dependencies,
  { id, phone, balanceFen = 0, ...profile }: AgentSeed,
): Promise<Agent> {
  const { db, hashSecret, getNowMs } = dependencies;
  const key = { id, agentId: id };
  const phoneDocument: PhoneDocument = { agentId: id, collection: 'agents', recordId: id, phone };
  await Promise.all([
    db.doc(getPhoneIndexPath(hashSecret, phone)).set({ agentId: id }),
    db.doc(getPhonePath('agents', id)).set(phoneDocument),
    writeRecord(dependencies, 'wallets', key, { balanceFen, currency: 'CNY' }),
  ]);
  const content = { ...AGENT_DEFAULTS, city: SHANGHAI, createdAt: getNowMs(), ...profile, phone: maskPhone(phone) };
  return writeRecord(dependencies, 'agents', key, content);
}

export async function seedAgents(context: SeedContext): Promise<void> {
  const { db, getNowMs } = context;
  const createdAt = getNowMs() - 400 * DAY_MS;
  const invitation: Invitation = { storeId: DEMO_STORE.storeId, expiresAt: getNowMs() + 7 * DAY_MS };
  await db.doc(`stores/${DEMO_STORE.storeId}`).set({ name: DEMO_STORE.storeName, city: SHANGHAI, createdAt });
  await db.doc(`invitations/${DEMO_INVITATION_CODE}`).set(invitation);

  for (const [index, agent] of Object.values(DEMO_AGENTS).entries()) {
    await writeAgent(context, {
      ...agent,
      ...DEMO_STORE,
      createdAt: createdAt + index * 30 * DAY_MS,
      licenseNumber: `沪房经2021${3100 + index * 217}`,
      introduction: `从业${9 - index * 2}年，熟悉周边每个小区的户型和成交价，全程陪同看房、贷款和过户。`,
    });
  }
}
