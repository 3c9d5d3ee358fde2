import { readdirSync } from 'node:fs';

/** Loads the file named `fileName` of every directory in domain/. */
export function loadDomainModules(fileName: string) {
  return readdirSync('domain', { recursive: true })
    .filter((path) => path.endsWith(`/${fileName}`))
    .map((path) => jest.requireActual(`@/domain/${path}`));
}
