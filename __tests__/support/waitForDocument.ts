import { backend } from './backend';
import { waitUntil } from './waitUntil';

/** Waits until the stored document satisfies `predicate`, and returns it. */
export function waitForDocument(path, predicate) {
  return waitUntil(async () => {
    const document = await backend.readDocument(path);
    return predicate(document) && document;
  });
}
