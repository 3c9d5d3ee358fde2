export const legal = {
  effectiveDate: 'In effect since 9 January 2027',
  terms: {
    title: 'Terms of service',
    sections: {
      service: {
        title: 'The service',
        body: 'Menpai is a workspace for housing agents. It publishes your listings and your card on the partner portal, passes you leads, and keeps your clients and deals. It is not a party to any sale or lease.',
      },
      account: {
        title: 'Your account',
        body: 'An account belongs to one person and one mobile number. Keep your sign-in codes to yourself. If you join a store, its manager can view your work records, but not your wallet or chats, until you leave.',
      },
      content: {
        title: 'What you publish',
        body: 'Publish only real properties that you are instructed to market, with true prices and your own pictures. You are responsible for following advertising and brokerage law. The portal may refuse or withdraw content.',
      },
      payment: {
        title: 'Promotion and payment',
        body: 'A promotion is charged per click from your balance, and never above its daily budget. Rank is an estimate, not a promise. When you delete your account, we record a refund request for the remaining balance.',
      },
      estimates: {
        title: 'Estimates',
        body: 'Market figures, taxes and loan payments are estimates. Check them with the tax office or the bank before a client relies on them.',
      },
    },
  },
  privacy: {
    title: 'Privacy policy',
    sections: {
      collected: {
        title: 'What we collect',
        body: 'Your mobile number, to sign you in. Your name, city, districts and card, to show you on the portal and match leads. The listings, clients, chats, call durations, deals and payments that you create. Your network address, to limit sign-in attempts.',
      },
      permissions: {
        title: 'Phone permissions',
        body: 'We ask for the camera, microphone, photos, location and notifications only when you first use a feature that needs them. You can refuse and keep using the rest. Location tags are removed from photos before upload.',
      },
      shared: {
        title: 'Who receives it',
        body: 'The portal receives your card, your published listings and your messages to buyers. SMS, call, push and payment providers receive only what their task needs. Unit numbers, owners and private notes never reach the portal. Records are stored on Google Firebase in Hong Kong.',
      },
      contacts: {
        title: 'Clients’ and owners’ numbers',
        body: 'Get a person’s consent before you save their details. Saved numbers are always shown masked, and calls go through a relay.',
      },
      rights: {
        title: 'Your rights',
        body: 'You can correct your profile at any time, get a copy of your records under Me › Import and export, and delete your account under Me › Settings. After deletion only an anonymous record of payments remains.',
      },
    },
  },
};
