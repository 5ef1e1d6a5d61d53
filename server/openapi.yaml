openapi: 3.0.3
info:
  title: Riverpost API
  version: 1.0.0
  description: |
    The server validates every request against this file, and derives these rules from it:

    - An operation requires a bearer token, unless its `security` is empty (the token is ignored)
      or contains `{}` (the token is optional, but must be valid if present).
    - An operation under `/admin` requires the admin role.
    - A JSON body is at most 1 MiB, and a multipart body at most 11 MiB.

    Strings are normalized to NFC before validation, and lengths count code points. A string that
    contains NUL is rejected. An empty query parameter is treated as absent or, with
    `allowEmptyValue`, as true.
security:
  - bearerAuth: []
tags:
  - name: Operations
    description: Health checks for process supervisors and load balancers.
  - name: Account
    description: Sign-in, sessions and the caller's profile.
  - name: Community
    description: The community's settings and the admin summary.
  - name: Feed
    description: Published items and likes.
  - name: Items
    description: Writing, scheduling and publishing items.
  - name: Emergencies
    description: Emergency updates and check-ins.
  - name: Files
    description: Uploads and downloads.
  - name: Notifications
    description: Devices, live connections and the Inbox.
  - name: Forms
    description: Forms and their versions.
  - name: Submissions
    description: Drafts, submissions and their review.
  - name: Documents
    description: Documents that are sent for authorization, and the responses.
  - name: Records
    description: Printable records of submissions and document responses.
  - name: Tickets
    description: Support tickets.
  - name: Admin threads
    description: Messages and approval requests between admins.
  - name: Users
    description: Accounts, group memberships and the roster import.
  - name: Groups
    description: The groups that content is addressed to.
  - name: Privacy
    description: Download and deletion of personal data.
  - name: Audit
    description: The audit log.
