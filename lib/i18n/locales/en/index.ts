import type { ErrorCode } from '@/domain/errors';

import { account } from './account';
import { agenda } from './agenda';
import { auth } from './auth';
import { calculator } from './calculator';
import { calls } from './calls';
import { chats } from './chats';
import { clients } from './clients';
import { common } from './common';
import { deals } from './deals';
import { home } from './home';
import { leads } from './leads';
import { legal } from './legal';
import { listingEditor } from './listingEditor';
import { listings } from './listings';
import { live } from './live';
import { poster } from './poster';
import { promotions } from './promotions';
import { property } from './property';
import { push } from './push';
import { spreadsheets } from './spreadsheets';
import { statistics } from './statistics';
import { store } from './store';
import { studio } from './studio';
import { sync } from './sync';
import { wallet } from './wallet';

const errors: Record<ErrorCode, string> = {
  ...auth.errors,
  ...calls.errors,
  ...chats.errors,
  ...clients.errors,
  ...common.errors,
  ...deals.errors,
  ...leads.errors,
  ...listingEditor.errors,
  ...listings.errors,
  ...promotions.errors,
  ...spreadsheets.errors,
  ...store.errors,
  ...studio.errors,
  ...wallet.errors,
};

export const en = {
  errors,
  account,
  agenda,
  auth,
  calculator,
  calls,
  chats,
  clients,
  common,
  deals,
  home,
  leads,
  legal,
  listingEditor,
  listings,
  live,
  poster,
  promotions,
  property,
  push,
  spreadsheets,
  statistics,
  store,
  studio,
  sync,
  wallet,
};
