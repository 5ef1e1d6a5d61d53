paths:
  /admin/items:
    get:
      operationId: listAdminItems
      summary: List items of any audience, latest publishAt first
      tags: [posts]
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
      tags: [posts]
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
      tags: [posts]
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
      tags: [posts]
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
      tags: [posts]
      responses:
        '204':
          description: The item is deleted.
        default: {$ref: '#/components/responses/Error'}
  /admin/items/{id}/archive:
    post:
      operationId: archiveItem
      summary: Remove a published item from the feed
      tags: [posts]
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
      tags: [posts]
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
      tags: [posts]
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
      tags: [groups]
      responses:
        '200':
          description: Every group, in one page.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items: {$ref: '#/components/schemas/AdminGroup'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createGroup
      summary: Create a group
      description: Names are unique regardless of letter case (group_name_taken).
      tags: [groups]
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
      tags: [groups]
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
      tags: [groups]
      responses:
        '204':
          description: The group is deleted.
        default: {$ref: '#/components/responses/Error'}

components:
  schemas:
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
            backdates the item. Ignored once the item has been published.
        notify:
          type: boolean
          description: Notifies the audience once, when the item is first published.
        notifyAgain:
          type: boolean
          description: Notifies the audience of this edit to a published item.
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
