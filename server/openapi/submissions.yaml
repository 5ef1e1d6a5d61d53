paths:
  /submissions:
    get:
      operationId: listSubmissions
      summary: List the caller's drafts and submissions, latest change first
      tags: [submissions]
      parameters:
        - $ref: '#/components/parameters/SubmissionStatuses'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of submissions, without revisions and history.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: {$ref: '#/components/schemas/Submission'}
                  nextCursor: {$ref: '#/components/schemas/NextCursor'}
        default: {$ref: '#/components/responses/Error'}
  /submissions/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getSubmission
      summary: Get one of the caller's drafts or submissions
      tags: [submissions]
      responses:
        '200':
          description: The submission.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Submission'}
        default: {$ref: '#/components/responses/Error'}
    put:
      operationId: saveDraft
      summary: Save a draft, or private edits to a returned submission
      description: >-
        The client generates the id. Answers are stored unvalidated and without
        signatures. If another device has saved since baseDraftVersion, that copy
        stays and this one becomes a new draft, so the response has another id.
        Error codes: form_closed, form_not_found and already_submitted.
      tags: [submissions]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/DraftInput'}
      responses:
        '200':
          description: The saved draft.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Submission'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteDraft
      summary: Delete a draft, or discard the edits to a returned submission
      description: An unknown id succeeds. Any other status fails with already_submitted.
      tags: [submissions]
      responses:
        '204':
          description: The draft does not exist any more.
        default: {$ref: '#/components/responses/Error'}
  /submissions/{id}/submit:
    post:
      operationId: submitForm
      summary: Submit answers, or resubmit a returned submission
      description: >-
        No earlier draft is needed. A returned submission can be resubmitted after
        its form has closed. Field errors name answers.<key> or signaturePath.
        Error codes: form_closed, form_not_found and already_submitted.
      tags: [submissions]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SubmitInput'}
      responses:
        '200':
          description: The submission, with its reference number.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Submission'}
        default: {$ref: '#/components/responses/Error'}
  /admin/submissions:
    get:
      operationId: listSubmissionsForReview
      summary: List the submissions of the forms that the caller reviews
      tags: [review]
      parameters:
        - $ref: '#/components/parameters/SubmissionFormId'
        - $ref: '#/components/parameters/SubmissionStatuses'
        - $ref: '#/components/parameters/Query'
        - name: oldestFirst
          in: query
          description: Orders by submittedAt ascending instead of descending.
          schema: {type: boolean}
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of submissions. The query matches a reference number, or part of a name or email address.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: {$ref: '#/components/schemas/SubmissionSummary'}
                  nextCursor: {$ref: '#/components/schemas/NextCursor'}
        default: {$ref: '#/components/responses/Error'}
  /admin/submissions/export:
    get:
      operationId: exportSubmissions
      summary: Export the filtered submissions as CSV
      description: The export is recorded in the audit log.
      tags: [review]
      parameters:
        - $ref: '#/components/parameters/SubmissionFormId'
        - $ref: '#/components/parameters/SubmissionStatuses'
        - $ref: '#/components/parameters/Query'
      responses:
        '200':
          description: One row per submission, and one column per field of any exported version.
          content:
            text/csv:
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Error'}
  /admin/submissions/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getSubmissionForReview
      summary: Get a submission of a form that the caller reviews
      description: The view is recorded in the audit log.
      tags: [review]
      responses:
        '200':
          description: The submission, without the member's unsent edits.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Submission'}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: reviewSubmission
      summary: Set a submission's status, add a comment, or both
      description: An illegal transition or an outdated revisionNumber fails with invalid_submission_status.
      tags: [review]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ReviewInput'}
      responses:
        '200':
          description: The updated submission.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Submission'}
        default: {$ref: '#/components/responses/Error'}

