paths:
  /admin/users:
    get:
      operationId: listUsers
      summary: List accounts by name
      description: Each word of query must occur in the name or the email address.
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
components:
  schemas:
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
