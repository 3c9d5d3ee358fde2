import type { Firestore } from 'firebase-admin/firestore';

import { QUERIES } from '@/domain/agents/queries';

import { hashId } from '../core/hash';
import { queryDocuments } from '../core/queries';
import { addTimestamp, readDocument } from '../core/records';
import type { PartnerClient } from '../partners/client';
import { postPushMessage } from '../partners/push';

export interface PushService {
  registerDevice(agentId: string, token: string): Promise<void>;
  unregisterDevice(agentId: string, token: string): Promise<void>;
  send(agentId: string, title: string, body: string, url: string): Promise<void>;
}

interface Device {
  agentId: string;
  token: string;
}

/** Keying by token moves a phone to the account that signed in on it last. */
function getDevicePath(token: string): string {
  return `devices/${hashId(token)}`;
}

export function createPushService(db: Firestore, push: PartnerClient): PushService {
  return {
    async registerDevice(agentId, token) {
      await db.doc(getDevicePath(token)).set(addTimestamp({ agentId, token }));
    },
    async unregisterDevice(agentId, token) {
      const device = await readDocument<Device>({ db }, getDevicePath(token));
      if (device?.agentId === agentId) await db.doc(getDevicePath(token)).delete();
    },
    async send(agentId, title, body, url) {
      const devices = await queryDocuments<Device>({ db }, QUERIES.devicesOfAgent, [agentId]);
      await postPushMessage(push, { agentId, tokens: devices.map(({ token }) => token), title, body, url });
    },
  };
}
