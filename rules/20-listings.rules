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
