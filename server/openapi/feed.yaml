paths:
  /feed:
    get:
      operationId: getFeed
      summary: List the published items that the caller can see, newest first
      description: >-
        Unexpired emergencies are in pinnedItems of the first page, whatever the
        category, and not in items. A search pins nothing and lists them in items.
      tags: [feed]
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
      tags: [feed]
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
      tags: [feed]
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
      tags: [feed]
      responses:
        '204':
          description: The caller likes the item.
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: unlikeItem
      summary: Remove the caller's like from an item
      tags: [feed]
      responses:
        '204':
          description: The caller does not like the item.
        default: {$ref: '#/components/responses/Error'}
  /likes:
    get:
      operationId: listLikedItems
      summary: List the caller's liked items, newest like first
      tags: [feed]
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

components:
  schemas:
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
