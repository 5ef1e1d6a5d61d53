paths:
  /admin/summary:
    get:
      operationId: getAdminSummary
      summary: Count what is waiting for the caller, and what each admin area holds
      tags: [Community]
      responses:
        '200':
          description: The counts. They include only records that the caller can read.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AdminSummary'}
        default: {$ref: '#/components/responses/Error'}
components:
  schemas:
    AdminSummary:
      type: object
      required:
        - activeEmergencies
        - waitingSubmissionCount
        - openTicketCount
        - unreadThreadCount
        - waitingApprovalCount
        - waitingUserCount
        - deletionRequestCount
        - draftItemCount
        - scheduledItemCount
        - openFormCount
        - documentRecipientCount
        - documentResponseCount
        - userCount
        - groupCount
      properties:
        activeEmergencies:
          type: array
          items: {$ref: '#/components/schemas/EmergencySummary'}
        waitingSubmissionCount: {type: integer, format: int64}
        oldestSubmittedAt: {type: string, format: date-time, description: Of the waiting submissions.}
        openTicketCount: {type: integer, format: int64}
        unreadThreadCount: {type: integer, format: int64}
        waitingApprovalCount: {type: integer, format: int64, description: Approval requests that the caller can decide.}
        waitingUserCount: {type: integer, format: int64}
        deletionRequestCount: {type: integer, format: int64}
        draftItemCount: {type: integer, format: int64}
        scheduledItemCount: {type: integer, format: int64}
        openFormCount: {type: integer, format: int64}
        documentRecipientCount: {type: integer, format: int64, description: Of the documents that await a response.}
        documentResponseCount: {type: integer, format: int64, description: Of the documents that await a response.}
        userCount: {type: integer, format: int64}
        groupCount: {type: integer, format: int64}
