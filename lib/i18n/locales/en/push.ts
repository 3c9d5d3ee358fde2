export const push = {
  title: 'Be the first to answer',
  reasons: {
    leads: {
      title: 'New leads',
      message: 'The first agent to claim a lead gets it.',
    },
    chats: {
      title: 'Messages and calls',
      message: 'Reply while the buyer is still looking.',
    },
    wallet: {
      title: 'Low balance',
      message: 'Know at once when your promotions pause.',
    },
  },
  allow: 'Turn on notifications',
  notNow: 'Not now',
};
