    match /vrTours/{tourId} {
      allow read: if canOwnerOrManagerRead();
    }

    match /liveSessions/{sessionId} {
      allow read: if canOwnerOrManagerRead();
    }
