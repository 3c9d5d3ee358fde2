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
