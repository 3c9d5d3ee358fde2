rules_version = '2';

// Whatever no rule allows is denied, which covers every server-only collection.
service cloud.firestore {
  match /databases/{database}/documents {
    // Access

    function getAgentPath(agentId) {
      return /databases/$(database)/documents/agents/$(agentId);
    }

    function getAgent(agentId) {
      return get(getAgentPath(agentId)).data;
    }

    // A deleted user's token stays valid for up to an hour, so a token alone grants nothing.
    function isActiveAgent() {
      return request.auth != null && !('isDeleted' in getAgent(request.auth.uid));
    }

    function isManagerOfStore(storeId) {
      let caller = getAgent(request.auth.uid);
      return caller.role == 'manager' && storeId != null && caller.storeId == storeId;
    }

    // An agent may read a missing document, because a create inside a transaction reads it first.
    function canOwnerRead() {
      return isActiveAgent() && (resource == null || resource.data.agentId == request.auth.uid);
    }

    function canOwnerOrManagerRead() {
      return canOwnerRead() || (isActiveAgent() && isManagerOfStore(getAgent(resource.data.agentId).storeId));
    }

    function ownsRecord(collection, recordId) {
      let record = get(/databases/$(database)/documents/$(collection)/$(recordId)).data;
      return record.agentId == request.auth.uid && !('isDeleted' in record);
    }

    // Writes

    function isOwnerWrite() {
      let data = request.resource.data;
      return isActiveAgent()
        && data.agentId == request.auth.uid
        && data.updatedAt == request.time
        && isTextList(data.get('mutationIds', []), 20, 800);
    }

    function canOwnerCreate(fields) {
      return isOwnerWrite()
        && request.resource.id.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}')
        && request.resource.data.keys().hasOnly(fields.concat(['agentId', 'updatedAt', 'mutationIds']));
    }

    function canOwnerUpdate(fields) {
      return isOwnerWrite()
        && resource.data.agentId == request.auth.uid
        && !('isDeleted' in resource.data)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields.concat(['updatedAt', 'mutationIds']));
    }

    function canOwnerWriteTombstone() {
      return request.resource.data.get('isDeleted', false) == true
        && request.resource.data.keys().hasOnly(['agentId', 'updatedAt', 'isDeleted'])
        && resource.data.agentId == request.auth.uid
        && isOwnerWrite();
    }

    // Values

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isOptionalUrl(value) {
      return value == null || (value is string && value.size() <= 1000);
    }

    function isOptionalInteger(value, minimum, maximum) {
      return value == null || (value is int && value >= minimum && value <= maximum);
    }

    // Rules cannot iterate, so the joined length bounds the size of the items.
    function isTextList(value, maxCount, maxTotalLength) {
      return value is list && value.size() <= maxCount && value.join('').size() <= maxTotalLength;
    }

    function isRegionCode(value) {
      return value.matches('[0-9]{6}');
    }

    function isRegionCodeList(value) {
      return value is list && value.size() <= 10 && value.join(',').matches('([0-9]{6}(,[0-9]{6})*)?');
    }

    match /agents/{agentId} {
      function isValidProfile(agent) {
        return isText(agent.name, 40) && agent.name.size() > 0
          && isRegionCode(agent.city)
          && isRegionCodeList(agent.districts) && agent.districts.size() > 0
          && agent.contactVisible is bool
          && isOptionalUrl(agent.photoUrl)
          && isText(agent.introduction, 500)
          && isText(agent.licenseNumber, 40)
          && agent.language in ['zh', 'en']
          && agent.mutedNotifications.size() <= 6
          && agent.mutedNotifications.hasOnly(['leads', 'chats', 'calls', 'wallet', 'agenda', 'alerts'])
          && (agent.quickReplies == null || isTextList(agent.quickReplies, 20, 4000))
          && agent.priceAlertPercent is number && agent.priceAlertPercent > 0 && agent.priceAlertPercent <= 50;
      }

      // A user without a profile reads it too, to learn that it does not exist yet.
      allow get: if request.auth.uid == agentId;
      allow list: if resource.data.agentId == request.auth.uid;
      allow read: if isActiveAgent() && isManagerOfStore(resource.data.storeId);
      allow update: if isValidProfile(request.resource.data) && canOwnerUpdate([
        'name', 'city', 'districts', 'contactVisible', 'photoUrl', 'introduction', 'licenseNumber', 'language',
        'mutedNotifications', 'quickReplies', 'priceAlertPercent'
      ]);
    }

    match /stores/{storeId} {
      allow get: if isActiveAgent() && getAgent(request.auth.uid).storeId == storeId;
    }

    match /listings/{listingId} {
      function getEditableFields() {
        return [
          'status', 'kind', 'propertyType', 'city', 'district', 'community', 'address', 'title', 'description', 'price',
          'areaM2', 'rooms', 'halls', 'bathrooms', 'floor', 'floorBand', 'totalFloors', 'orientations', 'decoration',
          'yearBuilt', 'hasLift', 'holdingPeriod', 'isOnlyHome', 'rentalType', 'listingVerificationNumber', 'location',
          'photoUrls', 'thumbnailUrls', 'floorPlanUrl', 'videoUrl', 'videoCoverUrl', 'videoDurationSec', 'building',
          'unitNumber', 'propertyOwnerName', 'keyNotes', 'viewingHours', 'privateNotes'
        ];
      }

      // One pattern per text field checks type and length in fewer expressions than isText: a request may use 1,000.
      function hasValidText(listing) {
        return listing.community.matches('(?s).{0,60}')
          && listing.address.matches('(?s).{0,200}')
          && listing.title.matches('(?s).{0,100}')
          && listing.listingVerificationNumber.matches('(?s).{0,60}')
          && listing.building.matches('(?s).{0,30}')
          && listing.unitNumber.matches('(?s).{0,30}')
          && listing.propertyOwnerName.matches('(?s).{0,40}')
          && listing.keyNotes.matches('(?s).{0,200}')
          && listing.viewingHours.matches('(?s).{0,200}')
          && isText(listing.description, 5000)
          && isText(listing.privateNotes, 5000);
      }

      function hasValidNumbers(listing) {
        return isOptionalInteger(listing.price, 0, 100000000000)
          && (listing.areaM2 == null || (listing.areaM2 >= 0 && listing.areaM2 <= 1000000))
          && isOptionalInteger(listing.rooms, 0, 99)
          && isOptionalInteger(listing.halls, 0, 99)
          && isOptionalInteger(listing.bathrooms, 0, 99)
          && isOptionalInteger(listing.floor, -20, 300)
          && isOptionalInteger(listing.totalFloors, 0, 300)
          && isOptionalInteger(listing.yearBuilt, 1800, 2100)
          && isOptionalInteger(listing.videoDurationSec, 0, 3600)
          && listing.createdAt is int;
      }

      function hasValidChoices(listing) {
        return listing.kind.matches('sale|rent')
          && listing.propertyType.matches('apartment|villa|shop|office|plant|parking|other')
          && listing.floorBand in [null, 'bottom', 'low', 'middle', 'high', 'top']
          && listing.decoration in [null, 'bare', 'basic', 'standard', 'fine', 'luxury']
          && listing.holdingPeriod in [null, 'underTwoYears', 'twoYears', 'fiveYears']
          && listing.rentalType in [null, 'whole', 'shared']
          && listing.hasLift in [null, true, false]
          && listing.isOnlyHome in [null, true, false]
          && listing.orientations.join(',').matches('(((south|north)(east|west)?|east|west)(,|$)){0,8}');
      }

      function isValidLocation(location) {
        return location == null
          || (location.size() == 2 && math.abs(location.latitude) <= 90 && math.abs(location.longitude) <= 180);
      }

      function hasValidMedia(listing) {
        return isTextList(listing.photoUrls, 30, 30000)
          && isTextList(listing.thumbnailUrls, 30, 30000)
          && isOptionalUrl(listing.floorPlanUrl)
          && isOptionalUrl(listing.videoUrl)
          && isOptionalUrl(listing.videoCoverUrl);
      }

      function isPublishable(listing) {
        return listing.photoUrls.size() >= 3
          && listing.district != null
          && listing.areaM2 > 0
          && listing.price > 0
          && listing.floor != 0
          && (listing.floor == null || listing.totalFloors == null || listing.floor <= listing.totalFloors);
      }

      function isValidListing(listing) {
        return hasValidText(listing) && hasValidNumbers(listing) && hasValidChoices(listing) && hasValidMedia(listing)
          && isRegionCode(listing.city)
          && (listing.district == null || isRegionCode(listing.district))
          && isValidLocation(listing.location)
          && (listing.status == 'draft' || isPublishable(listing));
      }

      allow read: if canOwnerOrManagerRead();
      allow create: if canOwnerCreate(getEditableFields().concat(['createdAt']))
        && request.resource.data.status in ['draft', 'published']
        && isValidListing(request.resource.data);
      // Only the server takes a listing off the portal, because its promotion must stop in the same commit.
      allow update: if canOwnerUpdate(getEditableFields())
        && resource.data.status in ['draft', 'published', 'paused']
        && request.resource.data.status in [resource.data.status, 'published']
        && isValidListing(request.resource.data);
    }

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

    match /deals/{dealId} {
      // These stay editable on a closed deal: the commission can arrive late, and a lease can be extended.
      function getBookkeepingFields() {
        return ['isCommissionReceived', 'notes', 'checklist', 'dates'];
      }

      function getEditableFields() {
        return getBookkeepingFields()
          .concat(['stage', 'price', 'deposit', 'commission', 'commissionPercent', 'hasLoan', 'cancelReason']);
      }

      function hasValidTerms(deal) {
        return deal.price != null && isOptionalInteger(deal.price, 1, 100000000000)
          && deal.commission != null && isOptionalInteger(deal.commission, 0, 1200000000000)
          && isOptionalInteger(deal.deposit, 0, 100000000000)
          && (deal.commissionPercent == null || (deal.commissionPercent >= 0 && deal.commissionPercent <= 1200))
          && (deal.hasLoan == false || (deal.hasLoan == true && deal.kind == 'sale'));
      }

      function hasValidBookkeeping(deal) {
        return deal.isCommissionReceived is bool
          && isText(deal.notes, 5000)
          && deal.checklist is list && deal.checklist.size() <= 80
          && deal.dates.keys().hasOnly(['deposit', 'contract', 'loan', 'transfer', 'handover', 'leaseStart', 'leaseEnd'])
          && deal.dates.values().join(',').matches('([0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])(,|$))*');
      }

      // Only the server writes `done`, because the listing, its promotion and the client change in the same commit.
      function hasOwnerWritableStage(deal) {
        return deal.stage in ['deposit', 'contract', 'handover', 'cancelled']
          || (deal.stage == 'loan' && deal.hasLoan)
          || (deal.stage == 'transfer' && deal.kind == 'sale');
      }

      function isValidDeal(deal) {
        return hasValidTerms(deal) && hasValidBookkeeping(deal) && hasOwnerWritableStage(deal)
          && isText(deal.cancelReason, 200)
          && (deal.stage == 'cancelled') == (deal.cancelReason != '')
          && deal.kind in ['sale', 'rent']
          && deal.createdAt is int;
      }

      allow read: if canOwnerOrManagerRead();
      allow create: if canOwnerCreate(getEditableFields().concat(['listingId', 'clientId', 'kind', 'createdAt']))
        && request.resource.data.stage == 'deposit'
        && isValidDeal(request.resource.data)
        && ownsRecord('listings', request.resource.data.listingId)
        && ownsRecord('clients', request.resource.data.clientId);
      allow update: if resource.data.stage in ['done', 'cancelled']
        ? canOwnerUpdate(getBookkeepingFields()) && hasValidBookkeeping(request.resource.data)
        : canOwnerUpdate(getEditableFields()) && isValidDeal(request.resource.data);
    }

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
  }
}
