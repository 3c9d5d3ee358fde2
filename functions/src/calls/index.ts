import { callStatusSchema, endCallContract, incomingCallSchema, relayCallContract } from '@/domain/calls/contracts';

import type { CloudFunctions, FunctionBuilders } from '../core/builders';
import { applyCallEvent, closeStaleCalls } from './callEvents';
import { receiveCall } from './receiveCall';
import { endCall, relayCall } from './relayCall';

export function createCallFunctions({ buildCallable, buildJob, buildWebhook }: FunctionBuilders): CloudFunctions {
  return {
    relayCall: buildCallable(relayCallContract, relayCall),
    endCall: buildCallable(endCallContract, endCall),
    callStatusWebhook: buildWebhook('calls', callStatusSchema, applyCallEvent),
    callIncomingWebhook: buildWebhook('calls', incomingCallSchema, receiveCall),
    closeStaleCalls: buildJob('*/10 * * * *', closeStaleCalls),
  };
}
