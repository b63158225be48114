// Generated from server/openapi.yaml by `npm run generate`. Do not edit.
export interface paths {
    "/healthz": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Answers 200 when the database and the media volume are reachable, else 503. */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/config": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Public settings of this deployment. */
        get: operations["getConfig"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/login": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Starts a session. Fails with 401 invalid_credentials, 403 account_deactivated or 429. */
        post: operations["login"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/logout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Ends the session and its pushes. */
        post: operations["logout"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description The caller and the session's expiry, 30 days after the last contact. */
        get: operations["getMe"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** @description Changes the caller's preferences. */
        patch: operations["updateMe"];
        trace?: never;
    };
    "/me/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** @description Sets a permanent password and ends the caller's other sessions. Fails with 400 wrong_password. */
        put: operations["changePassword"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/push-token": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** @description Binds a device token to this session and removes it from any other. */
        put: operations["putPushToken"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Reports in the caller's scope, newest first, by receivedAt or, with from or to, by capturedAt. */
        get: operations["listReports"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["UuidPath"];
            };
            cookie?: never;
        };
        /** @description A report with its attachments, history and comments. Outside the caller's scope it is 404. */
        get: operations["getReport"];
        /** @description Stores a report once. Different content under a stored id is 409 report_conflict. */
        put: operations["putReport"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/{id}/status": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["UuidPath"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Moves a report on. Fails with 409 illegal_transition, or 400 comment_required for a rejection. */
        post: operations["changeReportStatus"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/{id}/comments": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["UuidPath"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Adds a comment. With an id the call is idempotent. */
        post: operations["addComment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/{id}/attachments/{attId}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["UuidPath"];
                attId: string;
            };
            cookie?: never;
        };
        /** @description The stored bytes, or a JPEG of at most 320 px (422 thumbnail_unavailable for a PDF). */
        get: operations["getAttachment"];
        /** @description Stores one of the attachmentIds of the caller's own report, durably and once. Fails with 413, 415 unsupported_media_type, 400 checksum_mismatch, 409 attachment_conflict or 507 storage_full. */
        put: operations["putAttachment"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/report-counts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Counts of the reports in the caller's scope. */
        get: operations["getReportCounts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/report-receipts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Which of the caller's own reports and files the server holds, so a phone can send the rest again. */
        post: operations["listReportReceipts"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exports/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Streams every matching report in the caller's scope as a file. */
        get: operations["exportReports"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/fire-reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description The newest 5,000 fire reports of the state that were not rejected, reduced to what the map shows. */
        get: operations["listFireReports"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/hotspots": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Satellite detections of every confidence, in order of change. Repeat with the returned changeCursor while hasMore is true, and later for what was added or changed. from and to (at most 366 days apart) replace hours. */
        get: operations["listHotspots"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/hotspot-verifications/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["UuidPath"];
            };
            cookie?: never;
        };
        get?: never;
        /** @description Records what was found on the ground, idempotently. The latest observation of a hotspot wins. */
        put: operations["putHotspotVerification"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/persistent-sites": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Clusters of the last 60 days' persistent hotspots, and confirmed industrial sites, in the caller's scope. */
        get: operations["listPersistentSites"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/persistent-sites/{id}/confirmation": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["schemas"]["HotspotId"];
            };
            cookie?: never;
        };
        get?: never;
        /** @description Confirms industrial heat. Persistent hotspots within 500 m no longer raise alerts. */
        put: operations["confirmPersistentSite"];
        post?: never;
        /** @description Withdraws the confirmation, so the site raises alerts again. */
        delete: operations["withdrawPersistentSite"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/boundaries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Simplified outlines of the state and its divisions. */
        get: operations["getBoundaries"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/wind": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description The current wind at 10 m. Fails with 503 wind_unavailable when the source is unset, slow or failing. */
        get: operations["getWind"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/alerts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description The caller's newest 50 alerts. With If-None-Match and timeoutSeconds, waits for a change. */
        get: operations["listAlerts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/statistics/overview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Headline counts. Statistics cover the caller's scope, without rejected reports and low-confidence hotspots. */
        get: operations["getOverviewStatistics"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/statistics/fire-trend": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Hotspots and fire reports for every day of the period, in the state's time zone. */
        get: operations["getFireTrend"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/statistics/fires": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Hotspots, verifications and response time per division. */
        get: operations["getFireStatistics"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/statistics/hotspot-heat": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Hotspot counts on a grid, for a heat map of up to a year. */
        get: operations["getHotspotHeat"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/statistics/wildlife": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Reports per species, and conflicts by kind and division. The species filter applies to conflicts only. */
        get: operations["getWildlifeStatistics"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/statistics/sightings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description The period's newest 2,000 wildlife reports, oldest first. */
        get: operations["listSightings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/system-health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description The state of each hotspot source and push gateway. */
        get: operations["getSystemHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Accounts by name. */
        get: operations["listUsers"];
        put?: never;
        /** @description Creates an account with a temporary password, which is shown only here. Fails with 409 email_taken. */
        post: operations["createUser"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["UuidPath"];
            };
            cookie?: never;
        };
        /** @description One account. */
        get: operations["getUser"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** @description Edits, deactivates or reactivates an account. Fails with 409 last_administrator or email_taken. */
        patch: operations["updateUser"];
        trace?: never;
    };
    "/password-resets": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Gives each account a temporary password, which is shown only here, and ends its sessions. */
        post: operations["resetPasswords"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/user-imports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Started imports whose passwords have not been downloaded, newest first. */
        get: operations["listUserImports"];
        put?: never;
        /** @description Previews a staff CSV of up to 10,000 rows with the columns name, email, role and division. It creates no account. An unreadable file is 400 invalid_file. */
        post: operations["createUserImport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/user-imports/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["UuidPath"];
            };
            cookie?: never;
        };
        /** @description An import and its progress (processedCount of validCount). */
        get: operations["getUserImport"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/user-imports/{id}/start": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["UuidPath"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Creates the accounts of the valid rows in the background. Idempotent. */
        post: operations["startUserImport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/user-imports/{id}/passwords": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["UuidPath"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Generates the temporary passwords of a completed import, once. In any other state it is 409. */
        post: operations["downloadUserImportPasswords"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/divisions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Every division, by name. Outlines come from /boundaries. */
        get: operations["listDivisions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/divisions/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["DivisionPath"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** @description Renames a division. Fails with 409 name_taken. */
        patch: operations["renameDivision"];
        trace?: never;
    };
    "/divisions/{id}/merge": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["DivisionPath"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Moves this division's area, staff, reports and hotspots into the target, and deletes it. */
        post: operations["mergeDivision"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/division-imports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Creates or updates divisions by name from GeoJSON or KML, all or nothing; divisions that the file lacks are kept. A preview without nameProperty lists only the properties to choose from. An unusable file is 400 invalid_file. */
        post: operations["importDivisions"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/boundary-imports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Sets the state boundary to the union of a GeoJSON or KML file's polygons, and removes hotspots outside it. */
        post: operations["importBoundary"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/audit-events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Account changes, imports and exports, newest first. */
        get: operations["listAuditEvents"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** @enum {string} */
        ErrorCode: "validation_failed" | "wrong_password" | "comment_required" | "checksum_mismatch" | "invalid_file" | "invalid_credentials" | "unauthorized" | "account_deactivated" | "password_change_required" | "forbidden" | "not_found" | "request_timeout" | "conflict" | "report_conflict" | "attachment_conflict" | "illegal_transition" | "email_taken" | "name_taken" | "last_administrator" | "payload_too_large" | "unsupported_media_type" | "thumbnail_unavailable" | "too_many_requests" | "internal_error" | "service_unavailable" | "wind_unavailable" | "storage_full";
        Error: {
            code: components["schemas"]["ErrorCode"];
            message: string;
            /** @description The reason per JSON pointer (/details/count) or parameter name. */
            fields?: {
                [key: string]: string;
            };
        };
        Health: {
            status: string;
        };
        Config: {
            departmentName: string;
            timeZone: string;
        };
        /** Format: double */
        Latitude: number;
        /** Format: double */
        Longitude: number;
        DivisionId: string;
        HotspotId: string;
        /** @description A GeoJSON MultiPolygon. */
        Geometry: {
            /** @enum {string} */
            type: "MultiPolygon";
            coordinates: number[][][][];
        };
        /** @enum {string} */
        Role: "field" | "supervisor" | "admin";
        User: {
            /** Format: uuid */
            id: string;
            name: string;
            email: string;
            role: components["schemas"]["Role"];
            divisionId?: components["schemas"]["DivisionId"];
            /** @description Only an administrator may have no division. */
            divisionName?: string;
            active: boolean;
            /** @description While true, most operations answer 403 password_change_required. */
            mustChangePassword: boolean;
            satelliteAlertsMuted: boolean;
            /** Format: date-time */
            lastContactAt?: string;
            /** Format: date-time */
            createdAt: string;
        };
        LoginInput: {
            email: string;
            password: string;
        };
        LoginResult: {
            token: string;
            user: components["schemas"]["User"];
            /** Format: date-time */
            expiresAt: string;
        };
        Session: {
            user: components["schemas"]["User"];
            /** Format: date-time */
            expiresAt: string;
        };
        PreferencesInput: {
            satelliteAlertsMuted: boolean;
        };
        PasswordInput: {
            currentPassword: string;
            /** @description Must differ from currentPassword. */
            newPassword: string;
        };
        /** @enum {string} */
        PushPlatform: "android" | "ios";
        /** @enum {string} */
        Locale: "en" | "hi" | "or";
        PushTokenInput: {
            token: string;
            platform: components["schemas"]["PushPlatform"];
            locale?: components["schemas"]["Locale"];
        };
        /** @enum {string} */
        ReportType: "wildlife" | "seizure" | "fire";
        /**
         * @description On the server, draft occurs only as the origin of a report's first status event.
         * @enum {string}
         */
        ReportStatus: "draft" | "submitted" | "acknowledged" | "action_taken" | "closed" | "rejected";
        /** @enum {string} */
        WildlifeSign: "direct_sighting" | "tracks" | "dung" | "call" | "carcass";
        /** @enum {string} */
        ConflictKind: "crop_damage" | "livestock" | "human_injury" | "property";
        /** @enum {string} */
        ProduceType: "timber" | "firewood" | "bamboo" | "wildlife_part" | "non_timber_produce" | "other";
        /** @enum {string} */
        QuantityUnit: "cubic_metres" | "kg" | "pieces" | "cartloads";
        /** @enum {string} */
        FireStage: "active" | "smouldering" | "extinguished";
        /** @enum {string} */
        FireType: "ground" | "surface" | "crown";
        WildlifeDetails: {
            /** @description The English name or free text. */
            species: string;
            count: number;
            signs: components["schemas"]["WildlifeSign"][];
            behaviour: string;
            conflict: components["schemas"]["ConflictKind"][];
        };
        SeizureDetails: {
            produceType: components["schemas"]["ProduceType"];
            /** Format: double */
            quantity: number;
            unit: components["schemas"]["QuantityUnit"];
            /** Format: double */
            valueInr?: number;
            vehicleNo?: string;
            accusedCount: number;
            caseNo?: string;
        };
        FireDetails: {
            stage: components["schemas"]["FireStage"];
            /** Format: double */
            areaHa: number;
            fireType: components["schemas"]["FireType"];
            threatToSettlement: boolean;
            resources: string;
            /** Format: double */
            windSpeedMs?: number;
            /** Format: double */
            windDirDeg?: number;
        };
        WildlifeContent: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "wildlife";
            details: components["schemas"]["WildlifeDetails"];
        };
        SeizureContent: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "seizure";
            details: components["schemas"]["SeizureDetails"];
        };
        FireContent: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "fire";
            details: components["schemas"]["FireDetails"];
        };
        ReportInputFields: {
            lat: components["schemas"]["Latitude"];
            lng: components["schemas"]["Longitude"];
            /** Format: double */
            accuracyM?: number;
            lowAccuracy?: boolean;
            locationEdited?: boolean;
            locationMocked?: boolean;
            originalLat?: components["schemas"]["Latitude"];
            originalLng?: components["schemas"]["Longitude"];
            /** Format: date-time */
            capturedAt: string;
            notes?: string;
            attachmentIds?: string[];
            /** @description The attachmentIds that are documents. When absent, each upload states its kind. */
            documentIds?: string[];
            hotspotId?: components["schemas"]["HotspotId"];
            /** @description Marked fire_confirmed together with hotspotId. */
            nearbyHotspotIds?: components["schemas"]["HotspotId"][];
        };
        ReportFields: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            authorId: string;
            authorName: string;
            divisionId?: components["schemas"]["DivisionId"];
            /** @description Absent only when an administrator with no division reports from outside every division. */
            divisionName?: string;
            lat: components["schemas"]["Latitude"];
            lng: components["schemas"]["Longitude"];
            /** Format: double */
            accuracyM?: number;
            lowAccuracy: boolean;
            locationEdited: boolean;
            locationMocked: boolean;
            originalLat?: components["schemas"]["Latitude"];
            originalLng?: components["schemas"]["Longitude"];
            /** Format: date-time */
            capturedAt: string;
            /** Format: date-time */
            receivedAt: string;
            clockSkew: boolean;
            status: components["schemas"]["ReportStatus"];
            notes: string;
            attachmentIds: string[];
            documentIds: string[];
            receivedAttachmentCount: number;
            /**
             * Format: uuid
             * @description The first photo that has been received.
             */
            thumbnailAttachmentId?: string;
            hotspotId?: components["schemas"]["HotspotId"];
        };
        ReportActivity: {
            /** @description Those received. */
            attachments: components["schemas"]["Attachment"][];
            /** @description Oldest first, starting with draft to submitted. */
            statusEvents: components["schemas"]["StatusEvent"][];
            /** @description Oldest first. */
            comments: components["schemas"]["Comment"][];
            allowedTransitions: components["schemas"]["ReportStatus"][];
        };
        ReportInput: components["schemas"]["ReportInputFields"] & (components["schemas"]["WildlifeContent"] | components["schemas"]["SeizureContent"] | components["schemas"]["FireContent"]);
        Report: components["schemas"]["ReportFields"] & (components["schemas"]["WildlifeContent"] | components["schemas"]["SeizureContent"] | components["schemas"]["FireContent"]);
        ReportDetail: (components["schemas"]["ReportFields"] & components["schemas"]["ReportActivity"]) & (components["schemas"]["WildlifeContent"] | components["schemas"]["SeizureContent"] | components["schemas"]["FireContent"]);
        ReportPage: {
            items: components["schemas"]["Report"][];
            nextCursor?: string;
        };
        StatusInput: {
            to: components["schemas"]["ReportStatus"];
            comment?: string;
        };
        StatusEvent: {
            id: string;
            /** Format: uuid */
            reportId: string;
            from: components["schemas"]["ReportStatus"];
            to: components["schemas"]["ReportStatus"];
            /** Format: uuid */
            byUserId: string;
            byUserName: string;
            comment?: string;
            /** Format: date-time */
            at: string;
        };
        CommentInput: {
            /** Format: uuid */
            id?: string;
            text: string;
        };
        Comment: {
            /** Format: uuid */
            id: string;
            text: string;
            /** Format: uuid */
            authorId: string;
            authorName: string;
            /** Format: date-time */
            createdAt: string;
        };
        /** @enum {string} */
        AttachmentKind: "photo" | "document";
        /** @enum {string} */
        AttachmentSize: "original" | "thumbnail";
        /** @enum {string} */
        CaptureSource: "camera" | "gallery" | "file";
        /** @enum {string} */
        LocationSource: "gps" | "exif" | "report";
        AttachmentInput: {
            /**
             * Format: binary
             * @description JPEG, PNG or (for a document) PDF.
             */
            file: string;
            /** @description Advisory; the server detects the type from the content. */
            mime?: string;
            kind?: components["schemas"]["AttachmentKind"];
            lat?: components["schemas"]["Latitude"];
            lng?: components["schemas"]["Longitude"];
            /**
             * Format: date-time
             * @description Defaults to the report's capturedAt.
             */
            takenAt?: string;
            captureSource?: components["schemas"]["CaptureSource"];
            locationSource?: components["schemas"]["LocationSource"];
            sha256?: string;
        };
        Attachment: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            reportId: string;
            kind: components["schemas"]["AttachmentKind"];
            /** @description The API path that returns the bytes. */
            remotePath: string;
            mime: string;
            /** Format: int64 */
            bytes: number;
            sha256: string;
            lat?: components["schemas"]["Latitude"];
            lng?: components["schemas"]["Longitude"];
            /** Format: date-time */
            takenAt: string;
            /** Format: date-time */
            receivedAt: string;
            captureSource?: components["schemas"]["CaptureSource"];
            locationSource?: components["schemas"]["LocationSource"];
        };
        StatusCounts: {
            submitted: number;
            acknowledged: number;
            action_taken: number;
            closed: number;
            rejected: number;
        };
        ReportCounts: {
            byStatus: components["schemas"]["StatusCounts"];
            /** @description Fire reports that are not extinguished, closed or rejected. */
            activeFireCount: number;
            closedTodayCount: number;
        };
        ReportReceiptsInput: {
            ids: string[];
        };
        ReportReceipt: {
            /** Format: uuid */
            id: string;
            receivedAttachmentIds: string[];
        };
        ReportReceiptList: {
            items: components["schemas"]["ReportReceipt"][];
        };
        /** @enum {string} */
        ExportFormat: "csv" | "geojson" | "kml";
        FireReport: {
            /**
             * Format: uuid
             * @description Present only within the caller's scope.
             */
            id?: string;
            lat: components["schemas"]["Latitude"];
            lng: components["schemas"]["Longitude"];
            stage: components["schemas"]["FireStage"];
            status: components["schemas"]["ReportStatus"];
            /** Format: date-time */
            capturedAt: string;
        };
        FireReportList: {
            items: components["schemas"]["FireReport"][];
        };
        /** @enum {string} */
        Sensor: "A" | "B";
        /** @enum {string} */
        Confidence: "low" | "nominal" | "high";
        /** @enum {string} */
        GroundOutcome: "nothing_found" | "controlled_burn" | "outside_forest" | "industrial_heat";
        /** @enum {string} */
        VerificationOutcome: "nothing_found" | "controlled_burn" | "outside_forest" | "industrial_heat" | "fire_confirmed";
        Hotspot: {
            id: components["schemas"]["HotspotId"];
            sensor: components["schemas"]["Sensor"];
            lat: components["schemas"]["Latitude"];
            lng: components["schemas"]["Longitude"];
            /** Format: double */
            brightnessK: number;
            /** Format: double */
            frpMw: number;
            confidence: components["schemas"]["Confidence"];
            /** Format: date-time */
            acquiredAt: string;
            isPersistent: boolean;
            verificationOutcome?: components["schemas"]["VerificationOutcome"];
        };
        /** @enum {string} */
        SourceState: "fresh" | "stale" | "not_configured";
        SensorStatus: {
            sensor: components["schemas"]["Sensor"];
            label: string;
            state: components["schemas"]["SourceState"];
            /** Format: date-time */
            lastSuccessAt?: string;
        };
        HotspotPage: {
            items: components["schemas"]["Hotspot"][];
            sensorStatuses: components["schemas"]["SensorStatus"][];
            changeCursor: string;
            hasMore: boolean;
            /** @description The given changeCursor is no longer valid; this is a first page. */
            isReset: boolean;
            /** @description Of the state's time zone. */
            utcOffsetMinutes: number;
        };
        HotspotVerificationInput: {
            outcome: components["schemas"]["GroundOutcome"];
            hotspotIds: components["schemas"]["HotspotId"][];
            /** Format: date-time */
            verifiedAt: string;
        };
        HotspotVerification: {
            /** Format: uuid */
            id: string;
            outcome: components["schemas"]["GroundOutcome"];
            hotspotIds: components["schemas"]["HotspotId"][];
            /** Format: date-time */
            verifiedAt: string;
        };
        PersistentSite: {
            id: components["schemas"]["HotspotId"];
            lat: components["schemas"]["Latitude"];
            lng: components["schemas"]["Longitude"];
            divisionName?: string;
            hotspotCount: number;
            dayCount: number;
            /** Format: date-time */
            firstDetectedAt: string;
            /** Format: date-time */
            lastDetectedAt: string;
            isConfirmed: boolean;
            confirmedByName?: string;
        };
        PersistentSiteList: {
            items: components["schemas"]["PersistentSite"][];
        };
        DivisionBoundary: {
            id: components["schemas"]["DivisionId"];
            name: string;
            boundary: components["schemas"]["Geometry"];
        };
        Boundaries: {
            state?: components["schemas"]["Geometry"];
            divisions: components["schemas"]["DivisionBoundary"][];
        };
        Wind: {
            /** Format: double */
            windSpeedMs: number;
            /**
             * Format: double
             * @description The direction that the wind comes from.
             */
            windDirDeg: number;
        };
        /** @enum {string} */
        AlertKind: "fire_report" | "human_injury_report" | "carcass_report" | "status_changed" | "comment_added" | "satellite_hotspots";
        AlertParameters: {
            divisionName?: string;
            actorName?: string;
            reportType?: components["schemas"]["ReportType"];
            status?: components["schemas"]["ReportStatus"];
            hotspotCount?: number;
            /** @description How many of hotspotCount are probably industrial. */
            persistentCount?: number;
            /** @description west,south,east,north */
            bbox?: string;
        };
        Alert: {
            id: string;
            kind: components["schemas"]["AlertKind"];
            /** Format: date-time */
            createdAt: string;
            /** Format: uuid */
            reportId?: string;
            parameters: components["schemas"]["AlertParameters"];
        };
        AlertList: {
            items: components["schemas"]["Alert"][];
        };
        OverviewStatistics: {
            hotspotCount: number;
            /** @description In the period of equal length that ends at from. */
            previousHotspotCount: number;
            fireReportCount: number;
            activeFireCount: number;
            wildlifeReportCount: number;
            conflictReportCount: number;
            seizureReportCount: number;
            /** Format: double */
            seizureValueInr: number;
            /** @description Reports that await review, whatever the period. */
            submittedCount: number;
            /** Format: date-time */
            oldestSubmittedAt?: string;
        };
        FireTrendDay: {
            /** @description YYYY-MM-DD */
            date: string;
            hotspotCount: number;
            /** @description Included in hotspotCount. */
            persistentCount: number;
            fireReportCount: number;
        };
        FireTrend: {
            items: components["schemas"]["FireTrendDay"][];
        };
        DivisionFireStatistics: {
            divisionId: components["schemas"]["DivisionId"];
            divisionName: string;
            hotspotCount: number;
            persistentCount: number;
            verifiedCount: number;
            fireReportCount: number;
            /**
             * Format: double
             * @description From receipt to acknowledgement.
             */
            medianAcknowledgeSeconds?: number;
        };
        FireStatistics: {
            items: components["schemas"]["DivisionFireStatistics"][];
        };
        HeatCell: {
            lat: components["schemas"]["Latitude"];
            lng: components["schemas"]["Longitude"];
            hotspotCount: number;
            persistentCount: number;
        };
        HotspotHeat: {
            /** Format: double */
            cellSizeDeg: number;
            items: components["schemas"]["HeatCell"][];
        };
        SpeciesCount: {
            species: string;
            reportCount: number;
            animalCount: number;
        };
        ConflictCount: {
            divisionId: components["schemas"]["DivisionId"];
            divisionName: string;
            kind: components["schemas"]["ConflictKind"];
            reportCount: number;
        };
        WildlifeStatistics: {
            /** @description The 200 most reported. */
            species: components["schemas"]["SpeciesCount"][];
            conflicts: components["schemas"]["ConflictCount"][];
        };
        Sighting: {
            /** Format: uuid */
            id: string;
            lat: components["schemas"]["Latitude"];
            lng: components["schemas"]["Longitude"];
            /** Format: date-time */
            capturedAt: string;
            species: string;
            count: number;
            hasConflict: boolean;
            divisionName?: string;
        };
        SightingList: {
            items: components["schemas"]["Sighting"][];
            isTruncated: boolean;
        };
        SourceHealth: {
            sensor: components["schemas"]["Sensor"];
            label: string;
            /** @description The source's host and product, without its key. Empty when not configured. */
            name: string;
            state: components["schemas"]["SourceState"];
            /** Format: date-time */
            lastAttemptAt?: string;
            /** Format: date-time */
            lastSuccessAt?: string;
            /** @description Present when the last attempt failed or skipped rows. */
            lastError?: string;
        };
        /** @enum {string} */
        PushState: "working" | "failing" | "unused" | "not_configured";
        PushHealth: {
            platform: components["schemas"]["PushPlatform"];
            state: components["schemas"]["PushState"];
            deviceCount: number;
            /** Format: date-time */
            lastSuccessAt?: string;
            /** Format: date-time */
            lastFailureAt?: string;
            lastError?: string;
        };
        SystemHealth: {
            sources: components["schemas"]["SourceHealth"][];
            push: components["schemas"]["PushHealth"][];
        };
        /** @description divisionId is required unless role is admin. */
        UserInput: {
            name: string;
            email: string;
            role: components["schemas"]["Role"];
            divisionId?: components["schemas"]["DivisionId"];
        };
        UserUpdate: {
            name?: string;
            email?: string;
            role?: components["schemas"]["Role"];
            divisionId?: components["schemas"]["DivisionId"];
            active?: boolean;
        };
        CreatedUser: {
            user: components["schemas"]["User"];
            temporaryPassword: string;
        };
        UserPage: {
            items: components["schemas"]["User"][];
            /**
             * Format: int64
             * @description Of every page.
             */
            totalCount: number;
            nextCursor?: string;
        };
        PasswordResetInput: {
            userIds: string[];
        };
        TemporaryPassword: {
            /** Format: uuid */
            userId: string;
            name: string;
            email: string;
            divisionName?: string;
            temporaryPassword: string;
        };
        TemporaryPasswordList: {
            items: components["schemas"]["TemporaryPassword"][];
        };
        /** @enum {string} */
        UserImportState: "previewed" | "running" | "completed" | "downloaded";
        UserImportRow: {
            line: number;
            name: string;
            email: string;
            role: components["schemas"]["Role"];
            divisionId?: components["schemas"]["DivisionId"];
            divisionName?: string;
        };
        UserImportError: {
            line: number;
            message: string;
        };
        UserImport: {
            /** Format: uuid */
            id: string;
            state: components["schemas"]["UserImportState"];
            /** Format: date-time */
            createdAt: string;
            /** @description validCount + existingCount + errorCount. */
            rowCount: number;
            /** @description Rows that will become accounts. */
            validCount: number;
            /** @description Rows skipped because their email has an account. */
            existingCount: number;
            errorCount: number;
            processedCount: number;
            createdCount: number;
            /** @description The first 20 valid rows. */
            sampleRows: components["schemas"]["UserImportRow"][];
            /** @description The first 500. */
            errors: components["schemas"]["UserImportError"][];
        };
        UserImportList: {
            items: components["schemas"]["UserImport"][];
        };
        Division: {
            id: components["schemas"]["DivisionId"];
            name: string;
            /** Format: double */
            areaKm2: number;
            /** @description Active accounts. */
            userCount: number;
            /** @description Active supervisors. */
            supervisorCount: number;
        };
        DivisionList: {
            items: components["schemas"]["Division"][];
        };
        DivisionUpdate: {
            name: string;
        };
        DivisionMergeInput: {
            targetId: components["schemas"]["DivisionId"];
        };
        FeatureProperty: {
            name: string;
            distinctValueCount: number;
            sampleValues: string[];
        };
        ImportedDivision: {
            name: string;
            isNew: boolean;
            isRepaired: boolean;
            featureCount: number;
            /** Format: double */
            areaKm2: number;
            boundary: components["schemas"]["Geometry"];
        };
        DivisionImport: {
            properties: components["schemas"]["FeatureProperty"][];
            divisions: components["schemas"]["ImportedDivision"][];
            /** @description Stored divisions that the file lacks. */
            keptDivisionNames: string[];
            /** @description Features without a polygon. */
            skippedFeatureCount: number;
        };
        BoundaryImport: {
            isRepaired: boolean;
            featureCount: number;
            /** Format: double */
            areaKm2: number;
            boundary: components["schemas"]["Geometry"];
            /** Format: int64 */
            removedHotspotCount: number;
        };
        /** @enum {string} */
        AuditAction: "user_created" | "user_updated" | "user_deactivated" | "user_reactivated" | "password_changed" | "password_reset" | "users_imported" | "passwords_downloaded" | "division_renamed" | "division_merged" | "divisions_imported" | "boundary_imported" | "hotspots_imported" | "site_confirmed" | "site_withdrawn" | "reports_exported";
        AuditEvent: {
            id: string;
            action: components["schemas"]["AuditAction"];
            /** @description Absent for the command line. */
            actorName?: string;
            /** @description What was acted on, such as an email or a division name; may be empty. */
            subject: string;
            details: {
                [key: string]: string;
            };
            /** Format: date-time */
            createdAt: string;
        };
        AuditEventPage: {
            items: components["schemas"]["AuditEvent"][];
            nextCursor?: string;
        };
    };
    responses: {
        /** @description The request failed. */
        Failure: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["Error"];
            };
        };
    };
    parameters: {
        UuidPath: string;
        DivisionPath: components["schemas"]["DivisionId"];
        TypeFilter: components["schemas"]["ReportType"];
        StatusFilter: components["schemas"]["ReportStatus"];
        DivisionFilter: components["schemas"]["DivisionId"];
        AuthorFilter: string;
        FromFilter: string;
        ToFilter: string;
        /** @description Words that the report's fields or comments must all hold. The last may be the start of a word. */
        TextFilter: string;
        SensorFilter: components["schemas"]["Sensor"];
        HoursFilter: number;
        SpeciesFilter: string;
        PeriodStart: string;
        /** @description At most 366 days after from. */
        PeriodEnd: string;
        PageCursor: string;
        PageLimit: number;
        /** @description Store nothing. */
        Preview: boolean;
        IfNoneMatch: string;
    };
    requestBodies: {
        /** @description The file's bytes. */
        File: {
            content: {
                "application/octet-stream": string;
            };
        };
    };
    headers: never;
    pathItems: never;
}
export type ErrorCode = components['schemas']['ErrorCode'];
export type Error = components['schemas']['Error'];
export type Health = components['schemas']['Health'];
export type Config = components['schemas']['Config'];
export type Latitude = components['schemas']['Latitude'];
export type Longitude = components['schemas']['Longitude'];
export type DivisionId = components['schemas']['DivisionId'];
export type HotspotId = components['schemas']['HotspotId'];
export type Geometry = components['schemas']['Geometry'];
export type Role = components['schemas']['Role'];
export type User = components['schemas']['User'];
export type LoginInput = components['schemas']['LoginInput'];
export type LoginResult = components['schemas']['LoginResult'];
export type Session = components['schemas']['Session'];
export type PreferencesInput = components['schemas']['PreferencesInput'];
export type PasswordInput = components['schemas']['PasswordInput'];
export type PushPlatform = components['schemas']['PushPlatform'];
export type Locale = components['schemas']['Locale'];
export type PushTokenInput = components['schemas']['PushTokenInput'];
export type ReportType = components['schemas']['ReportType'];
export type ReportStatus = components['schemas']['ReportStatus'];
export type WildlifeSign = components['schemas']['WildlifeSign'];
export type ConflictKind = components['schemas']['ConflictKind'];
export type ProduceType = components['schemas']['ProduceType'];
export type QuantityUnit = components['schemas']['QuantityUnit'];
export type FireStage = components['schemas']['FireStage'];
export type FireType = components['schemas']['FireType'];
export type WildlifeDetails = components['schemas']['WildlifeDetails'];
export type SeizureDetails = components['schemas']['SeizureDetails'];
export type FireDetails = components['schemas']['FireDetails'];
export type WildlifeContent = components['schemas']['WildlifeContent'];
export type SeizureContent = components['schemas']['SeizureContent'];
export type FireContent = components['schemas']['FireContent'];
export type ReportInputFields = components['schemas']['ReportInputFields'];
export type ReportFields = components['schemas']['ReportFields'];
export type ReportActivity = components['schemas']['ReportActivity'];
export type ReportInput = components['schemas']['ReportInput'];
export type Report = components['schemas']['Report'];
export type ReportDetail = components['schemas']['ReportDetail'];
export type ReportPage = components['schemas']['ReportPage'];
export type StatusInput = components['schemas']['StatusInput'];
export type StatusEvent = components['schemas']['StatusEvent'];
export type CommentInput = components['schemas']['CommentInput'];
export type Comment = components['schemas']['Comment'];
export type AttachmentKind = components['schemas']['AttachmentKind'];
export type AttachmentSize = components['schemas']['AttachmentSize'];
export type CaptureSource = components['schemas']['CaptureSource'];
export type LocationSource = components['schemas']['LocationSource'];
export type AttachmentInput = components['schemas']['AttachmentInput'];
export type Attachment = components['schemas']['Attachment'];
export type StatusCounts = components['schemas']['StatusCounts'];
export type ReportCounts = components['schemas']['ReportCounts'];
export type ReportReceiptsInput = components['schemas']['ReportReceiptsInput'];
export type ReportReceipt = components['schemas']['ReportReceipt'];
export type ReportReceiptList = components['schemas']['ReportReceiptList'];
export type ExportFormat = components['schemas']['ExportFormat'];
export type FireReport = components['schemas']['FireReport'];
export type FireReportList = components['schemas']['FireReportList'];
export type Sensor = components['schemas']['Sensor'];
export type Confidence = components['schemas']['Confidence'];
export type GroundOutcome = components['schemas']['GroundOutcome'];
export type VerificationOutcome = components['schemas']['VerificationOutcome'];
export type Hotspot = components['schemas']['Hotspot'];
export type SourceState = components['schemas']['SourceState'];
export type SensorStatus = components['schemas']['SensorStatus'];
export type HotspotPage = components['schemas']['HotspotPage'];
export type HotspotVerificationInput = components['schemas']['HotspotVerificationInput'];
export type HotspotVerification = components['schemas']['HotspotVerification'];
export type PersistentSite = components['schemas']['PersistentSite'];
export type PersistentSiteList = components['schemas']['PersistentSiteList'];
export type DivisionBoundary = components['schemas']['DivisionBoundary'];
export type Boundaries = components['schemas']['Boundaries'];
export type Wind = components['schemas']['Wind'];
export type AlertKind = components['schemas']['AlertKind'];
export type AlertParameters = components['schemas']['AlertParameters'];
export type Alert = components['schemas']['Alert'];
export type AlertList = components['schemas']['AlertList'];
export type OverviewStatistics = components['schemas']['OverviewStatistics'];
export type FireTrendDay = components['schemas']['FireTrendDay'];
export type FireTrend = components['schemas']['FireTrend'];
export type DivisionFireStatistics = components['schemas']['DivisionFireStatistics'];
export type FireStatistics = components['schemas']['FireStatistics'];
export type HeatCell = components['schemas']['HeatCell'];
export type HotspotHeat = components['schemas']['HotspotHeat'];
export type SpeciesCount = components['schemas']['SpeciesCount'];
export type ConflictCount = components['schemas']['ConflictCount'];
export type WildlifeStatistics = components['schemas']['WildlifeStatistics'];
export type Sighting = components['schemas']['Sighting'];
export type SightingList = components['schemas']['SightingList'];
export type SourceHealth = components['schemas']['SourceHealth'];
export type PushState = components['schemas']['PushState'];
export type PushHealth = components['schemas']['PushHealth'];
export type SystemHealth = components['schemas']['SystemHealth'];
export type UserInput = components['schemas']['UserInput'];
export type UserUpdate = components['schemas']['UserUpdate'];
export type CreatedUser = components['schemas']['CreatedUser'];
export type UserPage = components['schemas']['UserPage'];
export type PasswordResetInput = components['schemas']['PasswordResetInput'];
export type TemporaryPassword = components['schemas']['TemporaryPassword'];
export type TemporaryPasswordList = components['schemas']['TemporaryPasswordList'];
export type UserImportState = components['schemas']['UserImportState'];
export type UserImportRow = components['schemas']['UserImportRow'];
export type UserImportError = components['schemas']['UserImportError'];
export type UserImport = components['schemas']['UserImport'];
export type UserImportList = components['schemas']['UserImportList'];
export type Division = components['schemas']['Division'];
export type DivisionList = components['schemas']['DivisionList'];
export type DivisionUpdate = components['schemas']['DivisionUpdate'];
export type DivisionMergeInput = components['schemas']['DivisionMergeInput'];
export type FeatureProperty = components['schemas']['FeatureProperty'];
export type ImportedDivision = components['schemas']['ImportedDivision'];
export type DivisionImport = components['schemas']['DivisionImport'];
export type BoundaryImport = components['schemas']['BoundaryImport'];
export type AuditAction = components['schemas']['AuditAction'];
export type AuditEvent = components['schemas']['AuditEvent'];
export type AuditEventPage = components['schemas']['AuditEventPage'];
export type ResponseFailure = components['responses']['Failure'];
export type ParameterUuidPath = components['parameters']['UuidPath'];
export type ParameterDivisionPath = components['parameters']['DivisionPath'];
export type ParameterTypeFilter = components['parameters']['TypeFilter'];
export type ParameterStatusFilter = components['parameters']['StatusFilter'];
export type ParameterDivisionFilter = components['parameters']['DivisionFilter'];
export type ParameterAuthorFilter = components['parameters']['AuthorFilter'];
export type ParameterFromFilter = components['parameters']['FromFilter'];
export type ParameterToFilter = components['parameters']['ToFilter'];
export type ParameterTextFilter = components['parameters']['TextFilter'];
export type ParameterSensorFilter = components['parameters']['SensorFilter'];
export type ParameterHoursFilter = components['parameters']['HoursFilter'];
export type ParameterSpeciesFilter = components['parameters']['SpeciesFilter'];
export type ParameterPeriodStart = components['parameters']['PeriodStart'];
export type ParameterPeriodEnd = components['parameters']['PeriodEnd'];
export type ParameterPageCursor = components['parameters']['PageCursor'];
export type ParameterPageLimit = components['parameters']['PageLimit'];
export type ParameterPreview = components['parameters']['Preview'];
export type ParameterIfNoneMatch = components['parameters']['IfNoneMatch'];
export type RequestBodyFile = components['requestBodies']['File'];
export type $defs = Record<string, never>;
export interface operations {
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The server is healthy. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    getConfig: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The settings. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Config"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    login: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LoginInput"];
            };
        };
        responses: {
            /** @description The new session. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LoginResult"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    logout: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The session has ended. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Failure"];
        };
    };
    getMe: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The session. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    updateMe: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PreferencesInput"];
            };
        };
        responses: {
            /** @description The session. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    changePassword: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordInput"];
            };
        };
        responses: {
            /** @description The password has changed. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Failure"];
        };
    };
    putPushToken: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PushTokenInput"];
            };
        };
        responses: {
            /** @description The token is stored. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Failure"];
        };
    };
    listReports: {
        parameters: {
            query?: {
                type?: components["parameters"]["TypeFilter"];
                status?: components["parameters"]["StatusFilter"];
                divisionId?: components["parameters"]["DivisionFilter"];
                authorId?: components["parameters"]["AuthorFilter"];
                from?: components["parameters"]["FromFilter"];
                to?: components["parameters"]["ToFilter"];
                /** @description Words that the report's fields or comments must all hold. The last may be the start of a word. */
                q?: components["parameters"]["TextFilter"];
                cursor?: components["parameters"]["PageCursor"];
                limit?: components["parameters"]["PageLimit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReportPage"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    getReport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["UuidPath"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The report. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReportDetail"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    putReport: {
        parameters: {
            query?: never;
            header?: {
                /** @description The device clock when the request was sent; sets clockSkew. */
                "X-Device-Time"?: string;
            };
            path: {
                id: components["parameters"]["UuidPath"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReportInput"];
            };
        };
        responses: {
            /** @description An identical replay. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Report"];
                };
            };
            /** @description The report is stored. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Report"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    changeReportStatus: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["UuidPath"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["StatusInput"];
            };
        };
        responses: {
            /** @description The changed report. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReportDetail"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    addComment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["UuidPath"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CommentInput"];
            };
        };
        responses: {
            /** @description An identical replay. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Comment"];
                };
            };
            /** @description The comment is stored. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Comment"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    getAttachment: {
        parameters: {
            query?: {
                size?: components["schemas"]["AttachmentSize"];
            };
            header?: never;
            path: {
                id: components["parameters"]["UuidPath"];
                attId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The file. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "*/*": string;
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    putAttachment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["UuidPath"];
                attId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["AttachmentInput"];
            };
        };
        responses: {
            /** @description An identical replay. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Attachment"];
                };
            };
            /** @description The attachment is stored. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Attachment"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    getReportCounts: {
        parameters: {
            query?: {
                divisionId?: components["parameters"]["DivisionFilter"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The counts. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReportCounts"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    listReportReceipts: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReportReceiptsInput"];
            };
        };
        responses: {
            /** @description One receipt per stored report. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReportReceiptList"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    exportReports: {
        parameters: {
            query: {
                format: components["schemas"]["ExportFormat"];
                type?: components["parameters"]["TypeFilter"];
                status?: components["parameters"]["StatusFilter"];
                divisionId?: components["parameters"]["DivisionFilter"];
                authorId?: components["parameters"]["AuthorFilter"];
                from?: components["parameters"]["FromFilter"];
                to?: components["parameters"]["ToFilter"];
                /** @description Words that the report's fields or comments must all hold. The last may be the start of a word. */
                q?: components["parameters"]["TextFilter"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The file, named in Content-Disposition. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "*/*": string;
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    listFireReports: {
        parameters: {
            query?: {
                hours?: components["parameters"]["HoursFilter"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The fire reports. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FireReportList"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    listHotspots: {
        parameters: {
            query?: {
                sensor?: components["parameters"]["SensorFilter"];
                hours?: components["parameters"]["HoursFilter"];
                from?: components["parameters"]["FromFilter"];
                to?: components["parameters"]["ToFilter"];
                divisionId?: components["parameters"]["DivisionFilter"];
                /** @description west,south,east,north */
                bbox?: string;
                changeCursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HotspotPage"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    putHotspotVerification: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["UuidPath"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["HotspotVerificationInput"];
            };
        };
        responses: {
            /** @description The stored verification. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HotspotVerification"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    listPersistentSites: {
        parameters: {
            query?: {
                divisionId?: components["parameters"]["DivisionFilter"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The sites, largest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PersistentSiteList"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    confirmPersistentSite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["schemas"]["HotspotId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The site is confirmed. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Failure"];
        };
    };
    withdrawPersistentSite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["schemas"]["HotspotId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The confirmation is withdrawn. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Failure"];
        };
    };
    getBoundaries: {
        parameters: {
            query?: never;
            header?: {
                "If-None-Match"?: components["parameters"]["IfNoneMatch"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The outlines. */
            200: {
                headers: {
                    ETag: string;
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Boundaries"];
                };
            };
            /** @description Not modified. */
            304: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Failure"];
        };
    };
    getWind: {
        parameters: {
            query: {
                lat: components["schemas"]["Latitude"];
                lng: components["schemas"]["Longitude"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The reading. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Wind"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    listAlerts: {
        parameters: {
            query?: {
                timeoutSeconds?: number;
            };
            header?: {
                "If-None-Match"?: components["parameters"]["IfNoneMatch"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The alerts, newest first. */
            200: {
                headers: {
                    ETag: string;
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AlertList"];
                };
            };
            /** @description Nothing changed before the timeout. */
            304: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Failure"];
        };
    };
    getOverviewStatistics: {
        parameters: {
            query: {
                from: components["parameters"]["PeriodStart"];
                /** @description At most 366 days after from. */
                to: components["parameters"]["PeriodEnd"];
                divisionId?: components["parameters"]["DivisionFilter"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The counts. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OverviewStatistics"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    getFireTrend: {
        parameters: {
            query: {
                from: components["parameters"]["PeriodStart"];
                /** @description At most 366 days after from. */
                to: components["parameters"]["PeriodEnd"];
                divisionId?: components["parameters"]["DivisionFilter"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The days, oldest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FireTrend"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    getFireStatistics: {
        parameters: {
            query: {
                from: components["parameters"]["PeriodStart"];
                /** @description At most 366 days after from. */
                to: components["parameters"]["PeriodEnd"];
                divisionId?: components["parameters"]["DivisionFilter"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The divisions, by name. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FireStatistics"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    getHotspotHeat: {
        parameters: {
            query: {
                from: components["parameters"]["PeriodStart"];
                /** @description At most 366 days after from. */
                to: components["parameters"]["PeriodEnd"];
                divisionId?: components["parameters"]["DivisionFilter"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The cells that hold hotspots. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HotspotHeat"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    getWildlifeStatistics: {
        parameters: {
            query: {
                from: components["parameters"]["PeriodStart"];
                /** @description At most 366 days after from. */
                to: components["parameters"]["PeriodEnd"];
                divisionId?: components["parameters"]["DivisionFilter"];
                species?: components["parameters"]["SpeciesFilter"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The counts. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WildlifeStatistics"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    listSightings: {
        parameters: {
            query: {
                from: components["parameters"]["PeriodStart"];
                /** @description At most 366 days after from. */
                to: components["parameters"]["PeriodEnd"];
                divisionId?: components["parameters"]["DivisionFilter"];
                species?: components["parameters"]["SpeciesFilter"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The sightings. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SightingList"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    getSystemHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The states. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SystemHealth"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    listUsers: {
        parameters: {
            query?: {
                /** @description Part of a name or email. */
                q?: string;
                role?: components["schemas"]["Role"];
                active?: boolean;
                divisionId?: components["parameters"]["DivisionFilter"];
                cursor?: components["parameters"]["PageCursor"];
                limit?: components["parameters"]["PageLimit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserPage"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    createUser: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UserInput"];
            };
        };
        responses: {
            /** @description The account. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CreatedUser"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    getUser: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["UuidPath"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The account. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    updateUser: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["UuidPath"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UserUpdate"];
            };
        };
        responses: {
            /** @description The account. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    resetPasswords: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordResetInput"];
            };
        };
        responses: {
            /** @description The temporary passwords. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TemporaryPasswordList"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    listUserImports: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The imports. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserImportList"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    createUserImport: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: components["requestBodies"]["File"];
        responses: {
            /** @description The preview. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserImport"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    getUserImport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["UuidPath"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The import. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserImport"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    startUserImport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["UuidPath"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The import. */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserImport"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    downloadUserImportPasswords: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["UuidPath"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A CSV of name, email, division and temporary password. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    listDivisions: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The divisions. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DivisionList"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    renameDivision: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["DivisionPath"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DivisionUpdate"];
            };
        };
        responses: {
            /** @description The division. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Division"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    mergeDivision: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["DivisionPath"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DivisionMergeInput"];
            };
        };
        responses: {
            /** @description The target division. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Division"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    importDivisions: {
        parameters: {
            query?: {
                /** @description Store nothing. */
                preview?: components["parameters"]["Preview"];
                nameProperty?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: components["requestBodies"]["File"];
        responses: {
            /** @description What was, or would be, imported. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DivisionImport"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    importBoundary: {
        parameters: {
            query?: {
                /** @description Store nothing. */
                preview?: components["parameters"]["Preview"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: components["requestBodies"]["File"];
        responses: {
            /** @description What was, or would be, imported. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BoundaryImport"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
    listAuditEvents: {
        parameters: {
            query?: {
                action?: components["schemas"]["AuditAction"];
                cursor?: components["parameters"]["PageCursor"];
                limit?: components["parameters"]["PageLimit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuditEventPage"];
                };
            };
            default: components["responses"]["Failure"];
        };
    };
}
type FlattenedDeepRequired<T> = {
    [K in keyof T]-?: FlattenedDeepRequired<T[K] extends unknown[] | undefined | null ? Extract<T[K], unknown[]>[number] : T[K]>;
};
type ReadonlyArray<T> = [
    Exclude<T, undefined>
] extends [
    unknown[]
] ? Readonly<Exclude<T, undefined>> : Readonly<Exclude<T, undefined>[]>;
export const errorCodeValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["ErrorCode"]> = ["validation_failed", "wrong_password", "comment_required", "checksum_mismatch", "invalid_file", "invalid_credentials", "unauthorized", "account_deactivated", "password_change_required", "forbidden", "not_found", "request_timeout", "conflict", "report_conflict", "attachment_conflict", "illegal_transition", "email_taken", "name_taken", "last_administrator", "payload_too_large", "unsupported_media_type", "thumbnail_unavailable", "too_many_requests", "internal_error", "service_unavailable", "wind_unavailable", "storage_full"];
export const geometryTypeValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["Geometry"]["type"]> = ["MultiPolygon"];
export const roleValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["Role"]> = ["field", "supervisor", "admin"];
export const pushPlatformValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["PushPlatform"]> = ["android", "ios"];
export const localeValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["Locale"]> = ["en", "hi", "or"];
export const reportTypeValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["ReportType"]> = ["wildlife", "seizure", "fire"];
export const reportStatusValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["ReportStatus"]> = ["draft", "submitted", "acknowledged", "action_taken", "closed", "rejected"];
export const wildlifeSignValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["WildlifeSign"]> = ["direct_sighting", "tracks", "dung", "call", "carcass"];
export const conflictKindValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["ConflictKind"]> = ["crop_damage", "livestock", "human_injury", "property"];
export const produceTypeValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["ProduceType"]> = ["timber", "firewood", "bamboo", "wildlife_part", "non_timber_produce", "other"];
export const quantityUnitValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["QuantityUnit"]> = ["cubic_metres", "kg", "pieces", "cartloads"];
export const fireStageValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["FireStage"]> = ["active", "smouldering", "extinguished"];
export const fireTypeValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["FireType"]> = ["ground", "surface", "crown"];
export const wildlifeContentTypeValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["WildlifeContent"]["type"]> = ["wildlife"];
export const seizureContentTypeValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["SeizureContent"]["type"]> = ["seizure"];
export const fireContentTypeValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["FireContent"]["type"]> = ["fire"];
export const attachmentKindValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["AttachmentKind"]> = ["photo", "document"];
export const attachmentSizeValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["AttachmentSize"]> = ["original", "thumbnail"];
export const captureSourceValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["CaptureSource"]> = ["camera", "gallery", "file"];
export const locationSourceValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["LocationSource"]> = ["gps", "exif", "report"];
export const exportFormatValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["ExportFormat"]> = ["csv", "geojson", "kml"];
export const sensorValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["Sensor"]> = ["A", "B"];
export const confidenceValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["Confidence"]> = ["low", "nominal", "high"];
export const groundOutcomeValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["GroundOutcome"]> = ["nothing_found", "controlled_burn", "outside_forest", "industrial_heat"];
export const verificationOutcomeValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["VerificationOutcome"]> = ["nothing_found", "controlled_burn", "outside_forest", "industrial_heat", "fire_confirmed"];
export const sourceStateValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["SourceState"]> = ["fresh", "stale", "not_configured"];
export const alertKindValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["AlertKind"]> = ["fire_report", "human_injury_report", "carcass_report", "status_changed", "comment_added", "satellite_hotspots"];
export const pushStateValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["PushState"]> = ["working", "failing", "unused", "not_configured"];
export const userImportStateValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["UserImportState"]> = ["previewed", "running", "completed", "downloaded"];
export const auditActionValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["AuditAction"]> = ["user_created", "user_updated", "user_deactivated", "user_reactivated", "password_changed", "password_reset", "users_imported", "passwords_downloaded", "division_renamed", "division_merged", "divisions_imported", "boundary_imported", "hotspots_imported", "site_confirmed", "site_withdrawn", "reports_exported"];