components:
  parameters:
    SubmissionFormId:
      name: formId
      in: query
      schema: {type: string, format: uuid}
    SubmissionStatuses:
      name: status
      in: query
      description: Comma-separated. If omitted, every status matches.
      explode: false
      schema:
        type: array
        maxItems: 5
        items: {$ref: '#/components/schemas/SubmissionStatus'}
  schemas:
    SubmissionStatus:
      type: string
      enum: [draft, submitted, in_review, accepted, returned]
    Answers:
      type: object
      description: >-
        Values by field key. A checkbox has a boolean, a multichoice an array of
        options, and every other type a string: YYYY-MM-DD for a date, and a file
        path for a file or a signature. A number field also takes a JSON number.
      maxProperties: 200
      additionalProperties: true
    SignatureMethod:
      type: string
      enum: [drawn, typed]
    Signature:
      type: object
      required: [path, signedAt, method]
      properties:
        path: {$ref: '#/components/schemas/FilePath'}
        signedAt:
          type: string
          format: date-time
          description: The signing time by the phone's clock, and never after the receipt time.
        method: {$ref: '#/components/schemas/SignatureMethod'}
    FieldSignatureInput:
      type: object
      properties:
        signedAt: {type: string, format: date-time}
        method: {$ref: '#/components/schemas/SignatureMethod'}
    DraftInput:
      type: object
      required: [formId, answers]
      properties:
        formId: {type: string, format: uuid}
        formVersion:
          type: integer
          description: The version that was filled in. The default is the current one.
          minimum: 1
          maximum: 2147483647
        answers: {$ref: '#/components/schemas/Answers'}
        baseDraftVersion:
          type: integer
          description: The draftVersion that this device last received, or 0. If omitted, the stored draft is replaced.
          minimum: 0
          maximum: 2147483647
        deviceId:
          type: string
          description: A random id of the installation, so that a save whose response was lost does not conflict with the next.
          maxLength: 64
    SubmitInput:
      allOf:
        - $ref: '#/components/schemas/DraftInput'
        - type: object
          properties:
            signaturePath: {$ref: '#/components/schemas/FilePath'}
            signedAt: {type: string, format: date-time}
            signatureMethod: {$ref: '#/components/schemas/SignatureMethod'}
            fieldSignatures:
              type: object
              description: How and when each signature field was signed, by field key.
              maxProperties: 200
              additionalProperties: {$ref: '#/components/schemas/FieldSignatureInput'}
    ReviewInput:
      type: object
      properties:
        status: {$ref: '#/components/schemas/SubmissionStatus'}
        adminComment:
          type: string
          description: Shown to the member. Required to return a submission, and without status.
          maxLength: 2000
        revisionNumber:
          type: integer
          description: The number of the latest revision that the reviewer has seen.
          minimum: 1
          maximum: 2147483647
    Submission:
      type: object
      description: >-
        formVersion, form and answers are those of the owner's draft if hasDraft is
        true, and otherwise those of the latest revision.
      required: [id, formId, userId, userName, status, formVersion, form, isFormOpen, answers, files, hasDraft, draftVersion, isConflictCopy, updatedAt]
      properties:
        id: {type: string, format: uuid}
        formId: {type: string, format: uuid}
        userId: {type: string, format: uuid}
        userName: {type: string}
        status: {$ref: '#/components/schemas/SubmissionStatus'}
        referenceNumber: {type: integer, format: int64}
        formVersion: {type: integer}
        form: {$ref: '#/components/schemas/FormVersion'}
        isFormOpen: {type: boolean}
        answers: {$ref: '#/components/schemas/Answers'}
        signaturePath: {$ref: '#/components/schemas/FilePath'}
        files:
          type: array
          description: The files that the answers and revisions refer to.
          items: {$ref: '#/components/schemas/File'}
        adminComment:
          type: string
          description: The comment of the latest history event, if it has one.
        hasDraft: {type: boolean}
        draftVersion: {type: integer}
        isConflictCopy:
          type: boolean
          description: True for a draft that was split off because two devices changed one draft.
        updatedAt: {type: string, format: date-time}
        submittedAt: {type: string, format: date-time}
        revisions:
          type: array
          description: What was sent each time, oldest first.
          x-go-type-skip-optional-pointer: true
          items: {$ref: '#/components/schemas/SubmissionRevision'}
        history:
          type: array
          description: Every status change and comment, oldest first.
          x-go-type-skip-optional-pointer: true
          items: {$ref: '#/components/schemas/SubmissionEvent'}
    SubmissionRevision:
      type: object
      required: [number, form, answers, fieldSignatures, receivedAt, sha256]
      properties:
        number: {type: integer}
        form: {$ref: '#/components/schemas/FormVersion'}
        answers: {$ref: '#/components/schemas/Answers'}
        signature: {$ref: '#/components/schemas/Signature'}
        fieldSignatures:
          type: object
          additionalProperties: {$ref: '#/components/schemas/Signature'}
        receivedAt: {type: string, format: date-time}
        sha256:
          type: string
          description: The digest of the form version, the answers, the attached files and the signatures.
    SubmissionEvent:
      type: object
      required: [id, revisionNumber, createdAt]
      properties:
        id: {type: integer, format: int64}
        status: {$ref: '#/components/schemas/SubmissionStatus'}
        comment: {type: string}
        authorName:
          type: string
          description: Omitted once the author's account is deleted.
        revisionNumber: {type: integer}
        createdAt: {type: string, format: date-time}
    SubmissionSummary:
      type: object
      required: [id, formId, formTitle, userId, userName, status, referenceNumber, revisionNumber, submittedAt]
      properties:
        id: {type: string, format: uuid}
        formId: {type: string, format: uuid}
        formTitle: {type: string}
        userId: {type: string, format: uuid}
        userName: {type: string}
        status: {$ref: '#/components/schemas/SubmissionStatus'}
        referenceNumber: {type: integer, format: int64}
        revisionNumber: {type: integer}
        submittedAt: {type: string, format: date-time}
