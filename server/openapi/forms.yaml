paths:
  /forms:
    get:
      operationId: listForms
      summary: List the open forms that the caller can see, by title
      description: Each form is complete, so that it can be filled in offline.
      tags: [forms]
      security: [{}, {bearerAuth: []}]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of forms.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: {$ref: '#/components/schemas/Form'}
                  nextCursor: {$ref: '#/components/schemas/NextCursor'}
        default: {$ref: '#/components/responses/Error'}
  /forms/{id}:
    get:
      operationId: getForm
      summary: Get the current version of a form, open or closed
      tags: [forms]
      security: [{}, {bearerAuth: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The form.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Form'}
        default: {$ref: '#/components/responses/Error'}
  /forms/{id}/availability:
    get:
      operationId: getFormAvailability
      summary: Report whether the caller can fill in a form that an item links to, or why not
      tags: [forms]
      security: [{}, {bearerAuth: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The availability.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/FormAvailability'}
        default: {$ref: '#/components/responses/Error'}
  /admin/forms:
    get:
      operationId: listAdminForms
      summary: List forms of any audience, by title
      tags: [forms]
      parameters:
        - name: open
          in: query
          schema: {type: boolean}
        - name: reviewedByMe
          in: query
          description: If true, lists only the forms whose submissions the caller reviews.
          schema: {type: boolean}
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of forms.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: {$ref: '#/components/schemas/AdminForm'}
                  nextCursor: {$ref: '#/components/schemas/NextCursor'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createForm
      summary: Create a form
      tags: [forms]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/FormInput'}
      responses:
        '201':
          description: The new form, at version 1.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AdminForm'}
        default: {$ref: '#/components/responses/Error'}
  /admin/forms/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getAdminForm
      summary: Get a form for editing
      tags: [forms]
      responses:
        '200':
          description: The form.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AdminForm'}
        default: {$ref: '#/components/responses/Error'}
    put:
      operationId: updateForm
      summary: Replace a form's content and settings
      description: >-
        A change to title, description, fields or requiresSignature creates a new
        version. Only a reviewer changes the reviewers, unless no active reviewer
        remains (reviewer_required).
      tags: [forms]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/FormInput'}
      responses:
        '200':
          description: The updated form.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AdminForm'}
        default: {$ref: '#/components/responses/Error'}

components:
  schemas:
    FormField:
      type: object
      x-go-type: form.Field
      x-go-type-import: {path: riverpost/server/internal/form}
      required: [key, label, type]
      properties:
        key:
          type: string
          pattern: '^[A-Za-z][A-Za-z0-9_-]{0,63}$'
          description: Identifies the field in answers, and across versions.
        label: {type: string, minLength: 1, maxLength: 300}
        type:
          type: string
          enum: [text, longtext, number, date, choice, multichoice, checkbox, file, signature]
        required: {type: boolean}
        helpText: {type: string, maxLength: 500}
        options:
          type: array
          description: For choice and multichoice.
          maxItems: 50
          items: {type: string, minLength: 1, maxLength: 120}
        maxLength:
          type: integer
          description: For text and longtext, in code points. The default is 2,000.
          minimum: 1
          maximum: 10000
        showIf:
          type: object
          description: >-
            Shows the field only while the earlier choice, multichoice or checkbox
            field with this key is shown and has this value.
          required: [key, value]
          properties:
            key: {type: string, maxLength: 64}
            value:
              oneOf:
                - {type: string, maxLength: 120}
                - {type: boolean}
    FormVersion:
      type: object
      description: The immutable content of one version of a form.
      required: [version, title, description, fields, requiresSignature]
      properties:
        version: {type: integer}
        title: {type: string}
        description: {type: string}
        fields:
          type: array
          items: {$ref: '#/components/schemas/FormField'}
        requiresSignature: {type: boolean}
    Form:
      allOf:
        - $ref: '#/components/schemas/FormVersion'
        - type: object
          required: [id, audience, open]
          properties:
            id: {type: string, format: uuid}
            audience: {$ref: '#/components/schemas/Audience'}
            open: {type: boolean}
    FormAvailability:
      type: object
      required: [state]
      properties:
        state:
          type: string
          enum: [available, closed, sign_in_required, approval_pending, not_in_audience]
        title:
          type: string
          description: Omitted unless the caller is in the form's audience.
    ReviewPolicy:
      type: string
      enum: [all_admins, chosen_admins]
    AdminForm:
      allOf:
        - $ref: '#/components/schemas/Form'
        - type: object
          required: [groupIds, reviewPolicy, reviewers, isReviewer, canChangeReviewers, updatedAt]
          properties:
            groupIds:
              type: array
              items: {type: string, format: uuid}
            reviewPolicy: {$ref: '#/components/schemas/ReviewPolicy'}
            reviewers:
              type: array
              description: The chosen reviewers who are still admins and not suspended.
              items: {$ref: '#/components/schemas/FormReviewer'}
            isReviewer: {type: boolean}
            canChangeReviewers: {type: boolean}
            updatedAt: {type: string, format: date-time}
    FormReviewer:
      type: object
      required: [id, displayName, email]
      properties:
        id: {type: string, format: uuid}
        displayName: {type: string}
        email: {type: string}
    FormInput:
      type: object
      required: [title, fields, audience]
      properties:
        id:
          type: string
          format: uuid
          description: A client-generated id for a new form, so that a repeated request fails with form_exists.
        title: {type: string, minLength: 1, maxLength: 120}
        description: {type: string, maxLength: 5000}
        fields:
          type: array
          minItems: 1
          maxItems: 200
          items: {$ref: '#/components/schemas/FormField'}
        audience: {$ref: '#/components/schemas/Audience'}
        groupIds:
          type: array
          maxItems: 50
          items: {type: string, format: uuid}
        requiresSignature: {type: boolean}
        open:
          type: boolean
          description: If omitted, a new form is open and an existing form keeps its state.
        reviewPolicy: {$ref: '#/components/schemas/ReviewPolicy'}
        reviewerIds:
          type: array
          description: >-
            The admins for the policy chosen_admins. Without reviewPolicy, a new
            form is reviewed by its creator alone and an existing form keeps its reviewers.
          maxItems: 50
          uniqueItems: true
          items: {type: string, format: uuid}
        baseUpdatedAt:
          type: string
          format: date-time
          description: The updatedAt of the form that was edited. The update fails with form_changed if it is outdated.
