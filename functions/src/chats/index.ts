import {
  openChatContract,
  portalMessageSchema,
  retryMessageContract,
  saveChatAsClientContract,
  saveChatPhoneContract,
} from '@/domain/chats/contracts';

import type { CloudFunctions, FunctionBuilders } from '../core/builders';
import { openChat, saveChatAsClient, saveChatPhone } from './chatClients';
import { processMessage, retryMessage } from './deliverMessage';
import { receiveMessage } from './receiveMessage';

export function createChatFunctions({ buildCallable, buildTrigger, buildWebhook }: FunctionBuilders): CloudFunctions {
  return {
    portalMessageWebhook: buildWebhook('portal', portalMessageSchema, receiveMessage),
    processMessage: buildTrigger('messages', processMessage),
    retryMessage: buildCallable(retryMessageContract, retryMessage),
    openChat: buildCallable(openChatContract, openChat),
    saveChatAsClient: buildCallable(saveChatAsClientContract, saveChatAsClient),
    saveChatPhone: buildCallable(saveChatPhoneContract, saveChatPhone),
  };
}
