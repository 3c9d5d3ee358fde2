import { registerDeviceContract, unregisterDeviceContract } from '@/domain/agents/contracts';

import type { CloudFunctions, FunctionBuilders } from '../core/builders';

export function createPushFunctions({ buildCallable }: FunctionBuilders): CloudFunctions {
  return {
    registerDevice: buildCallable(registerDeviceContract, ({ pushService }, { token }, agent) =>
      pushService.registerDevice(agent.id, token),
    ),
    unregisterDevice: buildCallable(unregisterDeviceContract, ({ pushService }, { token }, agent) =>
      pushService.unregisterDevice(agent.id, token),
    ),
  };
}
