    match /chats/{chatId} {
      allow read: if canOwnerRead();
    }

    match /calls/{callId} {
      allow read: if canOwnerRead();
    }
