import type { AppError } from '@/domain/errors';
import type { QueryDefinition } from '@/domain/query';
import { decodeRecord } from '@/domain/record';
import {
  collection,
  collectionGroup,
  disableNetwork,
  documentId,
  enableNetwork,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  where,
  type Query,
  type QueryConstraint,
} from '@/vendor/firestore';

import { throwAppError, toAppError } from './errors';
import type { Firebase } from './firebase';

interface QueryRequest {
  definition: QueryDefinition;
  /** One value per filter. Pass a Date for a field that is stored as a timestamp. */
  values: unknown[];
  /** The document that holds the subcollection. */
  parentPath?: string;
  limit?: number;
  /** The last row of the previous page: its `orderBy` values, then its id. */
  startAfter?: unknown[];
}

export interface QueryUpdate<Item> {
  /** Documents that entered the result or changed since the previous update. */
  changedItems: Item[];
  removedIds: string[];
  /** False while the result may be incomplete because the server has not answered. */
  isFromServer: boolean;
}

function buildQuery({ db }: Firebase, request: QueryRequest): Query {
  const { collection: name, isGroup, filters, orderBy: sortFields = [] } = request.definition;
  const constraints: QueryConstraint[] = [
    ...filters.map(([field, operator], index) => where(field, operator, request.values[index])),
    ...sortFields.map(([field, direction]) => orderBy(field, direction)),
  ];
  if (request.startAfter) {
    constraints.push(orderBy(documentId(), sortFields.at(-1)?.[1]), startAfter(...request.startAfter));
  }
  if (request.limit) constraints.push(limit(request.limit));
  const path = request.parentPath ? `${request.parentPath}/${name}` : name;
  return query(isGroup ? collectionGroup(db, name) : collection(db, path), ...constraints);
}

/** Reads from the server. Offline it throws `unreachable`, where a plain read would return an empty result. */
export async function fetchDocuments<Item>(firebase: Firebase, request: QueryRequest): Promise<Item[]> {
  const snapshot = await getDocsFromServer(buildQuery(firebase, request)).catch(throwAppError);
  return snapshot.docs.map((document) => decodeRecord<Item>(document.id, document.data()));
}

/** Returns the function that stops listening. After `onError` the listener is closed. */
export function watchDocuments<Item>(
  firebase: Firebase,
  request: QueryRequest,
  onUpdate: (update: QueryUpdate<Item>) => void,
  onError: (error: AppError) => void,
): () => void {
  return onSnapshot(
    buildQuery(firebase, request),
    { includeMetadataChanges: true },
    (snapshot) => {
      const changes = snapshot.docChanges();
      onUpdate({
        changedItems: changes
          .filter(({ type }) => type !== 'removed')
          .map(({ doc }) => decodeRecord<Item>(doc.id, doc.data())),
        removedIds: changes.filter(({ type }) => type === 'removed').map(({ doc }) => doc.id),
        isFromServer: !snapshot.metadata.fromCache,
      });
    },
    (error) => onError(toAppError(error)),
  );
}

/** Following the phone's connectivity makes listeners reconnect at once, instead of after Firestore's backoff. */
export function setNetworkEnabled({ db }: Firebase, isEnabled: boolean): Promise<void> {
  return isEnabled ? enableNetwork(db) : disableNetwork(db);
}
