import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils';

import type { Client } from '../clients/client';
import { maskPhonesInText } from '../phonesInText';
import type { PortalSync } from '../portal/portalSync';
import type { OwnedRecord, RecordContent } from '../record';

export const MAX_MESSAGE_LENGTH = 2000;
const MAX_PREVIEW_LENGTH = 80;
const MAX_DISPLAY_NAME_LENGTH = 20;

/** One conversation between an agent and a portal user. A client with the same `portalUserRef` is its client. */
export interface Chat extends OwnedRecord {
  portalUserRef: string;
  /** The portal user's own name. The app shows the client's name when there is a client. */
  displayName: string;
  /** The last number that the portal user wrote or called from. The raw one is in `phones`. */
  phoneMasked: string | null;
  lastMessage: MessagePreview | null;
  inboundCount: number;
  /** The `inboundCount` that the agent has seen. A count, unlike a time, does not depend on the phone's clock. */
  readCount: number;
}

export type MessageContent =
  | { type: 'text'; text: string }
  | { type: 'image'; url: string; width: number; height: number }
  | { type: 'listing'; listingId: string };

export interface Message extends OwnedRecord {
  chatId: string;
  direction: 'inbound' | 'outbound';
  content: MessageContent;
  /** Orders the thread. The server adds it, with `portalUserRef`, so that the phone's clock has no effect. */
  sentAt?: number;
  portalUserRef?: string;
  portalSync?: PortalSync;
}

export interface MessagePreview {
  messageId: string;
  type: MessageContent['type'];
  /** Empty for an image and for a listing. */
  text: string;
  sentAt: number;
  hasFailed: boolean;
}

/** The phone and the server derive the same id, so both can start a chat without creating two. */
export function getChatId(agentId: string, portalUserRef: string): string {
  return bytesToHex(sha256(utf8ToBytes(`${agentId}/${portalUserRef}`))).slice(0, 40);
}

/** Cuts between code points, so that no emoji is split. */
export function truncateText(text: string, maxLength: number): string {
  const characters = [...text];
  return characters.length > maxLength ? `${characters.slice(0, maxLength - 1).join('')}…` : text;
}

export function buildNewChat(portalUserRef: string, displayName: string): RecordContent<Chat> {
  return {
    portalUserRef,
    // Portal users often take their number as their name.
    displayName: truncateText(maskPhonesInText(displayName).text, MAX_DISPLAY_NAME_LENGTH),
    phoneMasked: null,
    lastMessage: null,
    inboundCount: 0,
    readCount: 0,
  };
}

export function countUnreadMessages({ inboundCount, readCount }: Chat): number {
  return Math.max(0, inboundCount - readCount);
}

/** Until the server adds `sentAt`, `updatedAt` is still the server time of the creation. */
export function getMessageTime({ sentAt, updatedAt }: Message): number {
  return sentAt ?? updatedAt;
}

export function buildPreview(message: Message): MessagePreview {
  const { id: messageId, content, portalSync } = message;
  const text = content.type === 'text' ? truncateText(content.text.replace(/\s+/g, ' '), MAX_PREVIEW_LENGTH) : '';
  return {
    messageId,
    type: content.type,
    text,
    sentAt: getMessageTime(message),
    hasFailed: portalSync?.status === 'failed',
  };
}

/** Messages are processed in any order, so `preview` replaces the chat's only when it is not older. */
export function getLatestPreview({ lastMessage }: Chat, preview: MessagePreview): MessagePreview {
  return lastMessage && lastMessage.sentAt > preview.sentAt ? lastMessage : preview;
}

/** True when the buyer gave the chat's number in `message`, and the client has another number or none. */
export function hasUnsavedPhone({ direction, content }: Message, { phoneMasked }: Chat, client: Client): boolean {
  if (direction !== 'inbound' || content.type !== 'text' || !phoneMasked) return false;
  return phoneMasked !== client.phoneMasked && content.text.includes(phoneMasked);
}
