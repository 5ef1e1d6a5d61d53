paths:
  /items/{id}/check-in:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getOwnCheckIn
      summary: Get the caller's answer to an emergency's check-in
      tags: [emergencies]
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
      tags: [emergencies]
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
      tags: [emergencies]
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
      tags: [emergencies]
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
      tags: [emergencies]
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
      tags: [emergencies]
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
      tags: [emergencies]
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
      tags: [emergencies]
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
      tags: [emergencies]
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

components:
  schemas:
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
