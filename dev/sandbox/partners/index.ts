import type { Sandbox } from '../context';
import { registerAgentCards } from './agentCards';
import { registerCalls } from './calls';
import { registerChats } from './chats';
import { registerLeads } from './leads';
import { registerListings } from './listings';
import { registerMarket } from './market';
import { registerMessages } from './messages';
import { registerPayments } from './payments';
import { registerPromotions } from './promotions';
import { registerResults } from './results';
import { registerStudio } from './studio';

/** The order here is the order of the page's tabs. */
export function registerPartners(sandbox: Sandbox): void {
  registerMessages(sandbox);
  registerListings(sandbox);
  registerResults(sandbox);
  registerPromotions(sandbox);
  registerAgentCards(sandbox);
  registerLeads(sandbox);
  registerChats(sandbox);
  registerCalls(sandbox);
  registerPayments(sandbox);
  registerStudio(sandbox);
  registerMarket(sandbox);
}
