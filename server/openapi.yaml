openapi: 3.0.3
info:
  title: Machan API
  version: 1.0.0
  description: |
    Incident reports and fire monitoring for a state forest department.

    Absent values are omitted, never null. Times are RFC 3339; `from` is inclusive and `to` exclusive.
    The server enforces these extensions:

    - `x-roles`: the roles that may call an operation (default: every role).
    - `x-allows-temporary-password`: callable before a temporary password has been changed.
    - `x-max-body-bytes`: the request body limit (default: 65536).
    - `x-attachment-limits`: attachment counts and size for a report type.
security:
  - bearerToken: []

paths:
  /healthz:
    get:
      operationId: getHealth
      description: Answers 200 when the database and the media volume are reachable, else 503.
      security: []
      responses:
        "200":
          description: The server is healthy.
          content: { application/json: { schema: { $ref: "#/components/schemas/Health" } } }
        default: { $ref: "#/components/responses/Failure" }
  /config:
    get:
      operationId: getConfig
      description: Public settings of this deployment.
      security: []
      responses:
        "200":
          description: The settings.
          content: { application/json: { schema: { $ref: "#/components/schemas/Config" } } }
        default: { $ref: "#/components/responses/Failure" }

  /auth/login:
    post:
      operationId: login
      description: Starts a session. Fails with 401 invalid_credentials, 403 account_deactivated or 429.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/LoginInput" } } }
      responses:
        "200":
          description: The new session.
          content: { application/json: { schema: { $ref: "#/components/schemas/LoginResult" } } }
        default: { $ref: "#/components/responses/Failure" }
  /auth/logout:
    post:
      operationId: logout
      description: Ends the session and its pushes.
      x-allows-temporary-password: true
      responses:
        "204": { description: The session has ended. }
        default: { $ref: "#/components/responses/Failure" }
  /me:
    get:
      operationId: getMe
      description: The caller and the session's expiry, 30 days after the last contact.
      x-allows-temporary-password: true
      responses:
        "200":
          description: The session.
          content: { application/json: { schema: { $ref: "#/components/schemas/Session" } } }
        default: { $ref: "#/components/responses/Failure" }
    patch:
      operationId: updateMe
      description: Changes the caller's preferences.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/PreferencesInput" } } }
      responses:
        "200":
          description: The session.
          content: { application/json: { schema: { $ref: "#/components/schemas/Session" } } }
        default: { $ref: "#/components/responses/Failure" }
  /me/password:
    put:
      operationId: changePassword
      description: Sets a permanent password and ends the caller's other sessions. Fails with 400 wrong_password.
      x-allows-temporary-password: true
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/PasswordInput" } } }
      responses:
        "204": { description: The password has changed. }
        default: { $ref: "#/components/responses/Failure" }
  /me/push-token:
    put:
      operationId: putPushToken
      description: Binds a device token to this session and removes it from any other.
      x-allows-temporary-password: true
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/PushTokenInput" } } }
      responses:
        "204": { description: The token is stored. }
        default: { $ref: "#/components/responses/Failure" }

  /reports:
    get:
      operationId: listReports
      description: Reports in the caller's scope, newest first, by receivedAt or, with from or to, by capturedAt.
      parameters:
        - $ref: "#/components/parameters/TypeFilter"
        - $ref: "#/components/parameters/StatusFilter"
        - $ref: "#/components/parameters/DivisionFilter"
        - $ref: "#/components/parameters/AuthorFilter"
        - $ref: "#/components/parameters/FromFilter"
        - $ref: "#/components/parameters/ToFilter"
        - $ref: "#/components/parameters/TextFilter"
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: One page.
          content: { application/json: { schema: { $ref: "#/components/schemas/ReportPage" } } }
        default: { $ref: "#/components/responses/Failure" }
  /reports/{id}:
    parameters:
      - $ref: "#/components/parameters/UuidPath"
    put:
      operationId: putReport
      description: Stores a report once. Different content under a stored id is 409 report_conflict.
      parameters:
        - name: X-Device-Time
          in: header
          description: The device clock when the request was sent; sets clockSkew.
          schema: { type: string, format: date-time }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/ReportInput" } } }
      responses:
        "200":
          description: An identical replay.
          content: { application/json: { schema: { $ref: "#/components/schemas/Report" } } }
        "201":
          description: The report is stored.
          content: { application/json: { schema: { $ref: "#/components/schemas/Report" } } }
        default: { $ref: "#/components/responses/Failure" }
    get:
      operationId: getReport
      description: A report with its attachments, history and comments. Outside the caller's scope it is 404.
      responses:
        "200":
          description: The report.
          content: { application/json: { schema: { $ref: "#/components/schemas/ReportDetail" } } }
        default: { $ref: "#/components/responses/Failure" }
  /reports/{id}/status:
    parameters:
      - $ref: "#/components/parameters/UuidPath"
    post:
      operationId: changeReportStatus
      description: Moves a report on. Fails with 409 illegal_transition, or 400 comment_required for a rejection.
      x-roles: [supervisor, admin]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/StatusInput" } } }
      responses:
        "200":
          description: The changed report.
          content: { application/json: { schema: { $ref: "#/components/schemas/ReportDetail" } } }
        default: { $ref: "#/components/responses/Failure" }
  /reports/{id}/comments:
    parameters:
      - $ref: "#/components/parameters/UuidPath"
    post:
      operationId: addComment
      description: Adds a comment. With an id the call is idempotent.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/CommentInput" } } }
      responses:
        "200":
          description: An identical replay.
          content: { application/json: { schema: { $ref: "#/components/schemas/Comment" } } }
        "201":
          description: The comment is stored.
          content: { application/json: { schema: { $ref: "#/components/schemas/Comment" } } }
        default: { $ref: "#/components/responses/Failure" }
  /reports/{id}/attachments/{attId}:
    parameters:
      - $ref: "#/components/parameters/UuidPath"
      - { name: attId, in: path, required: true, schema: { type: string, format: uuid } }
    put:
      operationId: putAttachment
      description: >-
        Stores one of the attachmentIds of the caller's own report, durably and once. Fails with 413,
        415 unsupported_media_type, 400 checksum_mismatch, 409 attachment_conflict or 507 storage_full.
      x-max-body-bytes: 15794176
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: "#/components/schemas/AttachmentInput" } } }
      responses:
        "200":
          description: An identical replay.
          content: { application/json: { schema: { $ref: "#/components/schemas/Attachment" } } }
        "201":
          description: The attachment is stored.
          content: { application/json: { schema: { $ref: "#/components/schemas/Attachment" } } }
        default: { $ref: "#/components/responses/Failure" }
    get:
      operationId: getAttachment
      description: The stored bytes, or a JPEG of at most 320 px (422 thumbnail_unavailable for a PDF).
      parameters:
        - { name: size, in: query, schema: { $ref: "#/components/schemas/AttachmentSize" } }
      responses:
        "200":
          description: The file.
          content: { "*/*": { schema: { type: string, format: binary } } }
        default: { $ref: "#/components/responses/Failure" }
  /report-counts:
    get:
      operationId: getReportCounts
      description: Counts of the reports in the caller's scope.
      parameters:
        - $ref: "#/components/parameters/DivisionFilter"
      responses:
        "200":
          description: The counts.
          content: { application/json: { schema: { $ref: "#/components/schemas/ReportCounts" } } }
        default: { $ref: "#/components/responses/Failure" }
  /report-receipts:
    post:
      operationId: listReportReceipts
      description: Which of the caller's own reports and files the server holds, so a phone can send the rest again.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/ReportReceiptsInput" } } }
      responses:
        "200":
          description: One receipt per stored report.
          content: { application/json: { schema: { $ref: "#/components/schemas/ReportReceiptList" } } }
        default: { $ref: "#/components/responses/Failure" }
  /exports/reports:
    get:
      operationId: exportReports
      description: Streams every matching report in the caller's scope as a file.
      x-roles: [supervisor, admin]
      parameters:
        - { name: format, in: query, required: true, schema: { $ref: "#/components/schemas/ExportFormat" } }
        - $ref: "#/components/parameters/TypeFilter"
        - $ref: "#/components/parameters/StatusFilter"
        - $ref: "#/components/parameters/DivisionFilter"
        - $ref: "#/components/parameters/AuthorFilter"
        - $ref: "#/components/parameters/FromFilter"
        - $ref: "#/components/parameters/ToFilter"
        - $ref: "#/components/parameters/TextFilter"
      responses:
        "200":
          description: The file, named in Content-Disposition.
          content: { "*/*": { schema: { type: string, format: binary } } }
        default: { $ref: "#/components/responses/Failure" }

  /fire-reports:
    get:
      operationId: listFireReports
      description: The newest 5,000 fire reports of the state that were not rejected, reduced to what the map shows.
      parameters:
        - $ref: "#/components/parameters/HoursFilter"
      responses:
        "200":
          description: The fire reports.
          content: { application/json: { schema: { $ref: "#/components/schemas/FireReportList" } } }
        default: { $ref: "#/components/responses/Failure" }
  /hotspots:
    get:
      operationId: listHotspots
      description: >-
        Satellite detections of every confidence, in order of change. Repeat with the returned changeCursor
        while hasMore is true, and later for what was added or changed. from and to (at most 366 days apart)
        replace hours.
      parameters:
        - $ref: "#/components/parameters/SensorFilter"
        - $ref: "#/components/parameters/HoursFilter"
        - $ref: "#/components/parameters/FromFilter"
        - $ref: "#/components/parameters/ToFilter"
        - $ref: "#/components/parameters/DivisionFilter"
        - { name: bbox, in: query, description: "west,south,east,north", schema: { type: string, maxLength: 120 } }
        - { name: changeCursor, in: query, schema: { type: string, maxLength: 200 } }
        - { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 25000, default: 25000 } }
      responses:
        "200":
          description: One page.
          content: { application/json: { schema: { $ref: "#/components/schemas/HotspotPage" } } }
        default: { $ref: "#/components/responses/Failure" }
  /hotspot-verifications/{id}:
    parameters:
      - $ref: "#/components/parameters/UuidPath"
    put:
      operationId: putHotspotVerification
      description: Records what was found on the ground, idempotently. The latest observation of a hotspot wins.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/HotspotVerificationInput" } } }
      responses:
        "200":
          description: The stored verification.
          content: { application/json: { schema: { $ref: "#/components/schemas/HotspotVerification" } } }
        default: { $ref: "#/components/responses/Failure" }
  /persistent-sites:
    get:
      operationId: listPersistentSites
      description: Clusters of the last 60 days' persistent hotspots, and confirmed industrial sites, in the caller's scope.
      x-roles: [supervisor, admin]
      parameters:
        - $ref: "#/components/parameters/DivisionFilter"
      responses:
        "200":
          description: The sites, largest first.
          content: { application/json: { schema: { $ref: "#/components/schemas/PersistentSiteList" } } }
        default: { $ref: "#/components/responses/Failure" }
  /persistent-sites/{id}/confirmation:
    parameters:
      - { name: id, in: path, required: true, schema: { $ref: "#/components/schemas/HotspotId" } }
    put:
      operationId: confirmPersistentSite
      description: Confirms industrial heat. Persistent hotspots within 500 m no longer raise alerts.
      x-roles: [supervisor, admin]
      responses:
        "204": { description: The site is confirmed. }
        default: { $ref: "#/components/responses/Failure" }
    delete:
      operationId: withdrawPersistentSite
      description: Withdraws the confirmation, so the site raises alerts again.
      x-roles: [supervisor, admin]
      responses:
        "204": { description: The confirmation is withdrawn. }
        default: { $ref: "#/components/responses/Failure" }
  /boundaries:
    get:
      operationId: getBoundaries
      description: Simplified outlines of the state and its divisions.
      parameters:
        - $ref: "#/components/parameters/IfNoneMatch"
      responses:
        "200":
          description: The outlines.
          headers: { ETag: { required: true, schema: { type: string } } }
          content: { application/json: { schema: { $ref: "#/components/schemas/Boundaries" } } }
        "304": { description: Not modified. }
        default: { $ref: "#/components/responses/Failure" }
  /wind:
    get:
      operationId: getWind
      description: The current wind at 10 m. Fails with 503 wind_unavailable when the source is unset, slow or failing.
      parameters:
        - { name: lat, in: query, required: true, schema: { $ref: "#/components/schemas/Latitude" } }
        - { name: lng, in: query, required: true, schema: { $ref: "#/components/schemas/Longitude" } }
      responses:
        "200":
          description: The reading.
          content: { application/json: { schema: { $ref: "#/components/schemas/Wind" } } }
        default: { $ref: "#/components/responses/Failure" }
  /alerts:
    get:
      operationId: listAlerts
      description: The caller's newest 50 alerts. With If-None-Match and timeoutSeconds, waits for a change.
      parameters:
        - $ref: "#/components/parameters/IfNoneMatch"
        - { name: timeoutSeconds, in: query, schema: { type: integer, minimum: 0, maximum: 60, default: 0 } }
      responses:
        "200":
          description: The alerts, newest first.
          headers: { ETag: { required: true, schema: { type: string } } }
          content: { application/json: { schema: { $ref: "#/components/schemas/AlertList" } } }
        "304": { description: Nothing changed before the timeout. }
        default: { $ref: "#/components/responses/Failure" }

  /statistics/overview:
    get:
      operationId: getOverviewStatistics
      description: Headline counts. Statistics cover the caller's scope, without rejected reports and low-confidence hotspots.
      x-roles: [supervisor, admin]
      parameters:
        - $ref: "#/components/parameters/PeriodStart"
        - $ref: "#/components/parameters/PeriodEnd"
        - $ref: "#/components/parameters/DivisionFilter"
      responses:
        "200":
          description: The counts.
          content: { application/json: { schema: { $ref: "#/components/schemas/OverviewStatistics" } } }
        default: { $ref: "#/components/responses/Failure" }
  /statistics/fire-trend:
    get:
      operationId: getFireTrend
      description: Hotspots and fire reports for every day of the period, in the state's time zone.
      x-roles: [supervisor, admin]
      parameters:
        - $ref: "#/components/parameters/PeriodStart"
        - $ref: "#/components/parameters/PeriodEnd"
        - $ref: "#/components/parameters/DivisionFilter"
      responses:
        "200":
          description: The days, oldest first.
          content: { application/json: { schema: { $ref: "#/components/schemas/FireTrend" } } }
        default: { $ref: "#/components/responses/Failure" }
  /statistics/fires:
    get:
      operationId: getFireStatistics
      description: Hotspots, verifications and response time per division.
      x-roles: [supervisor, admin]
      parameters:
        - $ref: "#/components/parameters/PeriodStart"
        - $ref: "#/components/parameters/PeriodEnd"
        - $ref: "#/components/parameters/DivisionFilter"
      responses:
        "200":
          description: The divisions, by name.
          content: { application/json: { schema: { $ref: "#/components/schemas/FireStatistics" } } }
        default: { $ref: "#/components/responses/Failure" }
  /statistics/hotspot-heat:
    get:
      operationId: getHotspotHeat
      description: Hotspot counts on a grid, for a heat map of up to a year.
      x-roles: [supervisor, admin]
      parameters:
        - $ref: "#/components/parameters/PeriodStart"
        - $ref: "#/components/parameters/PeriodEnd"
        - $ref: "#/components/parameters/DivisionFilter"
      responses:
        "200":
          description: The cells that hold hotspots.
          content: { application/json: { schema: { $ref: "#/components/schemas/HotspotHeat" } } }
        default: { $ref: "#/components/responses/Failure" }
  /statistics/wildlife:
    get:
      operationId: getWildlifeStatistics
      description: Reports per species, and conflicts by kind and division. The species filter applies to conflicts only.
      x-roles: [supervisor, admin]
      parameters:
        - $ref: "#/components/parameters/PeriodStart"
        - $ref: "#/components/parameters/PeriodEnd"
        - $ref: "#/components/parameters/DivisionFilter"
        - $ref: "#/components/parameters/SpeciesFilter"
      responses:
        "200":
          description: The counts.
          content: { application/json: { schema: { $ref: "#/components/schemas/WildlifeStatistics" } } }
        default: { $ref: "#/components/responses/Failure" }
  /statistics/sightings:
    get:
      operationId: listSightings
      description: The period's newest 2,000 wildlife reports, oldest first.
      x-roles: [supervisor, admin]
      parameters:
        - $ref: "#/components/parameters/PeriodStart"
        - $ref: "#/components/parameters/PeriodEnd"
        - $ref: "#/components/parameters/DivisionFilter"
        - $ref: "#/components/parameters/SpeciesFilter"
      responses:
        "200":
          description: The sightings.
          content: { application/json: { schema: { $ref: "#/components/schemas/SightingList" } } }
        default: { $ref: "#/components/responses/Failure" }
  /system-health:
    get:
      operationId: getSystemHealth
      description: The state of each hotspot source and push gateway.
      x-roles: [supervisor, admin]
      responses:
        "200":
          description: The states.
          content: { application/json: { schema: { $ref: "#/components/schemas/SystemHealth" } } }
        default: { $ref: "#/components/responses/Failure" }

  /users:
    get:
      operationId: listUsers
      description: Accounts by name.
      x-roles: [admin]
      parameters:
        - { name: q, in: query, description: Part of a name or email., schema: { type: string, maxLength: 200 } }
        - { name: role, in: query, schema: { $ref: "#/components/schemas/Role" } }
        - { name: active, in: query, schema: { type: boolean } }
        - $ref: "#/components/parameters/DivisionFilter"
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: One page.
          content: { application/json: { schema: { $ref: "#/components/schemas/UserPage" } } }
        default: { $ref: "#/components/responses/Failure" }
    post:
      operationId: createUser
      description: Creates an account with a temporary password, which is shown only here. Fails with 409 email_taken.
      x-roles: [admin]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/UserInput" } } }
      responses:
        "201":
          description: The account.
          content: { application/json: { schema: { $ref: "#/components/schemas/CreatedUser" } } }
        default: { $ref: "#/components/responses/Failure" }
  /users/{id}:
    parameters:
      - $ref: "#/components/parameters/UuidPath"
    get:
      operationId: getUser
      description: One account.
      x-roles: [admin]
      responses:
        "200":
          description: The account.
          content: { application/json: { schema: { $ref: "#/components/schemas/User" } } }
        default: { $ref: "#/components/responses/Failure" }
    patch:
      operationId: updateUser
      description: Edits, deactivates or reactivates an account. Fails with 409 last_administrator or email_taken.
      x-roles: [admin]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/UserUpdate" } } }
      responses:
        "200":
          description: The account.
          content: { application/json: { schema: { $ref: "#/components/schemas/User" } } }
        default: { $ref: "#/components/responses/Failure" }
  /password-resets:
    post:
      operationId: resetPasswords
      description: Gives each account a temporary password, which is shown only here, and ends its sessions.
      x-roles: [admin]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/PasswordResetInput" } } }
      responses:
        "200":
          description: The temporary passwords.
          content: { application/json: { schema: { $ref: "#/components/schemas/TemporaryPasswordList" } } }
        default: { $ref: "#/components/responses/Failure" }
  /user-imports:
    get:
      operationId: listUserImports
      description: Started imports whose passwords have not been downloaded, newest first.
      x-roles: [admin]
      responses:
        "200":
          description: The imports.
          content: { application/json: { schema: { $ref: "#/components/schemas/UserImportList" } } }
        default: { $ref: "#/components/responses/Failure" }
    post:
      operationId: createUserImport
      description: >-
        Previews a staff CSV of up to 10,000 rows with the columns name, email, role and division. It creates
        no account. An unreadable file is 400 invalid_file.
      x-roles: [admin]
      x-max-body-bytes: 5242880
      requestBody: { $ref: "#/components/requestBodies/File" }
      responses:
        "201":
          description: The preview.
          content: { application/json: { schema: { $ref: "#/components/schemas/UserImport" } } }
        default: { $ref: "#/components/responses/Failure" }
  /user-imports/{id}:
    parameters:
      - $ref: "#/components/parameters/UuidPath"
    get:
      operationId: getUserImport
      description: An import and its progress (processedCount of validCount).
      x-roles: [admin]
      responses:
        "200":
          description: The import.
          content: { application/json: { schema: { $ref: "#/components/schemas/UserImport" } } }
        default: { $ref: "#/components/responses/Failure" }
  /user-imports/{id}/start:
    parameters:
      - $ref: "#/components/parameters/UuidPath"
    post:
      operationId: startUserImport
      description: Creates the accounts of the valid rows in the background. Idempotent.
      x-roles: [admin]
      responses:
        "202":
          description: The import.
          content: { application/json: { schema: { $ref: "#/components/schemas/UserImport" } } }
        default: { $ref: "#/components/responses/Failure" }
  /user-imports/{id}/passwords:
    parameters:
      - $ref: "#/components/parameters/UuidPath"
    post:
      operationId: downloadUserImportPasswords
      description: Generates the temporary passwords of a completed import, once. In any other state it is 409.
      x-roles: [admin]
      responses:
        "200":
          description: A CSV of name, email, division and temporary password.
          content: { text/csv: { schema: { type: string, format: binary } } }
        default: { $ref: "#/components/responses/Failure" }

  /divisions:
    get:
      operationId: listDivisions
      description: Every division, by name. Outlines come from /boundaries.
      responses:
        "200":
          description: The divisions.
          content: { application/json: { schema: { $ref: "#/components/schemas/DivisionList" } } }
        default: { $ref: "#/components/responses/Failure" }
  /divisions/{id}:
    parameters:
      - $ref: "#/components/parameters/DivisionPath"
    patch:
      operationId: renameDivision
      description: Renames a division. Fails with 409 name_taken.
      x-roles: [admin]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/DivisionUpdate" } } }
      responses:
        "200":
          description: The division.
          content: { application/json: { schema: { $ref: "#/components/schemas/Division" } } }
        default: { $ref: "#/components/responses/Failure" }
  /divisions/{id}/merge:
    parameters:
      - $ref: "#/components/parameters/DivisionPath"
    post:
      operationId: mergeDivision
      description: Moves this division's area, staff, reports and hotspots into the target, and deletes it.
      x-roles: [admin]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/DivisionMergeInput" } } }
      responses:
        "200":
          description: The target division.
          content: { application/json: { schema: { $ref: "#/components/schemas/Division" } } }
        default: { $ref: "#/components/responses/Failure" }
  /division-imports:
    post:
      operationId: importDivisions
      description: >-
        Creates or updates divisions by name from GeoJSON or KML, all or nothing; divisions that the file lacks
        are kept. A preview without nameProperty lists only the properties to choose from. An unusable file is
        400 invalid_file.
      x-roles: [admin]
      x-max-body-bytes: 20971520
      parameters:
        - $ref: "#/components/parameters/Preview"
        - { name: nameProperty, in: query, schema: { type: string, maxLength: 200 } }
      requestBody: { $ref: "#/components/requestBodies/File" }
      responses:
        "200":
          description: What was, or would be, imported.
          content: { application/json: { schema: { $ref: "#/components/schemas/DivisionImport" } } }
        default: { $ref: "#/components/responses/Failure" }
  /boundary-imports:
    post:
      operationId: importBoundary
      description: Sets the state boundary to the union of a GeoJSON or KML file's polygons, and removes hotspots outside it.
      x-roles: [admin]
      x-max-body-bytes: 20971520
      parameters:
        - $ref: "#/components/parameters/Preview"
      requestBody: { $ref: "#/components/requestBodies/File" }
      responses:
        "200":
          description: What was, or would be, imported.
          content: { application/json: { schema: { $ref: "#/components/schemas/BoundaryImport" } } }
        default: { $ref: "#/components/responses/Failure" }
  /audit-events:
    get:
      operationId: listAuditEvents
      description: Account changes, imports and exports, newest first.
      x-roles: [admin]
      parameters:
        - { name: action, in: query, schema: { $ref: "#/components/schemas/AuditAction" } }
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: One page.
          content: { application/json: { schema: { $ref: "#/components/schemas/AuditEventPage" } } }
        default: { $ref: "#/components/responses/Failure" }

