rules_version = '2';

// The schemas in src/domain/sync/documentSchemas.ts must be at least as strict as these rules:
// one denied record fails its whole batch.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    match /content/{document=**} {
      allow read: if request.auth != null;
    }

    match /deletedUsers/{uid} {
      allow get: if isOwner(uid);
    }

    match /users/{uid} {
      allow get: if isOwner(uid);
      allow create, update: if isOwner(uid)
        && request.resource.data.keys().hasOnly(['revision'])
        && request.resource.data.revision is int
        && request.resource.data.revision == (resource == null ? 1 : resource.data.revision + 1)
        && !exists(/databases/$(database)/documents/deletedUsers/$(uid));

      match /{collection}/{documentId} {
        allow read: if isOwner(uid)
          && collection in ['pipeline', 'contacts', 'outreach', 'progress', 'settings'];
        allow create, update: if isOwner(uid)
          && isNextRevision(request.resource.data.revision,
            /databases/$(database)/documents/users/$(uid))
          && isValidRecord(request.resource.data, collection, documentId);
      }
    }

    // True only in a batch that also increments the counter to `revision`.
    function isNextRevision(revision, counterPath) {
      return revision == getAfter(counterPath).data.revision
        && (!exists(counterPath) || revision > get(counterPath).data.revision);
    }

    function isValidRecord(data, collection, documentId) {
      return isId(data.id)
        && documentId == data.type + '_' + data.id
        && data.revision is int
        && data.deleted is bool
        && data.updatedAt is int
        && (resource == null || data.updatedAt >= resource.data.updatedAt)
        && hasValidFields(data, collection + '/' + data.type);
    }

    function hasValidFields(data, typePath) {
      return (typePath == 'outreach/outreach' && isOutreach(data))
        || (typePath == 'contacts/contact' && isContact(data))
        || (typePath == 'pipeline/entry' && isEntry(data))
        || (typePath == 'pipeline/event' && isEvent(data))
        || (typePath == 'progress/card' && isCardProgress(data))
        || (typePath == 'progress/dailyReview' && isDailyReview(data))
        || (typePath == 'progress/question' && isQuestionProgress(data))
        || (typePath == 'progress/questionView' && isQuestionView(data))
        || (typePath in ['progress/questionNote', 'progress/caseNote'] && isContentNote(data))
        || (typePath == 'progress/lesson' && isLessonProgress(data))
        || (typePath == 'progress/case' && isCaseProgress(data))
        || (typePath == 'progress/lboAttempt' && isLboAttempt(data))
        || (typePath == 'settings/preferences' && isPreferences(data));
    }

    function hasOnlyFields(data, fields) {
      return data.keys().hasOnly(fields.concat(['type', 'id', 'revision', 'updatedAt', 'deleted']));
    }

    function isDay(value) { return value is string && value.size() <= 10; }
    function isEnumValue(value) { return value is string && value.size() <= 30; }
    function isName(value) { return value is string && value.size() <= 80; }
    function isId(value) { return value is string && value.size() <= 200; }
    function isLine(value) { return value is string && value.size() <= 300; }
    function isNote(value) { return value is string && value.size() <= 20000; }
    function isOptionalId(value) { return value == null || isId(value); }
    function isOptionalInt(value) { return value == null || value is int; }
    function isOptionalNumber(value) { return value == null || value is number; }

    // Rules cannot iterate, so the items are bounded by their joined length.
    function isList(value, maxCount, maxItemLength) {
      return value is list
        && value.size() <= maxCount
        && value.join('').size() <= maxCount * maxItemLength;
    }

    function isEntry(data) {
      return hasOnlyFields(data, ['creationId', 'firmId', 'firmName', 'stage', 'position',
          'headhunterId', 'notes', 'followUpAt'])
        && isId(data.creationId)
        && isOptionalId(data.firmId)
        && isName(data.firmName)
        && isEnumValue(data.stage)
        && data.position is int
        && isOptionalId(data.headhunterId)
        && isNote(data.notes)
        && isOptionalInt(data.followUpAt);
    }

    function isEvent(data) {
      return hasOnlyFields(data, ['pipelineEntryId', 'kind', 'startsAt', 'durationMinutes',
          'location', 'contactIds', 'debrief'])
        && isId(data.pipelineEntryId)
        && isEnumValue(data.kind)
        && data.startsAt is int
        && isOptionalInt(data.durationMinutes)
        && isLine(data.location)
        && isList(data.contactIds, 50, 200)
        && isNote(data.debrief);
    }

    function isContact(data) {
      return hasOnlyFields(data, ['name', 'role', 'company', 'pipelineEntryId', 'firmId',
          'headhunterId', 'email', 'phone', 'linkedinUrl', 'source', 'notes'])
        && isName(data.name)
        && isLine(data.role)
        && isLine(data.company)
        && isOptionalId(data.pipelineEntryId)
        && isOptionalId(data.firmId)
        && isOptionalId(data.headhunterId)
        && isLine(data.email)
        && isLine(data.phone)
        && isLine(data.linkedinUrl)
        && isLine(data.source)
        && isNote(data.notes);
    }

    function isOutreach(data) {
      return hasOnlyFields(data, ['contactId', 'pipelineEntryId', 'date', 'channel', 'summary',
          'followUpAt'])
        && isId(data.contactId)
        && isOptionalId(data.pipelineEntryId)
        && isDay(data.date)
        && isEnumValue(data.channel)
        && isNote(data.summary)
        && isOptionalInt(data.followUpAt);
    }

    function isCardProgress(data) {
      return hasOnlyFields(data, ['ease', 'intervalDays', 'reps', 'dueDate', 'lapses',
          'lastMissedOn'])
        && data.ease is number
        && data.intervalDays is int
        && data.reps is int
        && isDay(data.dueDate)
        && data.lapses is int
        && (data.lastMissedOn == null || isDay(data.lastMissedOn));
    }

    function isDailyReview(data) {
      return hasOnlyFields(data, ['date', 'reviewed']) && isDay(data.date) && data.reviewed is int;
    }

    function isQuestionProgress(data) {
      return hasOnlyFields(data, ['rating', 'bookmarked'])
        && (data.rating == null || isEnumValue(data.rating))
        && data.bookmarked is bool;
    }

    function isQuestionView(data) {
      return hasOnlyFields(data, ['lastSeenAt']) && data.lastSeenAt is int;
    }

    function isContentNote(data) {
      return hasOnlyFields(data, ['creationId', 'notes'])
        && isId(data.creationId)
        && isNote(data.notes);
    }

    function isLessonProgress(data) {
      return hasOnlyFields(data, ['completedAt']) && isOptionalInt(data.completedAt);
    }

    function isCaseProgress(data) {
      return hasOnlyFields(data, ['timerStartedAt', 'elapsedSec', 'checkedDeliverableIndexes'])
        && isOptionalInt(data.timerStartedAt)
        && data.elapsedSec is int
        && isList(data.checkedDeliverableIndexes, 100, 2);
    }

    function isLboAttempt(data) {
      return hasOnlyFields(data, ['lboId', 'problem', 'isVariant', 'startedAt', 'finishedAt',
          'durationSec', 'timedOut', 'isAnswered', 'answerIrr', 'answerMoic', 'answerSolved',
          'selfGrade', 'notes'])
        && isId(data.lboId)
        && data.problem is string && data.problem.size() <= 5000
        && data.isVariant is bool
        && data.startedAt is int
        && data.finishedAt is int
        && data.durationSec is int
        && data.timedOut is bool
        && data.isAnswered is bool
        && isOptionalNumber(data.answerIrr)
        && isOptionalNumber(data.answerMoic)
        && isOptionalNumber(data.answerSolved)
        && isOptionalInt(data.selfGrade)
        && isNote(data.notes);
    }

    function isPreferences(data) {
      return hasOnlyFields(data, ['dailyGoal', 'targetCategories'])
        && data.dailyGoal is int
        && isList(data.targetCategories, 20, 30);
    }
  }
}
