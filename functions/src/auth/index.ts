import { createAgentContract } from '@/domain/agents/contracts';
import { requestCodeContract, verifyCodeContract } from '@/domain/auth/contracts';

import type { CloudFunctions, FunctionBuilders } from '../core/builders';
import { createAgent } from './createAgent';
import { requestCode, verifyCode } from './signIn';

export function createAuthFunctions({ buildPublicCallable }: FunctionBuilders): CloudFunctions {
  return {
    requestCode: buildPublicCallable(requestCodeContract, requestCode),
    verifyCode: buildPublicCallable(verifyCodeContract, verifyCode),
    createAgent: buildPublicCallable(createAgentContract, createAgent),
  };
}