components:
  securitySchemes:
    bearerToken: { type: http, scheme: bearer }

  parameters:
    UuidPath: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    DivisionPath: { name: id, in: path, required: true, schema: { $ref: "#/components/schemas/DivisionId" } }
    TypeFilter: { name: type, in: query, schema: { $ref: "#/components/schemas/ReportType" } }
    StatusFilter: { name: status, in: query, schema: { $ref: "#/components/schemas/ReportStatus" } }
    DivisionFilter: { name: divisionId, in: query, schema: { $ref: "#/components/schemas/DivisionId" } }
    AuthorFilter: { name: authorId, in: query, schema: { type: string, format: uuid } }
    FromFilter: { name: from, in: query, schema: { type: string, format: date-time } }
    ToFilter: { name: to, in: query, schema: { type: string, format: date-time } }
    TextFilter:
      name: q
      in: query
      description: Words that the report's fields or comments must all hold. The last may be the start of a word.
      schema: { type: string, maxLength: 200 }
    SensorFilter: { name: sensor, in: query, schema: { $ref: "#/components/schemas/Sensor" } }
    HoursFilter: { name: hours, in: query, schema: { type: integer, minimum: 1, maximum: 8784, default: 168 } }
    SpeciesFilter: { name: species, in: query, schema: { type: string, maxLength: 120 } }
    PeriodStart: { name: from, in: query, required: true, schema: { type: string, format: date-time } }
    PeriodEnd:
      name: to
      in: query
      required: true
      description: At most 366 days after from.
      schema: { type: string, format: date-time }
    PageCursor: { name: cursor, in: query, schema: { type: string, maxLength: 1500 } }
    PageLimit: { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 200, default: 50 } }
    Preview: { name: preview, in: query, description: Store nothing., schema: { type: boolean, default: false } }
    IfNoneMatch: { name: If-None-Match, in: header, schema: { type: string, maxLength: 200 } }

  requestBodies:
    File:
      required: true
      description: The file's bytes.
      content: { application/octet-stream: { schema: { type: string, format: binary } } }

  responses:
    Failure:
      description: The request failed.
      content: { application/json: { schema: { $ref: "#/components/schemas/Error" } } }

  schemas:
    ErrorCode:
      type: string
      enum:
        - validation_failed
        - wrong_password
        - comment_required
        - checksum_mismatch
        - invalid_file
        - invalid_credentials
        - unauthorized
        - account_deactivated
        - password_change_required
        - forbidden
        - not_found
        - request_timeout
        - conflict
        - report_conflict
        - attachment_conflict
        - illegal_transition
        - email_taken
        - name_taken
        - last_administrator
        - payload_too_large
        - unsupported_media_type
        - thumbnail_unavailable
        - too_many_requests
        - internal_error
        - service_unavailable
        - wind_unavailable
        - storage_full
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: "#/components/schemas/ErrorCode" }
        message: { type: string }
        fields:
          type: object
          description: The reason per JSON pointer (/details/count) or parameter name.
          additionalProperties: { type: string }
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }
    Config:
      type: object
      required: [departmentName, timeZone]
      properties:
        departmentName: { type: string }
        timeZone: { type: string }
    Latitude: { type: number, format: double, minimum: -90, maximum: 90 }
    Longitude: { type: number, format: double, minimum: -180, maximum: 180 }
    DivisionId: { type: string, pattern: "^[1-9][0-9]{0,8}$" }
    HotspotId: { type: string, pattern: "^[1-9][0-9]{0,17}$" }
    Geometry:
      type: object
      description: A GeoJSON MultiPolygon.
      required: [type, coordinates]
      properties:
        type: { type: string, enum: [MultiPolygon] }
        coordinates:
          type: array
          items: { type: array, items: { type: array, items: { type: array, items: { type: number, format: double } } } }

    Role: { type: string, enum: [field, supervisor, admin] }
    User:
      type: object
      required: [id, name, email, role, active, mustChangePassword, satelliteAlertsMuted, createdAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        email: { type: string }
        role: { $ref: "#/components/schemas/Role" }
        divisionId: { $ref: "#/components/schemas/DivisionId" }
        divisionName: { type: string, description: Only an administrator may have no division. }
        active: { type: boolean }
        mustChangePassword:
          type: boolean
          description: While true, most operations answer 403 password_change_required.
        satelliteAlertsMuted: { type: boolean }
        lastContactAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    LoginInput:
      type: object
      required: [email, password]
      properties:
        email: { type: string, minLength: 1, maxLength: 254 }
        password: { type: string, minLength: 1, maxLength: 128 }
    LoginResult:
      type: object
      required: [token, user, expiresAt]
      properties:
        token: { type: string }
        user: { $ref: "#/components/schemas/User" }
        expiresAt: { type: string, format: date-time }
    Session:
      type: object
      required: [user, expiresAt]
      properties:
        user: { $ref: "#/components/schemas/User" }
        expiresAt: { type: string, format: date-time }
    PreferencesInput:
      type: object
      required: [satelliteAlertsMuted]
      properties:
        satelliteAlertsMuted: { type: boolean }
    PasswordInput:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { type: string, minLength: 1, maxLength: 128 }
        newPassword: { type: string, minLength: 8, maxLength: 128, description: Must differ from currentPassword. }
    PushPlatform: { type: string, enum: [android, ios] }
    Locale: { type: string, enum: [en, hi, or] }
    PushTokenInput:
      type: object
      required: [token, platform]
      properties:
        token: { type: string, minLength: 1, maxLength: 1024, pattern: "^[!-~]+$" }
        platform: { $ref: "#/components/schemas/PushPlatform" }
        locale: { $ref: "#/components/schemas/Locale" }

    ReportType: { type: string, enum: [wildlife, seizure, fire] }
    ReportStatus:
      type: string
      description: On the server, draft occurs only as the origin of a report's first status event.
      enum: [draft, submitted, acknowledged, action_taken, closed, rejected]
    WildlifeSign: { type: string, enum: [direct_sighting, tracks, dung, call, carcass] }
    ConflictKind: { type: string, enum: [crop_damage, livestock, human_injury, property] }
    ProduceType: { type: string, enum: [timber, firewood, bamboo, wildlife_part, non_timber_produce, other] }
    QuantityUnit: { type: string, enum: [cubic_metres, kg, pieces, cartloads] }
    FireStage: { type: string, enum: [active, smouldering, extinguished] }
    FireType: { type: string, enum: [ground, surface, crown] }
    WildlifeDetails:
      type: object
      x-attachment-limits: { minPhotos: 0, maxPhotos: 5, maxDocuments: 0, maxBytes: 15728640 }
      required: [species, count, signs, behaviour, conflict]
      properties:
        species: { type: string, minLength: 1, maxLength: 120, pattern: "\\S", description: The English name or free text. }
        count: { type: integer, minimum: 1, maximum: 999 }
        signs: { type: array, maxItems: 5, uniqueItems: true, items: { $ref: "#/components/schemas/WildlifeSign" } }
        behaviour: { type: string, maxLength: 500 }
        conflict: { type: array, maxItems: 4, uniqueItems: true, items: { $ref: "#/components/schemas/ConflictKind" } }
    SeizureDetails:
      type: object
      x-attachment-limits: { minPhotos: 1, maxPhotos: 10, maxDocuments: 5, maxBytes: 15728640 }
      required: [produceType, quantity, unit, accusedCount]
      properties:
        produceType: { $ref: "#/components/schemas/ProduceType" }
        quantity: { type: number, format: double, minimum: 0.001, maximum: 10000000 }
        unit: { $ref: "#/components/schemas/QuantityUnit" }
        valueInr: { type: number, format: double, minimum: 0, maximum: 10000000000 }
        vehicleNo: { type: string, maxLength: 40 }
        accusedCount: { type: integer, minimum: 0, maximum: 999 }
        caseNo: { type: string, maxLength: 60 }
    FireDetails:
      type: object
      x-attachment-limits: { minPhotos: 0, maxPhotos: 5, maxDocuments: 0, maxBytes: 15728640 }
      required: [stage, areaHa, fireType, threatToSettlement, resources]
      properties:
        stage: { $ref: "#/components/schemas/FireStage" }
        areaHa: { type: number, format: double, minimum: 0.01, maximum: 10000 }
        fireType: { $ref: "#/components/schemas/FireType" }
        threatToSettlement: { type: boolean }
        resources: { type: string, maxLength: 500 }
        windSpeedMs: { type: number, format: double, minimum: 0, maximum: 150 }
        windDirDeg: { type: number, format: double, minimum: 0, maximum: 360 }
    WildlifeContent:
      type: object
      required: [type, details]
      properties:
        type: { type: string, enum: [wildlife] }
        details: { $ref: "#/components/schemas/WildlifeDetails" }
    SeizureContent:
      type: object
      required: [type, details]
      properties:
        type: { type: string, enum: [seizure] }
        details: { $ref: "#/components/schemas/SeizureDetails" }
    FireContent:
      type: object
      required: [type, details]
      properties:
        type: { type: string, enum: [fire] }
        details: { $ref: "#/components/schemas/FireDetails" }
    ReportInputFields:
      type: object
      required: [lat, lng, capturedAt]
      properties:
        lat: { $ref: "#/components/schemas/Latitude" }
        lng: { $ref: "#/components/schemas/Longitude" }
        accuracyM: { type: number, format: double, minimum: 0, maximum: 40000000 }
        lowAccuracy: { type: boolean }
        locationEdited: { type: boolean }
        locationMocked: { type: boolean }
        originalLat: { $ref: "#/components/schemas/Latitude" }
        originalLng: { $ref: "#/components/schemas/Longitude" }
        capturedAt: { type: string, format: date-time }
        notes: { type: string, maxLength: 4000 }
        attachmentIds: { type: array, maxItems: 15, uniqueItems: true, items: { type: string, format: uuid } }
        documentIds:
          type: array
          description: The attachmentIds that are documents. When absent, each upload states its kind.
          maxItems: 5
          uniqueItems: true
          items: { type: string, format: uuid }
        hotspotId: { $ref: "#/components/schemas/HotspotId" }
        nearbyHotspotIds:
          type: array
          description: Marked fire_confirmed together with hotspotId.
          maxItems: 1000
          items: { $ref: "#/components/schemas/HotspotId" }
    ReportFields:
      type: object
      required:
        - id
        - authorId
        - authorName
        - lat
        - lng
        - lowAccuracy
        - locationEdited
        - locationMocked
        - capturedAt
        - receivedAt
        - clockSkew
        - status
        - notes
        - attachmentIds
        - documentIds
        - receivedAttachmentCount
      properties:
        id: { type: string, format: uuid }
        authorId: { type: string, format: uuid }
        authorName: { type: string }
        divisionId: { $ref: "#/components/schemas/DivisionId" }
        divisionName:
          type: string
          description: Absent only when an administrator with no division reports from outside every division.
        lat: { $ref: "#/components/schemas/Latitude" }
        lng: { $ref: "#/components/schemas/Longitude" }
        accuracyM: { type: number, format: double }
        lowAccuracy: { type: boolean }
        locationEdited: { type: boolean }
        locationMocked: { type: boolean }
        originalLat: { $ref: "#/components/schemas/Latitude" }
        originalLng: { $ref: "#/components/schemas/Longitude" }
        capturedAt: { type: string, format: date-time }
        receivedAt: { type: string, format: date-time }
        clockSkew: { type: boolean }
        status: { $ref: "#/components/schemas/ReportStatus" }
        notes: { type: string }
        attachmentIds: { type: array, items: { type: string, format: uuid } }
        documentIds: { type: array, items: { type: string, format: uuid } }
        receivedAttachmentCount: { type: integer }
        thumbnailAttachmentId: { type: string, format: uuid, description: The first photo that has been received. }
        hotspotId: { $ref: "#/components/schemas/HotspotId" }
    ReportActivity:
      type: object
      required: [attachments, statusEvents, comments, allowedTransitions]
      properties:
        attachments: { type: array, description: Those received., items: { $ref: "#/components/schemas/Attachment" } }
        statusEvents:
          type: array
          description: Oldest first, starting with draft to submitted.
          items: { $ref: "#/components/schemas/StatusEvent" }
        comments: { type: array, description: Oldest first., items: { $ref: "#/components/schemas/Comment" } }
        allowedTransitions: { type: array, items: { $ref: "#/components/schemas/ReportStatus" } }
    ReportInput:
      allOf:
        - $ref: "#/components/schemas/ReportInputFields"
      oneOf:
        - $ref: "#/components/schemas/WildlifeContent"
        - $ref: "#/components/schemas/SeizureContent"
        - $ref: "#/components/schemas/FireContent"
      discriminator:
        propertyName: type
        mapping:
          wildlife: "#/components/schemas/WildlifeContent"
          seizure: "#/components/schemas/SeizureContent"
          fire: "#/components/schemas/FireContent"
    Report:
      allOf:
        - $ref: "#/components/schemas/ReportFields"
      oneOf:
        - $ref: "#/components/schemas/WildlifeContent"
        - $ref: "#/components/schemas/SeizureContent"
        - $ref: "#/components/schemas/FireContent"
    ReportDetail:
      allOf:
        - $ref: "#/components/schemas/ReportFields"
        - $ref: "#/components/schemas/ReportActivity"
      oneOf:
        - $ref: "#/components/schemas/WildlifeContent"
        - $ref: "#/components/schemas/SeizureContent"
        - $ref: "#/components/schemas/FireContent"
    ReportPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Report" } }
        nextCursor: { type: string }
    StatusInput:
      type: object
      required: [to]
      properties:
        to: { $ref: "#/components/schemas/ReportStatus" }
        comment: { type: string, maxLength: 2000 }
    StatusEvent:
      type: object
      required: [id, reportId, from, to, byUserId, byUserName, at]
      properties:
        id: { type: string }
        reportId: { type: string, format: uuid }
        from: { $ref: "#/components/schemas/ReportStatus" }
        to: { $ref: "#/components/schemas/ReportStatus" }
        byUserId: { type: string, format: uuid }
        byUserName: { type: string }
        comment: { type: string }
        at: { type: string, format: date-time }
    CommentInput:
      type: object
      required: [text]
      properties:
        id: { type: string, format: uuid }
        text: { type: string, minLength: 1, maxLength: 2000, pattern: "\\S" }
    Comment:
      type: object
      required: [id, text, authorId, authorName, createdAt]
      properties:
        id: { type: string, format: uuid }
        text: { type: string }
        authorId: { type: string, format: uuid }
        authorName: { type: string }
        createdAt: { type: string, format: date-time }
    AttachmentKind: { type: string, enum: [photo, document] }
    AttachmentSize: { type: string, enum: [original, thumbnail] }
    CaptureSource: { type: string, enum: [camera, gallery, file] }
    LocationSource: { type: string, enum: [gps, exif, report] }
    AttachmentInput:
      type: object
      required: [file]
      properties:
        file: { type: string, format: binary, description: "JPEG, PNG or (for a document) PDF." }
        mime: { type: string, maxLength: 100, description: Advisory; the server detects the type from the content. }
        kind: { $ref: "#/components/schemas/AttachmentKind" }
        lat: { $ref: "#/components/schemas/Latitude" }
        lng: { $ref: "#/components/schemas/Longitude" }
        takenAt: { type: string, format: date-time, description: Defaults to the report's capturedAt. }
        captureSource: { $ref: "#/components/schemas/CaptureSource" }
        locationSource: { $ref: "#/components/schemas/LocationSource" }
        sha256: { type: string, pattern: "^[0-9a-fA-F]{64}$" }
    Attachment:
      type: object
      required: [id, reportId, kind, remotePath, mime, bytes, sha256, takenAt, receivedAt]
      properties:
        id: { type: string, format: uuid }
        reportId: { type: string, format: uuid }
        kind: { $ref: "#/components/schemas/AttachmentKind" }
        remotePath: { type: string, description: The API path that returns the bytes. }
        mime: { type: string }
        bytes: { type: integer, format: int64 }
        sha256: { type: string }
        lat: { $ref: "#/components/schemas/Latitude" }
        lng: { $ref: "#/components/schemas/Longitude" }
        takenAt: { type: string, format: date-time }
        receivedAt: { type: string, format: date-time }
        captureSource: { $ref: "#/components/schemas/CaptureSource" }
        locationSource: { $ref: "#/components/schemas/LocationSource" }
    StatusCounts:
      type: object
      required: [submitted, acknowledged, action_taken, closed, rejected]
      properties:
        submitted: { type: integer }
        acknowledged: { type: integer }
        action_taken: { type: integer }
        closed: { type: integer }
        rejected: { type: integer }
    ReportCounts:
      type: object
      required: [byStatus, activeFireCount, closedTodayCount]
      properties:
        byStatus: { $ref: "#/components/schemas/StatusCounts" }
        activeFireCount: { type: integer, description: "Fire reports that are not extinguished, closed or rejected." }
        closedTodayCount: { type: integer }
    ReportReceiptsInput:
      type: object
      required: [ids]
      properties:
        ids: { type: array, maxItems: 500, items: { type: string, format: uuid } }
    ReportReceipt:
      type: object
      required: [id, receivedAttachmentIds]
      properties:
        id: { type: string, format: uuid }
        receivedAttachmentIds: { type: array, items: { type: string, format: uuid } }
    ReportReceiptList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/ReportReceipt" } }
    ExportFormat: { type: string, enum: [csv, geojson, kml] }

    FireReport:
      type: object
      required: [lat, lng, stage, status, capturedAt]
      properties:
        id: { type: string, format: uuid, description: Present only within the caller's scope. }
        lat: { $ref: "#/components/schemas/Latitude" }
        lng: { $ref: "#/components/schemas/Longitude" }
        stage: { $ref: "#/components/schemas/FireStage" }
        status: { $ref: "#/components/schemas/ReportStatus" }
        capturedAt: { type: string, format: date-time }
    FireReportList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/FireReport" } }
    Sensor: { type: string, enum: [A, B] }
    Confidence: { type: string, enum: [low, nominal, high] }
    GroundOutcome: { type: string, enum: [nothing_found, controlled_burn, outside_forest, industrial_heat] }
    VerificationOutcome:
      type: string
      enum: [nothing_found, controlled_burn, outside_forest, industrial_heat, fire_confirmed]
    Hotspot:
      type: object
      required: [id, sensor, lat, lng, brightnessK, frpMw, confidence, acquiredAt, isPersistent]
      properties:
        id: { $ref: "#/components/schemas/HotspotId" }
        sensor: { $ref: "#/components/schemas/Sensor" }
        lat: { $ref: "#/components/schemas/Latitude" }
        lng: { $ref: "#/components/schemas/Longitude" }
        brightnessK: { type: number, format: double }
        frpMw: { type: number, format: double }
        confidence: { $ref: "#/components/schemas/Confidence" }
        acquiredAt: { type: string, format: date-time }
        isPersistent: { type: boolean }
        verificationOutcome: { $ref: "#/components/schemas/VerificationOutcome" }
    SourceState: { type: string, enum: [fresh, stale, not_configured] }
    SensorStatus:
      type: object
      required: [sensor, label, state]
      properties:
        sensor: { $ref: "#/components/schemas/Sensor" }
        label: { type: string }
        state: { $ref: "#/components/schemas/SourceState" }
        lastSuccessAt: { type: string, format: date-time }
    HotspotPage:
      type: object
      required: [items, sensorStatuses, changeCursor, hasMore, isReset, utcOffsetMinutes]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Hotspot" } }
        sensorStatuses: { type: array, items: { $ref: "#/components/schemas/SensorStatus" } }
        changeCursor: { type: string }
        hasMore: { type: boolean }
        isReset: { type: boolean, description: The given changeCursor is no longer valid; this is a first page. }
        utcOffsetMinutes: { type: integer, description: Of the state's time zone. }
    HotspotVerificationInput:
      type: object
      required: [outcome, hotspotIds, verifiedAt]
      properties:
        outcome: { $ref: "#/components/schemas/GroundOutcome" }
        hotspotIds: { type: array, minItems: 1, maxItems: 1000, items: { $ref: "#/components/schemas/HotspotId" } }
        verifiedAt: { type: string, format: date-time }
    HotspotVerification:
      type: object
      required: [id, outcome, hotspotIds, verifiedAt]
      properties:
        id: { type: string, format: uuid }
        outcome: { $ref: "#/components/schemas/GroundOutcome" }
        hotspotIds: { type: array, items: { $ref: "#/components/schemas/HotspotId" } }
        verifiedAt: { type: string, format: date-time }
    PersistentSite:
      type: object
      required: [id, lat, lng, hotspotCount, dayCount, firstDetectedAt, lastDetectedAt, isConfirmed]
      properties:
        id: { $ref: "#/components/schemas/HotspotId" }
        lat: { $ref: "#/components/schemas/Latitude" }
        lng: { $ref: "#/components/schemas/Longitude" }
        divisionName: { type: string }
        hotspotCount: { type: integer }
        dayCount: { type: integer }
        firstDetectedAt: { type: string, format: date-time }
        lastDetectedAt: { type: string, format: date-time }
        isConfirmed: { type: boolean }
        confirmedByName: { type: string }
    PersistentSiteList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/PersistentSite" } }
    DivisionBoundary:
      type: object
      required: [id, name, boundary]
      properties:
        id: { $ref: "#/components/schemas/DivisionId" }
        name: { type: string }
        boundary: { $ref: "#/components/schemas/Geometry" }
    Boundaries:
      type: object
      required: [divisions]
      properties:
        state: { $ref: "#/components/schemas/Geometry" }
        divisions: { type: array, items: { $ref: "#/components/schemas/DivisionBoundary" } }
    Wind:
      type: object
      required: [windSpeedMs, windDirDeg]
      properties:
        windSpeedMs: { type: number, format: double }
        windDirDeg: { type: number, format: double, description: The direction that the wind comes from. }

    AlertKind:
      type: string
      enum: [fire_report, human_injury_report, carcass_report, status_changed, comment_added, satellite_hotspots]
    AlertParameters:
      type: object
      properties:
        divisionName: { type: string }
        actorName: { type: string }
        reportType: { $ref: "#/components/schemas/ReportType" }
        status: { $ref: "#/components/schemas/ReportStatus" }
        hotspotCount: { type: integer }
        persistentCount: { type: integer, description: How many of hotspotCount are probably industrial. }
        bbox: { type: string, description: "west,south,east,north" }
    Alert:
      type: object
      required: [id, kind, createdAt, parameters]
      properties:
        id: { type: string }
        kind: { $ref: "#/components/schemas/AlertKind" }
        createdAt: { type: string, format: date-time }
        reportId: { type: string, format: uuid }
        parameters: { $ref: "#/components/schemas/AlertParameters" }
    AlertList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Alert" } }

    OverviewStatistics:
      type: object
      required:
        - hotspotCount
        - previousHotspotCount
        - fireReportCount
        - activeFireCount
        - wildlifeReportCount
        - conflictReportCount
        - seizureReportCount
        - seizureValueInr
        - submittedCount
      properties:
        hotspotCount: { type: integer }
        previousHotspotCount: { type: integer, description: In the period of equal length that ends at from. }
        fireReportCount: { type: integer }
        activeFireCount: { type: integer }
        wildlifeReportCount: { type: integer }
        conflictReportCount: { type: integer }
        seizureReportCount: { type: integer }
        seizureValueInr: { type: number, format: double }
        submittedCount: { type: integer, description: "Reports that await review, whatever the period." }
        oldestSubmittedAt: { type: string, format: date-time }
    FireTrendDay:
      type: object
      required: [date, hotspotCount, persistentCount, fireReportCount]
      properties:
        date: { type: string, description: YYYY-MM-DD }
        hotspotCount: { type: integer }
        persistentCount: { type: integer, description: Included in hotspotCount. }
        fireReportCount: { type: integer }
    FireTrend:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/FireTrendDay" } }
    DivisionFireStatistics:
      type: object
      required: [divisionId, divisionName, hotspotCount, persistentCount, verifiedCount, fireReportCount]
      properties:
        divisionId: { $ref: "#/components/schemas/DivisionId" }
        divisionName: { type: string }
        hotspotCount: { type: integer }
        persistentCount: { type: integer }
        verifiedCount: { type: integer }
        fireReportCount: { type: integer }
        medianAcknowledgeSeconds: { type: number, format: double, description: From receipt to acknowledgement. }
    FireStatistics:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/DivisionFireStatistics" } }
    HeatCell:
      type: object
      required: [lat, lng, hotspotCount, persistentCount]
      properties:
        lat: { $ref: "#/components/schemas/Latitude" }
        lng: { $ref: "#/components/schemas/Longitude" }
        hotspotCount: { type: integer }
        persistentCount: { type: integer }
    HotspotHeat:
      type: object
      required: [cellSizeDeg, items]
      properties:
        cellSizeDeg: { type: number, format: double }
        items: { type: array, items: { $ref: "#/components/schemas/HeatCell" } }
    SpeciesCount:
      type: object
      required: [species, reportCount, animalCount]
      properties:
        species: { type: string }
        reportCount: { type: integer }
        animalCount: { type: integer }
    ConflictCount:
      type: object
      required: [divisionId, divisionName, kind, reportCount]
      properties:
        divisionId: { $ref: "#/components/schemas/DivisionId" }
        divisionName: { type: string }
        kind: { $ref: "#/components/schemas/ConflictKind" }
        reportCount: { type: integer }
    WildlifeStatistics:
      type: object
      required: [species, conflicts]
      properties:
        species: { type: array, description: The 200 most reported., items: { $ref: "#/components/schemas/SpeciesCount" } }
        conflicts: { type: array, items: { $ref: "#/components/schemas/ConflictCount" } }
    Sighting:
      type: object
      required: [id, lat, lng, capturedAt, species, count, hasConflict]
      properties:
        id: { type: string, format: uuid }
        lat: { $ref: "#/components/schemas/Latitude" }
        lng: { $ref: "#/components/schemas/Longitude" }
        capturedAt: { type: string, format: date-time }
        species: { type: string }
        count: { type: integer }
        hasConflict: { type: boolean }
        divisionName: { type: string }
    SightingList:
      type: object
      required: [items, isTruncated]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Sighting" } }
        isTruncated: { type: boolean }
    SourceHealth:
      type: object
      required: [sensor, label, name, state]
      properties:
        sensor: { $ref: "#/components/schemas/Sensor" }
        label: { type: string }
        name: { type: string, description: "The source's host and product, without its key. Empty when not configured." }
        state: { $ref: "#/components/schemas/SourceState" }
        lastAttemptAt: { type: string, format: date-time }
        lastSuccessAt: { type: string, format: date-time }
        lastError: { type: string, description: Present when the last attempt failed or skipped rows. }
    PushState: { type: string, enum: [working, failing, unused, not_configured] }
    PushHealth:
      type: object
      required: [platform, state, deviceCount]
      properties:
        platform: { $ref: "#/components/schemas/PushPlatform" }
        state: { $ref: "#/components/schemas/PushState" }
        deviceCount: { type: integer }
        lastSuccessAt: { type: string, format: date-time }
        lastFailureAt: { type: string, format: date-time }
        lastError: { type: string }
    SystemHealth:
      type: object
      required: [sources, push]
      properties:
        sources: { type: array, items: { $ref: "#/components/schemas/SourceHealth" } }
        push: { type: array, items: { $ref: "#/components/schemas/PushHealth" } }

    UserInput:
      type: object
      description: divisionId is required unless role is admin.
      required: [name, email, role]
      properties:
        name: { type: string, minLength: 1, maxLength: 120, pattern: "\\S" }
        email: { type: string, minLength: 3, maxLength: 254 }
        role: { $ref: "#/components/schemas/Role" }
        divisionId: { $ref: "#/components/schemas/DivisionId" }
    UserUpdate:
      type: object
      properties:
        name: { type: string, minLength: 1, maxLength: 120, pattern: "\\S" }
        email: { type: string, minLength: 3, maxLength: 254 }
        role: { $ref: "#/components/schemas/Role" }
        divisionId: { $ref: "#/components/schemas/DivisionId" }
        active: { type: boolean }
    CreatedUser:
      type: object
      required: [user, temporaryPassword]
      properties:
        user: { $ref: "#/components/schemas/User" }
        temporaryPassword: { type: string }
    UserPage:
      type: object
      required: [items, totalCount]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/User" } }
        totalCount: { type: integer, format: int64, description: Of every page. }
        nextCursor: { type: string }
    PasswordResetInput:
      type: object
      required: [userIds]
      properties:
        userIds: { type: array, minItems: 1, maxItems: 1000, uniqueItems: true, items: { type: string, format: uuid } }
    TemporaryPassword:
      type: object
      required: [userId, name, email, temporaryPassword]
      properties:
        userId: { type: string, format: uuid }
        name: { type: string }
        email: { type: string }
        divisionName: { type: string }
        temporaryPassword: { type: string }
    TemporaryPasswordList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/TemporaryPassword" } }
    UserImportState: { type: string, enum: [previewed, running, completed, downloaded] }
    UserImportRow:
      type: object
      required: [line, name, email, role]
      properties:
        line: { type: integer }
        name: { type: string }
        email: { type: string }
        role: { $ref: "#/components/schemas/Role" }
        divisionId: { $ref: "#/components/schemas/DivisionId" }
        divisionName: { type: string }
    UserImportError:
      type: object
      required: [line, message]
      properties:
        line: { type: integer }
        message: { type: string }
    UserImport:
      type: object
      required:
        - id
        - state
        - createdAt
        - rowCount
        - validCount
        - existingCount
        - errorCount
        - processedCount
        - createdCount
        - sampleRows
        - errors
      properties:
        id: { type: string, format: uuid }
        state: { $ref: "#/components/schemas/UserImportState" }
        createdAt: { type: string, format: date-time }
        rowCount: { type: integer, description: validCount + existingCount + errorCount. }
        validCount: { type: integer, description: Rows that will become accounts. }
        existingCount: { type: integer, description: Rows skipped because their email has an account. }
        errorCount: { type: integer }
        processedCount: { type: integer }
        createdCount: { type: integer }
        sampleRows: { type: array, description: The first 20 valid rows., items: { $ref: "#/components/schemas/UserImportRow" } }
        errors: { type: array, description: The first 500., items: { $ref: "#/components/schemas/UserImportError" } }
    UserImportList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/UserImport" } }

    Division:
      type: object
      required: [id, name, areaKm2, userCount, supervisorCount]
      properties:
        id: { $ref: "#/components/schemas/DivisionId" }
        name: { type: string }
        areaKm2: { type: number, format: double }
        userCount: { type: integer, description: Active accounts. }
        supervisorCount: { type: integer, description: Active supervisors. }
    DivisionList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Division" } }
    DivisionUpdate:
      type: object
      required: [name]
      properties:
        name: { type: string, minLength: 1, maxLength: 120, pattern: "\\S" }
    DivisionMergeInput:
      type: object
      required: [targetId]
      properties:
        targetId: { $ref: "#/components/schemas/DivisionId" }
    FeatureProperty:
      type: object
      required: [name, distinctValueCount, sampleValues]
      properties:
        name: { type: string }
        distinctValueCount: { type: integer }
        sampleValues: { type: array, items: { type: string } }
    ImportedDivision:
      type: object
      required: [name, isNew, isRepaired, featureCount, areaKm2, boundary]
      properties:
        name: { type: string }
        isNew: { type: boolean }
        isRepaired: { type: boolean }
        featureCount: { type: integer }
        areaKm2: { type: number, format: double }
        boundary: { $ref: "#/components/schemas/Geometry" }
    DivisionImport:
      type: object
      required: [properties, divisions, keptDivisionNames, skippedFeatureCount]
      properties:
        properties: { type: array, items: { $ref: "#/components/schemas/FeatureProperty" } }
        divisions: { type: array, items: { $ref: "#/components/schemas/ImportedDivision" } }
        keptDivisionNames: { type: array, description: Stored divisions that the file lacks., items: { type: string } }
        skippedFeatureCount: { type: integer, description: Features without a polygon. }
    BoundaryImport:
      type: object
      required: [isRepaired, featureCount, areaKm2, boundary, removedHotspotCount]
      properties:
        isRepaired: { type: boolean }
        featureCount: { type: integer }
        areaKm2: { type: number, format: double }
        boundary: { $ref: "#/components/schemas/Geometry" }
        removedHotspotCount: { type: integer, format: int64 }
    AuditAction:
      type: string
      enum:
        - user_created
        - user_updated
        - user_deactivated
        - user_reactivated
        - password_changed
        - password_reset
        - users_imported
        - passwords_downloaded
        - division_renamed
        - division_merged
        - divisions_imported
        - boundary_imported
        - hotspots_imported
        - site_confirmed
        - site_withdrawn
        - reports_exported
    AuditEvent:
      type: object
      required: [id, action, subject, details, createdAt]
      properties:
        id: { type: string }
        action: { $ref: "#/components/schemas/AuditAction" }
        actorName: { type: string, description: Absent for the command line. }
        subject: { type: string, description: "What was acted on, such as an email or a division name; may be empty." }
        details: { type: object, additionalProperties: { type: string } }
        createdAt: { type: string, format: date-time }
    AuditEventPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/AuditEvent" } }
        nextCursor: { type: string }
