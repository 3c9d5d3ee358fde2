export const deals = {
  errors: {
    dealClosed: 'This deal is already done or cancelled.',
    listingHasDoneDeal: 'Another deal on this listing is already done.',
    checklistFull: 'The checklist is full. Remove an item that you added.',
    duplicateChecklistItem: 'This item is already on the checklist.',
    leaseEndBeforeStart: 'The lease needs to end after it starts.',
  },
};
