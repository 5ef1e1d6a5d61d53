paths:
  /document-requests:
    get:
      operationId: listDocumentRequests
      summary: List the requests that were sent to the caller, newest first
      tags: [Documents]
      parameters:
        - name: isOpen
          in: query
          description: Selects the requests that accept a response, or those that do not.
          schema: {type: boolean}
        - name: documentId
          in: query
          description: Selects the caller's request for one document, which a notification route names.
          schema: {type: string, format: uuid}
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of requests.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: {$ref: '#/components/schemas/DocumentRequest'}
                  nextCursor: {$ref: '#/components/schemas/NextCursor'}
        default: {$ref: '#/components/responses/Error'}
  /document-requests/{id}:
    get:
      operationId: getDocumentRequest
      summary: Get a request that was sent to the caller
      tags: [Documents]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The request.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DocumentRequest'}
        default: {$ref: '#/components/responses/Error'}
  /document-requests/{id}/response:
    post:
      operationId: respondToDocumentRequest
      summary: Authorize, reject or correct a document
      description: >-
        A request takes one response, also after its due date. Error codes:
        document_already_answered and document_replaced.
      tags: [Documents]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/DocumentResponseInput'}
      responses:
        '200':
          description: The request with its response.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DocumentRequest'}
        default: {$ref: '#/components/responses/Error'}
  /document-requests/{id}/record:
    get:
      operationId: getDocumentResponseRecord
      summary: Get the printable record of a document response
      description: >-
        For the recipient, and for admins, whose view is recorded in the audit log.
        A request without a response is a 404.
      tags: [Records]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: A page that embeds its images and loads no other resource.
          content:
            text/html:
              schema: {type: string}
        default: {$ref: '#/components/responses/Error'}
  /submissions/{id}/record:
    get:
      operationId: getSubmissionRecord
      summary: Get the printable record of a submission
      description: >-
        For the owner, and for the form's reviewers, whose view is recorded in the
        audit log. A draft is a 404.
      tags: [Records]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: A page with every revision, which embeds its images and loads no other resource.
          content:
            text/html:
              schema: {type: string}
        default: {$ref: '#/components/responses/Error'}
  /admin/document-requests:
    post:
      operationId: sendDocument
      summary: Send a document, as one request per distinct recipient
      description: >-
        Field error codes: invalid_recipient for an unknown or suspended user or
        an unknown group, and no_recipients if nobody is selected.
      tags: [Documents]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SendDocumentInput'}
      responses:
        '201':
          description: The sent document.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SentDocument'}
        default: {$ref: '#/components/responses/Error'}
  /admin/document-requests/{id}:
    get:
      operationId: getAnsweredDocumentRequest
      summary: Get a recipient's response
      description: The view is recorded in the audit log. A request without a response is a 404.
      tags: [Documents]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The request with its response.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DocumentRequest'}
        default: {$ref: '#/components/responses/Error'}
  /admin/documents:
    get:
      operationId: listSentDocuments
      summary: List the sent documents, newest first
      tags: [Documents]
      parameters:
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of documents. The query matches part of a title.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: {$ref: '#/components/schemas/SentDocument'}
                  nextCursor: {$ref: '#/components/schemas/NextCursor'}
        default: {$ref: '#/components/responses/Error'}
  /admin/documents/{id}:
    get:
      operationId: getSentDocument
      summary: Get a sent document and its response counts
      tags: [Documents]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The document.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SentDocument'}
        default: {$ref: '#/components/responses/Error'}
  /admin/documents/{id}/requests:
    get:
      operationId: listSentDocumentRequests
      summary: List the recipients of a document and their states, by name
      tags: [Documents]
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: state
          in: query
          schema: {$ref: '#/components/schemas/DocumentRequestState'}
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of requests. The query matches part of a name or email address.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: {$ref: '#/components/schemas/DocumentRequestSummary'}
                  nextCursor: {$ref: '#/components/schemas/NextCursor'}
        default: {$ref: '#/components/responses/Error'}
  /admin/documents/{id}/reminders:
    post:
      operationId: sendDocumentReminder
      summary: Notify the recipients whose request is open
      description: >-
        At most once an hour per document. Error codes: document_reminder_too_soon
        and no_open_document_requests.
      tags: [Documents]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The document, with its new remindedAt.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SentDocument'}
        default: {$ref: '#/components/responses/Error'}

