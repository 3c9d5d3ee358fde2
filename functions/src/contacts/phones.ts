import type { Firestore } from 'firebase-admin/firestore';
import { isValidPhoneNumber } from 'libphonenumber-js/max';

import type { Client } from '@/domain/clients/client';
import { QUERIES } from '@/domain/contacts/queries';
import { AppError } from '@/domain/errors';
import { maskPhone } from '@/domain/phone';

import { queryDocuments } from '../core/queries';
import { readDocument, readRecord, type ReadContext, type Writer } from '../core/records';

/** A raw number, in the server-only `phones` collection. `collection` and `recordId` name whose number it is. */
export interface PhoneDocument {
  agentId: string;
  collection: 'agents' | 'clients' | 'listings' | 'chats';
  recordId: string;
  phone: string;
}

export function getPhonePath(collection: PhoneDocument['collection'], recordId: string): string {
  return `phones/${collection}_${recordId}`;
}

export async function readPhone(
  context: ReadContext,
  collection: PhoneDocument['collection'],
  recordId: string,
): Promise<string | undefined> {
  return (await readDocument<PhoneDocument>(context, getPhonePath(collection, recordId)))?.phone;
}

export function writePhone(db: Firestore, writer: Writer, document: PhoneDocument): void {
  writer.set(db.doc(getPhonePath(document.collection, document.recordId)), document, { merge: false });
}

export async function findClientByPhone(
  context: ReadContext,
  agentId: string,
  normalizedPhone: string,
): Promise<Client | undefined> {
  const values = [agentId, 'clients', normalizedPhone];
  const [contact] = await queryDocuments<PhoneDocument>(context, QUERIES.contactsByPhone, values, 1);
  return contact && readRecord(context, 'clients', contact.recordId);
}

export function isAssignedPhone(normalizedPhone: string): boolean {
  return isValidPhoneNumber(normalizedPhone, 'CN');
}

export function assertAssignedPhone(normalizedPhone: string): void {
  if (!isAssignedPhone(normalizedPhone)) {
    throw new AppError('invalidPhone', `phone (${maskPhone(normalizedPhone)}) is in no numbering plan`);
  }
}
