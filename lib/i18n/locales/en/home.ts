export const home = {
  greetings: {
    morning: 'Good morning, {{name}}',
    afternoon: 'Good afternoon, {{name}}',
    evening: 'Good evening, {{name}}',
  },
  newLeads: 'New leads today',
  unreadChats: 'Unread chats',
  spentToday: 'Spent today',
  balance: 'Balance',
  topUp: 'Top up',
  shortcuts: {
    publish: 'Publish',
    promotions: 'Promotions',
    studio: 'Studio',
    deals: 'Deals',
    statistics: 'Statistics',
    agenda: 'Agenda',
    calculator: 'Calculator',
    card: 'My card',
  },
  firstSteps: {
    title: 'First steps',
    progress: '{{doneCount}} of {{stepCount}}',
    listing: {
      title: 'Put a home on the portal',
      message: 'Three photos and a price bring matching buyers',
    },
    clients: {
      title: 'Bring in your clients',
      message: 'Import them from Excel or WPS',
    },
    card: {
      title: 'Complete your card',
      message: 'Add a photo and an introduction',
    },
  },
  search: {
    title: 'Search listings and clients',
    placeholder: 'Community, name or phone',
    promptTitle: 'Find a listing or a client',
    promptMessage: 'Search addresses, titles and client notes too. It works offline.',
    listing: 'Listing',
    client: 'Client',
  },
};
