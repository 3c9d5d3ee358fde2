    match /listingStats/{listingId} {
      allow read: if canOwnerOrManagerRead();
    }

    match /dailyStats/{statsId} {
      allow read: if canOwnerOrManagerRead();
    }

    match /alerts/{alertId} {
      allow read: if canOwnerRead();
    }
