openapi: 3.0.3
info:
  title: Aviso API
  version: 1.0.0
  description: Sign-in, quota and AI proposals for the Aviso app.
paths:
  /account:
    get:
      operationId: getAccount
      description: Return the age declaration and subscription state that the server
        holds.
      tags:
      - account
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`not_authenticated`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`internal_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
    delete:
      operationId: deleteAccount
      description: Delete the account. The subscription keeps its usage count.
      tags:
      - account
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`not_authenticated`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`internal_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
  /account/age-declaration:
    put:
      operationId: setAgeDeclaration
      description: Store or withdraw the declaration that the user is at least 16.
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AgeDeclarationRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_request`, `malformed_json`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`not_authenticated`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`body_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unsupported_media_type`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`internal_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
  /account/receipt:
    put:
      operationId: submitReceipt
      description: 'Verify a store receipt and link its subscription to the account.
        An expired one gives `premium: false`.'
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReceiptRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_request`, `malformed_json`, `invalid_receipt`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`not_authenticated`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`body_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unsupported_media_type`'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`rate_limited`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`internal_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
  /ai/document:
    post:
      operationId: analyzeDocument
      description: Propose a reminder from a document's text, which is not stored.
        Only a 200 uses quota.
      tags:
      - ai
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DocumentRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DocumentResponse'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_request`, `malformed_json`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`not_authenticated`'
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`premium_required`, `age_declaration_required`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`body_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unsupported_media_type`'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`quota_exhausted`, `daily_limit_reached`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`internal_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
  /ai/trip-suggestions:
    post:
      operationId: suggestTripItems
      description: Propose seasonal items to pack. Only a 200 uses quota.
      parameters:
      - in: header
        name: Accept-Language
        schema:
          type: string
        description: 'The interface language: en, fr, es. Any other value selects
          English.'
      tags:
      - ai
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TripSuggestionsRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TripSuggestionsResponse'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_request`, `malformed_json`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`not_authenticated`'
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`premium_required`, `age_declaration_required`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`body_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unsupported_media_type`'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`quota_exhausted`, `daily_limit_reached`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`internal_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
  /ai/usage:
    get:
      operationId: getUsage
      description: Return the subscription's usage in the current UTC month.
      tags:
      - ai
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Usage'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`not_authenticated`'
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`premium_required`, `age_declaration_required`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`internal_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
  /auth/request-code:
    post:
      operationId: requestCode
      description: Mail a six-digit code, which replaces any earlier one. The response
        is the same for unknown addresses.
      parameters:
      - in: header
        name: Accept-Language
        schema:
          type: string
        description: 'The interface language: en, fr, es. Any other value selects
          English.'
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRequest'
        required: true
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_request`, `malformed_json`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`body_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unsupported_media_type`'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`rate_limited`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`internal_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
  /auth/sign-out:
    post:
      operationId: signOut
      description: Revoke every token of the account.
      tags:
      - auth
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`not_authenticated`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`internal_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
  /auth/verify:
    post:
      operationId: verifyCode
      description: Exchange a code for a session token. The first sign-in creates
        the account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_request`, `malformed_json`, `invalid_code`, `code_expired`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`body_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unsupported_media_type`'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`rate_limited`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`internal_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
  /health:
    get:
      operationId: getHealth
      description: Check that the database and the cache respond.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`internal_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
components:
  schemas:
    Account:
      type: object
      properties:
        email:
          type: string
        ageDeclared16:
          type: boolean
        premium:
          type: boolean
        premiumExpiresAt:
          type: string
          format: date-time
          nullable: true
      required:
      - ageDeclared16
      - email
      - premium
      - premiumExpiresAt
    AgeDeclarationRequest:
      type: object
      properties:
        ageDeclared16:
          type: boolean
      required:
      - ageDeclared16
    ApiError:
      type: object
      description: The body of every 4xx and 5xx response.
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
          description: For developers, in English. Not for display.
        resetAt:
          type: string
          format: date-time
          description: When the limit or quota resets. Present on 403 and 429.
        fieldErrors:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
          description: Messages by field name, for `invalid_request`.
      required:
      - code
      - message
    CodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
      required:
      - email
    DocumentProposal:
      type: object
      description: A value is null when the document does not state it. A source line
        is null unless the text contains it.
      properties:
        title:
          type: string
          nullable: true
          maxLength: 120
        date:
          type: string
          format: date
          nullable: true
          description: The due date; for `renewal` the renewal date; for `purchase`
            the last day of the warranty.
        dateSourceLine:
          type: string
          nullable: true
          maxLength: 300
        time:
          type: string
          nullable: true
          description: HH:mm.
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        recurrence:
          allOf:
          - $ref: '#/components/schemas/ProposalRecurrence'
          nullable: true
        type:
          allOf:
          - $ref: '#/components/schemas/ProposalType'
          nullable: true
        amount:
          type: string
          nullable: true
          description: A positive decimal in major units, such as "84.20".
          pattern: ^[0-9]{1,12}(\.[0-9]{1,3})?$
        currency:
          type: string
          nullable: true
          description: The ISO 4217 code of `amount`.
          pattern: ^[A-Z]{3}$
        amountSourceLine:
          type: string
          nullable: true
          maxLength: 300
        notes:
          type: string
          nullable: true
          maxLength: 500
      required:
      - amount
      - amountSourceLine
      - currency
      - date
      - dateSourceLine
      - notes
      - recurrence
      - time
      - title
      - type
    DocumentRequest:
      type: object
      properties:
        text:
          type: string
          maxLength: 20000
          minLength: 1
        language:
          allOf:
          - $ref: '#/components/schemas/Language'
          description: The language of the proposal.
      required:
      - language
      - text
    DocumentResponse:
      type: object
      properties:
        proposal:
          $ref: '#/components/schemas/DocumentProposal'
        usage:
          $ref: '#/components/schemas/Usage'
      required:
      - proposal
      - usage
    ErrorCode:
      enum:
      - invalid_request
      - malformed_json
      - invalid_code
      - code_expired
      - invalid_receipt
      - not_authenticated
      - age_declaration_required
      - premium_required
      - not_found
      - method_not_allowed
      - body_too_large
      - unsupported_media_type
      - rate_limited
      - quota_exhausted
      - daily_limit_reached
      - internal_error
      - service_unavailable
      type: string
    Health:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/HealthStatus'
      required:
      - status
    HealthStatus:
      enum:
      - ok
      type: string
    Language:
      enum:
      - en
      - fr
      - es
      type: string
    ProposalRecurrence:
      enum:
      - none
      - daily
      - weekly
      - monthly
      - yearly
      type: string
    ProposalType:
      enum:
      - standard
      - renewal
      - purchase
      type: string
    ReceiptRequest:
      type: object
      properties:
        receipt:
          type: string
          description: The store's receipt or purchase token, opaque to the app.
      required:
      - receipt
    Session:
      type: object
      properties:
        token:
          type: string
          description: 'Send as `Authorization: Bearer <token>`.'
        expiresAt:
          type: string
          format: date-time
        account:
          $ref: '#/components/schemas/Account'
      required:
      - account
      - expiresAt
      - token
    TripSuggestion:
      type: object
      properties:
        text:
          type: string
          description: The checklist item.
          maxLength: 80
        reason:
          type: string
          description: Why it suits the trip. May be empty.
          maxLength: 160
      required:
      - reason
      - text
    TripSuggestionsRequest:
      type: object
      properties:
        destination:
          type: string
          maxLength: 200
          minLength: 1
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
          description: Not before `startDate`.
        month:
          type: integer
          maximum: 12
          minimum: 1
          description: The trip's main month. Defaults to that of `startDate`.
      required:
      - destination
      - endDate
      - startDate
    TripSuggestionsResponse:
      type: object
      properties:
        suggestions:
          type: array
          items:
            $ref: '#/components/schemas/TripSuggestion'
          description: Empty if the model does not know the destination.
        usage:
          $ref: '#/components/schemas/Usage'
      required:
      - suggestions
      - usage
    Usage:
      type: object
      properties:
        periodStart:
          type: string
          format: date
        used:
          type: integer
          minimum: 0
        limit:
          type: integer
          minimum: 0
        resetAt:
          type: string
          format: date-time
      required:
      - limit
      - periodStart
      - resetAt
      - used
    VerifyRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
        code:
          type: string
          pattern: ^[0-9]{6}$
      required:
      - code
      - email
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
