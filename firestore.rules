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

    // One trimmed line of 1 to 80 characters, as core's nameField leaves it.
    function isName(text) {
      return text is string && text.size() <= 80 && text.matches('[^\\pZ\\p{Cc}]+( [^\\pZ\\p{Cc}]+)*');
    }

    // Rules cannot loop, so the tokens are checked as one text.
    function arePushTokens(tokens) {
      let text = tokens.join(' ');
      return tokens.size() <= 20 && text.size() <= 8192 && text.split(' ') == tokens
        && text.matches('([!-~]*[!-9;-~]( |$))+');
    }

    function isProfileEdit(before, after) {
      return after.diff(before).affectedKeys().hasOnly(['name', 'pushTokens'])
        && isName(after.name)
        && (after.pushTokens in [before.pushTokens, []] || arePushTokens(after.pushTokens));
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
        allow update: if isUser(userId) && signInStands(resource.data)
          && isProfileEdit(resource.data, request.resource.data);
      }

      // A pending request has its user's id, so nobody has two. Deleting it takes it back.
      match /deletionRequests/{userId} {
        allow get, delete: if isUser(userId) && isMember();
        allow read: if isAdmin();
        allow create: if isUser(userId) && isMember() && request.resource.data == {
          'id': userId, 'userId': userId, 'orgId': orgId, 'requestedAt': request.time, 'status': 'pending'
        };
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
