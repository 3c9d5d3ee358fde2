    match /leads/{leadId} {
      allow read: if canOwnerOrManagerRead();
    }

    match /clients/{clientId} {
      allow read: if canOwnerOrManagerRead();
    }

    match /{clientPath=**}/followUps/{followUpId} {
      allow read: if canOwnerOrManagerRead();
    }

    match /viewings/{viewingId} {
      allow read: if canOwnerOrManagerRead();
    }
