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