components:
  schemas:
    DocumentRequestState:
      type: string
      enum: [pending, authorized, rejected, corrected]
    DocumentRecipient:
      type: object
      required: [id, displayName, email]
      properties:
        id: {type: string, format: uuid}
        displayName: {type: string}
        email: {type: string}
        phone: {type: string}
    DocumentRequest:
      type: object
      required: [id, documentId, title, attachmentId, attachment, recipientUserId, recipient, state, isOpen, isOverdue, isCorrectedVersion, createdAt]
      properties:
        id: {type: string, format: uuid}
        documentId: {type: string, format: uuid}
        title: {type: string}
        attachmentId: {type: string, format: uuid}
        attachment: {$ref: '#/components/schemas/File'}
        senderName:
          type: string
          description: Omitted once the sender's account is deleted.
        recipientUserId: {type: string, format: uuid}
        recipient: {$ref: '#/components/schemas/DocumentRecipient'}
        dueAt: {type: string, format: date}
        state: {$ref: '#/components/schemas/DocumentRequestState'}
        isOpen:
          type: boolean
          description: True if the request is pending and no corrected version has replaced it.
        isOverdue:
          type: boolean
          description: >-
            True if the due date ended, in the community's time zone, before the
            response arrived or while the request is open.
        isCorrectedVersion: {type: boolean}
        replacementId:
          type: string
          format: uuid
          description: The same recipient's request for the corrected version.
        reason: {type: string}
        correctionText: {type: string}
        correctionPath: {$ref: '#/components/schemas/FilePath'}
        signaturePath: {$ref: '#/components/schemas/FilePath'}
        signature: {$ref: '#/components/schemas/Signature'}
        sha256:
          type: string
          description: The digest of the title, the attachment, the response and the signature.
        respondedAt: {type: string, format: date-time}
        createdAt: {type: string, format: date-time}
    DocumentRequestSummary:
      type: object
      required: [id, recipient, state, isOpen, isOverdue]
      properties:
        id: {type: string, format: uuid}
        recipient: {$ref: '#/components/schemas/DocumentRecipient'}
        state: {$ref: '#/components/schemas/DocumentRequestState'}
        isOpen: {type: boolean}
        isOverdue: {type: boolean}
        respondedAt: {type: string, format: date-time}
    DocumentResponseInput:
      type: object
      required: [state]
      properties:
        state:
          type: string
          description: authorized requires signaturePath.
          enum: [authorized, rejected, corrected]
        reason:
          type: string
          description: Required for rejected, with at least 5 characters after trimming.
          maxLength: 2000
        correctionText:
          type: string
          description: Required for corrected, which also takes a photo as correctionPath.
          maxLength: 2000
        correctionPath: {$ref: '#/components/schemas/FilePath'}
        signaturePath: {$ref: '#/components/schemas/FilePath'}
        signedAt: {type: string, format: date-time}
        signatureMethod: {$ref: '#/components/schemas/SignatureMethod'}
    SendDocumentInput:
      type: object
      description: The recipients are the union of userIds, groupIds and previousStates.
      required: [title, attachmentId]
      properties:
        title: {type: string, minLength: 1, maxLength: 120}
        attachmentId:
          type: string
          format: uuid
          description: A PDF or JPEG that the caller uploaded.
        userIds:
          type: array
          maxItems: 10000
          x-go-type-skip-optional-pointer: true
          items: {type: string, format: uuid}
        groupIds:
          type: array
          maxItems: 200
          x-go-type-skip-optional-pointer: true
          items: {type: string, format: uuid}
        dueAt: {type: string, format: date, nullable: true}
        previousDocumentId:
          type: string
          format: uuid
          description: >-
            Makes this a corrected version. Each recipient's request for the
            previous document keeps its state, and accepts no response any more.
        previousStates:
          type: array
          description: >-
            Selects the recipients of the previous document whose request has one
            of these states, unless they already have a corrected version.
          maxItems: 4
          x-go-type-skip-optional-pointer: true
          items: {$ref: '#/components/schemas/DocumentRequestState'}
    SentDocument:
      type: object
      required: [id, title, attachment, recipientCount, openCount, answeredCount, authorizedCount, rejectedCount, correctedCount, createdAt]
      properties:
        id: {type: string, format: uuid}
        title: {type: string}
        attachment: {$ref: '#/components/schemas/File'}
        dueAt: {type: string, format: date}
        senderName: {type: string}
        previousDocumentId: {type: string, format: uuid}
        recipientCount: {type: integer, format: int64}
        openCount: {type: integer, format: int64}
        answeredCount: {type: integer, format: int64}
        authorizedCount: {type: integer, format: int64}
        rejectedCount: {type: integer, format: int64}
        correctedCount: {type: integer, format: int64}
        remindedAt: {type: string, format: date-time}
        createdAt: {type: string, format: date-time}
