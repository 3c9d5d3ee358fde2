    match /deals/{dealId} {
      allow read: if canOwnerOrManagerRead();
    }
