paths:
  /admin/users/import:
    post:
      operationId: importRoster
      summary: Create and update accounts from a CSV file or an .xlsx workbook
      description: >-
        The type is detected from the content. The import is one transaction,
        and repeating it changes nothing. It approves each account and adds it
        to groups. It never changes a role, clears a value, or removes an
        account or a membership. Error codes: file_too_large (over 10,485,760
        bytes), incomplete_upload, roster_too_many_rows (over 50,000),
        roster_too_many_groups (over 200 new groups), roster_workbook_too_large
        (over 64 MiB unpacked, or 256 columns), roster_unsupported_type,
        roster_unsupported_encoding, roster_legacy_workbook,
        roster_encrypted_workbook, roster_invalid_workbook,
        roster_multiple_sheets, roster_missing_header, roster_empty and
        roster_invalid_quote (with a field error for rows.{rowNumber}).
      tags: [Roster]
      parameters:
        - name: dryRun
          in: query
          description: >-
            Returns the report without changing anything. The parameter without
            a value means true.
          allowEmptyValue: true
          schema: {type: boolean}
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: {type: string, format: binary}
      responses:
        '200':
          description: What the import changed or, in a dry run, would change.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/RosterReport'}
        default: {$ref: '#/components/responses/Error'}
components:
  schemas:
    RosterReport:
      type: object
      description: Each non-empty row below the header is in exactly one of the four counts.
      required:
        - createdCount
        - updatedCount
        - unchangedCount
        - skippedCount
        - created
        - updated
        - skipped
        - newGroups
        - ignoredColumns
        - ignoredSheets
      properties:
        createdCount: {type: integer}
        updatedCount: {type: integer}
        unchangedCount: {type: integer}
        skippedCount: {type: integer}
        created:
          type: array
          maxItems: 100
          items: {$ref: '#/components/schemas/RosterChange'}
        updated:
          type: array
          maxItems: 100
          items: {$ref: '#/components/schemas/RosterChange'}
        skipped:
          type: array
          maxItems: 500
          items: {$ref: '#/components/schemas/RosterSkippedRow'}
        newGroups:
          type: array
          maxItems: 200
          items: {$ref: '#/components/schemas/RosterNewGroup'}
        ignoredColumns:
          type: array
          maxItems: 50
          description: The headings of the columns that were not read.
          items: {type: string}
        ignoredSheets:
          type: array
          maxItems: 50
          description: The sheets that are hidden or have no email column.
          items: {type: string}
    RosterChange:
      type: object
      required: [rowNumber, email, addedGroups, isNewlyApproved]
      properties:
        rowNumber: {type: integer, description: The number that a spreadsheet shows.}
        email: {type: string}
        currentName: {type: string, x-go-type-skip-optional-pointer: true}
        newName: {type: string, x-go-type-skip-optional-pointer: true}
        newPhone: {type: string, x-go-type-skip-optional-pointer: true}
        addedGroups:
          type: array
          items: {type: string}
        isNewlyApproved:
          type: boolean
          description: True for an existing account that no admin had approved.
    RosterSkippedRow:
      type: object
      required: [rowNumber, reason]
      properties:
        rowNumber: {type: integer}
        reason:
          type: string
          enum:
            - missing_email
            - invalid_email
            - shared_email
            - duplicate_row
            - invalid_phone
            - name_too_long
            - group_name_too_long
            - extra_cells
        displayName: {type: string, x-go-type-skip-optional-pointer: true}
        value:
          type: string
          description: The cell that the reason refers to.
          x-go-type-skip-optional-pointer: true
        otherRowNumber:
          type: integer
          description: Another row with the same email address.
          x-go-type-skip-optional-pointer: true
    RosterNewGroup:
      type: object
      required: [name, memberCount]
      properties:
        name: {type: string}
        memberCount: {type: integer}
