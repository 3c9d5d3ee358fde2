    match /leads/{leadId} {
      allow read: if canOwnerOrManagerRead();
      // The owner dismisses a lead, or undoes that. Only the server claims and expires.
      allow update: if canOwnerUpdate(['status'])
        && resource.data.status in ['new', 'dismissed']
        && request.resource.data.status in ['new', 'dismissed'];
    }

    // Epoch milliseconds up to the year 2200, so that every stored time can be formatted.
    function isAgendaTime(value) {
      return value is int && value >= 0 && value <= 7258118400000;
    }

    match /clients/{clientId} {
      function getClientFields() {
        return [
          'name', 'stage', 'lostReason', 'kind', 'districts', 'budgetMin', 'budgetMax', 'rooms', 'areaMinM2',
          'areaMaxM2', 'notes', 'nextFollowUpAt'
        ];
      }

      function isValidClient(client) {
        return isText(client.name, 40) && client.name.size() > 0
          && client.stage in ['new', 'contacted', 'viewing', 'negotiating', 'closed', 'lost']
          && isText(client.lostReason, 200)
          && client.kind in ['sale', 'rent']
          && isRegionCodeList(client.districts)
          && isOptionalInteger(client.budgetMin, 0, 100000000000)
          && isOptionalInteger(client.budgetMax, 0, 100000000000)
          && isOptionalInteger(client.rooms, 0, 99)
          && isOptionalInteger(client.areaMinM2, 0, 1000000)
          && isOptionalInteger(client.areaMaxM2, 0, 1000000)
          && isText(client.notes, 5000)
          && (client.nextFollowUpAt == null || isAgendaTime(client.nextFollowUpAt))
          && isAgendaTime(client.createdAt);
      }

      allow read: if canOwnerOrManagerRead();
      allow create: if canOwnerCreate(getClientFields().concat(['source', 'createdAt']))
        && request.resource.data.source == 'manual'
        && isValidClient(request.resource.data);
      // Only the server deletes a client, because the phone number and the related records go with it.
      allow update: if canOwnerUpdate(getClientFields()) && isValidClient(request.resource.data);
    }

    match /clients/{clientId}/followUps/{followUpId} {
      // A duration comes only from the call relay, so the owner neither creates nor deletes an entry that has one.
      allow create: if canOwnerCreate(['clientId', 'type', 'at', 'text', 'durationSec'])
        && request.resource.data.clientId == clientId
        && request.resource.data.type in ['call', 'chat', 'visit', 'note']
        && request.resource.data.durationSec == null
        && isAgendaTime(request.resource.data.at)
        && isText(request.resource.data.text, 2000)
        && ownsRecord('clients', clientId);
      allow update: if canOwnerUpdate(['text']) && isText(request.resource.data.text, 2000);
      allow update: if canOwnerWriteTombstone() && resource.data.durationSec == null;
    }

    match /{clientPath=**}/followUps/{followUpId} {
      allow read: if canOwnerOrManagerRead();
    }

    match /viewings/{viewingId} {
      function isValidViewing(viewing) {
        return isTextList(viewing.listingIds, 10, 1280) && viewing.listingIds.size() > 0
          && isAgendaTime(viewing.startAt)
          && viewing.status in ['scheduled', 'done', 'cancelled']
          && isText(viewing.feedback, 2000);
      }

      allow read: if canOwnerOrManagerRead();
      allow create: if canOwnerCreate(['clientId', 'listingIds', 'startAt', 'status', 'feedback'])
        && isValidViewing(request.resource.data)
        && ownsRecord('clients', request.resource.data.clientId);
      allow update: if canOwnerUpdate(['listingIds', 'startAt', 'status', 'feedback'])
        && isValidViewing(request.resource.data);
    }
