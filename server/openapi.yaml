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
    contains NUL is rejected. An empty query parameter is treated as absent.
security:
  - bearerAuth: []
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
              schema:
                $ref: '#/components/schemas/Health'
        default:
          $ref: '#/components/responses/Error'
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
              schema:
                $ref: '#/components/schemas/Health'
        default:
          $ref: '#/components/responses/Error'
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
              schema:
                $ref: '#/components/schemas/Community'
        default:
          $ref: '#/components/responses/Error'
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
                membershipPolicy:
                  $ref: '#/components/schemas/MembershipPolicy'
      responses:
        '200':
          description: The updated settings.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Community'
        default:
          $ref: '#/components/responses/Error'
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
              schema:
                $ref: '#/components/schemas/File'
        default:
          $ref: '#/components/responses/Error'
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
          schema:
            $ref: '#/components/schemas/FileVariant'
      responses:
        '200':
          description: The content, as application/pdf, image/jpeg or image/png.
          content:
            '*/*':
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Error'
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
              schema:
                $ref: '#/components/schemas/File'
        default:
          $ref: '#/components/responses/Error'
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
      description: Text to search for, ignoring case and accents.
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
  responses:
    Error:
      description: >-
        Any operation can fail with 400 bad_request, validation_failed or
        invalid_cursor; 401 unauthenticated; 403 admin_required; 413
        body_too_large; 415 unsupported_media_type; 429 rate_limited; 500
        internal_error; or 503 database_unavailable or timeout.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ApiError'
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
          items:
            $ref: '#/components/schemas/FieldError'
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
        membershipPolicy:
          $ref: '#/components/schemas/MembershipPolicy'
        isSetUp:
          type: boolean
    FilePath:
      type: string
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
        path:
          $ref: '#/components/schemas/FilePath'
        mime:
          type: string
          description: application/pdf, image/jpeg or image/png.
        sizeBytes:
          type: integer
          format: int64
        fileName:
          type: string
