paths:
  /me/deletion-request:
    post:
      operationId: requestDeletion
      summary: Ask the admins to delete the signed-in user's account
      description: A repeated request keeps the first one's time and notifies nobody.
      tags: [Privacy]
      responses:
        '200':
          description: The user, with deletionRequestedAt.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: withdrawDeletionRequest
      summary: Withdraw the signed-in user's deletion request
      tags: [Privacy]
      responses:
        '200':
          description: The user, without deletionRequestedAt.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Error'}
  /me/export:
    get:
      operationId: exportOwnData
      summary: Download the signed-in user's records and files
      tags: [Privacy]
      responses:
        '200': {$ref: '#/components/responses/DataArchive'}
        default: {$ref: '#/components/responses/Error'}
  /admin/deletion-requests:
    get:
      operationId: listDeletionRequests
      summary: List the open deletion requests, oldest first
      tags: [Privacy]
      parameters:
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
                    items: {$ref: '#/components/schemas/DeletionCandidate'}
                  nextCursor: {$ref: '#/components/schemas/NextCursor'}
        default: {$ref: '#/components/responses/Error'}
  /admin/users/{id}/deletion:
    get:
      operationId: previewDeletion
      summary: Count what the deletion of an account would remove
      tags: [Privacy]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The account and its counts.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DeletionPreview'}
        default: {$ref: '#/components/responses/Error'}
  /admin/users/{id}/export:
    get:
      operationId: exportUserData
      summary: Download the records and files of an account that the caller can read
      description: >-
        The archive omits drafts, the forms that the caller does not review,
        likes, the Inbox, devices and admin messages. The export is recorded in
        the audit log.
      tags: [Privacy]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': {$ref: '#/components/responses/DataArchive'}
        default: {$ref: '#/components/responses/Error'}
components:
  responses:
    DataArchive:
      description: A ZIP archive of index.html, data.json and the files that both refer to.
      content:
        application/zip:
          schema: {type: string, format: binary}
  schemas:
    DeletionCandidate:
      type: object
      required: [id, displayName, email]
      properties:
        id: {type: string, format: uuid}
        displayName: {type: string}
        email: {type: string}
        deletionRequestedAt: {type: string, format: date-time}
    DeletionPreview:
      type: object
      required: [user, isLastAdmin, counts]
      properties:
        user: {$ref: '#/components/schemas/DeletionCandidate'}
        isLastAdmin: {type: boolean}
        counts: {$ref: '#/components/schemas/DeletionCounts'}
    DeletionCounts:
      type: object
      required: [submissionCount, documentRequestCount, ticketCount, checkInCount, fileCount, likeCount, notificationCount]
      properties:
        submissionCount:
          type: integer
          description: Includes drafts, so it does not reveal a submission that the caller cannot read.
        documentRequestCount: {type: integer}
        ticketCount: {type: integer}
        checkInCount: {type: integer}
        fileCount:
          type: integer
          description: The account's uploads, except those in posts and in other people's records.
        likeCount: {type: integer}
        notificationCount: {type: integer}
