rules_version = '2';

// Whatever is not allowed here is denied. The functions use the Admin SDK, which bypasses rules.
// The length limits repeat domain/limits.ts.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function isActiveUser(userId) {
      return isUser(userId)
        && get(/databases/$(database)/documents/users/$(userId)).data.deletedAt == null;
    }

    // The ID token of a removed member keeps the claim for up to an hour.
    function isStaff() {
      return isSignedIn() && request.auth.token.get('staff', false) == true
        && !exists(/databases/$(database)/documents/staffRevocations/$(request.auth.uid));
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isDocumentId(value) {
      return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,255}');
    }

    function getEntitlementPath(productId) {
      return /databases/$(database)/documents/entitlements/$(request.auth.uid + '_' + productId);
    }

    function isEntitled(productId) {
      return isSignedIn() && exists(getEntitlementPath(productId));
    }

    match /users/{userId} {
      allow get: if isUser(userId);
      allow list: if isUser(resource.data.id);
      allow update: if isActiveUser(userId)
        && changesOnly(['displayName', 'language'])
        && isText(request.resource.data.displayName, 100)
        && request.resource.data.displayName.trim() != ''
        && request.resource.data.language in ['en', 'ko'];
    }

    match /handles/{handle} {
      allow get: if isSignedIn();
    }

    match /plans/{userId} {
      allow get: if isUser(userId);
      allow list: if isUser(resource.data.userId);
    }

    match /pages/{pageId} {
      function isOwnImageKey(storageKey) {
        return storageKey is string
          && storageKey.matches('image/' + pageId + '/[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
      }

      function isValidSocialLinks(links) {
        return links.keys().hasOnly(
            ['instagram', 'youtube', 'tiktok', 'x', 'facebook', 'twitch', 'soundcloud', 'email'])
          && isText(links.get('instagram', ''), 300)
          && isText(links.get('youtube', ''), 300)
          && isText(links.get('tiktok', ''), 300)
          && isText(links.get('x', ''), 300)
          && isText(links.get('facebook', ''), 300)
          && isText(links.get('twitch', ''), 300)
          && isText(links.get('soundcloud', ''), 300)
          && isText(links.get('email', ''), 300);
      }

      function isValidProfile(page) {
        return isText(page.title, 100)
          && isText(page.bio, 500)
          && (page.avatarKey == null || isOwnImageKey(page.avatarKey))
          && page.theme in ['paper', 'snow', 'mint', 'blossom', 'sky', 'midnight', 'forest', 'ink']
          && isValidSocialLinks(page.get('socialLinks', {}));
      }

      allow get: if isUser(pageId);
      allow list: if isUser(resource.data.ownerId);
      allow update: if isActiveUser(pageId)
        && changesOnly(['title', 'bio', 'avatarKey', 'theme', 'socialLinks', 'updatedAt'])
        && request.resource.data.updatedAt == request.time
        && isValidProfile(request.resource.data);

      match /blocks/{blockId} {
        // The change of updatedAt triggers the function that republishes the page.
        function updatesPage() {
          return getAfter(/databases/$(database)/documents/pages/$(pageId)).data.updatedAt
            == request.time;
        }

        function hasOnlyBlockFields(block, kindFields) {
          return block.keys().hasOnly(
            ['id', 'pageId', 'kind', 'position', 'visible', 'startsAt', 'endsAt'].concat(kindFields));
        }

        function isLinkBlock(block) {
          return block.kind == 'link'
            && hasOnlyBlockFields(block, ['label', 'url'])
            && isText(block.label, 100)
            && isText(block.url, 2048);
        }

        function isProductBlock(block) {
          return block.kind == 'product'
            && hasOnlyBlockFields(block, ['productId', 'cardSize'])
            && isDocumentId(block.productId)
            && block.get('cardSize', 'compact') in ['compact', 'large'];
        }

        function isTextBlock(block) {
          return block.kind == 'text'
            && hasOnlyBlockFields(block, ['body'])
            && isText(block.body, 1000);
        }

        function isDividerBlock(block) {
          return block.kind == 'divider' && hasOnlyBlockFields(block, []);
        }

        function isOptionalTime(value) {
          return value == null || value is timestamp;
        }

        // A position must stay within the integers that JavaScript represents exactly.
        function isValidBlock(block) {
          return isDocumentId(blockId)
            && block.id == blockId
            && block.pageId == pageId
            && block.position is int
            && block.position >= -1000000000000000
            && block.position <= 1000000000000000
            && block.visible is bool
            && isOptionalTime(block.get('startsAt', null))
            && isOptionalTime(block.get('endsAt', null))
            && (isLinkBlock(block) || isProductBlock(block)
              || isTextBlock(block) || isDividerBlock(block));
        }

        allow read: if isUser(pageId);
        allow create, update: if isActiveUser(pageId)
          && updatesPage()
          && isValidBlock(request.resource.data);
        allow delete: if isActiveUser(pageId) && updatesPage();
      }
    }

    match /products/{productId} {
      allow get: if isStaff() || isUser(resource.data.ownerId);
      allow list: if (isStaff() && resource.data.status == 'in_review')
        || isUser(resource.data.ownerId);

      // The slots and posts of a product are deleted before it, so an absent one has none.
      function isProductOwner() {
        let productPath = /databases/$(database)/documents/products/$(productId);
        return isSignedIn() && (!exists(productPath) || isUser(get(productPath).data.ownerId));
      }

      function isActiveMember() {
        return isEntitled(productId)
          && get(getEntitlementPath(productId)).data.activeUntil > request.time;
      }

      match /slots/{slotId} {
        allow list: if isStaff() || isProductOwner();
      }

      match /posts/{postId} {
        allow read: if isStaff() || isEntitled(productId) || isProductOwner();
      }

      match /postBodies/{postId} {
        allow get: if isStaff() || isActiveMember() || isProductOwner();
      }
    }

    match /publishedProducts/{productId} {
      allow get: if isStaff() || isUser(resource.data.ownerId) || isEntitled(productId);
      allow list: if isUser(resource.data.ownerId);
    }

    match /sellerDetails/{userId} {
      allow get: if isStaff() || isUser(userId);
    }

    match /orders/{orderId} {
      allow read: if isStaff() || isUser(resource.data.sellerId);
    }

    match /settlementEntries/{entryId} {
      allow list: if isStaff() || isUser(resource.data.sellerId);
    }

    match /settlements/{settlementId} {
      allow list: if isStaff() || isUser(resource.data.sellerId);
    }

    match /discounts/{discountId} {
      allow list: if isUser(resource.data.ownerId);
    }

    match /adCreditBalances/{userId} {
      allow get: if isUser(userId);
      allow list: if isUser(resource.data.userId);
    }

    match /promotions/{promotionId} {
      allow list: if isUser(resource.data.ownerId);
    }

    match /adCreditLedger/{entryId} {
      allow list: if isUser(resource.data.userId);
    }

    // Such an id starts with two user ids, so the app can listen before the document exists.
    function isNamedIn(documentId) {
      return isSignedIn() && request.auth.uid in documentId.split('_')[0:2];
    }

    match /inquiries/{inquiryId} {
      allow get: if isNamedIn(inquiryId);
      allow list: if isUser(resource.data.buyerId) || isUser(resource.data.sellerId);

      match /messages/{messageId} {
        allow list: if isNamedIn(inquiryId);
      }
    }

    match /userBlocks/{pairId} {
      allow get: if isNamedIn(pairId);
    }

    // The reported user must not learn of a report, even as a staff member.
    function canReadReport(report) {
      return isStaff() && report.data.reportedUserId != request.auth.uid;
    }

    match /reports/{reportId} {
      allow read: if canReadReport(resource);
    }

    match /reportEvidence/{reportId} {
      allow get: if canReadReport(get(/databases/$(database)/documents/reports/$(reportId)));
    }

    match /takedowns/{takedownId} {
      allow read: if isStaff();
    }

    match /notificationPrefs/{userId} {
      allow get: if isUser(userId);
      allow create, update: if isActiveUser(userId)
        && request.resource.data.keys().hasOnly(['userId', 'orders', 'settlements', 'inquiries'])
        && request.resource.data.userId == userId
        && request.resource.data.get('orders', true) is bool
        && request.resource.data.get('settlements', true) is bool
        && request.resource.data.get('inquiries', true) is bool;
    }

    match /entitlements/{entitlementId} {
      // The app checks for a refund before it sends queued progress.
      allow get: if resource == null && isSignedIn()
        && entitlementId.split('_')[0] == request.auth.uid;
      allow read: if isUser(resource.data.buyerId);
      allow update: if isActiveUser(resource.data.buyerId)
        && changesOnly(['progress'])
        && request.resource.data.progress is map
        && request.resource.data.progress.size() <= 2000;
    }

    match /notifications/{notificationId} {
      allow list: if isUser(resource.data.recipientId);
      allow update: if isActiveUser(resource.data.recipientId)
        && changesOnly(['isRead'])
        && request.resource.data.isRead is bool;
    }
  }
}
