rules_version = '2';

// Whatever is not allowed here is denied. Cloud Functions use the Admin SDK,
// which bypasses these rules, so server-only collections have no match block.
service cloud.firestore {
  match /databases/{database}/documents {

    // Callers

    function isSignedIn() {
      return request.auth != null;
    }

    // An ID token stays valid for an hour after its user is deleted, so the
    // account document decides.
    function isActivePatient() {
      return isSignedIn()
        && exists(/databases/$(database)/documents/accounts/$(request.auth.uid))
        && get(/databases/$(database)/documents/accounts/$(request.auth.uid)).data.status == 'active';
    }

    function isOwner(userId) {
      return isSignedIn() && request.auth.uid == userId && isActivePatient();
    }

    function isStaff() {
      return isSignedIn()
        && exists(/databases/$(database)/documents/staff/$(request.auth.uid))
        && get(/databases/$(database)/documents/staff/$(request.auth.uid)).data.role in ['pharmacist', 'assistant'];
    }

    // Values

    function hasExactKeys(data, keys) {
      return data.keys().toSet() == keys.toSet();
    }

    function isString(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isNullableString(value, maxLength) {
      return value == null || isString(value, 0, maxLength);
    }

    // Comparing a value that is not a number is an error, which denies.
    function isInRange(value, min, max) {
      return value >= min && value <= max;
    }

    function isEpochMs(value) {
      return value is int && isInRange(value, 0, 8640000000000000);
    }

    function isCalendarDate(value) {
      return value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    function isNutrients(data, maxGrams) {
      return data.size() == 5
        && isInRange(data.kcal, 0, maxGrams * 10)
        && isInRange(data.proteinG, 0, maxGrams)
        && isInRange(data.carbsG, 0, maxGrams)
        && isInRange(data.fatG, 0, maxGrams)
        && (data.fibreG == null || isInRange(data.fibreG, 0, maxGrams));
    }

    // per100g can exceed 100 g: CoFID gives carbohydrate as monosaccharide
    // equivalents, and 100 ml of syrup weighs about 140 g. Rules cannot iterate,
    // so the items of portions are validated only when the app reads them.
    function isFood(data) {
      return hasExactKeys(data, ['id', 'source', 'name', 'detail', 'brand', 'barcode', 'category', 'unit', 'per100g', 'portions'])
        && isString(data.id, 1, 128)
        && data.source in ['local', 'fdc']
        && isString(data.name, 1, 500)
        && isNullableString(data.detail, 500)
        && isNullableString(data.brand, 500)
        && (data.barcode == null || data.barcode.matches('[0-9]{13}'))
        && isString(data.category, 1, 40)
        && data.unit in ['g', 'ml']
        && isNutrients(data.per100g, 150)
        && data.portions is list
        && data.portions.size() <= 50;
    }

    // Sync metadata

    function hasSyncMetadata(data, userId, id) {
      return data.id == id && data.userId == userId && data.syncedAt == request.time;
    }

    // Last write wins. A document that the server created has no updatedAt.
    function isOwnersNewerVersion(data, userId, id) {
      return isOwner(userId)
        && hasSyncMetadata(data, userId, id)
        && isEpochMs(data.updatedAt)
        && (resource == null || data.updatedAt > resource.data.get('updatedAt', 0));
    }

    function hasRecordKeys(data, keys) {
      return hasExactKeys(data, keys.concat(['id', 'userId', 'updatedAt', 'syncedAt']));
    }

    function isTombstone(data) {
      return data.get('deleted', false) == true
        && hasRecordKeys(data, ['deleted', 'partition'])
        && data.partition.matches('all|[0-9]{4}-[0-9]{2}');
    }

    // Phones partition their storage by these fields; see docs/sync.md.
    function isUnchanged(data, field) {
      return resource == null || resource.data.get(field, data[field]) == data[field];
    }

    // Records

    function isProfile(data) {
      return hasRecordKeys(data, ['email', 'displayName', 'createdAt', 'faceLockEnabled', 'healthSyncEnabled', 'targets', 'weightUnit', 'remindersEnabled', 'orderOpensReminderEnabled', 'reviewDoneReminderEnabled', 'notificationsEnabled'])
        && isString(data.email, 0, 320)
        && isString(data.displayName, 0, 200)
        && isEpochMs(data.createdAt)
        && data.faceLockEnabled is bool
        && data.healthSyncEnabled is bool
        && hasExactKeys(data.targets, ['proteinG', 'carbsG', 'fatG', 'fibreG'])
        && isInRange(data.targets.proteinG, 0, 1000)
        && isInRange(data.targets.carbsG, 0, 1000)
        && isInRange(data.targets.fatG, 0, 1000)
        && isInRange(data.targets.fibreG, 0, 1000)
        && data.weightUnit in ['kg', 'stone']
        && data.remindersEnabled is bool
        && data.orderOpensReminderEnabled is bool
        && data.reviewDoneReminderEnabled is bool
        && data.notificationsEnabled is bool;
    }

    function hasValidQuantity(data) {
      return data.quantityType == 'portion'
        ? isInRange(data.quantity, 0.25, 50) && isString(data.portionLabel, 1, 200)
        : data.quantityType == 'grams' && isInRange(data.quantity, 1, 5000) && data.portionLabel == null;
    }

    function isFoodEntry(data) {
      return hasRecordKeys(data, ['foodId', 'foodSnapshot', 'date', 'meal', 'quantityType', 'quantity', 'portionLabel', 'grams', 'macros', 'createdAt'])
        && isFood(data.foodSnapshot)
        && data.foodId == data.foodSnapshot.id
        && isCalendarDate(data.date)
        && isUnchanged(data, 'date')
        && data.meal in ['breakfast', 'lunch', 'dinner', 'snack']
        && hasValidQuantity(data)
        && isInRange(data.grams, 1, 5000)
        && isNutrients(data.macros, 7500)
        && isEpochMs(data.createdAt);
    }

    function isSavedFood(data) {
      return hasRecordKeys(data, ['food', 'createdAt'])
        && isFood(data.food)
        && data.id == data.food.id
        && isEpochMs(data.createdAt);
    }

    function isCustomFood(data) {
      return isSavedFood(data) && data.id.matches('custom-.+') && isUnchanged(data, 'createdAt');
    }

    function isWeighIn(data) {
      return hasRecordKeys(data, ['date', 'weightKg', 'source', 'recordedAt'])
        && isCalendarDate(data.date)
        && isInRange(data.weightKg, 30, 350)
        && data.source in ['manual', 'health']
        && isEpochMs(data.recordedAt)
        && isUnchanged(data, 'recordedAt');
    }

    function isWeeklyFocus(data) {
      return hasRecordKeys(data, ['goalId', 'weekStart'])
        && isString(data.goalId, 1, 64)
        && isCalendarDate(data.weekStart)
        && data.id == data.weekStart;
    }

    function isHabitTick(data) {
      return hasRecordKeys(data, ['goalId', 'date'])
        && isString(data.goalId, 1, 64)
        && isCalendarDate(data.date)
        && data.id == data.date + '_' + data.goalId;
    }

    function isAddress(data) {
      return hasRecordKeys(data, ['line1', 'line2', 'town', 'postcode', 'country'])
        && isString(data.line1, 1, 200)
        && isNullableString(data.line2, 200)
        && isString(data.town, 1, 200)
        && isString(data.postcode, 0, 8)
        && data.country == 'GB';
    }

    function isBadge(data) {
      return hasExactKeys(data, ['id', 'userId', 'syncedAt'])
        && data.id.matches('meals-(1|10|50|100|250|500)|steps-(10000|100000|500000|1000000)');
    }

    function isPatientMessage(data) {
      return hasExactKeys(data, ['id', 'userId', 'threadId', 'sender', 'senderRole', 'body', 'sentAt', 'readAt', 'syncedAt'])
        && data.threadId == data.userId
        && data.sender == 'patient'
        && data.senderRole == null
        && isString(data.body, 1, 2000)
        && data.body.trim() != ''
        && isEpochMs(data.sentAt)
        && data.readAt == null;
    }

    function isReadReceipt(data) {
      return resource.data.sender == 'pharmacy'
        && resource.data.readAt == null
        && data.diff(resource.data).affectedKeys().hasOnly(['readAt'])
        && isEpochMs(data.readAt);
    }

    // Private to the patient

    match /users/{userId} {
      function isAllowedWrite(id) {
        return isOwnersNewerVersion(request.resource.data, userId, id);
      }

      allow get: if isOwner(userId);
      allow create, update: if isAllowedWrite(userId) && isProfile(request.resource.data);

      match /foodEntries/{id} {
        allow read: if isOwner(userId);
        allow create, update: if isAllowedWrite(id)
          && (isTombstone(request.resource.data) || isFoodEntry(request.resource.data));
      }

      match /customFoods/{id} {
        allow read: if isOwner(userId);
        allow create, update: if isAllowedWrite(id)
          && (isTombstone(request.resource.data) || isCustomFood(request.resource.data));
      }

      match /favoriteFoods/{id} {
        allow read: if isOwner(userId);
        allow create, update: if isAllowedWrite(id)
          && (isTombstone(request.resource.data) || isSavedFood(request.resource.data));
      }

      match /weighIns/{id} {
        allow read: if isOwner(userId);
        allow create, update: if isAllowedWrite(id)
          && (isTombstone(request.resource.data) || isWeighIn(request.resource.data));
      }

      match /weeklyFocus/{id} {
        allow read: if isOwner(userId);
        allow create, update: if isAllowedWrite(id)
          && (isTombstone(request.resource.data) || isWeeklyFocus(request.resource.data));
      }

      match /habitTicks/{id} {
        allow read: if isOwner(userId);
        allow create, update: if isAllowedWrite(id)
          && (isTombstone(request.resource.data) || isHabitTick(request.resource.data));
      }

      match /addresses/{id} {
        allow read: if isOwner(userId);
        allow create, update: if isAllowedWrite(id)
          && (isTombstone(request.resource.data) || isAddress(request.resource.data));
      }

      match /badges/{id} {
        allow read: if isOwner(userId);
        allow create: if isOwner(userId)
          && hasSyncMetadata(request.resource.data, userId, id)
          && isBadge(request.resource.data);
      }
    }

    // Shared between the patient and the pharmacy

    match /threads/{userId} {
      allow read: if isOwner(userId) || isStaff();

      match /messages/{id} {
        allow read: if isOwner(userId) || isStaff();
        allow create: if isOwner(userId)
          && hasSyncMetadata(request.resource.data, userId, id)
          && isPatientMessage(request.resource.data);
        allow update: if isOwner(userId) && isReadReceipt(request.resource.data);
      }
    }

    match /accounts/{userId} {
      allow read: if isOwner(userId) || isStaff();
    }

    match /eligibility/{userId} {
      allow read: if isOwner(userId) || isStaff();
    }

    match /orders/{orderId} {
      allow read: if isOwner(resource.data.userId) || isStaff();
    }

    match /products/{sku} {
      allow read: if isActivePatient() || isStaff();
    }

    // Staff only

    match /staff/{userId} {
      // The back office reads the caller's own document to learn their role.
      allow get: if isSignedIn() && request.auth.uid == userId;
      allow read: if isStaff();
    }

    match /auditEvents/{eventId} {
      allow read: if isStaff();
    }
  }
}
