export const store = {
  title: 'My store',
  manager: 'Manager',
  memberCount_one: '{{count}} member',
  memberCount_other: '{{count}} members',
  memberActions: 'Actions for {{name}}',
  sortBy: 'Sort by',
  defaultSort: 'By commission',
  totalsScope: {
    manager: 'Whole store',
    agent: 'My totals',
  },
  totals: {
    listings: 'New listings',
    clients: 'New clients',
    leads: 'Lead offers',
    unansweredLeads: 'Unanswered',
    viewings: 'Viewings',
    deals: 'Deals',
    commission: 'Commission',
  },
  leadOffersNote: 'A lead offered to several members counts once for each of them.',
  totalsNote:
    'Unanswered offers are still waiting, or expired unclaimed. Viewings, deals and commission count once they are done.',
  managerAccess:
    'Your manager can view your listings, leads, clients, promotions, deals and statistics, but can’t change them. Your chats and wallet stay private.',
  links: {
    results: 'View results',
    listings: 'View listings',
    leads: 'View leads',
    clients: 'View clients',
    promotions: 'View promotions',
    deals: 'View deals',
  },
  entry: {
    title: 'You work on your own',
    message: 'Join your colleagues’ store or create one. Your listings and clients stay yours, even if you leave.',
    submit: {
      join: 'Join store',
      create: 'Create store',
    },
  },
  invitation: {
    action: 'Invite an agent',
    validUntil: 'Anyone with this code can join until {{expiry}}',
    message:
      'Join {{storeName}} on Menpai: open Me, then My store, and enter the code {{code}}. It is valid until {{expiry}}.',
    replace: 'Get a new code',
    replaceHint: 'This code stops working at once.',
  },
  remove: {
    action: 'Remove from store',
    title: 'Remove {{name}}?',
    message:
      'They keep their listings, clients and deals, and you can no longer see them. The invitation code changes too.',
    confirm: 'Remove',
    done: '{{name}} was removed',
  },
  transfer: {
    action: 'Make manager',
    title: 'Make {{name}} the manager?',
    message:
      'You become an ordinary member and can no longer see other agents’ records. Only the new manager can undo this.',
    confirm: 'Hand over',
    done: '{{name}} is now the manager',
  },
  leave: {
    action: 'Leave store',
    title: 'Leave {{name}}?',
    message:
      'You keep all your records, and the manager can no longer see them. You need an invitation code to come back.',
    confirm: 'Leave',
    done: 'You left {{name}}',
  },
  close: {
    action: 'Close store',
    title: 'Close {{name}}?',
    message: 'The store and its invitation code are deleted. You keep all your records.',
    confirm: 'Close for good',
    done: '{{name}} was closed',
  },
  errors: {
    alreadyInStore: 'You’re already in a store. Leave it first.',
    managerOnly: 'Only the store’s manager can do this.',
    notStoreMember: 'This agent is no longer in your store.',
    storeNeedsManager: 'Make another member the manager before you leave.',
  },
};
