paths:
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
components:
  schemas:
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
