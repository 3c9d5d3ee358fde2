import {
  openChatContract,
  portalMessageSchema,
  retryMessageContract,
  saveChatAsClientContract,
  saveChatPhoneContract,
} from '@/domain/chats/contracts';

import type { CloudFunctions, FunctionBuilders } from '../core/builders';
import { PORTAL_RETRY_SCHEDULE, retryFailedSyncs } from '../portal/portalSync';
import { openChat, saveChatAsClient, saveChatPhone } from './chatClients';
import { messagePortalTarget, processMessage, retryMessage } from './deliverMessage';
import { receiveMessage } from './receiveMessage';

export function createChatFunctions({
  buildCallable,
  buildJob,
  buildTrigger,
  buildWebhook,
}: FunctionBuilders): CloudFunctions {
  return {
    portalMessageWebhook: buildWebhook('portal', portalMessageSchema, receiveMessage),
    processMessage: buildTrigger('messages', processMessage),
    retryMessage: buildCallable(retryMessageContract, retryMessage),
    retryFailedMessages: buildJob(PORTAL_RETRY_SCHEDULE, (dependencies) =>
      retryFailedSyncs(dependencies, messagePortalTarget),
    ),
    openChat: buildCallable(openChatContract, openChat),
    saveChatAsClient: buildCallable(saveChatAsClientContract, saveChatAsClient),
    saveChatPhone: buildCallable(saveChatPhoneContract, saveChatPhone),
  };
}
