paths:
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
        default:
          $ref: '#/components/responses/Error'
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
              schema:
                $ref: '#/components/schemas/Session'
        default:
          $ref: '#/components/responses/Error'
  /auth/session:
    delete:
      operationId: deleteSession
      summary: Sign out
      tags: [Account]
      responses:
        '204':
          description: The token is revoked.
        default:
          $ref: '#/components/responses/Error'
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
              schema:
                $ref: '#/components/schemas/User'
        default:
          $ref: '#/components/responses/Error'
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
              schema:
                $ref: '#/components/schemas/User'
        default:
          $ref: '#/components/responses/Error'
components:
  schemas:
    Session:
      type: object
      required: [token, user]
      properties:
        token:
          type: string
          description: The bearer token. It expires after 90 days without use.
        user:
          $ref: '#/components/schemas/User'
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
        role:
          $ref: '#/components/schemas/Role'
        groupIds:
          type: array
          items:
            type: string
            format: uuid
        groups:
          type: array
          items:
            $ref: '#/components/schemas/GroupReference'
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
