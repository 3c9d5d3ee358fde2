    match /promotions/{promotionId} {
      allow read: if canOwnerOrManagerRead();
    }

    match /wallets/{agentId} {
      allow read: if canOwnerRead();
    }

    match /topUps/{topUpId} {
      allow read: if canOwnerRead();
    }

    match /clickCharges/{chargeId} {
      allow read: if canOwnerRead();
    }
