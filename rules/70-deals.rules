    match /deals/{dealId} {
      // These stay editable on a closed deal: the commission can arrive late, and a lease can be extended.
      function getBookkeepingFields() {
        return ['isCommissionReceived', 'notes', 'checklist', 'dates'];
      }

      function getEditableFields() {
        return getBookkeepingFields()
          .concat(['stage', 'price', 'deposit', 'commission', 'commissionPercent', 'hasLoan', 'cancelReason']);
      }

      function hasValidTerms(deal) {
        return deal.price != null && isOptionalInteger(deal.price, 1, 100000000000)
          && deal.commission != null && isOptionalInteger(deal.commission, 0, 1200000000000)
          && isOptionalInteger(deal.deposit, 0, 100000000000)
          && (deal.commissionPercent == null || (deal.commissionPercent >= 0 && deal.commissionPercent <= 1200))
          && (deal.hasLoan == false || (deal.hasLoan == true && deal.kind == 'sale'));
      }

      function hasValidBookkeeping(deal) {
        return deal.isCommissionReceived is bool
          && isText(deal.notes, 5000)
          && deal.checklist is list && deal.checklist.size() <= 80
          && deal.dates.keys().hasOnly(['deposit', 'contract', 'loan', 'transfer', 'handover', 'leaseStart', 'leaseEnd'])
          && deal.dates.values().join(',').matches('([0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])(,|$))*');
      }

      // Only the server writes `done`, because the listing, its promotion and the client change in the same commit.
      function hasOwnerWritableStage(deal) {
        return deal.stage in ['deposit', 'contract', 'handover', 'cancelled']
          || (deal.stage == 'loan' && deal.hasLoan)
          || (deal.stage == 'transfer' && deal.kind == 'sale');
      }

      function isValidDeal(deal) {
        return hasValidTerms(deal) && hasValidBookkeeping(deal) && hasOwnerWritableStage(deal)
          && isText(deal.cancelReason, 200)
          && (deal.stage == 'cancelled') == (deal.cancelReason != '')
          && deal.kind in ['sale', 'rent']
          && deal.createdAt is int;
      }

      allow read: if canOwnerOrManagerRead();
      allow create: if canOwnerCreate(getEditableFields().concat(['listingId', 'clientId', 'kind', 'createdAt']))
        && request.resource.data.stage == 'deposit'
        && isValidDeal(request.resource.data)
        && ownsRecord('listings', request.resource.data.listingId)
        && ownsRecord('clients', request.resource.data.clientId);
      allow update: if resource.data.stage in ['done', 'cancelled']
        ? canOwnerUpdate(getBookkeepingFields()) && hasValidBookkeeping(request.resource.data)
        : canOwnerUpdate(getEditableFields()) && isValidDeal(request.resource.data);
    }
