rules_version = '2';

// Anything not allowed here is reserved for Cloud Functions. Access to a fix is decided from the
// source documents and request.time, never from a denormalized field or a scheduled job.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    // A missing document is an evaluation error, which denies that branch of the rule.
    function getData(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    // 1 to 30 code points, not blank, with no control or bidi-override characters.
    function isName(value) {
      return value.matches('[^\\p{Cc}\\x{202A}-\\x{202E}\\x{2066}-\\x{2069}]{1,30}')
        && value.trim() != '';
    }

    function isInRange(value, minimum, maximum) {
      return value >= minimum
        && value <= maximum;
    }

    function isUserIdList(value) {
      return value.size() <= 50
        && value.join(',').matches('([A-Za-z0-9-]{1,128}(,|$))*');
    }

    function isShareActive(share) {
      return share.state == 'active'
        && (share.expiresAt == null || request.time < share.expiresAt);
    }

    function isSosActive(sos) {
      return sos.active
        && request.time < sos.endsAt;
    }

    match /users/{uid} {
      function isValidUser(user) {
        return isName(user.displayName)
          && isName(user.avatarInitials)
          && user.language in ['en', 'es', 'fr', 'de', 'pt', 'ar', 'hi', 'zh']
          && user.sharingEnabled is bool;
      }

      allow get: if isUser(uid);
      allow update: if isUser(uid)
        && changesOnly(['displayName', 'avatarInitials', 'language', 'sharingEnabled'])
        && isValidUser(request.resource.data);
    }

    match /shares/{uid} {
      function hasValidDevice(share) {
        return share.reportingDeviceId == null
          ? share.state != 'active'
          : share.reportingDeviceId.matches('[A-Za-z0-9_-]{1,64}');
      }

      function isValidShare(share) {
        return share.state in ['active', 'paused', 'off']
          && isUserIdList(share.viewerIds)
          && isUserIdList(share.sosExcludedUserIds)
          && hasValidDevice(share)
          && (share.expiresAt == null || share.expiresAt is timestamp)
          && share.updatedAt == request.time;
      }

      allow get: if isUser(uid);
      allow update: if isUser(uid)
        && changesOnly(['state', 'viewerIds', 'sosExcludedUserIds', 'reportingDeviceId', 'expiresAt', 'updatedAt'])
        && isValidShare(request.resource.data);
    }

    // This is the only document that a client can create. Account deletion removes the Share and
    // the SosSession together with writing the tombstone, so a stale ID token cannot recreate it.
    match /locationFixes/{uid} {
      function isShareViewer(share) {
        return isShareActive(share)
          && request.auth.uid in share.viewerIds;
      }

      function isSosRecipient(sos) {
        return isSosActive(sos)
          && request.auth.uid in sos.recipientIds
          && !(request.auth.uid in getData('shares', uid).sosExcludedUserIds);
      }

      function isReportingDevice(share) {
        return isShareActive(share)
          && request.resource.data.deviceId == share.reportingDeviceId;
      }

      function isSosDevice(sos) {
        return isSosActive(sos)
          && request.resource.data.deviceId == sos.deviceId;
      }

      // A reporting device left at home must not replace the position of the device that sent an SOS.
      function replacesSosFix() {
        return resource != null
          && resource.data.deviceId != request.resource.data.deviceId
          && exists(/databases/$(database)/documents/sosSessions/$(uid))
          && isSosActive(getData('sosSessions', uid))
          && resource.data.deviceId == getData('sosSessions', uid).deviceId;
      }

      function isValidFix(fix) {
        return fix.keys().hasOnly(['userId', 'deviceId', 'lat', 'lng', 'accuracyM', 'batteryPct', 'charging', 'recordedAt', 'sos'])
          && fix.userId == uid
          && isInRange(fix.lat, -90, 90)
          && isInRange(fix.lng, -180, 180)
          && (fix.accuracyM == null || isInRange(fix.accuracyM, 0, 20000000))
          && fix.get('batteryPct', 0) is int
          && isInRange(fix.get('batteryPct', 0), 0, 100)
          && fix.get('charging', false) is bool
          && fix.sos is bool
          && fix.recordedAt <= request.time + duration.value(5, 'm');
      }

      allow get: if request.auth != null
        && getData('connections', request.auth.uid + '_' + uid).status == 'accepted'
        && (isShareViewer(getData('shares', uid)) || isSosRecipient(getData('sosSessions', uid)));
      allow create, update: if isUser(uid)
        && isValidFix(request.resource.data)
        && (resource == null || request.resource.data.recordedAt >= resource.data.recordedAt)
        && ((isReportingDevice(getData('shares', uid)) && !replacesSosFix())
          || isSosDevice(getData('sosSessions', uid)));
      allow delete: if isUser(uid);
    }

    match /connections/{connectionId} {
      allow read: if isUser(resource.data.ownerId);
      allow update: if isUser(resource.data.ownerId)
        && changesOnly(['nickname'])
        && (request.resource.data.nickname == null || isName(request.resource.data.nickname));
    }

    match /invites/{code} {
      allow read: if isUser(resource.data.inviterId);
    }

    match /places/{placeId} {
      allow read: if isUser(resource.data.ownerId);
    }

    match /placeAlerts/{placeAlertId} {
      allow read: if isUser(resource.data.ownerId) || isUser(resource.data.memberId);
    }

    match /alertEvents/{alertEventId} {
      allow read: if isUser(resource.data.recipientId);
      allow update: if isUser(resource.data.recipientId)
        && changesOnly(['read'])
        && request.resource.data.read is bool;
    }

    match /sosSessions/{uid} {
      allow get: if isUser(uid);
    }
  }
}
