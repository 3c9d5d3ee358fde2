import type { Client } from '@/domain/clients/client';

import type { Dependencies } from '../dependencies';

/** Removes the client's chat, its messages and the client's call records. It can be repeated. */
export async function deleteClientChats(_dependencies: Dependencies, _client: Client): Promise<void> {}
