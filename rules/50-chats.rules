    match /chats/{chatId} {
      allow read: if canOwnerRead();
      allow update: if canOwnerUpdate(['readCount'])
        && request.resource.data.readCount is int
        && isOptionalInteger(request.resource.data.readCount, 0, resource.data.inboundCount);

      match /messages/{messageId} {
        function isTextContent(content) {
          return content.type == 'text' && content.size() == 2 && isText(content.text, 2000) && content.text != '';
        }

        function isImageEdge(value) {
          return value is int && value >= 1 && value <= 20000;
        }

        function isImageContent(content) {
          return content.type == 'image' && content.size() == 4
            && isText(content.url, 1000) && isImageEdge(content.width) && isImageEdge(content.height);
        }

        function isListingContent(content) {
          return content.type == 'listing' && content.size() == 2 && ownsRecord('listings', content.listingId);
        }

        function isValidMessage(message) {
          return message.chatId == chatId
            && message.direction == 'outbound'
            && (isTextContent(message.content) || isImageContent(message.content) || isListingContent(message.content));
        }

        allow read: if canOwnerRead();
        allow create: if canOwnerCreate(['chatId', 'direction', 'content'])
          && ownsRecord('chats', chatId)
          && isValidMessage(request.resource.data);
      }
    }

    match /calls/{callId} {
      allow read: if canOwnerRead();
    }
