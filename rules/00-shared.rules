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
