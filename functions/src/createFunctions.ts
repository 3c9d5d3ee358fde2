import type { GlobalOptions } from 'firebase-functions/v2/options';

import { createAccountFunctions } from './account';
import { createAuthFunctions } from './auth';
import { createCallFunctions } from './calls';
import { createChatFunctions } from './chats';
import { createClientFunctions } from './clients';
import { createContactFunctions } from './contacts';
import { createBuilders, type CloudFunctions } from './core/builders';
import { createDealFunctions } from './deals';
import { createDependencies, type Dependencies, type Environment } from './dependencies';
import { createLeadFunctions } from './leads';
import { createListingFunctions } from './listings';
import { createMediaFunctions } from './media';
import { createPortalFunctions } from './portal';
import { createPromotionFunctions } from './promotions';
import { createPushFunctions } from './push';
import { createSpreadsheetFunctions } from './spreadsheets';
import { createStatisticsFunctions } from './statistics';
import { createStoreFunctions } from './stores';
import { createStudioFunctions } from './studio';
import { createWalletFunctions } from './wallet';

/** Builds every Cloud Function. `createEnvironment` runs on the first request, because secrets have no value before. */
export function createFunctions(
  createEnvironment: () => Environment,
  secrets: GlobalOptions['secrets'] = [],
): CloudFunctions {
  let dependencies: Dependencies | undefined;
  const builders = createBuilders(() => (dependencies ??= createDependencies(createEnvironment())), secrets);
  return {
    ...createAccountFunctions(builders),
    ...createAuthFunctions(builders),
    ...createCallFunctions(builders),
    ...createChatFunctions(builders),
    ...createClientFunctions(builders),
    ...createContactFunctions(builders),
    ...createDealFunctions(builders),
    ...createLeadFunctions(builders),
    ...createListingFunctions(builders),
    ...createMediaFunctions(builders),
    ...createPortalFunctions(builders),
    ...createPromotionFunctions(builders),
    ...createPushFunctions(builders),
    ...createSpreadsheetFunctions(builders),
    ...createStatisticsFunctions(builders),
    ...createStoreFunctions(builders),
    ...createStudioFunctions(builders),
    ...createWalletFunctions(builders),
  };
}
