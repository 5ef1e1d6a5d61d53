paths:
  /devices:
    put:
      operationId: registerDevice
      summary: Register a device for pushes, or change its topics
      description: >-
        The token is bound to the caller's session and is deleted with it. A
        visitor's device receives public items. Without a token in the request,
        the server issues one.
      tags: [notifications]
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
      tags: [notifications]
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
      tags: [notifications]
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
      tags: [notifications]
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
      tags: [notifications]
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
      tags: [notifications]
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
      tags: [notifications]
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
components:
  parameters:
    DeviceTokenHeader:
      name: Device-Token
      in: header
      required: true
      description: Authenticates the device. An unknown or revoked token gives 401.
      schema: {$ref: '#/components/schemas/DeviceToken'}
  schemas:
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