paths:
  /healthz:
    get:
      operationId: getLiveness
      summary: Check that the process is serving requests
      tags: [Operations]
      security: []
      responses:
        '200':
          description: The process is running.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Health'}
        default: {$ref: '#/components/responses/Error'}
  /readyz:
    get:
      operationId: getReadiness
      summary: Check that the database is reachable
      tags: [Operations]
      security: []
      responses:
        '200':
          description: The server can handle requests.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Health'}
        default: {$ref: '#/components/responses/Error'}
  /auth/code:
    post:
      operationId: sendSignInCode
      summary: Email a sign-in code
      description: >-
        The response is the same whether or not the address has an account. The
        code replaces earlier ones and expires after 10 minutes. Error codes:
        rate_limited (with a Retry-After header) and mail_unavailable.
      tags: [Account]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email:
                  type: string
                  maxLength: 320
      responses:
        '204':
          description: The mail server accepted the message.
        default: {$ref: '#/components/responses/Error'}
  /auth/verify:
    post:
      operationId: verifySignInCode
      summary: Exchange a sign-in code for a session token
      description: >-
        Creates the account if the address has none; the first account becomes
        an admin. Error codes: invalid_code, rate_limited (with a Retry-After
        header), account_suspended and bootstrap_restricted.
      tags: [Account]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, code]
              properties:
                email:
                  type: string
                  maxLength: 320
                code:
                  type: string
                  maxLength: 32
                  description: Six digits. White space is ignored.
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Session'}
        default: {$ref: '#/components/responses/Error'}
  /auth/session:
    delete:
      operationId: deleteSession
      summary: Sign out
      tags: [Account]
      responses:
        '204':
          description: The token is revoked.
        default: {$ref: '#/components/responses/Error'}
  /me:
    get:
      operationId: getMe
      summary: Get the signed-in user
      tags: [Account]
      responses:
        '200':
          description: The signed-in user.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateMe
      summary: Change the signed-in user's name or phone number
      tags: [Account]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                displayName:
                  type: string
                  maxLength: 100
                phone:
                  type: string
                  maxLength: 40
                  description: An empty string removes the number.
      responses:
        '200':
          description: The updated user.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Error'}
  /community:
    get:
      operationId: getCommunity
      summary: Get the community's settings
      tags: [Community]
      security: []
      responses:
        '200':
          description: The settings.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Community'}
        default: {$ref: '#/components/responses/Error'}
  /admin/community:
    patch:
      operationId: updateCommunity
      summary: Set up the community or change its settings
      description: The first request must contain name, timeZone and membershipPolicy.
      tags: [Community]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                name:
                  type: string
                  maxLength: 100
                timeZone:
                  type: string
                  maxLength: 64
                  pattern: '^(UTC|[A-Z][A-Za-z]+(/[A-Za-z0-9_+-]+)+)$'
                officePhone:
                  type: string
                  maxLength: 40
                  description: An empty string removes the number.
                membershipPolicy: {$ref: '#/components/schemas/MembershipPolicy'}
      responses:
        '200':
          description: The updated settings.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Community'}
        default: {$ref: '#/components/responses/Error'}
  /feed:
    get:
      operationId: getFeed
      summary: List the published items that the caller can see, newest first
      description: >-
        Unexpired emergencies are in pinnedItems of the first page, whatever the
        category, and not in items. A search pins nothing and lists them in items.
      tags: [Feed]
      security: [{}, {bearerAuth: []}]
      parameters:
        - name: category
          in: query
          schema: {$ref: '#/components/schemas/ItemCategory'}
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of the feed.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/FeedPage'}
        default: {$ref: '#/components/responses/Error'}
  /items:
    get:
      operationId: listItems
      summary: Get several items with their full text, for reading offline
      tags: [Feed]
      security: [{}, {bearerAuth: []}]
      parameters:
        - name: ids
          in: query
          required: true
          explode: false
          schema:
            type: array
            minItems: 1
            maxItems: 50
            items: {type: string, format: uuid}
      responses:
        '200':
          description: The requested items that the caller can see, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items: {$ref: '#/components/schemas/Item'}
        default: {$ref: '#/components/responses/Error'}
  /items/{id}:
    get:
      operationId: getItem
      summary: Get a published item that the caller can see
      tags: [Feed]
      security: [{}, {bearerAuth: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The item.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Item'}
        default: {$ref: '#/components/responses/Error'}
  /items/{id}/like:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: likeItem
      summary: Like an item
      tags: [Feed]
      responses:
        '204':
          description: The caller likes the item.
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: unlikeItem
      summary: Remove the caller's like from an item
      tags: [Feed]
      responses:
        '204':
          description: The caller does not like the item.
        default: {$ref: '#/components/responses/Error'}
  /likes:
    get:
      operationId: listLikedItems
      summary: List the caller's liked items, newest like first
      tags: [Feed]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of the liked items that the caller can still see.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: {$ref: '#/components/schemas/ItemSummary'}
                  nextCursor: {$ref: '#/components/schemas/NextCursor'}
        default: {$ref: '#/components/responses/Error'}

  /admin/items:
    get:
      operationId: listAdminItems
      summary: List items of any audience, latest publishAt first
      tags: [Items]
      parameters:
        - name: status
          in: query
          schema: {$ref: '#/components/schemas/ItemStatus'}
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of items.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: {$ref: '#/components/schemas/AdminItemSummary'}
                  nextCursor: {$ref: '#/components/schemas/NextCursor'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createItem
      summary: Save a new item as a draft, schedule it or publish it
      description: Scheduling and publishing fail with community_not_set_up until the community is set up.
      tags: [Items]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ItemInput'}
      responses:
        '201':
          description: The new item.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AdminItem'}
        default: {$ref: '#/components/responses/Error'}
  /admin/items/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getAdminItem
      summary: Get an item of any status for editing
      tags: [Items]
      responses:
        '200':
          description: The item.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AdminItem'}
        default: {$ref: '#/components/responses/Error'}
    put:
      operationId: updateItem
      summary: Replace an item's content, audience and status
      description: >-
        An item that has been published cannot become a draft or be scheduled
        again (invalid_item_status).
      tags: [Items]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ItemInput'}
      responses:
        '200':
          description: The updated item.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AdminItem'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteItem
      summary: Delete a draft or a scheduled item
      tags: [Items]
      responses:
        '204':
          description: The item is deleted.
        default: {$ref: '#/components/responses/Error'}
  /admin/items/{id}/archive:
    post:
      operationId: archiveItem
      summary: Remove a published item from the feed
      tags: [Items]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: The item is archived.
        default: {$ref: '#/components/responses/Error'}
  /admin/items/{id}/restore:
    post:
      operationId: restoreItem
      summary: Return an archived item to the feed at its original publishAt, without notifying
      tags: [Items]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: The item is published.
        default: {$ref: '#/components/responses/Error'}
  /admin/recipient-count:
    get:
      operationId: getRecipientCount
      summary: Count the accounts that an item with this audience notifies
      tags: [Items]
      parameters:
        - name: audience
          in: query
          required: true
          schema: {$ref: '#/components/schemas/Audience'}
        - name: groupIds
          in: query
          explode: false
          schema:
            type: array
            maxItems: 50
            items: {type: string, format: uuid}
      responses:
        '200':
          description: The number of distinct accounts.
          content:
            application/json:
              schema:
                type: object
                required: [recipientCount]
                properties:
                  recipientCount: {type: integer, format: int64}
        default: {$ref: '#/components/responses/Error'}
  /admin/groups:
    get:
      operationId: listGroups
      summary: List all groups by name
      tags: [Groups]
      responses:
        '200':
          description: Every group, in one page.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: {$ref: '#/components/schemas/AdminGroup'}
                  nextCursor: {$ref: '#/components/schemas/NextCursor'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createGroup
      summary: Create a group
      description: Names are unique regardless of letter case (group_name_taken).
      tags: [Groups]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/GroupInput'}
      responses:
        '201':
          description: The new group.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AdminGroup'}
        default: {$ref: '#/components/responses/Error'}
  /admin/groups/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: updateGroup
      summary: Replace a group's name and description
      tags: [Groups]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/GroupInput'}
      responses:
        '200':
          description: The updated group.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AdminGroup'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteGroup
      summary: Delete a group and its memberships
      description: A group in the audience of an item or a form cannot be deleted (group_in_use).
      tags: [Groups]
      responses:
        '204':
          description: The group is deleted.
        default: {$ref: '#/components/responses/Error'}

  /files:
    post:
      operationId: uploadFile
      summary: Upload a PDF, JPEG or PNG
      description: >-
        The type is detected from the content. A PDF is stored byte for byte. An
        image is stored upright and without metadata, and gets a thumbnail.
        Error codes: file_too_large (over 10,485,760 bytes),
        unsupported_file_type, image_too_large (over 50 megapixels),
        invalid_image, incomplete_upload and storage_unavailable.
      tags: [Files]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file:
                  type: string
                  format: binary
                  description: Its filename parameter may be percent-encoded.
      responses:
        '201':
          description: The stored file.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/File'}
        default: {$ref: '#/components/responses/Error'}
  /files/{id}:
    get:
      operationId: downloadFile
      summary: Download a file or its thumbnail
      description: >-
        A file is readable by its uploader and by whoever can read a record that
        refers to it. Any other file, and the thumbnail of a PDF, is a 404.
      tags: [Files]
      security: [{}, {bearerAuth: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: variant
          in: query
          schema: {$ref: '#/components/schemas/FileVariant'}
      responses:
        '200':
          description: The content, as application/pdf, image/jpeg or image/png.
          content:
            '*/*':
              schema:
                type: string
                format: binary
        default: {$ref: '#/components/responses/Error'}
  /files/{id}/metadata:
    get:
      operationId: getFileMetadata
      summary: Get the name, type and size of a file
      tags: [Files]
      security: [{}, {bearerAuth: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The file.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/File'}
        default: {$ref: '#/components/responses/Error'}
  /devices:
    put:
      operationId: registerDevice
      summary: Register a device for pushes, or change its topics
      description: >-
        The token is bound to the caller's session and is deleted with it. A
        visitor's device receives public items. Without a token in the request,
        the server issues one.
      tags: [Notifications]
      security: [{}, {bearerAuth: []}]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/DeviceInput'}
      responses:
        '200':
          description: The stored device.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Device'}
        default: {$ref: '#/components/responses/Error'}
  /devices/unregister:
    post:
      operationId: unregisterDevice
      summary: Delete a device token and close its connections
      tags: [Notifications]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [token]
              properties:
                token: {$ref: '#/components/schemas/DeviceToken'}
      responses:
        '204':
          description: The token does not exist any more.
        default: {$ref: '#/components/responses/Error'}
  /devices/pushes:
    get:
      operationId: listRecentPushes
      summary: List the pushes that a device may have missed, newest first
      description: >-
        At most 50 unread pushes of the last 72 hours. The client discards the
        ids that it has already shown.
      tags: [Notifications]
      security: []
      parameters:
        - $ref: '#/components/parameters/DeviceTokenHeader'
      responses:
        '200':
          description: The pushes.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items: {$ref: '#/components/schemas/Push'}
        default: {$ref: '#/components/responses/Error'}
  /websocket:
    get:
      operationId: openWebSocket
      summary: Receive pushes and refresh events over a WebSocket
      description: Each text message from the server is a LiveFrame. The client sends no messages.
      tags: [Notifications]
      security: []
      parameters:
        - name: Sec-WebSocket-Protocol
          in: header
          required: true
          description: The subprotocol riverpost.v1, then the device token as a second subprotocol.
          schema: {type: string, maxLength: 600, pattern: '^riverpost\.v1, *[!-~]+$'}
      responses:
        '101':
          description: The connection was upgraded.
        default: {$ref: '#/components/responses/Error'}
  /event-stream:
    get:
      operationId: openEventStream
      summary: Receive pushes and refresh events as server-sent events
      description: >-
        For networks that block WebSockets. The data of each message is a
        LiveFrame. An event named end precedes the end of the response.
      tags: [Notifications]
      security: []
      parameters:
        - $ref: '#/components/parameters/DeviceTokenHeader'
      responses:
        '200':
          description: The stream.
          content:
            text/event-stream:
              schema: {$ref: '#/components/schemas/LiveFrame'}
        default: {$ref: '#/components/responses/Error'}
  /notifications:
    get:
      operationId: listNotifications
      summary: List the caller's Inbox, newest first
      description: Entries about items that the caller can no longer see are omitted.
      tags: [Notifications]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of the Inbox.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/NotificationPage'}
        default: {$ref: '#/components/responses/Error'}
  /notifications/read:
    post:
      operationId: markNotificationsRead
      summary: Mark Inbox entries as read
      tags: [Notifications]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                ids:
                  description: Omit to mark every entry.
                  type: array
                  maxItems: 100
                  items: {type: string, format: uuid}
      responses:
        '204':
          description: The entries are read.
        default: {$ref: '#/components/responses/Error'}
  /tickets:
    get:
      operationId: listTickets
      summary: List the caller's support tickets
      tags: [Tickets]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of tickets, most recently changed first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TicketPage'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createTicket
      summary: Open a support ticket
      tags: [Tickets]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TicketInput'}
      responses:
        '201':
          description: The new ticket.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Ticket'}
        default: {$ref: '#/components/responses/Error'}
  /tickets/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getTicket
      summary: Get a ticket and one page of its messages
      description: Only the ticket's owner and admins can read it.
      tags: [Tickets]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: The ticket.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Ticket'}
        default: {$ref: '#/components/responses/Error'}
  /tickets/{id}/messages:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: addTicketMessage
      summary: Reply to a ticket
      description: >-
        The owner's reply sets the state to open, and another admin's reply sets it
        to answered. A closed ticket fails with ticket_closed.
      tags: [Tickets]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TicketMessageInput'}
      responses:
        '201':
          description: The new message.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TicketMessage'}
        default: {$ref: '#/components/responses/Error'}
  /tickets/{id}/close:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: closeTicket
      summary: Close a ticket, as its owner or an admin
      description: A closed ticket fails with ticket_closed.
      tags: [Tickets]
      responses:
        '200':
          description: The closed ticket.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Ticket'}
        default: {$ref: '#/components/responses/Error'}
  /tickets/{id}/read:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: markTicketRead
      summary: Record that the owner has read a ticket
      description: It has no effect for an admin who is not the owner.
      tags: [Tickets]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ThreadReadInput'}
      responses:
        '204':
          description: The version is recorded.
        default: {$ref: '#/components/responses/Error'}
  /admin/tickets:
    get:
      operationId: listDeskTickets
      summary: List every user's tickets
      tags: [Tickets]
      parameters:
        - name: state
          in: query
          description: If omitted, every state matches.
          schema: {$ref: '#/components/schemas/TicketState'}
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of tickets, oldest first for the state open, and otherwise most recently changed first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TicketPage'}
        default: {$ref: '#/components/responses/Error'}
  /admin/threads:
    get:
      operationId: listAdminThreads
      summary: List the threads of which the caller is a member
      tags: [Admin threads]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of threads, most recently changed first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: {$ref: '#/components/schemas/AdminThread'}
                  nextCursor: {$ref: '#/components/schemas/NextCursor'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createAdminThread
      summary: Start a thread with other admins
      tags: [Admin threads]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AdminThreadInput'}
      responses:
        '201':
          description: The id of the new thread. The response is stored with its Idempotency-Key, so it names nobody.
          content:
            application/json:
              schema:
                type: object
                required: [id]
                properties:
                  id: {type: string, format: uuid}
        default: {$ref: '#/components/responses/Error'}
  /admin/threads/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getAdminThread
      summary: Get a thread and one page of its messages
      description: Only the thread's members can read it.
      tags: [Admin threads]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: The thread.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AdminThread'}
        default: {$ref: '#/components/responses/Error'}
  /admin/threads/{id}/messages:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: addAdminMessage
      summary: Add a message or an approval request to a thread
      tags: [Admin threads]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AdminMessageInput'}
      responses:
        '201':
          description: The new message.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AdminMessage'}
        default: {$ref: '#/components/responses/Error'}
  /admin/threads/{id}/messages/{messageId}/decision:
    parameters:
      - $ref: '#/components/parameters/Id'
      - name: messageId
        in: path
        required: true
        schema: {type: string, format: uuid}
    post:
      operationId: decideApproval
      summary: Approve or decline an approval request
      description: >-
        The request's author gets 403 own_approval_request. A message whose approval
        is not requested, as after another decision, gets 409 approval_not_requested.
      tags: [Admin threads]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ApprovalDecisionInput'}
      responses:
        '200':
          description: The decided message.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AdminMessage'}
        default: {$ref: '#/components/responses/Error'}
  /admin/threads/{id}/read:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: markAdminThreadRead
      summary: Record that the caller has read a thread
      tags: [Admin threads]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ThreadReadInput'}
      responses:
        '204':
          description: The version is recorded.
        default: {$ref: '#/components/responses/Error'}

  /forms:
    get:
      operationId: listForms
      summary: List the open forms that the caller can see, by title
      description: Each form is complete, so that it can be filled in offline.
      tags: [Forms]
      security: [{}, {bearerAuth: []}]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of forms.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: {$ref: '#/components/schemas/Form'}
                  nextCursor: {$ref: '#/components/schemas/NextCursor'}
        default: {$ref: '#/components/responses/Error'}
  /forms/{id}:
    get:
      operationId: getForm
      summary: Get the current version of a form, open or closed
      tags: [Forms]
      security: [{}, {bearerAuth: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The form.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Form'}
        default: {$ref: '#/components/responses/Error'}
  /forms/{id}/availability:
    get:
      operationId: getFormAvailability
      summary: Report whether the caller can fill in a form that an item links to, or why not
      tags: [Forms]
      security: [{}, {bearerAuth: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The availability.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/FormAvailability'}
        default: {$ref: '#/components/responses/Error'}
  /admin/forms:
    get:
      operationId: listAdminForms
      summary: List forms of any audience, by title
      tags: [Forms]
      parameters:
        - name: open
          in: query
          schema: {type: boolean}
        - name: reviewedByMe
          in: query
          description: If true, lists only the forms whose submissions the caller reviews.
          schema: {type: boolean}
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of forms.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: {$ref: '#/components/schemas/AdminForm'}
                  nextCursor: {$ref: '#/components/schemas/NextCursor'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createForm
      summary: Create a form
      tags: [Forms]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/FormInput'}
      responses:
        '201':
          description: The new form, at version 1.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AdminForm'}
        default: {$ref: '#/components/responses/Error'}
  /admin/forms/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getAdminForm
      summary: Get a form for editing
      tags: [Forms]
      responses:
        '200':
          description: The form.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AdminForm'}
        default: {$ref: '#/components/responses/Error'}
    put:
      operationId: updateForm
      summary: Replace a form's content and settings
      description: >-
        A change to title, description, fields or requiresSignature creates a new
        version. Only a reviewer changes the reviewers, unless no active reviewer
        remains (reviewer_required).
      tags: [Forms]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/FormInput'}
      responses:
        '200':
          description: The updated form.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AdminForm'}
        default: {$ref: '#/components/responses/Error'}

  /submissions:
    get:
      operationId: listSubmissions
      summary: List the caller's drafts and submissions, latest change first
      tags: [Submissions]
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
      tags: [Submissions]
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
      tags: [Submissions]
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
      tags: [Submissions]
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
      tags: [Submissions]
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
      tags: [Submissions]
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
      tags: [Submissions]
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
      tags: [Submissions]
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
      tags: [Submissions]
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

  /items/{id}/check-in:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getOwnCheckIn
      summary: Get the caller's answer to an emergency's check-in
      tags: [Emergencies]
      responses:
        '200':
          description: checkIn is absent if the caller has not answered.
          content:
            application/json:
              schema:
                type: object
                properties:
                  checkIn: {$ref: '#/components/schemas/CheckIn'}
        default: {$ref: '#/components/responses/Error'}
    put:
      operationId: answerCheckIn
      summary: Give or change the caller's answer to an emergency's check-in
      description: >-
        An answer is accepted after the emergency has ended too, because it may have
        waited offline. It fails with 409 check_in_not_requested, or with 409
        check_in_superseded if the stored answer has a later answeredAt.
      tags: [Emergencies]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CheckInInput'}
      responses:
        '200':
          description: The stored answer.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CheckIn'}
        default: {$ref: '#/components/responses/Error'}
  /admin/emergencies:
    get:
      operationId: listEmergencies
      summary: List the published emergencies of any audience, latest expiresAt first
      tags: [Emergencies]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of emergencies.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: {$ref: '#/components/schemas/EmergencySummary'}
                  nextCursor: {$ref: '#/components/schemas/NextCursor'}
        default: {$ref: '#/components/responses/Error'}
  /admin/emergencies/{id}:
    get:
      operationId: getEmergency
      summary: Get a published emergency with its updates and check-in counts
      tags: [Emergencies]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The emergency.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Emergency'}
        default: {$ref: '#/components/responses/Error'}
  /admin/emergencies/{id}/updates:
    post:
      operationId: postEmergencyUpdate
      summary: Post an update, extend the emergency, or end it with an all-clear
      description: >-
        An extension pins an expired emergency again. After an all-clear, every
        kind fails with 409 emergency_ended.
      tags: [Emergencies]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/EmergencyUpdateInput'}
      responses:
        '201':
          description: The emergency with the new update.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Emergency'}
        default: {$ref: '#/components/responses/Error'}
  /admin/emergencies/{id}/check-ins:
    get:
      operationId: listRespondents
      summary: List the emergency's audience, and anyone else who has answered
      description: With status need_help the oldest answer is first. Otherwise the order is by name.
      tags: [Emergencies]
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: status
          in: query
          schema:
            type: string
            enum: [need_help, no_answer, safe]
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of people.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: {$ref: '#/components/schemas/Respondent'}
                  nextCursor: {$ref: '#/components/schemas/NextCursor'}
        default: {$ref: '#/components/responses/Error'}
  /admin/emergencies/{id}/check-ins/export:
    get:
      operationId: exportCheckIns
      summary: Export the check-in list as CSV
      description: The export is recorded in the audit log.
      tags: [Emergencies]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: One row per person, in the order need help, no answer, safe.
          content:
            text/csv:
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Error'}
  /admin/emergencies/{id}/check-ins/{userId}:
    put:
      operationId: recordCheckIn
      summary: Record an answer that a person gave by phone or in person
      tags: [Emergencies]
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: userId
          in: path
          required: true
          schema: {type: string, format: uuid}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CheckInInput'}
      responses:
        '200':
          description: The stored answer.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CheckIn'}
        default: {$ref: '#/components/responses/Error'}
  /admin/emergencies/{id}/reminders:
    post:
      operationId: sendCheckInReminder
      summary: Notify and email the people who have not answered
      description: >-
        It fails with 409 emergency_not_active after the expiry, and with 409
        check_in_reminded_recently within 5 minutes of the previous reminder.
      tags: [Emergencies]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The number of people who are reminded.
          content:
            application/json:
              schema:
                type: object
                required: [recipientCount]
                properties:
                  recipientCount: {type: integer}
        default: {$ref: '#/components/responses/Error'}

  /admin/users:
    get:
      operationId: listUsers
      summary: List accounts by name
      description: The query matches the name and the email address.
      tags: [Users]
      parameters:
        - name: role
          in: query
          schema: {$ref: '#/components/schemas/Role'}
        - name: groupId
          in: query
          schema: {type: string, format: uuid}
        - name: status
          in: query
          schema: {$ref: '#/components/schemas/UserStatus'}
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of accounts.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: {$ref: '#/components/schemas/User'}
                  nextCursor: {$ref: '#/components/schemas/NextCursor'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createUser
      summary: Add an approved member, who can then sign in with that address
      description: 'Error code: email_taken.'
      tags: [Users]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/UserInput'}
      responses:
        '201':
          description: The new account.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Error'}
  /admin/users/{id}:
    get:
      operationId: getUser
      summary: Get an account
      tags: [Users]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateUser
      summary: Change an account's role, groups, approval, suspension or contact details
      description: >-
        An omitted field keeps its value. A role or a group also approves the
        account. Error codes: user_not_found and last_admin.
      tags: [Users]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/UserChanges'}
      responses:
        '200':
          description: The updated account.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteUser
      summary: Delete an account with its records and stored files
      description: >-
        The account's posts, and its replies and decisions on other people's
        records, stay without an author. Error codes: user_not_found,
        last_admin and deletion_not_requested.
      tags: [Privacy]
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: onlyIfRequested
          in: query
          description: Refuses the deletion if the user has no open request.
          allowEmptyValue: true
          schema: {type: boolean}
      responses:
        '204':
          description: The account is deleted, and its sessions and connections are closed.
        default: {$ref: '#/components/responses/Error'}
  /admin/users/{id}/sessions:
    delete:
      operationId: revokeUserSessions
      summary: Sign an account out on all its devices
      tags: [Users]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: The account's tokens are revoked and its connections are closed.
        default: {$ref: '#/components/responses/Error'}
  /admin/groups/{id}/members:
    post:
      operationId: addGroupMembers
      summary: Add accounts to a group, which also approves them
      description: 'Their other groups are kept. Error codes: group_not_found and user_not_found.'
      tags: [Users]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [userIds]
              properties:
                userIds:
                  type: array
                  minItems: 1
                  maxItems: 200
                  items: {type: string, format: uuid}
      responses:
        '204':
          description: Every account is a member of the group.
        default: {$ref: '#/components/responses/Error'}
  /admin/groups/{id}/members/{userId}:
    delete:
      operationId: removeGroupMember
      summary: Remove an account from a group
      tags: [Users]
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: userId
          in: path
          required: true
          schema: {type: string, format: uuid}
      responses:
        '204':
          description: The account is not a member of the group.
        default: {$ref: '#/components/responses/Error'}
  /admin/audit-events:
    get:
      operationId: listAuditEvents
      summary: List the audit log, newest first
      description: >-
        An event about one submission has a target and a subject only for an
        admin who reviews its form.
      tags: [Audit]
      parameters:
        - name: userId
          in: query
          description: Matches the events whose actor or subject is this user.
          schema: {type: string, format: uuid}
        - name: action
          in: query
          explode: false
          x-go-type-skip-optional-pointer: true
          schema:
            type: array
            maxItems: 100
            items: {type: string, maxLength: 100}
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of events.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: {$ref: '#/components/schemas/AuditEvent'}
                  nextCursor: {$ref: '#/components/schemas/NextCursor'}
        default: {$ref: '#/components/responses/Error'}
  /admin/users/import:
    post:
      operationId: importRoster
      summary: Create and update accounts from a CSV file or an .xlsx workbook
      description: >-
        The type is detected from the content. The import is one transaction,
        and repeating it changes nothing. It approves each account and adds it
        to groups. It never changes a role, clears a value, or removes an
        account or a membership. Error codes: file_too_large (over 10,485,760
        bytes), incomplete_upload, roster_too_many_rows (over 50,000),
        roster_too_many_groups (over 200 new groups), roster_workbook_too_large
        (over 64 MiB unpacked, or 256 columns), roster_unsupported_type,
        roster_unsupported_encoding, roster_legacy_workbook,
        roster_encrypted_workbook, roster_invalid_workbook,
        roster_multiple_sheets, roster_missing_header, roster_empty and
        roster_invalid_quote (with a field error for rows.{rowNumber}).
      tags: [Users]
      parameters:
        - name: dryRun
          in: query
          description: >-
            Returns the report without changing anything. The parameter without
            a value means true.
          allowEmptyValue: true
          schema: {type: boolean}
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: {type: string, format: binary}
      responses:
        '200':
          description: What the import changed or, in a dry run, would change.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/RosterReport'}
        default: {$ref: '#/components/responses/Error'}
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
  /admin/summary:
    get:
      operationId: getAdminSummary
      summary: Count what is waiting for the caller, and what each admin area holds
      tags: [Community]
      responses:
        '200':
          description: The counts. They include only records that the caller can read.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AdminSummary'}
        default: {$ref: '#/components/responses/Error'}
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema:
        type: string
        format: uuid
    Cursor:
      name: cursor
      in: query
      description: The nextCursor of the previous page. Omit it for the first page.
      x-go-type-skip-optional-pointer: true
      schema:
        type: string
    Query:
      name: query
      in: query
      description: Words that must each occur, in any order, ignoring case and accents.
      x-go-type-skip-optional-pointer: true
      schema:
        type: string
        maxLength: 200
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: >-
        Makes a write safe to resend for 90 days. The same key and request
        return the first successful response; the same key with another request
        is a 409 with the code idempotency_key_reused. Keys are scoped to the
        user. Every signed-in write except an upload accepts this header.
      schema:
        type: string
        maxLength: 200
    DeviceTokenHeader:
      name: Device-Token
      in: header
      required: true
      description: Authenticates the device. An unknown or revoked token gives 401.
      schema: {$ref: '#/components/schemas/DeviceToken'}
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
  responses:
    Error:
      description: >-
        Any operation can fail with 400 bad_request, validation_failed or
        invalid_cursor; 401 unauthenticated; 403 admin_required; 413
        body_too_large; 415 unsupported_media_type; 429 rate_limited; 500
        internal_error; or 503 database_unavailable or timeout.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/ApiError'}
    DataArchive:
      description: A ZIP archive of index.html, data.json and the files that both refer to.
      content:
        application/zip:
          schema: {type: string, format: binary}
  schemas:
    ApiError:
      type: object
      required: [code, message]
      properties:
        code:
          type: string
          description: A stable identifier, which the app maps to the user's words.
        message:
          type: string
          description: A technical description for developers.
        fieldErrors:
          type: array
          x-go-type-skip-optional-pointer: true
          items: {$ref: '#/components/schemas/FieldError'}
    FieldError:
      type: object
      required: [field, code, message]
      properties:
        field:
          type: string
          description: The parameter name, or the dotted path in the body.
        code:
          type: string
          description: required, too_short, too_long, invalid, or a code of the operation.
        message:
          type: string
    NextCursor:
      type: string
      nullable: true
      description: The cursor of the next page, or null on the last page.
    Health:
      type: object
      required: [status]
      properties:
        status:
          type: string
          enum: [ok]
    Session:
      type: object
      required: [token, user]
      properties:
        token:
          type: string
          description: The bearer token. It expires after 90 days without use.
        user: {$ref: '#/components/schemas/User'}
    Role:
      type: string
      enum: [member, admin]
    GroupReference:
      type: object
      required: [id, name]
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
    User:
      type: object
      required:
        - id
        - authId
        - email
        - displayName
        - role
        - groupIds
        - groups
        - isApprovalPending
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        authId:
          type: string
          description: The sign-in identifier, which is the email address in lower case.
        email:
          type: string
        displayName:
          type: string
          description: Empty until the user or an admin enters a name.
        phone:
          type: string
        role: {$ref: '#/components/schemas/Role'}
        groupIds:
          type: array
          items:
            type: string
            format: uuid
        groups:
          type: array
          items: {$ref: '#/components/schemas/GroupReference'}
        isApprovalPending:
          type: boolean
          description: True while the account sees only public content because it awaits approval.
        createdAt:
          type: string
          format: date-time
        suspendedAt:
          type: string
          format: date-time
        deletionRequestedAt:
          type: string
          format: date-time
    MembershipPolicy:
      type: string
      description: >-
        Under open, every signed-in account is a member. Under approval, an
        account sees only public content until an admin approves it.
      enum: [open, approval]
    Community:
      type: object
      required: [name, timeZone, membershipPolicy, isSetUp]
      properties:
        name:
          type: string
          description: Empty until the community is set up.
        timeZone:
          type: string
          description: An IANA name, such as America/Vancouver.
        officePhone:
          type: string
        membershipPolicy: {$ref: '#/components/schemas/MembershipPolicy'}
        isSetUp:
          type: boolean
    Audience:
      type: string
      enum: [public, members, groups]
    ItemCategory:
      type: string
      enum: [news, event, job, document, form, press]
    ItemSummary:
      type: object
      description: What a feed card shows.
      required: [id, category, title, excerpt, imagePaths, isEmergency, checkInRequested, publishAt, updatedAt, liked]
      properties:
        id: {type: string, format: uuid}
        category: {$ref: '#/components/schemas/ItemCategory'}
        title: {type: string}
        excerpt: {type: string, description: The start of the body as plain text.}
        imagePaths:
          type: array
          description: The first image only.
          maxItems: 1
          items: {type: string}
        isEmergency: {type: boolean}
        expiresAt: {type: string, format: date-time}
        endedAt: {type: string, format: date-time, description: The time of an emergency's all-clear.}
        checkInRequested: {type: boolean}
        eventStart: {type: string, format: date-time}
        eventEnd: {type: string, format: date-time}
        jobClosesAt: {type: string, format: date}
        publishAt: {type: string, format: date-time}
        updatedAt: {type: string, format: date-time}
        liked: {type: boolean}
    Item:
      type: object
      required: [id, category, title, excerpt, body, imagePaths, attachmentIds, attachments, audience, isEmergency, updates, checkInRequested, publishAt, updatedAt, liked]
      properties:
        id: {type: string, format: uuid}
        category: {$ref: '#/components/schemas/ItemCategory'}
        title: {type: string}
        excerpt: {type: string}
        body: {type: string, description: Markdown.}
        imagePaths:
          type: array
          items: {type: string}
        attachmentIds:
          type: array
          items: {type: string, format: uuid}
        attachments:
          type: array
          items: {$ref: '#/components/schemas/File'}
        audience: {$ref: '#/components/schemas/Audience'}
        isEmergency: {type: boolean}
        expiresAt: {type: string, format: date-time}
        endedAt: {type: string, format: date-time, description: The time of an emergency's all-clear.}
        updates:
          type: array
          description: The follow-ups of an emergency, newest first.
          items: {$ref: '#/components/schemas/EmergencyUpdate'}
        checkInRequested: {type: boolean}
        eventStart: {type: string, format: date-time}
        eventEnd: {type: string, format: date-time}
        eventLocation: {type: string}
        jobClosesAt: {type: string, format: date}
        formId: {type: string, format: uuid}
        publishAt: {type: string, format: date-time}
        updatedAt: {type: string, format: date-time}
        liked: {type: boolean}
    FeedPage:
      type: object
      required: [pinnedItems, items, nextCursor]
      properties:
        pinnedItems:
          type: array
          items: {$ref: '#/components/schemas/ItemSummary'}
        items:
          type: array
          items: {$ref: '#/components/schemas/ItemSummary'}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
    ItemStatus:
      type: string
      enum: [draft, scheduled, published, archived]
    ItemInput:
      type: object
      description: >-
        Fields that do not apply are discarded: the event fields unless category is
        event, jobClosesAt unless it is job, groupIds unless audience is groups, and
        expiresAt and checkInRequested unless isEmergency is true. An event requires
        eventStart unless it is a draft.
      required: [category, title, audience, status]
      properties:
        id:
          type: string
          format: uuid
          description: The client-generated id of a new item. Ignored in an update.
        category: {$ref: '#/components/schemas/ItemCategory'}
        title: {type: string, minLength: 1, maxLength: 120}
        body: {type: string, maxLength: 20000, description: Markdown.}
        imagePaths:
          type: array
          maxItems: 10
          uniqueItems: true
          items: {$ref: '#/components/schemas/FilePath'}
        attachmentIds:
          type: array
          maxItems: 10
          uniqueItems: true
          items: {type: string, format: uuid}
        audience: {$ref: '#/components/schemas/Audience'}
        groupIds:
          type: array
          maxItems: 50
          items: {type: string, format: uuid}
        isEmergency: {type: boolean}
        expiresAt:
          type: string
          format: date-time
          nullable: true
          description: Defaults to 72 hours after publishing.
        checkInRequested: {type: boolean}
        eventStart: {type: string, format: date-time, nullable: true}
        eventEnd: {type: string, format: date-time, nullable: true}
        eventLocation: {type: string, maxLength: 200, nullable: true}
        jobClosesAt: {type: string, format: date, nullable: true}
        formId: {type: string, format: uuid, nullable: true}
        status: {$ref: '#/components/schemas/ItemStatus'}
        publishAt:
          type: string
          format: date-time
          nullable: true
          description: >-
            Required, and in the future, to schedule. When publishing, a past value
            backdates the item and a future value schedules it. Ignored once the item
            has been published.
        notify:
          type: boolean
          description: Notifies the audience once, when the item is first published.
        notifyAgain:
          type: boolean
          description: Notifies the audience of this edit to a published item.
        baseUpdatedAt:
          type: string
          format: date-time
          description: The updatedAt of the item that was edited. The update fails with item_changed if it is outdated.
    AdminItemSummary:
      type: object
      required: [id, category, title, excerpt, audience, groupIds, isEmergency, status, publishAt, updatedAt]
      properties:
        id: {type: string, format: uuid}
        category: {$ref: '#/components/schemas/ItemCategory'}
        title: {type: string}
        excerpt: {type: string}
        audience: {$ref: '#/components/schemas/Audience'}
        groupIds:
          type: array
          items: {type: string, format: uuid}
        isEmergency: {type: boolean}
        status: {$ref: '#/components/schemas/ItemStatus'}
        publishAt: {type: string, format: date-time}
        updatedAt: {type: string, format: date-time}
    AdminItem:
      type: object
      required: [id, category, title, body, imagePaths, attachmentIds, attachments, audience, groupIds, isEmergency, checkInRequested, status, publishAt, notify, updatedAt]
      properties:
        id: {type: string, format: uuid}
        category: {$ref: '#/components/schemas/ItemCategory'}
        title: {type: string}
        body: {type: string}
        imagePaths:
          type: array
          items: {type: string}
        attachmentIds:
          type: array
          items: {type: string, format: uuid}
        attachments:
          type: array
          items: {$ref: '#/components/schemas/File'}
        audience: {$ref: '#/components/schemas/Audience'}
        groupIds:
          type: array
          items: {type: string, format: uuid}
        isEmergency: {type: boolean}
        expiresAt: {type: string, format: date-time}
        checkInRequested: {type: boolean}
        eventStart: {type: string, format: date-time}
        eventEnd: {type: string, format: date-time}
        eventLocation: {type: string}
        jobClosesAt: {type: string, format: date}
        formId: {type: string, format: uuid}
        status: {$ref: '#/components/schemas/ItemStatus'}
        publishAt:
          type: string
          format: date-time
          description: For a draft, the time of its last save.
        notify: {type: boolean}
        authorId: {type: string, format: uuid}
        updatedAt: {type: string, format: date-time}
    GroupInput:
      type: object
      required: [name]
      properties:
        name: {type: string, minLength: 1, maxLength: 60}
        description: {type: string, maxLength: 300, nullable: true}
    AdminGroup:
      type: object
      required: [id, name, memberCount]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        description: {type: string}
        memberCount: {type: integer, format: int64}
    FilePath:
      type: string
      pattern: '^/files/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$'
    OptionalFilePath:
      type: string
      nullable: true
      pattern: '^/files/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$'
    FileVariant:
      type: string
      enum: [original, thumbnail]
    File:
      type: object
      required: [id, path, mime, sizeBytes, fileName]
      properties:
        id:
          type: string
          format: uuid
        path: {$ref: '#/components/schemas/FilePath'}
        mime:
          type: string
          description: application/pdf, image/jpeg or image/png.
        sizeBytes:
          type: integer
          format: int64
        fileName:
          type: string
    DeviceToken:
      description: A secret that addresses and authenticates one device.
      type: string
      minLength: 20
      maxLength: 512
      pattern: '^[!-~]+$'
    DevicePlatform:
      type: string
      enum: [ios, android]
    DeviceTopics:
      description: The item categories to push. Emergencies and personal notifications ignore them.
      type: array
      maxItems: 6
      uniqueItems: true
      items: {$ref: '#/components/schemas/ItemCategory'}
    DeviceInput:
      type: object
      required: [platform, topics]
      properties:
        token: {$ref: '#/components/schemas/DeviceToken'}
        platform: {$ref: '#/components/schemas/DevicePlatform'}
        topics: {$ref: '#/components/schemas/DeviceTopics'}
    Device:
      type: object
      required: [token, platform, topics, updatedAt]
      properties:
        userId: {type: string, format: uuid}
        token: {$ref: '#/components/schemas/DeviceToken'}
        platform: {$ref: '#/components/schemas/DevicePlatform'}
        topics: {$ref: '#/components/schemas/DeviceTopics'}
        updatedAt: {type: string, format: date-time}
    NotificationKind:
      description: >-
        An item category, or an event such as emergency or ticket_answered. New
        kinds can appear, so clients must accept unknown values.
      type: string
    NotificationLog:
      type: object
      required: [id, userId, kind, title, body, route, createdAt]
      properties:
        id: {type: string, format: uuid}
        userId: {type: string, format: uuid}
        itemId: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/NotificationKind'}
        title: {type: string}
        body: {type: string}
        route: {type: string, description: The link path of the target screen.}
        createdAt: {type: string, format: date-time}
        readAt: {type: string, format: date-time}
    NotificationPage:
      type: object
      required: [items, nextCursor, unreadCount]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/NotificationLog'}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
        unreadCount:
          description: The number of unread entries on all pages, counted up to 100.
          type: integer
    Push:
      description: Safe for a lock screen. The id equals that of the Inbox entry.
      type: object
      required: [id, kind, title, body, route, isEmergency, createdAt]
      properties:
        id: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/NotificationKind'}
        title: {type: string}
        body: {type: string}
        route: {type: string}
        isEmergency: {type: boolean}
        createdAt: {type: string, format: date-time}
    LiveFrame:
      type: object
      required: [type]
      properties:
        type:
          type: string
          enum: [connected, heartbeat, push, refresh]
        push: {$ref: '#/components/schemas/Push'}
        resources:
          description: In a refresh frame, the names of the resources that changed.
          type: array
          items: {type: string}
    ThreadSubject:
      type: string
      minLength: 1
      maxLength: 100
    MessageText:
      type: string
      maxLength: 4000
    MessageId:
      type: string
      format: uuid
      description: >-
        Lets a client recognize its message before the response arrives. The server
        generates one if it is omitted. An id in use fails with message_id_in_use.
    ThreadVersion:
      type: integer
      format: int64
      minimum: 0
      description: Increases with each message, decision and change of state.
    ThreadReadInput:
      type: object
      required: [version]
      properties:
        version: {$ref: '#/components/schemas/ThreadVersion'}
    TicketState:
      type: string
      enum: [open, answered, closed]
    TicketInput:
      type: object
      required: [subject, text]
      properties:
        subject: {$ref: '#/components/schemas/ThreadSubject'}
        text: {$ref: '#/components/schemas/MessageText'}
        imagePath: {$ref: '#/components/schemas/OptionalFilePath'}
    TicketMessageInput:
      type: object
      description: text can be blank only with an imagePath.
      required: [text]
      properties:
        id: {$ref: '#/components/schemas/MessageId'}
        text: {$ref: '#/components/schemas/MessageText'}
        imagePath: {$ref: '#/components/schemas/OptionalFilePath'}
    Ticket:
      type: object
      required: [id, userId, userName, subject, state, preview, version, isUnread, createdAt, updatedAt]
      properties:
        id: {type: string, format: uuid}
        userId: {type: string, format: uuid}
        userName: {type: string}
        subject: {type: string}
        state: {$ref: '#/components/schemas/TicketState'}
        preview:
          type: string
          description: The start of the newest message. It is empty if that has only an image.
        version: {$ref: '#/components/schemas/ThreadVersion'}
        isUnread:
          type: boolean
          description: True if the caller owns the ticket and has not read this version.
        createdAt: {type: string, format: date-time}
        updatedAt: {type: string, format: date-time}
        messages:
          type: array
          description: One page, newest first. Only getTicket returns it.
          x-go-type-skip-optional-pointer: true
          items: {$ref: '#/components/schemas/TicketMessage'}
        nextCursor:
          type: string
          description: The cursor of the older messages, if there are any.
    TicketPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Ticket'}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
    TicketMessage:
      type: object
      required: [id, ticketId, text, createdAt]
      properties:
        id: {type: string, format: uuid}
        ticketId: {type: string, format: uuid}
        authorId:
          type: string
          format: uuid
          description: Omitted once the author's account is deleted.
        authorName:
          type: string
          description: Only admins receive it.
        text: {type: string}
        imagePath: {$ref: '#/components/schemas/FilePath'}
        createdAt: {type: string, format: date-time}
    Approval:
      type: string
      enum: [none, requested, approved, declined]
    InitialApproval:
      type: string
      description: The default is none.
      enum: [none, requested]
    AdminThreadInput:
      type: object
      description: Without text and approval, the thread has no first message.
      required: [subject, memberAdminIds]
      properties:
        subject: {$ref: '#/components/schemas/ThreadSubject'}
        memberAdminIds:
          type: array
          description: >-
            At least one admin other than the caller, who is always a member. Any
            other user fails with the field error invalid_thread_member.
          maxItems: 100
          items: {type: string, format: uuid}
        text: {$ref: '#/components/schemas/MessageText'}
        approval: {$ref: '#/components/schemas/InitialApproval'}
    AdminMessageInput:
      type: object
      required: [text]
      properties:
        id: {$ref: '#/components/schemas/MessageId'}
        text: {$ref: '#/components/schemas/MessageText'}
        approval: {$ref: '#/components/schemas/InitialApproval'}
    ApprovalDecisionInput:
      type: object
      required: [approval]
      properties:
        approval:
          type: string
          enum: [approved, declined]
        note: {type: string, maxLength: 1000}
    AdminThread:
      type: object
      required: [id, subject, memberAdminIds, otherMemberNames, preview, version, isUnread, waitingApprovalCount, updatedAt]
      properties:
        id: {type: string, format: uuid}
        subject: {type: string}
        memberAdminIds:
          type: array
          description: The members who are still active admins.
          items: {type: string, format: uuid}
        otherMemberNames:
          type: array
          description: Their names in alphabetical order, without the caller's.
          items: {type: string}
        preview:
          type: string
          description: The start of the newest message.
        version: {$ref: '#/components/schemas/ThreadVersion'}
        isUnread: {type: boolean}
        waitingApprovalCount:
          type: integer
          description: The number of undecided requests that the caller can decide.
        updatedAt: {type: string, format: date-time}
        oldestWaitingApproval: {$ref: '#/components/schemas/AdminMessage'}
        messages:
          type: array
          description: One page, newest first. Only getAdminThread returns it and oldestWaitingApproval.
          x-go-type-skip-optional-pointer: true
          items: {$ref: '#/components/schemas/AdminMessage'}
        nextCursor:
          type: string
          description: The cursor of the older messages, if there are any.
    AdminMessage:
      type: object
      description: The id and name of the author or the decider are omitted once that account is deleted.
      required: [id, threadId, text, approval, createdAt]
      properties:
        id: {type: string, format: uuid}
        threadId: {type: string, format: uuid}
        authorId: {type: string, format: uuid}
        authorName: {type: string}
        text: {type: string}
        approval: {$ref: '#/components/schemas/Approval'}
        decidedBy: {type: string, format: uuid}
        deciderName: {type: string}
        decidedAt: {type: string, format: date-time}
        note: {type: string}
        createdAt: {type: string, format: date-time}
    FormField:
      type: object
      x-go-type: form.Field
      x-go-type-import: {path: riverpost/server/internal/form}
      required: [key, label, type]
      properties:
        key:
          type: string
          pattern: '^[A-Za-z][A-Za-z0-9_-]{0,63}$'
          description: Identifies the field in answers, and across versions.
        label: {type: string, minLength: 1, maxLength: 300}
        type:
          type: string
          enum: [text, longtext, number, date, choice, multichoice, checkbox, file, signature]
        required: {type: boolean}
        helpText: {type: string, maxLength: 500}
        options:
          type: array
          nullable: true
          description: For choice and multichoice.
          maxItems: 50
          items: {type: string, minLength: 1, maxLength: 120}
        maxLength:
          type: integer
          nullable: true
          description: For text and longtext, in code points. The default is 2,000.
          minimum: 1
          maximum: 10000
        showIf:
          type: object
          description: >-
            Shows the field only while the earlier choice, multichoice or checkbox
            field with this key is shown and has this value.
          required: [key, value]
          properties:
            key: {type: string, maxLength: 64}
            value:
              oneOf:
                - {type: string, maxLength: 120}
                - {type: boolean}
    FormVersion:
      type: object
      description: The immutable content of one version of a form.
      required: [version, title, description, fields, requiresSignature]
      properties:
        version: {type: integer}
        title: {type: string}
        description: {type: string}
        fields:
          type: array
          items: {$ref: '#/components/schemas/FormField'}
        requiresSignature: {type: boolean}
    Form:
      allOf:
        - $ref: '#/components/schemas/FormVersion'
        - type: object
          required: [id, audience, open]
          properties:
            id: {type: string, format: uuid}
            audience: {$ref: '#/components/schemas/Audience'}
            open: {type: boolean}
    FormAvailability:
      type: object
      required: [state]
      properties:
        state:
          type: string
          enum: [available, closed, sign_in_required, approval_pending, not_in_audience]
        title:
          type: string
          description: Omitted unless the caller is in the form's audience.
    ReviewPolicy:
      type: string
      enum: [all_admins, chosen_admins]
    AdminForm:
      allOf:
        - $ref: '#/components/schemas/Form'
        - type: object
          required: [groupIds, reviewPolicy, reviewers, isReviewer, canChangeReviewers, updatedAt]
          properties:
            groupIds:
              type: array
              items: {type: string, format: uuid}
            reviewPolicy: {$ref: '#/components/schemas/ReviewPolicy'}
            reviewers:
              type: array
              description: The chosen reviewers who are still admins and not suspended.
              items: {$ref: '#/components/schemas/FormReviewer'}
            isReviewer: {type: boolean}
            canChangeReviewers: {type: boolean}
            updatedAt: {type: string, format: date-time}
    FormReviewer:
      type: object
      required: [id, displayName, email]
      properties:
        id: {type: string, format: uuid}
        displayName: {type: string}
        email: {type: string}
    FormInput:
      type: object
      required: [title, fields, audience]
      properties:
        id:
          type: string
          format: uuid
          description: A client-generated id for a new form, so that a repeated request fails with form_exists.
        title: {type: string, minLength: 1, maxLength: 120}
        description: {type: string, maxLength: 5000}
        fields:
          type: array
          minItems: 1
          maxItems: 200
          items: {$ref: '#/components/schemas/FormField'}
        audience: {$ref: '#/components/schemas/Audience'}
        groupIds:
          type: array
          maxItems: 50
          items: {type: string, format: uuid}
        requiresSignature: {type: boolean}
        open:
          type: boolean
          description: If omitted, a new form is open and an existing form keeps its state.
        reviewPolicy: {$ref: '#/components/schemas/ReviewPolicy'}
        reviewerIds:
          type: array
          description: >-
            The admins for the policy chosen_admins, which this field implies if
            reviewPolicy is omitted. Without either field, all admins review a new form
            and an existing form keeps its reviewers.
          maxItems: 50
          uniqueItems: true
          items: {type: string, format: uuid}
        baseUpdatedAt:
          type: string
          format: date-time
          description: The updatedAt of the form that was edited. The update fails with form_changed if it is outdated.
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
            signaturePath: {$ref: '#/components/schemas/OptionalFilePath'}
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
          nullable: true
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
          nullable: true
          description: Required for rejected, with at least 5 characters after trimming.
          maxLength: 2000
        correctionText:
          type: string
          nullable: true
          description: Required for corrected, which also takes a photo as correctionPath.
          maxLength: 2000
        correctionPath: {$ref: '#/components/schemas/OptionalFilePath'}
        signaturePath: {$ref: '#/components/schemas/OptionalFilePath'}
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
    EmergencyUpdateKind:
      type: string
      enum: [update, extension, all_clear]
    EmergencyUpdateInput:
      type: object
      required: [kind]
      properties:
        kind: {$ref: '#/components/schemas/EmergencyUpdateKind'}
        text: {type: string, maxLength: 2000, description: Plain text. Required for the kind update.}
        expiresAt:
          type: string
          format: date-time
          description: >-
            Required for an extension, and otherwise ignored. It is after both the
            current time and the current expiry, and at most 366 days from now.
        notify: {type: boolean, description: Notifies and emails the audience.}
    EmergencyUpdate:
      type: object
      required: [id, kind, text, createdAt]
      properties:
        id: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/EmergencyUpdateKind'}
        text: {type: string}
        expiresAt: {type: string, format: date-time, description: The expiry that an extension set.}
        createdAt: {type: string, format: date-time}
    EmergencySummary:
      type: object
      required: [id, title, expiresAt, checkInRequested, needHelpCount]
      properties:
        id: {type: string, format: uuid, description: The id of the item.}
        title: {type: string}
        expiresAt: {type: string, format: date-time}
        endedAt: {type: string, format: date-time, description: The time of the all-clear.}
        checkInRequested: {type: boolean}
        needHelpCount: {type: integer, format: int64}
    Emergency:
      type: object
      required: [id, title, excerpt, audience, groupIds, publishAt, expiresAt, updates, checkInRequested, safeCount, needHelpCount, noAnswerCount]
      properties:
        id: {type: string, format: uuid, description: The id of the item.}
        title: {type: string}
        excerpt: {type: string}
        audience: {$ref: '#/components/schemas/Audience'}
        groupIds:
          type: array
          items: {type: string, format: uuid}
        publishAt: {type: string, format: date-time}
        expiresAt: {type: string, format: date-time}
        endedAt: {type: string, format: date-time, description: The time of the all-clear.}
        updates:
          type: array
          description: Newest first.
          items: {$ref: '#/components/schemas/EmergencyUpdate'}
        checkInRequested: {type: boolean}
        safeCount: {type: integer, format: int64}
        needHelpCount: {type: integer, format: int64}
        noAnswerCount: {type: integer, format: int64}
        remindedAt: {type: string, format: date-time, description: The time of the latest check-in reminder.}
    CheckInStatus:
      type: string
      enum: [safe, need_help]
    CheckInInput:
      type: object
      required: [status]
      properties:
        status: {$ref: '#/components/schemas/CheckInStatus'}
        note: {type: string, maxLength: 500}
        answeredAt:
          type: string
          format: date-time
          description: >-
            When the person answered. A missing or future value becomes the current
            time, and one before the item's publishAt becomes that.
    CheckIn:
      type: object
      required: [status, note, isRecordedByAdmin, answeredAt]
      properties:
        status: {$ref: '#/components/schemas/CheckInStatus'}
        note: {type: string}
        isRecordedByAdmin: {type: boolean}
        answeredAt: {type: string, format: date-time}
    Respondent:
      type: object
      description: A person on a check-in list. checkIn is absent if they have not answered.
      required: [id, displayName, email]
      properties:
        id: {type: string, format: uuid, description: The id of the user.}
        displayName: {type: string}
        email: {type: string}
        phone: {type: string}
        checkIn: {$ref: '#/components/schemas/CheckIn'}
    UserStatus:
      type: string
      description: >-
        active matches every account that is not suspended, and pending those
        among them that await approval.
      enum: [active, pending, suspended]
    UserGroupIds:
      type: array
      maxItems: 200
      items: {type: string, format: uuid}
    UserInput:
      type: object
      required: [email]
      properties:
        email: {type: string, maxLength: 320}
        displayName: {type: string, maxLength: 100}
        phone: {type: string, maxLength: 40}
        groupIds: {$ref: '#/components/schemas/UserGroupIds'}
    UserChanges:
      type: object
      properties:
        role: {$ref: '#/components/schemas/Role'}
        groupIds: {$ref: '#/components/schemas/UserGroupIds'}
        isApproved:
          type: boolean
          enum: [true]
          description: An approval cannot be withdrawn. Suspend the account instead.
        isSuspended:
          type: boolean
          description: Suspension revokes the account's sessions and prevents sign-in.
        displayName: {type: string, maxLength: 100}
        phone:
          type: string
          maxLength: 40
          description: An empty string removes the number.
    AuditEvent:
      type: object
      description: >-
        The log stores only ids. Names are those of the present records, so a
        deleted record has an id and no name.
      required: [id, action, details, reviewerNames, isRestricted, createdAt]
      properties:
        id: {type: string, format: uuid}
        action: {type: string, example: item_published}
        actorId:
          type: string
          format: uuid
          description: Absent for an action of the server, such as scheduled publishing.
        actorName: {type: string}
        subjectId:
          type: string
          format: uuid
          description: The user whose account or records were acted on.
        subjectName: {type: string}
        targetId:
          type: string
          format: uuid
          description: The record that was acted on.
        targetName:
          type: string
          description: The name of a group, or the title of an item, a document, a form or a submission's form.
        details:
          type: object
          additionalProperties: true
          description: Ids, counts and enumeration values, which depend on action.
        reviewerNames:
          type: array
          description: The names of the users in details.reviewerIds.
          items: {type: string}
        isRestricted:
          type: boolean
          description: True if the target, subject and details are withheld from the caller.
        createdAt: {type: string, format: date-time}
    RosterReport:
      type: object
      description: Each non-empty row below the header is in exactly one of the four counts.
      required:
        - createdCount
        - updatedCount
        - unchangedCount
        - skippedCount
        - created
        - updated
        - skipped
        - newGroups
        - ignoredColumns
        - ignoredSheets
      properties:
        createdCount: {type: integer}
        updatedCount: {type: integer}
        unchangedCount: {type: integer}
        skippedCount: {type: integer}
        created:
          type: array
          maxItems: 100
          items: {$ref: '#/components/schemas/RosterChange'}
        updated:
          type: array
          maxItems: 100
          items: {$ref: '#/components/schemas/RosterChange'}
        skipped:
          type: array
          maxItems: 500
          items: {$ref: '#/components/schemas/RosterSkippedRow'}
        newGroups:
          type: array
          maxItems: 200
          items: {$ref: '#/components/schemas/RosterNewGroup'}
        ignoredColumns:
          type: array
          maxItems: 50
          description: The headings of the columns that were not read.
          items: {type: string}
        ignoredSheets:
          type: array
          maxItems: 50
          description: The sheets that are hidden or have no email column.
          items: {type: string}
    RosterChange:
      type: object
      required: [rowNumber, email, addedGroups, isNewlyApproved]
      properties:
        rowNumber: {type: integer, description: The number that a spreadsheet shows.}
        email: {type: string}
        currentName: {type: string, x-go-type-skip-optional-pointer: true}
        newName: {type: string, x-go-type-skip-optional-pointer: true}
        newPhone: {type: string, x-go-type-skip-optional-pointer: true}
        addedGroups:
          type: array
          items: {type: string}
        isNewlyApproved:
          type: boolean
          description: True for an existing account that no admin had approved.
    RosterSkippedRow:
      type: object
      required: [rowNumber, reason]
      properties:
        rowNumber: {type: integer}
        reason:
          type: string
          enum:
            - missing_email
            - invalid_email
            - shared_email
            - duplicate_row
            - invalid_phone
            - name_too_long
            - group_name_too_long
            - extra_cells
        displayName: {type: string, x-go-type-skip-optional-pointer: true}
        value:
          type: string
          description: The cell that the reason refers to.
          x-go-type-skip-optional-pointer: true
        otherRowNumber:
          type: integer
          description: Another row with the same email address.
          x-go-type-skip-optional-pointer: true
    RosterNewGroup:
      type: object
      required: [name, memberCount]
      properties:
        name: {type: string}
        memberCount: {type: integer}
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
    AdminSummary:
      type: object
      required:
        - activeEmergencies
        - waitingSubmissionCount
        - openTicketCount
        - unreadThreadCount
        - waitingApprovalCount
        - waitingUserCount
        - deletionRequestCount
        - draftItemCount
        - scheduledItemCount
        - openFormCount
        - documentRecipientCount
        - documentResponseCount
        - userCount
        - groupCount
      properties:
        activeEmergencies:
          type: array
          items: {$ref: '#/components/schemas/EmergencySummary'}
        waitingSubmissionCount: {type: integer, format: int64}
        oldestSubmittedAt: {type: string, format: date-time, description: Of the waiting submissions.}
        openTicketCount: {type: integer, format: int64}
        unreadThreadCount: {type: integer, format: int64}
        waitingApprovalCount: {type: integer, format: int64, description: Approval requests that the caller can decide.}
        waitingUserCount: {type: integer, format: int64}
        deletionRequestCount: {type: integer, format: int64}
        draftItemCount: {type: integer, format: int64}
        scheduledItemCount: {type: integer, format: int64}
        openFormCount: {type: integer, format: int64}
        documentRecipientCount: {type: integer, format: int64, description: Of the documents that await a response.}
        documentResponseCount: {type: integer, format: int64, description: Of the documents that await a response.}
        userCount: {type: integer, format: int64}
        groupCount: {type: integer, format: int64}
