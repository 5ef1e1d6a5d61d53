paths:
  /tickets:
    get:
      operationId: listTickets
      summary: List the caller's support tickets
      tags: [support]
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
      tags: [support]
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
      tags: [support]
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
      tags: [support]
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
      tags: [support]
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
      tags: [support]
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
      tags: [support]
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
      tags: [admin messages]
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
      tags: [admin messages]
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
      tags: [admin messages]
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
      tags: [admin messages]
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
      tags: [admin messages]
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
      tags: [admin messages]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ThreadReadInput'}
      responses:
        '204':
          description: The version is recorded.
        default: {$ref: '#/components/responses/Error'}

components:
  schemas:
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
      minimum: 1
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
        imagePath: {$ref: '#/components/schemas/FilePath'}
    TicketMessageInput:
      type: object
      description: text can be blank only with an imagePath.
      required: [text]
      properties:
        id: {$ref: '#/components/schemas/MessageId'}
        text: {$ref: '#/components/schemas/MessageText'}
        imagePath: {$ref: '#/components/schemas/FilePath'}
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
      required: [subject, memberAdminIds, text]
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
