    match /vrTours/{tourId} {
      allow read: if canOwnerOrManagerRead();
      // The owner writes the content through saveTour, which validates every room and hotspot.
      allow update: if canOwnerWriteTombstone();
    }

    match /liveSessions/{sessionId} {
      function getEditableFields() {
        return ['title', 'listingIds', 'shownListingId', 'scheduledAt'];
      }

      function isValidSession(session) {
        return session.title.matches('(?s).{1,60}')
          && isTextList(session.listingIds, 10, 1280)
          && session.listingIds.join(',').matches('[A-Za-z0-9][A-Za-z0-9_-]*(,[A-Za-z0-9][A-Za-z0-9_-]*)*')
          && session.shownListingId in session.listingIds
          && ownsRecord('listings', session.shownListingId)
          && isOptionalInteger(session.scheduledAt, 0, 4102444800000);
      }

      allow read: if canOwnerOrManagerRead();
      allow create: if canOwnerCreate(getEditableFields().concat(['status', 'channel', 'peakViewers']))
        && request.resource.data.status == 'scheduled'
        && request.resource.data.channel == ''
        && request.resource.data.peakViewers == 0
        && isValidSession(request.resource.data);
      allow update: if resource.data.status in ['scheduled', 'live']
        && canOwnerUpdate(resource.data.status == 'live' ? ['shownListingId'] : getEditableFields())
        && isValidSession(request.resource.data);
    }
