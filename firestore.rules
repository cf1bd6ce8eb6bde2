rules_version = '2';

// Whatever is not allowed here is denied. The organization's documents are written by callables alone.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function signInStands(member) {
      return !(request.auth.token.auth_time in member.revokedSignIns);
    }

    match /accounts/{userId} {
      allow get: if isUser(userId);
    }

    match /orgs/{orgId} {
      function caller() {
        return get(/databases/$(database)/documents/orgs/$(orgId)/members/$(request.auth.uid)).data;
      }

      function isMember() {
        return request.auth != null && signInStands(caller());
      }

      function isAdmin() {
        return isMember() && caller().role == 'admin';
      }

      function seesEverything() {
        return isMember() && caller().role in ['admin', 'manager'];
      }

      function sharesTag(record) {
        return isMember() && record.tagIds.hasAny(caller().tagIds);
      }

      allow get: if isMember();

      match /members/{userId} {
        allow get: if isUser(userId) && (resource == null || signInStands(resource.data));
        allow read: if isAdmin();
      }

      match /sites/{siteId} {
        allow read: if isMember();
      }

      match /tags/{tagId} {
        allow read: if isMember();
      }

      match /assets/{assetId} {
        allow read: if seesEverything() || sharesTag(resource.data);

        match /movements/{movementId} {
          allow read: if seesEverything()
            || sharesTag(get(/databases/$(database)/documents/orgs/$(orgId)/assets/$(assetId)).data);
        }
      }

      match /alerts/{alertId} {
        allow read: if seesEverything() || sharesTag(resource.data);
      }

      match /joinCodes/{code} {
        allow read: if isAdmin();
      }

      match /devices/{deviceId} {
        allow read: if isAdmin() || (isMember() && isUser(resource.data.userId));
      }
    }
  }
}
