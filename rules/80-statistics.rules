    match /listingStats/{listingId} {
      allow read: if canOwnerOrManagerRead();
    }

    match /dailyStats/{statsId} {
      allow read: if canOwnerOrManagerRead();
    }

    match /marketStats/{seriesId} {
      allow read: if isActiveAgent();
    }

    match /alerts/{alertId} {
      allow read: if canOwnerRead();
      allow update: if canOwnerUpdate(['isDismissed']) && request.resource.data.isDismissed is bool;
    }
