openapi: 3.0.3
info:
  title: Sheaf API
  version: 1.0.0
  description: |
    Client routes take an access token and `/provider` routes take an API key;
    neither credential works on the other. A client request body is limited to
    64 KB and a provider request body to 20 MB. Every provider write is atomic
    and idempotent.

    A body that cannot be parsed, has a wrong type or lacks a required field is
    400 `invalid_request`. A value that breaks a rule is 422 `validation_failed`.
    An optional field that is null counts as absent, and an unknown field is
    ignored. A provider write with an unknown query parameter is 400.
security:
  - accessToken: []

paths:
  /healthz:
    get:
      operationId: checkLiveness
      summary: Reports that the process is running.
      security: []
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Failure' }
  /readyz:
    get:
      operationId: checkReadiness
      summary: Reports that the database is reachable.
      security: []
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/login:
    post:
      operationId: login
      summary: Starts a session. An unknown email and a wrong password get the same 401.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LoginRequest' }
      responses:
        '200': { $ref: '#/components/responses/SessionResult' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Rotates the tokens. A refresh token stays valid until a successor is used.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshRequest' }
      responses:
        '200': { $ref: '#/components/responses/SessionResult' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/logout:
    post:
      operationId: logout
      summary: Revokes the session's tokens and device, and deletes its conversations.
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      summary: Mails a one-time code if the account exists.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetRequest' }
      responses:
        '202': { description: Accepted whether or not the account exists. }
        default: { $ref: '#/components/responses/Failure' }
  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      summary: Sets the password with a reset or invitation code, and revokes all sessions.
      description: A wrong, expired or exhausted code is 422 with the field `code`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetConfirmation' }
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Failure' }
  /me:
    get:
      operationId: getCurrentUser
      summary: Returns the profile and the current entitlements.
      responses:
        '200': { $ref: '#/components/responses/UserResult' }
        default: { $ref: '#/components/responses/Failure' }
  /me/deletion:
    post:
      operationId: requestDeletion
      summary: Records a data deletion request. A second request is 409.
      responses:
        '200': { $ref: '#/components/responses/UserResult' }
        default: { $ref: '#/components/responses/Failure' }

  /commodities:
    get:
      operationId: listCommodities
      summary: Lists the entitled commodities.
      responses:
        '200': { $ref: '#/components/responses/CommodityListResult' }
        default: { $ref: '#/components/responses/Failure' }
  /commodities/{code}/forecast-accuracy:
    get:
      operationId: getForecastAccuracy
      summary: Compares past forecasts with the prices that followed.
      parameters: [{ $ref: '#/components/parameters/CodePath' }]
      responses:
        '200':
          description: The track record.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ForecastAccuracy' }
        default: { $ref: '#/components/responses/Failure' }
  /forecasts:
    get:
      operationId: listForecasts
      summary: Lists the latest forecast of each entitled commodity.
      parameters:
        - { name: If-None-Match, in: header, schema: { type: string } }
      responses:
        '200':
          description: The forecasts.
          headers:
            ETag: { schema: { type: string } }
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ForecastList' }
        '304': { description: The list matches `If-None-Match`. }
        default: { $ref: '#/components/responses/Failure' }
  /forecasts/{id}:
    get:
      operationId: getForecast
      summary: Returns a current or superseded forecast. A withdrawn one is 404.
      parameters: [{ $ref: '#/components/parameters/IdPath' }]
      responses:
        '200':
          description: The forecast.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Forecast' }
        default: { $ref: '#/components/responses/Failure' }
  /budgets:
    get:
      operationId: listBudgets
      summary: Lists the user's budget prices for entitled commodities.
      responses:
        '200':
          description: The budgets.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BudgetList' }
        default: { $ref: '#/components/responses/Failure' }
  /budgets/{commodityCode}:
    parameters:
      - name: commodityCode
        in: path
        required: true
        schema: { $ref: '#/components/schemas/CommodityCode' }
    put:
      operationId: saveBudget
      summary: Sets the user's budget price.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BudgetInput' }
      responses:
        '200':
          description: The budget with its probabilities.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Budget' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteBudget
      summary: Removes the user's budget price.
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Failure' }
  /reaction:
    post:
      operationId: computeReaction
      summary: Shifts the latest forecast by a shock to one driver. Needs `reaction_lab`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReactionRequest' }
      responses:
        '200':
          description: The shifted path.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReactionResult' }
        default: { $ref: '#/components/responses/Failure' }
  /seasonal:
    post:
      operationId: computeSeasonal
      summary: Computes the seasonal curve. Needs `seasonal`.
      description: Fewer than 3 usable years is 422 `insufficient_history`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SeasonalRequest' }
      responses:
        '200':
          description: The seasonal curve.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SeasonalResult' }
        default: { $ref: '#/components/responses/Failure' }

  /briefings:
    get:
      operationId: listBriefings
      summary: Lists the briefings that have an entitled section, newest first.
      parameters: [{ $ref: '#/components/parameters/CursorQuery' }]
      responses:
        '200':
          description: One page, without `sections` and `news`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BriefingList' }
        default: { $ref: '#/components/responses/Failure' }
  /briefings/{id}:
    get:
      operationId: getBriefing
      summary: Returns a briefing composed from the entitled sections.
      parameters: [{ $ref: '#/components/parameters/IdPath' }]
      responses:
        '200':
          description: The briefing, with `sections` and `news`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Briefing' }
        default: { $ref: '#/components/responses/Failure' }
  /briefings/{id}/pdf:
    get:
      operationId: getBriefingPdf
      summary: Downloads the briefing as a PDF.
      parameters: [{ $ref: '#/components/parameters/IdPath' }]
      responses:
        '200': { $ref: '#/components/responses/PdfResult' }
        default: { $ref: '#/components/responses/Failure' }
  /key-dates:
    get:
      operationId: listKeyDates
      summary: Lists upcoming general and entitled dates from the briefings, soonest first.
      responses:
        '200':
          description: The dates.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/KeyDateList' }
        default: { $ref: '#/components/responses/Failure' }
  /news:
    get:
      operationId: listNews
      summary: Lists news with at least one entitled commodity, newest first.
      parameters:
        - $ref: '#/components/parameters/CommodityQuery'
        - name: assessment
          in: query
          allowEmptyValue: true
          schema: { $ref: '#/components/schemas/Assessment' }
        - $ref: '#/components/parameters/CursorQuery'
      responses:
        '200': { $ref: '#/components/responses/NewsListResult' }
        default: { $ref: '#/components/responses/Failure' }

  /assistant/ask:
    post:
      operationId: askAssistant
      summary: Answers a question. Each user may ask 30 questions in any hour.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AskRequest' }
      responses:
        '200':
          description: |
            Server-sent events with JSON data: `start` (AssistantStartEvent),
            several `delta` (AssistantDeltaEvent), optionally `chart`
            (ChartSpec), then `done` (AssistantDoneEvent) or `error` (Error).
          content:
            text/event-stream:
              schema: { type: string }
        default: { $ref: '#/components/responses/Failure' }
  /assistant/conversations:
    get:
      operationId: listConversations
      summary: Lists the user's conversations, most recently used first.
      parameters: [{ $ref: '#/components/parameters/CursorQuery' }]
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConversationList' }
        default: { $ref: '#/components/responses/Failure' }
  /assistant/conversations/{id}:
    parameters: [{ $ref: '#/components/parameters/IdPath' }]
    get:
      operationId: getConversation
      summary: Returns a conversation. Another user's is 404.
      responses:
        '200':
          description: The conversation with its messages.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Conversation' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteConversation
      summary: Deletes a conversation.
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Failure' }

  /devices:
    put:
      operationId: registerDevice
      summary: Registers the session's installation token.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeviceInput' }
      responses:
        '200':
          description: The registration.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeviceRegistration' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: unregisterDevice
      summary: Removes the session's registration.
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Failure' }
  /notifications:
    get:
      operationId: listNotifications
      summary: Lists the user's notifications after `afterId`, oldest first.
      parameters: [{ $ref: '#/components/parameters/AfterIdQuery' }]
      responses:
        '200':
          description: The notifications.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationList' }
        default: { $ref: '#/components/responses/Failure' }
  /notifications/stream:
    get:
      operationId: streamNotifications
      summary: Streams the notifications after `afterId`, or only new ones without it.
      parameters: [{ $ref: '#/components/parameters/AfterIdQuery' }]
      responses:
        '200':
          description: Server-sent `notification` events with a Notification as JSON data.
          content:
            text/event-stream:
              schema: { type: string }
        default: { $ref: '#/components/responses/Failure' }

  /provider/status:
    get:
      operationId: getProviderStatus
      summary: Reports overdue forecasts, open deletion requests and failed jobs.
      tags: [provider]
      security: [{ apiKey: [] }]
      responses:
        '200':
          description: The status.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProviderStatus' }
        default: { $ref: '#/components/responses/Failure' }
  /provider/users:
    get:
      operationId: listUsers
      summary: Lists all users.
      tags: [provider]
      security: [{ apiKey: [] }]
      responses:
        '200':
          description: The users.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createUser
      summary: Creates a user. Without `password`, an invitation is mailed.
      description: An identical repeat returns the existing user; other content for the email is 409.
      tags: [provider]
      security: [{ apiKey: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserInput' }
      responses:
        '200': { $ref: '#/components/responses/UserResult' }
        default: { $ref: '#/components/responses/Failure' }
  /provider/users/{id}:
    parameters: [{ $ref: '#/components/parameters/IdPath' }]
    patch:
      operationId: updateUser
      summary: Changes a user, effective on the user's next request.
      tags: [provider]
      security: [{ apiKey: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserPatch' }
      responses:
        '200': { $ref: '#/components/responses/UserResult' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: eraseUser
      summary: Erases a user and all of the user's personal data.
      tags: [provider]
      security: [{ apiKey: [] }]
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Failure' }
  /provider/commodities:
    get:
      operationId: listAllCommodities
      summary: Lists all commodities.
      tags: [provider]
      security: [{ apiKey: [] }]
      responses:
        '200': { $ref: '#/components/responses/CommodityListResult' }
        default: { $ref: '#/components/responses/Failure' }
  /provider/commodities/{code}:
    put:
      operationId: saveCommodity
      summary: Creates or changes a commodity.
      description: '`unit` and `currency` are fixed while prices or forecasts exist.'
      tags: [provider]
      security: [{ apiKey: [] }]
      parameters:
        - $ref: '#/components/parameters/CodePath'
        - $ref: '#/components/parameters/DryRunQuery'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CommodityInput' }
      responses:
        '200':
          description: The commodity.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Commodity' }
        default: { $ref: '#/components/responses/Failure' }
  /provider/commodities/{code}/prices:
    parameters: [{ $ref: '#/components/parameters/CodePath' }]
    get:
      operationId: listPrices
      summary: Lists the whole price series, oldest first.
      tags: [provider]
      security: [{ apiKey: [] }]
      responses:
        '200':
          description: The prices.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PriceList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: publishPrices
      summary: Upserts prices by date.
      tags: [provider]
      security: [{ apiKey: [] }]
      parameters: [{ $ref: '#/components/parameters/DryRunQuery' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PriceBatch' }
      responses:
        '200':
          description: The effect of the batch.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PriceBatchResult' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deletePrices
      summary: Deletes the prices from `from` to `to`, both included.
      description: One of the two may be omitted. A request with neither is 400.
      tags: [provider]
      security: [{ apiKey: [] }]
      parameters:
        - name: from
          in: query
          schema: { $ref: '#/components/schemas/Date' }
        - name: to
          in: query
          schema: { $ref: '#/components/schemas/Date' }
        - $ref: '#/components/parameters/DryRunQuery'
      responses:
        '200':
          description: The number of deleted prices.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PriceDeletionResult' }
        default: { $ref: '#/components/responses/Failure' }
  /provider/forecasts:
    get:
      operationId: listForecastPublications
      summary: Lists published forecasts, newest first, withdrawn ones included.
      tags: [provider]
      security: [{ apiKey: [] }]
      parameters:
        - $ref: '#/components/parameters/CommodityQuery'
        - $ref: '#/components/parameters/CursorQuery'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ForecastPublicationList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: publishForecasts
      summary: Publishes forecasts.
      description: |
        Identical content for a `commodityCode` and `asOf` returns the existing
        id; different content supersedes it.
      tags: [provider]
      security: [{ apiKey: [] }]
      parameters: [{ $ref: '#/components/parameters/DryRunQuery' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ForecastBatch' }
      responses:
        '200':
          description: One item per submitted forecast, in order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ForecastBatchResult' }
        default: { $ref: '#/components/responses/Failure' }
  /provider/forecasts/{id}:
    delete:
      operationId: withdrawForecast
      summary: Withdraws a forecast and restores its predecessor.
      tags: [provider]
      security: [{ apiKey: [] }]
      parameters: [{ $ref: '#/components/parameters/IdPath' }]
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Failure' }
  /provider/briefings:
    get:
      operationId: listBriefingPublications
      summary: Lists published briefings, newest first.
      tags: [provider]
      security: [{ apiKey: [] }]
      responses:
        '200':
          description: The briefings.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BriefingPublicationList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: publishBriefing
      summary: Publishes the briefing of a week, replacing an earlier one.
      tags: [provider]
      security: [{ apiKey: [] }]
      parameters: [{ $ref: '#/components/parameters/DryRunQuery' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BriefingInput' }
      responses:
        '200':
          description: The publication.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BriefingPublication' }
        default: { $ref: '#/components/responses/Failure' }
  /provider/briefing-previews:
    post:
      operationId: previewBriefing
      summary: Renders the PDF that a user would get, and stores nothing.
      tags: [provider]
      security: [{ apiKey: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BriefingPreviewRequest' }
      responses:
        '200': { $ref: '#/components/responses/PdfResult' }
        default: { $ref: '#/components/responses/Failure' }
  /provider/briefings/{id}:
    delete:
      operationId: withdrawBriefing
      summary: Withdraws a briefing.
      tags: [provider]
      security: [{ apiKey: [] }]
      parameters: [{ $ref: '#/components/parameters/IdPath' }]
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Failure' }
  /provider/briefings/{id}/pdf:
    put:
      operationId: uploadBriefingPdf
      summary: Stores the provider's own PDF, for readers entitled to all of the sections.
      description: A part that has a file name may have any form name.
      tags: [provider]
      security: [{ apiKey: [] }]
      parameters:
        - $ref: '#/components/parameters/IdPath'
        - $ref: '#/components/parameters/DryRunQuery'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Failure' }
  /provider/news:
    get:
      operationId: listAllNews
      summary: Lists published news, newest first.
      tags: [provider]
      security: [{ apiKey: [] }]
      parameters: [{ $ref: '#/components/parameters/CursorQuery' }]
      responses:
        '200': { $ref: '#/components/responses/NewsListResult' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: publishNews
      summary: Upserts news items by `url`.
      tags: [provider]
      security: [{ apiKey: [] }]
      parameters: [{ $ref: '#/components/parameters/DryRunQuery' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewsBatch' }
      responses:
        '200': { $ref: '#/components/responses/NewsListResult' }
        default: { $ref: '#/components/responses/Failure' }
  /provider/news/{id}:
    delete:
      operationId: withdrawNewsItem
      summary: Withdraws a news item.
      tags: [provider]
      security: [{ apiKey: [] }]
      parameters: [{ $ref: '#/components/parameters/IdPath' }]
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Failure' }

components:
  securitySchemes:
    accessToken: { type: http, scheme: bearer, bearerFormat: JWT }
    apiKey: { type: http, scheme: bearer }

  parameters:
    IdPath:
      name: id
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }
    CodePath:
      name: code
      in: path
      required: true
      schema: { $ref: '#/components/schemas/CommodityCode' }
    CommodityQuery:
      name: commodity
      in: query
      allowEmptyValue: true
      schema: { $ref: '#/components/schemas/CommodityCode' }
    CursorQuery:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      allowEmptyValue: true
      schema: { type: string, maxLength: 200 }
    AfterIdQuery:
      name: afterId
      in: query
      allowEmptyValue: true
      schema: { type: integer, minimum: 0 }
    DryRunQuery:
      name: dryRun
      in: query
      description: Validates and reports the effect, but stores nothing.
      schema: { type: boolean }

  responses:
    NoContent:
      description: Success.
    Failure:
      description: An error. A 429 carries `Retry-After` in seconds.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    SessionResult:
      description: The tokens and the user.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Session' }
    UserResult:
      description: The user.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/User' }
    CommodityListResult:
      description: The commodities, in display order.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/CommodityList' }
    NewsListResult:
      description: The news items.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/NewsList' }
    PdfResult:
      description: The PDF file.
      content:
        application/pdf:
          schema: { type: string, format: binary }

  schemas:
    Id: { type: string, format: uuid }
    Date:
      description: A calendar date with no time zone.
      type: string
      format: date
      x-go-type: calendar.Date
      x-go-type-import: { path: sheaf/server/internal/calendar }
    Timestamp: { type: string, format: date-time }
    CommodityCode: { type: string, pattern: '^[A-Z][A-Z0-9_]{0,39}$' }
    Currency: { type: string, pattern: '^[A-Z]{3}$' }
    Unit: { type: string, enum: [t, 100kg, kg, lb, cwt, short_ton, bu] }
    Category: { type: string, enum: [grains, oilseeds, dairy, meat, softs] }
    Direction: { type: string, enum: [up, down] }
    Assessment: { type: string, enum: [bullish, bearish, neutral] }
    Platform: { type: string, enum: [ios, android] }
    Email: { type: string, minLength: 1, maxLength: 254 }
    Password:
      description: At most 72 bytes in UTF-8.
      type: string
      minLength: 8
      maxLength: 72
    Entitlements:
      description: Commodity codes, `reaction_lab` and `seasonal`.
      type: array
      maxItems: 500
      items: { type: string, maxLength: 40 }

    Error:
      type: object
      required: [code, message]
      properties:
        code:
          type: string
          enum:
            - invalid_request
            - unauthenticated
            - not_entitled
            - not_found
            - conflict
            - payload_too_large
            - validation_failed
            - insufficient_history
            - rate_limited
            - internal
            - unavailable
        message: { type: string }
        details:
          type: array
          items: { $ref: '#/components/schemas/ErrorDetail' }
    ErrorDetail:
      type: object
      required: [field, message]
      properties:
        field: { type: string, example: 'forecasts[0].bands[3]' }
        message: { type: string, example: 'p25 (231.4) exceeds p50 (229.9)' }

    LoginRequest:
      type: object
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { type: string, minLength: 1, maxLength: 1024 }
    RefreshRequest:
      type: object
      required: [refreshToken]
      properties:
        refreshToken: { type: string, maxLength: 2048 }
    PasswordResetRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
    PasswordResetConfirmation:
      type: object
      required: [email, code, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code:
          description: The digits from the mail. Spaces are ignored.
          type: string
          minLength: 1
          maxLength: 32
        password: { $ref: '#/components/schemas/Password' }
    Session:
      type: object
      required: [accessToken, refreshToken, user]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
        user: { $ref: '#/components/schemas/User' }
    User:
      type: object
      required:
        [
          id,
          email,
          displayName,
          company,
          entitlements,
          isDisabled,
          deletionRequestedAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        email: { type: string }
        displayName: { type: string }
        company: { type: string }
        entitlements: { $ref: '#/components/schemas/Entitlements' }
        isDisabled: { type: boolean }
        deletionRequestedAt: { type: string, format: date-time, nullable: true }
    UserList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/User' } }
    UserInput:
      type: object
      required: [email, displayName, company, entitlements]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        displayName: { type: string, minLength: 1, maxLength: 200 }
        company: { type: string, maxLength: 200 }
        entitlements: { $ref: '#/components/schemas/Entitlements' }
        password: { $ref: '#/components/schemas/Password' }
    UserPatch:
      description: '`entitlements` replaces the list; `grant` and `revoke` then change it atomically.'
      type: object
      properties:
        email: { $ref: '#/components/schemas/Email' }
        displayName: { type: string, minLength: 1, maxLength: 200 }
        company: { type: string, maxLength: 200 }
        entitlements: { $ref: '#/components/schemas/Entitlements' }
        grant: { $ref: '#/components/schemas/Entitlements' }
        revoke: { $ref: '#/components/schemas/Entitlements' }
        isDisabled: { type: boolean }
        password: { $ref: '#/components/schemas/Password' }

    Commodity:
      type: object
      required: [code, name, unit, currency, category, priceDecimals, benchmark]
      properties:
        code: { $ref: '#/components/schemas/CommodityCode' }
        name: { type: string }
        unit: { $ref: '#/components/schemas/Unit' }
        currency: { $ref: '#/components/schemas/Currency' }
        category: { $ref: '#/components/schemas/Category' }
        priceDecimals: { type: integer }
        benchmark: { type: string, description: Which price the series is. }
    CommodityList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Commodity' }
    CommodityInput:
      type: object
      required: [name, unit, currency, category, benchmark, priceDecimals]
      properties:
        name: { type: string, minLength: 1, maxLength: 80 }
        unit: { $ref: '#/components/schemas/Unit' }
        currency: { $ref: '#/components/schemas/Currency' }
        category: { $ref: '#/components/schemas/Category' }
        benchmark: { type: string, maxLength: 200 }
        priceDecimals: { type: integer, minimum: 0, maximum: 4 }

    PricePoint:
      type: object
      required: [date, value]
      properties:
        date: { $ref: '#/components/schemas/Date' }
        value: { type: number, format: double }
    PricePoints:
      type: array
      items: { $ref: '#/components/schemas/PricePoint' }
    PriceList:
      type: object
      required: [items]
      properties:
        items: { $ref: '#/components/schemas/PricePoints' }
    PriceBatch:
      type: object
      required: [unit, currency, prices]
      properties:
        unit: { $ref: '#/components/schemas/Unit' }
        currency: { $ref: '#/components/schemas/Currency' }
        prices: { $ref: '#/components/schemas/PricePoints' }
        allowOutliers: { type: boolean }
    PriceBatchResult:
      description: The dates and `lastPrice` are those of the batch.
      type: object
      required:
        [
          addedCount,
          changedCount,
          unchangedCount,
          firstDate,
          lastDate,
          lastPrice,
        ]
      properties:
        addedCount: { type: integer }
        changedCount: { type: integer }
        unchangedCount: { type: integer }
        firstDate: { $ref: '#/components/schemas/Date' }
        lastDate: { $ref: '#/components/schemas/Date' }
        lastPrice: { type: number, format: double }
    PriceDeletionResult:
      type: object
      required: [deletedCount]
      properties:
        deletedCount: { type: integer }

    PathPoint:
      type: object
      required: [date, p50]
      properties:
        date: { $ref: '#/components/schemas/Date' }
        p50: { type: number, format: double }
    PathPoints:
      type: array
      items: { $ref: '#/components/schemas/PathPoint' }
    BandPoint:
      type: object
      required: [date, p10, p25, p75, p90]
      properties:
        date: { $ref: '#/components/schemas/Date' }
        p10: { type: number, format: double }
        p25: { type: number, format: double }
        p75: { type: number, format: double }
        p90: { type: number, format: double }
    BandPoints:
      type: array
      items: { $ref: '#/components/schemas/BandPoint' }
    Driver:
      description: Reaction Lab needs both `elasticity` and `halfLifeWeeks`.
      type: object
      required: [name, direction, contribution]
      properties:
        name: { type: string, minLength: 1, maxLength: 80 }
        direction: { $ref: '#/components/schemas/Direction' }
        contribution:
          description: From -1 to 1, with the sign of `direction`.
          type: number
          format: double
        elasticity: { type: number, format: double }
        halfLifeWeeks: { type: number, format: double }
    HorizonPoint:
      description: The path point of a horizon, and its change from `lastPrice`.
      type: object
      required: [horizonWeeks, date, p10, p25, p50, p75, p90, changePct]
      properties:
        horizonWeeks: { type: integer }
        date: { $ref: '#/components/schemas/Date' }
        p10: { type: number, format: double }
        p25: { type: number, format: double }
        p50: { type: number, format: double }
        p75: { type: number, format: double }
        p90: { type: number, format: double }
        changePct: { type: number, format: double }
    MedianChange:
      type: object
      required: [horizonWeeks, date, previousP50, p50, changePct]
      properties:
        horizonWeeks: { type: integer }
        date: { $ref: '#/components/schemas/Date' }
        previousP50: { type: number, format: double }
        p50: { type: number, format: double }
        changePct: { type: number, format: double }
    DriverChange:
      type: object
      required: [name, kind]
      properties:
        name: { type: string }
        kind: { type: string, enum: [added, removed, changed] }
        previousContribution: { type: number, format: double }
        contribution: { type: number, format: double }
    Revision:
      description: The comparison with the previous forecast, at the same target dates.
      type: object
      required:
        [
          previousForecastId,
          previousAsOfDate,
          previousPath,
          changes,
          driverChanges,
        ]
      properties:
        previousForecastId: { $ref: '#/components/schemas/Id' }
        previousAsOfDate: { $ref: '#/components/schemas/Date' }
        previousPath: { $ref: '#/components/schemas/PathPoints' }
        changes:
          description: One entry per horizon whose date the previous forecast reaches.
          type: array
          items: { $ref: '#/components/schemas/MedianChange' }
        driverChanges:
          type: array
          items: { $ref: '#/components/schemas/DriverChange' }
    Forecast:
      type: object
      required:
        - id
        - commodityCode
        - asOf
        - asOfDate
        - lastPrice
        - lastPriceDate
        - pathChangePct
        - history
        - horizons
        - horizonPoints
        - path
        - bands
        - drivers
        - analystNote
        - revision
        - isSuperseded
      properties:
        id: { $ref: '#/components/schemas/Id' }
        commodityCode: { $ref: '#/components/schemas/CommodityCode' }
        asOf: { $ref: '#/components/schemas/Timestamp' }
        asOfDate: { $ref: '#/components/schemas/Date' }
        lastPrice: { type: number, format: double }
        lastPriceDate: { $ref: '#/components/schemas/Date' }
        pathChangePct: { type: number, format: double }
        history: { $ref: '#/components/schemas/PricePoints' }
        horizons: { type: array, items: { type: integer } }
        horizonPoints:
          description: One entry per item of `horizons`.
          type: array
          items: { $ref: '#/components/schemas/HorizonPoint' }
        path: { $ref: '#/components/schemas/PathPoints' }
        bands: { $ref: '#/components/schemas/BandPoints' }
        drivers: { type: array, items: { $ref: '#/components/schemas/Driver' } }
        analystNote: { type: string, nullable: true }
        revision:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/Revision' }]
        isSuperseded: { type: boolean }
        actuals:
          description: On a superseded forecast, the weekly prices after `asOfDate`.
          type: array
          items: { $ref: '#/components/schemas/PricePoint' }
    ForecastList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Forecast' } }
    ForecastInput:
      type: object
      required:
        [
          commodityCode,
          unit,
          currency,
          asOf,
          lastPrice,
          horizons,
          path,
          bands,
          drivers,
        ]
      properties:
        commodityCode: { $ref: '#/components/schemas/CommodityCode' }
        unit: { $ref: '#/components/schemas/Unit' }
        currency: { $ref: '#/components/schemas/Currency' }
        asOf: { $ref: '#/components/schemas/Timestamp' }
        lastPrice: { type: number, format: double }
        lastPriceDate: { $ref: '#/components/schemas/Date' }
        horizons:
          type: array
          minItems: 1
          maxItems: 6
          items: { type: integer, minimum: 1, maximum: 104 }
        path: { $ref: '#/components/schemas/PathPoints' }
        bands: { $ref: '#/components/schemas/BandPoints' }
        drivers:
          type: array
          maxItems: 30
          items: { $ref: '#/components/schemas/Driver' }
        history: { $ref: '#/components/schemas/PricePoints' }
        analystNote: { type: string, maxLength: 4000 }
    ForecastBatch:
      type: object
      required: [forecasts]
      properties:
        forecasts:
          type: array
          minItems: 1
          items: { $ref: '#/components/schemas/ForecastInput' }
        allowOutliers: { type: boolean }
    ForecastBatchItem:
      type: object
      required: [id, commodityCode, isNew]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        commodityCode: { $ref: '#/components/schemas/CommodityCode' }
        isNew: { type: boolean, description: False for identical content. }
    ForecastBatchResult:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/ForecastBatchItem' }
    ForecastPublication:
      type: object
      required: [id, commodityCode, asOf, publishedAt, lastPrice, status]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        commodityCode: { $ref: '#/components/schemas/CommodityCode' }
        asOf: { $ref: '#/components/schemas/Timestamp' }
        publishedAt: { $ref: '#/components/schemas/Timestamp' }
        lastPrice: { type: number, format: double }
        status: { type: string, enum: [latest, superseded, withdrawn] }
    ForecastPublicationList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/ForecastPublication' }
        nextCursor: { type: string }

    ForecastOutcome:
      type: object
      required:
        [
          forecastId,
          asOfDate,
          targetDate,
          p10,
          p50,
          p90,
          actual,
          errorPct,
          isInsideP10P90,
          isInsideP25P75,
        ]
      properties:
        forecastId: { $ref: '#/components/schemas/Id' }
        asOfDate: { $ref: '#/components/schemas/Date' }
        targetDate: { $ref: '#/components/schemas/Date' }
        p10: { type: number, format: double }
        p50: { type: number, format: double }
        p90: { type: number, format: double }
        actual: { type: number, format: double }
        errorPct:
          description: Positive where `p50` was above `actual`.
          type: number
          format: double
        isInsideP10P90: { type: boolean }
        isInsideP25P75: { type: boolean }
    HorizonAccuracy:
      type: object
      required:
        [
          horizonWeeks,
          outcomeCount,
          p10P90CoverageCount,
          p25P75CoverageCount,
          mapePct,
          naiveMapePct,
          outcomes,
        ]
      properties:
        horizonWeeks: { type: integer }
        outcomeCount: { type: integer }
        p10P90CoverageCount: { type: integer }
        p25P75CoverageCount: { type: integer }
        mapePct: { type: number, format: double, nullable: true }
        naiveMapePct: { type: number, format: double, nullable: true }
        outcomes:
          description: The latest 104, oldest first. The counts and errors cover all.
          type: array
          items: { $ref: '#/components/schemas/ForecastOutcome' }
    ForecastAccuracy:
      type: object
      required: [commodityCode, horizons, backfilledCount, withdrawnCount]
      properties:
        commodityCode: { $ref: '#/components/schemas/CommodityCode' }
        horizons:
          type: array
          items: { $ref: '#/components/schemas/HorizonAccuracy' }
        backfilledCount: { type: integer }
        withdrawnCount: { type: integer }

    BudgetInput:
      type: object
      required: [price]
      properties:
        price:
          type: number
          format: double
          minimum: 0
          exclusiveMinimum: true
          maximum: 1000000000
    BudgetProbability:
      description: The chance of a price above the budget on `date`, such as "about 35", "over 90" or "under 10".
      type: object
      required: [horizonWeeks, date, qualifier, probabilityAbovePct]
      properties:
        horizonWeeks: { type: integer }
        date: { $ref: '#/components/schemas/Date' }
        qualifier: { type: string, enum: [about, over, under] }
        probabilityAbovePct: { type: integer }
    Budget:
      type: object
      required: [commodityCode, price, probabilities]
      properties:
        commodityCode: { $ref: '#/components/schemas/CommodityCode' }
        price: { type: number, format: double }
        forecastId: { $ref: '#/components/schemas/Id' }
        probabilities:
          description: From the forecast `forecastId`; empty without a forecast.
          type: array
          items: { $ref: '#/components/schemas/BudgetProbability' }
    BudgetList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Budget' } }

    ReactionRequest:
      type: object
      required: [commodityCode, driver, shockPct]
      properties:
        commodityCode: { $ref: '#/components/schemas/CommodityCode' }
        driver: { type: string, minLength: 1, maxLength: 80 }
        shockPct: { type: number, format: double, minimum: -50, maximum: 50 }
        volume:
          description: In tonnes for a metric price unit, otherwise in the price unit.
          type: number
          format: double
          minimum: 0
          exclusiveMinimum: true
          maximum: 100000000
    ReactionHorizon:
      type: object
      required:
        [horizonWeeks, date, baseline, shifted, difference, differencePct]
      properties:
        horizonWeeks: { type: integer }
        date: { $ref: '#/components/schemas/Date' }
        baseline: { type: number, format: double }
        shifted: { type: number, format: double }
        difference: { type: number, format: double }
        differencePct: { type: number, format: double }
        cost: { $ref: '#/components/schemas/CostImpact' }
    CostImpact:
      description: The cost of the requested `volume` at the unrounded prices, in the commodity's currency.
      type: object
      required: [baseline, shifted, difference]
      properties:
        baseline: { type: number, format: double }
        shifted: { type: number, format: double }
        difference: { type: number, format: double }
    PathEffect:
      description: The change from the baseline to the shifted price, both unrounded.
      type: object
      required: [date, differencePct]
      properties:
        date: { $ref: '#/components/schemas/Date' }
        differencePct: { type: number, format: double }
    DriverEffect:
      description: The price effect at one horizon if the driver rises or falls by the absolute `shockPct`.
      type: object
      required: [driver, horizonWeeks, riseEffectPct, fallEffectPct]
      properties:
        driver: { type: string }
        horizonWeeks: { type: integer }
        riseEffectPct: { type: number, format: double }
        fallEffectPct: { type: number, format: double }
    ReactionResult:
      type: object
      required:
        - commodityCode
        - driver
        - shockPct
        - baseline
        - shifted
        - bands
        - forecastId
        - asOfDate
        - lastPrice
        - elasticity
        - halfLifeWeeks
        - fullEffectPct
        - horizons
        - pathEffects
        - driverEffects
        - volumeUnit
      properties:
        commodityCode: { $ref: '#/components/schemas/CommodityCode' }
        driver: { type: string }
        shockPct: { type: number, format: double }
        baseline: { $ref: '#/components/schemas/PathPoints' }
        shifted: { $ref: '#/components/schemas/PathPoints' }
        bands: { $ref: '#/components/schemas/BandPoints' }
        forecastId: { $ref: '#/components/schemas/Id' }
        asOfDate: { $ref: '#/components/schemas/Date' }
        lastPrice: { type: number, format: double }
        elasticity: { type: number, format: double }
        halfLifeWeeks: { type: number, format: double }
        fullEffectPct:
          description: The price effect that the shock approaches in the long run.
          type: number
          format: double
        horizons:
          type: array
          items: { $ref: '#/components/schemas/ReactionHorizon' }
        pathEffects:
          description: One entry per point of `baseline`.
          type: array
          items: { $ref: '#/components/schemas/PathEffect' }
        driverEffects:
          type: array
          items: { $ref: '#/components/schemas/DriverEffect' }
        volume: { type: number, format: double }
        volumeUnit: { $ref: '#/components/schemas/Unit' }

    SeasonalRequest:
      type: object
      required: [commodityCode, years]
      properties:
        commodityCode: { $ref: '#/components/schemas/CommodityCode' }
        years: { type: integer, minimum: 3, maximum: 15 }
    WeekPoint:
      type: object
      required: [week, value]
      properties:
        week: { type: integer }
        value: { type: number, format: double, nullable: true }
    WeekPoints:
      type: array
      items: { $ref: '#/components/schemas/WeekPoint' }
    WeeklyValues:
      description: One entry for each of the ISO weeks 1 to 52.
      type: array
      items: { type: number, format: double, nullable: true }
    SeasonalYear:
      type: object
      required: [year, values]
      properties:
        year: { type: integer }
        values: { $ref: '#/components/schemas/WeeklyValues' }
    SeasonalYears:
      type: array
      items: { $ref: '#/components/schemas/SeasonalYear' }
    SeasonalPrices:
      description: The index curves, scaled by the current year's base price.
      type: object
      required: [basePrice, avg, min, max, trend, current, pastYears]
      properties:
        basePrice: { type: number, format: double }
        avg: { $ref: '#/components/schemas/WeekPoints' }
        min: { $ref: '#/components/schemas/WeeklyValues' }
        max: { $ref: '#/components/schemas/WeeklyValues' }
        trend: { $ref: '#/components/schemas/WeeklyValues' }
        current: { $ref: '#/components/schemas/WeekPoints' }
        pastYears: { $ref: '#/components/schemas/SeasonalYears' }
    SeasonalPattern:
      description: The high week was above the low week in `consistentYearCount` of `comparedYearCount` years.
      type: object
      required:
        [
          isClear,
          lowMonth,
          highMonth,
          amplitudePct,
          consistentYearCount,
          comparedYearCount,
        ]
      properties:
        isClear: { type: boolean }
        lowMonth: { type: integer }
        highMonth: { type: integer }
        amplitudePct: { type: number, format: double }
        consistentYearCount: { type: integer }
        comparedYearCount: { type: integer }
    SeasonalMonth:
      type: object
      required: [month, riseCount, yearCount, meanChangePct]
      properties:
        month: { type: integer }
        riseCount: { type: integer }
        yearCount: { type: integer }
        meanChangePct: { type: number, format: double, nullable: true }
    SeasonalResult:
      description: Curves are indexes; 100 is the mean of the previous year's weeks 49 to 52.
      type: object
      required:
        - commodityCode
        - years
        - includedYears
        - currentYear
        - currentWeek
        - weekStartDates
        - avg
        - min
        - max
        - trend
        - current
        - pastYears
        - detrendedMinWeek
        - detrendedMaxWeek
        - pattern
        - months
      properties:
        commodityCode: { $ref: '#/components/schemas/CommodityCode' }
        years: { type: integer }
        includedYears: { type: array, items: { type: integer } }
        currentYear: { type: integer }
        currentWeek: { type: integer }
        weekStartDates:
          description: The Mondays of the weeks 1 to 52 of `currentYear`.
          type: array
          items: { $ref: '#/components/schemas/Date' }
        avg: { $ref: '#/components/schemas/WeekPoints' }
        min: { $ref: '#/components/schemas/WeeklyValues' }
        max: { $ref: '#/components/schemas/WeeklyValues' }
        trend: { $ref: '#/components/schemas/WeeklyValues' }
        current: { $ref: '#/components/schemas/WeekPoints' }
        pastYears: { $ref: '#/components/schemas/SeasonalYears' }
        detrendedMinWeek: { type: integer }
        detrendedMaxWeek: { type: integer }
        pattern: { $ref: '#/components/schemas/SeasonalPattern' }
        months:
          type: array
          items: { $ref: '#/components/schemas/SeasonalMonth' }
        prices: { $ref: '#/components/schemas/SeasonalPrices' }

    KeyDateInput:
      type: object
      required: [date, label]
      properties:
        date: { $ref: '#/components/schemas/Date' }
        label: { type: string, minLength: 1, maxLength: 200 }
    KeyDateInputs:
      type: array
      maxItems: 50
      items: { $ref: '#/components/schemas/KeyDateInput' }
    KeyDate:
      type: object
      required: [date, label, commodityCodes, briefingId]
      properties:
        date: { $ref: '#/components/schemas/Date' }
        label: { type: string }
        commodityCodes:
          description: Empty for a general date.
          type: array
          items: { $ref: '#/components/schemas/CommodityCode' }
        briefingId: { $ref: '#/components/schemas/Id' }
    KeyDateList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/KeyDate' } }
    BriefingDriver:
      type: object
      required: [commodityCode, name, direction, contribution]
      properties:
        commodityCode: { $ref: '#/components/schemas/CommodityCode' }
        name: { type: string }
        direction: { $ref: '#/components/schemas/Direction' }
        contribution: { type: number, format: double }
    BriefingSection:
      description: '`forecast` is the one that was current in that week, if any.'
      type: object
      required: [commodityCode, overview, forecastSummary]
      properties:
        commodityCode: { $ref: '#/components/schemas/CommodityCode' }
        overview: { type: string }
        forecastSummary: { type: string }
        forecast: { $ref: '#/components/schemas/Forecast' }
    Briefing:
      type: object
      required:
        - id
        - weekStart
        - isoYear
        - isoWeek
        - publishedAt
        - contentVersion
        - commodityCodes
        - summary
        - generalOverview
        - overview
        - forecastSummary
        - drivers
        - dates
        - newsIds
        - pdfUrl
      properties:
        id: { $ref: '#/components/schemas/Id' }
        weekStart: { $ref: '#/components/schemas/Date' }
        isoYear: { type: integer }
        isoWeek: { type: integer }
        publishedAt: { $ref: '#/components/schemas/Timestamp' }
        contentVersion:
          description: Hexadecimal; changes whenever this reader's PDF changes.
          type: string
        commodityCodes:
          type: array
          items: { $ref: '#/components/schemas/CommodityCode' }
        summary: { type: string, description: Short plain text for lists. }
        generalOverview:
          { type: string, description: Markdown for all readers. }
        overview:
          description: Markdown; `generalOverview` followed by the entitled sections.
          type: string
        forecastSummary: { type: string }
        drivers:
          type: array
          items: { $ref: '#/components/schemas/BriefingDriver' }
        dates: { type: array, items: { $ref: '#/components/schemas/KeyDate' } }
        newsIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
        pdfUrl: { type: string, description: A path on this server. }
        sections:
          type: array
          items: { $ref: '#/components/schemas/BriefingSection' }
        news: { type: array, items: { $ref: '#/components/schemas/NewsItem' } }
    BriefingList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Briefing' } }
        nextCursor: { type: string }
    BriefingSectionInput:
      type: object
      required: [commodityCode, overview, forecastSummary]
      properties:
        commodityCode: { $ref: '#/components/schemas/CommodityCode' }
        overview: { type: string, maxLength: 50000 }
        forecastSummary: { type: string, maxLength: 2000 }
        dates: { $ref: '#/components/schemas/KeyDateInputs' }
    BriefingInput:
      description: '`weekStart` is a Monday. `overview` and `dates` reach every reader.'
      type: object
      required: [weekStart, overview, sections]
      properties:
        weekStart: { $ref: '#/components/schemas/Date' }
        overview: { type: string, maxLength: 50000 }
        dates: { $ref: '#/components/schemas/KeyDateInputs' }
        newsIds:
          type: array
          maxItems: 200
          items: { $ref: '#/components/schemas/Id' }
        sections:
          type: array
          minItems: 1
          maxItems: 100
          items: { $ref: '#/components/schemas/BriefingSectionInput' }
    BriefingPreviewRequest:
      type: object
      required: [userId, briefing]
      properties:
        userId: { $ref: '#/components/schemas/Id' }
        briefing: { $ref: '#/components/schemas/BriefingInput' }
    BriefingPublication:
      type: object
      required: [id, weekStart, publishedAt, commodityCodes, hasUploadedPdf]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        weekStart: { $ref: '#/components/schemas/Date' }
        publishedAt: { $ref: '#/components/schemas/Timestamp' }
        commodityCodes:
          type: array
          items: { $ref: '#/components/schemas/CommodityCode' }
        hasUploadedPdf: { type: boolean }
    BriefingPublicationList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/BriefingPublication' }

    NewsItem:
      type: object
      required:
        [
          id,
          headline,
          source,
          publishedAt,
          url,
          commodityCodes,
          assessment,
          rationale,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        headline: { type: string }
        source: { type: string }
        publishedAt: { $ref: '#/components/schemas/Timestamp' }
        url: { type: string }
        commodityCodes:
          type: array
          items: { $ref: '#/components/schemas/CommodityCode' }
        assessment: { $ref: '#/components/schemas/Assessment' }
        rationale: { type: string }
    NewsList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/NewsItem' } }
        nextCursor: { type: string }
    NewsItemInput:
      type: object
      required:
        [
          headline,
          source,
          publishedAt,
          url,
          commodityCodes,
          assessment,
          rationale,
        ]
      properties:
        headline: { type: string, minLength: 1, maxLength: 300 }
        source: { type: string, minLength: 1, maxLength: 100 }
        publishedAt: { $ref: '#/components/schemas/Timestamp' }
        url: { type: string, maxLength: 2000, description: An http(s) address. }
        commodityCodes:
          type: array
          minItems: 1
          maxItems: 100
          items: { $ref: '#/components/schemas/CommodityCode' }
        assessment: { $ref: '#/components/schemas/Assessment' }
        rationale: { type: string, minLength: 1, maxLength: 500 }
    NewsBatch:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/NewsItemInput' }

    AskRequest:
      description: A repeated `requestId` stores and counts nothing twice.
      type: object
      required: [question, requestId]
      properties:
        question: { type: string, minLength: 1, maxLength: 2000 }
        requestId: { $ref: '#/components/schemas/Id' }
        conversationId: { $ref: '#/components/schemas/Id' }
        contextCommodityCode: { $ref: '#/components/schemas/CommodityCode' }
        numberFormat: { $ref: '#/components/schemas/NumberFormat' }
    NumberFormat:
      description: The separators for figures in the answer; English without it.
      type: object
      required: [decimalSeparator, groupingSeparator]
      properties:
        decimalSeparator: { type: string, minLength: 1, maxLength: 1 }
        groupingSeparator: { type: string, maxLength: 1 }
    Intent:
      type: string
      enum:
        - forecast
        - last_price
        - history
        - drivers
        - comparison
        - ranking
        - probability
        - revision
        - accuracy
        - reaction
        - seasonal
        - news
        - briefing
        - key_dates
        - advice
        - help
        - unsupported
    Interpretation:
      description: The threshold is as the user typed it, before conversion.
      type: object
      required: [intent, commodityCodes]
      properties:
        intent: { $ref: '#/components/schemas/Intent' }
        commodityCodes:
          type: array
          items: { $ref: '#/components/schemas/CommodityCode' }
        horizonWeeks: { type: integer }
        targetDate: { $ref: '#/components/schemas/Date' }
        thresholdPrice: { type: number, format: double }
        thresholdUnit: { $ref: '#/components/schemas/Unit' }
        thresholdCurrency: { $ref: '#/components/schemas/Currency' }
        comparisonOperator: { type: string, enum: [above, below] }
        driver: { type: string }
        shockPct: { type: number, format: double }
        years: { type: integer }
    ChartPoint:
      type: object
      required: [x, 'y']
      properties:
        x:
          description: A date on a line chart, a label on a bar chart.
          type: string
        'y': { type: number, format: double }
    ChartSeries:
      type: object
      required: [name, points]
      properties:
        name: { type: string }
        role:
          description: Selects the style that the series has on the other screens.
          type: string
          enum: [history, median, reference, highlight]
        points:
          type: array
          minItems: 1
          items: { $ref: '#/components/schemas/ChartPoint' }
    ChartBandPoint:
      type: object
      required: [x, low, high]
      properties:
        x: { $ref: '#/components/schemas/Date' }
        low: { type: number, format: double }
        high: { type: number, format: double }
    ChartBand:
      type: object
      required: [name, points]
      properties:
        name: { type: string }
        points:
          type: array
          items: { $ref: '#/components/schemas/ChartBandPoint' }
    ChartSpec:
      type: object
      required: [type, title, series]
      properties:
        type: { type: string, enum: [line, bar] }
        title: { type: string }
        series:
          type: array
          minItems: 1
          items: { $ref: '#/components/schemas/ChartSeries' }
        unit: { type: string, example: EUR/t }
        valueDecimals: { type: integer, minimum: 0, maximum: 4 }
        dividerDate: { $ref: '#/components/schemas/Date' }
        bands:
          description: Widest first.
          type: array
          items: { $ref: '#/components/schemas/ChartBand' }
    AnswerSource:
      description: A link to the screen that shows the answer's figures.
      type: object
      required: [kind, label]
      properties:
        kind:
          type: string
          enum:
            [forecast, accuracy, reaction, seasonal, briefing, key_dates, news]
        label: { type: string }
        id: { $ref: '#/components/schemas/Id' }
        commodityCode: { $ref: '#/components/schemas/CommodityCode' }
        url: { type: string }
        driver: { type: string }
        shockPct: { type: number, format: double }
        years: { type: integer }
    AssistantStartEvent:
      type: object
      required:
        [
          conversationId,
          conversationTitle,
          messageId,
          interpretation,
          interpretationLabel,
        ]
      properties:
        conversationId: { $ref: '#/components/schemas/Id' }
        conversationTitle: { type: string }
        messageId: { $ref: '#/components/schemas/Id' }
        interpretation: { $ref: '#/components/schemas/Interpretation' }
        interpretationLabel: { type: string, example: Corn · Forecast }
    AssistantDeltaEvent:
      type: object
      required: [text]
      properties:
        text:
          description: Plain text in which `**` encloses a key figure.
          type: string
    AssistantDoneEvent:
      type: object
      required: [sources, suggestions, remainingQuestionCount]
      properties:
        sources:
          type: array
          items: { $ref: '#/components/schemas/AnswerSource' }
        suggestions:
          description: Follow-up questions, or the options of a clarifying question.
          type: array
          items: { type: string }
        remainingQuestionCount: { type: integer }
    Message:
      type: object
      required: [id, role, text, chart, status, createdAt, sources, suggestions]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        role: { type: string, enum: [user, assistant] }
        text: { type: string }
        chart:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/ChartSpec' }]
        status: { type: string, enum: [sending, streaming, done, failed] }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        interpretationLabel: { type: string }
        sources:
          type: array
          items: { $ref: '#/components/schemas/AnswerSource' }
        suggestions: { type: array, items: { type: string } }
    Conversation:
      type: object
      required: [id, title, createdAt, messages]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        title: { type: string }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        messages:
          type: array
          items: { $ref: '#/components/schemas/Message' }
    ConversationSummary:
      type: object
      required: [id, title, createdAt, updatedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        title: { type: string }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
    ConversationList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/ConversationSummary' }
        nextCursor: { type: string }

    DeviceInput:
      type: object
      required: [pushToken, platform]
      properties:
        pushToken: { type: string, minLength: 1, maxLength: 200 }
        platform: { $ref: '#/components/schemas/Platform' }
    DeviceRegistration:
      type: object
      required: [userId, pushToken, platform]
      properties:
        userId: { $ref: '#/components/schemas/Id' }
        pushToken: { type: string }
        platform: { $ref: '#/components/schemas/Platform' }
    Notification:
      description: One publication. `briefingId` and `isoWeek` are set for a briefing.
      type: object
      required: [id, kind, createdAt, commodityCodes, commodityNames]
      properties:
        id: { type: integer, description: Increases in commit order. }
        kind: { type: string, enum: [forecast, briefing] }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        commodityCodes:
          type: array
          items: { $ref: '#/components/schemas/CommodityCode' }
        commodityNames: { type: array, items: { type: string } }
        briefingId: { $ref: '#/components/schemas/Id' }
        isoWeek: { type: integer }
    NotificationList:
      type: object
      required: [items, latestId]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Notification' }
        latestId:
          description: The `afterId` for the next request.
          type: integer

    OverdueForecast:
      description: '`asOf` and `ageDays` are absent if the commodity has no forecast.'
      type: object
      required: [commodityCode]
      properties:
        commodityCode: { $ref: '#/components/schemas/CommodityCode' }
        asOf: { $ref: '#/components/schemas/Timestamp' }
        ageDays: { type: integer }
    DeletionRequest:
      type: object
      required: [userId, email, requestedAt, ageDays]
      properties:
        userId: { $ref: '#/components/schemas/Id' }
        email: { type: string }
        requestedAt: { $ref: '#/components/schemas/Timestamp' }
        ageDays: { type: integer }
    FailedJob:
      type: object
      required: [kind, createdAt, attemptCount, lastError]
      properties:
        kind: { type: string }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        attemptCount: { type: integer }
        lastError: { type: string }
    ProviderStatus:
      type: object
      required: [overdueForecasts, deletionRequests, failedJobs]
      properties:
        overdueForecasts:
          type: array
          items: { $ref: '#/components/schemas/OverdueForecast' }
        deletionRequests:
          type: array
          items: { $ref: '#/components/schemas/DeletionRequest' }
        failedJobs:
          type: array
          items: { $ref: '#/components/schemas/FailedJob' }
