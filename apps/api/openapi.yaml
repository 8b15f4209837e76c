openapi: 3.0.3
info:
  title: Laafi GAB API
  version: 1.0.0
  description: Crowd-reported status of the ATMs of Ouagadougou.
paths:
  /admin/atms:
    get:
      operationId: list_admin_atms
      description: Every ATM, active or retired.
      tags:
      - admin
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/AdminAtm'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: permission_denied
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
    post:
      operationId: create_atm
      description: Creates an ATM. The Idempotency-Key becomes its id, and a replay
        updates it.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AtmInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminAtm'
          description: Replay of an Idempotency-Key
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminAtm'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: coordinates_swapped, outside_city, validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: permission_denied
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: payload_too_large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: unsupported_media_type
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
  /admin/atms/{id}:
    patch:
      operationId: update_atm
      description: 'Edits an ATM. `active: false` retires it, and `active: true` restores
        it.'
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAtmUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminAtm'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: coordinates_swapped, outside_city, validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: permission_denied
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_found
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: payload_too_large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: unsupported_media_type
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
  /admin/banks:
    get:
      operationId: list_banks
      description: Every bank, sorted by name.
      tags:
      - admin
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/AdminBank'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: permission_denied
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
    post:
      operationId: create_bank
      description: Creates a bank. Without `short_name`, one is derived from `name`.
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BankInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Bank'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: permission_denied
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: payload_too_large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: unsupported_media_type
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
  /admin/banks/{id}:
    patch:
      operationId: update_bank
      description: Renames a bank. A blank `short_name` is derived from the name.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedBankInputRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Bank'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: permission_denied
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_found
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: payload_too_large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: unsupported_media_type
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
  /admin/import:
    post:
      operationId: import_candidates
      description: Creates the ATMs and their missing banks, all or nothing. Skips
        duplicates.
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ImportRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportResult'
          description: Every candidate is a duplicate
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportResult'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: coordinates_swapped, outside_city, validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: permission_denied
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: payload_too_large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: unsupported_media_type
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
  /admin/import/candidates:
    get:
      operationId: list_import_candidates
      description: The candidates of the bundled map data. Saves nothing.
      tags:
      - admin
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportPreview'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: permission_denied
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
    post:
      operationId: parse_import_file
      description: The candidates of a GeoJSON, CSV or XLSX file (5 MB, 5,000 rows).
        Saves nothing.
      tags:
      - admin
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/UploadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportPreview'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ambiguous_columns, empty_file, missing_columns, too_many_rows,
            unreadable_file, validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: permission_denied
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: payload_too_large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: unsupported_media_type
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
  /admin/import/review:
    post:
      operationId: review_import_candidates
      description: Reviews edited candidates, and answers in the same order. Saves
        nothing.
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ImportRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CandidateReviewList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: permission_denied
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: payload_too_large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: unsupported_media_type
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
  /admin/moderation/blocks:
    get:
      operationId: list_blocks
      description: The blocked devices, most recently blocked first.
      tags:
      - admin
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/DeviceBlock'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: permission_denied
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
    post:
      operationId: block_device
      description: Blocks the device that sent a report, and optionally voids all
        of its reports.
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceBlockRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeviceBlock'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: permission_denied
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_found
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: payload_too_large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: unsupported_media_type
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
  /admin/moderation/blocks/{id}:
    delete:
      operationId: unblock_device
      description: Unblocks a device. Its voided reports stay voided.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: permission_denied
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_found
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
  /admin/moderation/comments/{id}/review:
    post:
      operationId: review_comment
      description: Hides or restores a comment, and closes its flags.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CommentReviewRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: permission_denied
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_found
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: payload_too_large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: unsupported_media_type
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
  /admin/moderation/reports:
    get:
      operationId: list_queue_reports
      description: The reports of one moderation queue, newest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: queue
        schema:
          enum:
          - pending
          - hidden
          - comments
          - reports
          type: string
          minLength: 1
        required: true
      tags:
      - admin
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedQueueReportList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: permission_denied
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
  /admin/moderation/terms:
    get:
      operationId: list_blocked_terms
      description: The blocked terms in alphabetical order.
      tags:
      - admin
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/BlockedTerm'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: permission_denied
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
    post:
      operationId: create_blocked_term
      description: Adds a term. Unexpired and future comments that contain it are
        held for review.
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BlockedTermRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BlockedTerm'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: permission_denied
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: payload_too_large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: unsupported_media_type
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
  /admin/moderation/terms/{id}:
    delete:
      operationId: delete_blocked_term
      description: Removes a term. The comments that it held stay in the queue.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: permission_denied
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_found
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
  /admin/operators:
    get:
      operationId: list_operators
      description: Every operator, deactivated ones included, by e-mail address.
      tags:
      - admin
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/OperatorAccount'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: permission_denied
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
    post:
      operationId: create_operator
      description: Creates an operator. Without `password`, an invitation is mailed
        in `language`.
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OperatorCreationRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OperatorAccount'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: permission_denied
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: payload_too_large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: unsupported_media_type
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
  /admin/operators/{id}:
    patch:
      operationId: update_operator
      description: Reassigns, deactivates or reactivates an operator, from its next
        request on.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedOperatorUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OperatorAccount'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: permission_denied
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_found
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: payload_too_large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: unsupported_media_type
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
  /admin/operators/{id}/invitation:
    post:
      operationId: resend_operator_invitation
      description: Mails a new invitation to an active operator that has no password
        yet.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: permission_denied
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_found
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: conflict
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
  /admin/overview:
    get:
      operationId: get_overview
      description: The counts on the Admin Console's home screen.
      tags:
      - admin
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Overview'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: permission_denied
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
  /admin/params:
    patch:
      operationId: update_params
      description: Changes rule parameters. The new values apply at once to every
        status.
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedParamsRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Params'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: bounds_exclude_atms, validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: permission_denied
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: payload_too_large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: unsupported_media_type
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
  /admin/suggestions:
    get:
      operationId: list_suggestions
      description: The 100 oldest pending suggestions, and the count of all pending
        ones.
      tags:
      - admin
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SuggestionQueue'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: permission_denied
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
  /admin/suggestions/{id}/accept:
    post:
      operationId: accept_suggestion
      description: Creates the ATM in the body and closes the suggestion, in one transaction.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AtmInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminAtm'
          description: Replay of an Idempotency-Key
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminAtm'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: coordinates_swapped, outside_city, validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: permission_denied
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_found
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: conflict
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: payload_too_large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: unsupported_media_type
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
  /admin/suggestions/{id}/dismiss:
    post:
      operationId: dismiss_suggestion
      description: Closes a suggestion without creating an ATM.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: permission_denied
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_found
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: conflict
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
  /atms:
    get:
      operationId: list_atms
      description: Every active ATM with its status. Supports gzip and If-None-Match.
      tags:
      - atms
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AtmList'
          description: ''
        '304':
          description: ETag matches
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
  /atms/{id}:
    get:
      operationId: get_atm
      description: One active ATM with its recent comments, fault reasons and 24-hour
        timeline.
      parameters:
      - in: header
        name: X-Device-Id
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - atms
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AtmDetail'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: validation_error
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_found
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
  /atms/{id}/photo:
    get:
      operationId: get_atm_photo
      description: An ATM's photo. The current `v` makes it immutable, and is required
        once retired.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: v
        schema:
          type: string
        description: The version in `photo_url`.
      tags:
      - atms
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: validation_error
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_found
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
    put:
      operationId: replace_atm_photo
      description: Sets the photo from a JPEG, PNG or WebP file of at most 10 MB and
        50 megapixels.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - atms
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/UploadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Photo'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: image_too_large, invalid_image, validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: permission_denied
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_found
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: payload_too_large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: unsupported_media_type
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
    delete:
      operationId: delete_atm_photo
      description: Removes the photo, if there is one.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - atms
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: permission_denied
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_found
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
  /auth/login:
    post:
      operationId: sign_in
      description: Exchanges the credentials of an operator or admin for a token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoginRequest'
        required: true
      security:
      - {}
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
                $ref: '#/components/schemas/Error'
          description: validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: invalid_credentials
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: payload_too_large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: unsupported_media_type
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: throttled
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
  /auth/logout:
    post:
      operationId: sign_out
      description: Revokes the account's token.
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: permission_denied
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
  /auth/me:
    get:
      operationId: get_account
      description: The signed-in account, with its current role and bank.
      tags:
      - auth
      security:
      - tokenAuth: []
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
                $ref: '#/components/schemas/Error'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: permission_denied
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
    patch:
      operationId: update_account
      description: Sets the language of the account's mail, or turns its outage alerts
        on or off.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAccountRequest'
      security:
      - tokenAuth: []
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
                $ref: '#/components/schemas/Error'
          description: validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: permission_denied
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: payload_too_large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: unsupported_media_type
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
  /auth/password:
    post:
      operationId: change_password
      description: Changes the password, revokes the token and returns its replacement.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChangeRequest'
        required: true
      security:
      - tokenAuth: []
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
                $ref: '#/components/schemas/Error'
          description: validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: permission_denied
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: payload_too_large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: unsupported_media_type
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: throttled
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
  /auth/password-reset:
    post:
      operationId: request_password_reset
      description: Mails a link to choose a password. The response is the same for
        an unknown address.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: validation_error
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: payload_too_large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: unsupported_media_type
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: throttled
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
  /comments/{id}:
    delete:
      operationId: delete_comment
      description: Deletes one comment of the device. Its report keeps counting.
      parameters:
      - in: header
        name: X-Device-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - comments
      security:
      - {}
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: validation_error
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_found
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: throttled
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
  /comments/{id}/flag:
    post:
      operationId: flag_comment
      description: Flags another device's comment. Flags from three devices hold it
        for review.
      parameters:
      - in: header
        name: X-Device-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - comments
      security:
      - {}
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: validation_error
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: device_blocked, permission_denied
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_found
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: throttled
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
  /comments/{id}/mute:
    post:
      operationId: mute_comment_author
      description: Hides every comment of this comment's author from the device.
      parameters:
      - in: header
        name: X-Device-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - comments
      security:
      - {}
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: validation_error
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: permission_denied
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_found
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: throttled
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
  /device/comments:
    delete:
      operationId: erase_comments
      description: Erases all of the device's comments. Its reports, cooldown and
        block are unchanged.
      parameters:
      - in: header
        name: X-Device-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - device
      security:
      - {}
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: validation_error
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: throttled
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
  /device/mutes:
    get:
      operationId: get_mute_summary
      description: The number of authors that the device has muted.
      parameters:
      - in: header
        name: X-Device-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - device
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MuteSummary'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: validation_error
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
    delete:
      operationId: delete_mutes
      description: Removes all of the device's mutes.
      parameters:
      - in: header
        name: X-Device-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - device
      security:
      - {}
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: validation_error
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: throttled
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
  /health:
    get:
      operationId: get_health
      description: Answers 503 when the database is unreachable.
      tags:
      - health
      security:
      - {}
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
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
  /interventions:
    post:
      operationId: create_intervention
      description: Marks an ATM as serviced, which returns it to OK.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - interventions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InterventionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AtmStatusEvent'
          description: Replay of an Idempotency-Key
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AtmStatusEvent'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: permission_denied
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_found
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: atm_retired, conflict
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: payload_too_large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: unsupported_media_type
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
  /operator/atms:
    get:
      operationId: list_operator_atms
      description: The active ATMs of a bank, with the start of their current state.
      parameters:
      - in: query
        name: bank_id
        schema:
          type: string
          format: uuid
        description: Defaults to the operator's bank, or to the whole city for an
          admin.
      tags:
      - operator
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OperatorAtmList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: permission_denied
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_found
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
  /operator/atms/{id}:
    get:
      operationId: get_operator_atm
      description: One ATM of the bank, active or retired.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - operator
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OperatorAtmDetail'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: permission_denied
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_found
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
  /operator/interventions:
    get:
      operationId: list_operator_interventions
      description: The interventions on a bank's ATMs, or on one of them, newest first.
      parameters:
      - in: query
        name: atm_id
        schema:
          type: string
          format: uuid
      - in: query
        name: bank_id
        schema:
          type: string
          format: uuid
        description: Defaults to the operator's bank, or to the whole city for an
          admin.
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - operator
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedInterventionList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: permission_denied
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_found
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
  /operator/reports:
    get:
      operationId: list_operator_reports
      description: The reports on a bank's ATMs, or on one of them, newest first.
      parameters:
      - in: query
        name: atm_id
        schema:
          type: string
          format: uuid
      - in: query
        name: bank_id
        schema:
          type: string
          format: uuid
        description: Defaults to the operator's bank, or to the whole city for an
          admin.
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - operator
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOperatorReportList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: permission_denied
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_found
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
  /operator/reports/export:
    get:
      operationId: export_operator_reports
      description: A bank's reports of the last `days` calendar days, as CSV.
      parameters:
      - in: query
        name: bank_id
        schema:
          type: string
          format: uuid
        description: Required for an admin.
      - in: query
        name: days
        schema:
          enum:
          - 7
          - 30
          type: integer
          default: 30
      - in: query
        name: language
        schema:
          enum:
          - fr
          - en
          type: string
          default: fr
          minLength: 1
      tags:
      - operator
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: permission_denied
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_found
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
  /operator/statistics:
    get:
      operationId: get_statistics
      description: Availability of the active ATMs over the last `days` calendar days.
      parameters:
      - in: query
        name: bank_id
        schema:
          type: string
          format: uuid
        description: Defaults to the operator's bank, or to the whole city for an
          admin.
      - in: query
        name: days
        schema:
          enum:
          - 7
          - 30
          type: integer
          default: 30
      tags:
      - operator
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Statistics'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: permission_denied
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_found
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
  /params:
    get:
      operationId: get_params
      description: The rule parameters and the server's clock.
      tags:
      - params
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Params'
          description: ''
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
  /reports:
    post:
      operationId: create_report
      description: Files a fault or working report and returns the ATM's new status.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: header
        name: X-Device-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportResult'
          description: Replay of an Idempotency-Key
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportResult'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: validation_error
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: device_blocked
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: not_found
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: atm_retired, conflict
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: payload_too_large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: unsupported_media_type
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: cooldown, throttled
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
  /suggestions:
    post:
      operationId: create_suggestion
      description: Suggests a missing ATM. Only admins can read a suggestion.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: header
        name: X-Device-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - suggestions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SuggestionInputRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: coordinates_swapped, outside_city, validation_error
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: device_blocked
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: payload_too_large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: unsupported_media_type
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: suggestion_limit, throttled
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: service_unavailable
components:
  schemas:
    Account:
      type: object
      properties:
        email:
          type: string
          readOnly: true
        role:
          allOf:
          - $ref: '#/components/schemas/Role'
          readOnly: true
        bank_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        bank_name:
          type: string
          readOnly: true
          nullable: true
        language:
          $ref: '#/components/schemas/Language'
        outage_alerts_enabled:
          type: boolean
      required:
      - bank_id
      - bank_name
      - email
      - language
      - outage_alerts_enabled
      - role
    AdminAtm:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        bank_id:
          type: string
          format: uuid
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        note:
          type: string
          nullable: true
        active:
          type: boolean
        photo_url:
          type: string
          nullable: true
      required:
      - active
      - bank_id
      - id
      - lat
      - lon
      - name
      - note
      - photo_url
    AdminBank:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 80
        short_name:
          type: string
          maxLength: 5
        atm_count:
          type: integer
          description: Active ATMs.
      required:
      - atm_count
      - id
      - name
      - short_name
    Atm:
      type: object
      properties:
        state:
          $ref: '#/components/schemas/AtmState'
        score:
          type: integer
        last_report_at:
          type: string
          format: date-time
          nullable: true
        last_report_kind:
          allOf:
          - $ref: '#/components/schemas/ReportKind'
          nullable: true
        last_reset_at:
          type: string
          format: date-time
          nullable: true
        id:
          type: string
          format: uuid
        bank_id:
          type: string
          format: uuid
        name:
          type: string
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        note:
          type: string
          nullable: true
      required:
      - bank_id
      - id
      - last_report_at
      - last_report_kind
      - last_reset_at
      - lat
      - lon
      - name
      - note
      - score
      - state
    AtmDetail:
      type: object
      properties:
        state:
          $ref: '#/components/schemas/AtmState'
        score:
          type: integer
        last_report_at:
          type: string
          format: date-time
          nullable: true
        last_report_kind:
          allOf:
          - $ref: '#/components/schemas/ReportKind'
          nullable: true
        last_reset_at:
          type: string
          format: date-time
          nullable: true
        id:
          type: string
          format: uuid
        bank_id:
          type: string
          format: uuid
        name:
          type: string
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        note:
          type: string
          nullable: true
        computed_at:
          type: string
          format: date-time
        photo_url:
          type: string
          nullable: true
          description: Path relative to the API.
        comments:
          type: array
          items:
            $ref: '#/components/schemas/Comment'
        fault_reasons:
          type: array
          items:
            $ref: '#/components/schemas/FaultReasonCount'
        timeline:
          type: array
          items:
            $ref: '#/components/schemas/TimelineEntry'
      required:
      - bank_id
      - comments
      - computed_at
      - fault_reasons
      - id
      - last_report_at
      - last_report_kind
      - last_reset_at
      - lat
      - lon
      - name
      - note
      - photo_url
      - score
      - state
      - timeline
    AtmInputRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
        note:
          type: string
          nullable: true
          maxLength: 200
        name:
          type: string
          minLength: 1
          maxLength: 80
        bank_id:
          type: string
          format: uuid
      required:
      - bank_id
      - lat
      - lon
      - name
    AtmList:
      type: object
      properties:
        computed_at:
          type: string
          format: date-time
        banks:
          type: array
          items:
            $ref: '#/components/schemas/Bank'
        atms:
          type: array
          items:
            $ref: '#/components/schemas/Atm'
      required:
      - atms
      - banks
      - computed_at
    AtmOutageTotal:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        bank_name:
          type: string
        outage_count:
          type: integer
        outage_seconds:
          type: integer
      required:
      - bank_name
      - id
      - name
      - outage_count
      - outage_seconds
    AtmState:
      enum:
      - OK
      - WARNING
      - ERROR
      type: string
    AtmStatusEvent:
      type: object
      properties:
        state:
          $ref: '#/components/schemas/AtmState'
        score:
          type: integer
        last_report_at:
          type: string
          format: date-time
          nullable: true
        last_report_kind:
          allOf:
          - $ref: '#/components/schemas/ReportKind'
          nullable: true
        last_reset_at:
          type: string
          format: date-time
          nullable: true
        atm_id:
          type: string
          format: uuid
        computed_at:
          type: string
          format: date-time
      required:
      - atm_id
      - computed_at
      - last_report_at
      - last_report_kind
      - last_reset_at
      - score
      - state
    Bank:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 80
        short_name:
          type: string
          maxLength: 5
      required:
      - id
      - name
      - short_name
    BankInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        short_name:
          type: string
          nullable: true
          maxLength: 5
      required:
      - name
    BlockedTerm:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        term:
          type: string
          maxLength: 60
      required:
      - id
      - term
    BlockedTermRequest:
      type: object
      properties:
        term:
          type: string
          minLength: 1
          maxLength: 60
      required:
      - term
    CandidateInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        operator:
          type: string
          nullable: true
          maxLength: 80
        lat:
          type: number
          format: double
          nullable: true
        lon:
          type: number
          format: double
          nullable: true
        bank_id:
          type: string
          format: uuid
          nullable: true
          description: Without it, `operator` names the bank.
        note:
          type: string
          nullable: true
          maxLength: 200
      required:
      - lat
      - lon
      - name
    CandidateReview:
      type: object
      properties:
        review_status:
          $ref: '#/components/schemas/ReviewStatus'
        bank_id:
          type: string
          format: uuid
          nullable: true
        bank_name:
          type: string
          nullable: true
          description: When `bank_id` is null, the confirmation creates this bank.
        duplicate_of:
          allOf:
          - $ref: '#/components/schemas/Duplicate'
          nullable: true
        has_swapped_coordinates:
          type: boolean
      required:
      - bank_id
      - bank_name
      - duplicate_of
      - has_swapped_coordinates
      - review_status
    CandidateReviewList:
      type: object
      properties:
        reviews:
          type: array
          items:
            $ref: '#/components/schemas/CandidateReview'
      required:
      - reviews
    CityBounds:
      type: object
      properties:
        minLat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        minLon:
          type: number
          format: double
          maximum: 180
          minimum: -180
        maxLat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        maxLon:
          type: number
          format: double
          maximum: 180
          minimum: -180
      required:
      - maxLat
      - maxLon
      - minLat
      - minLon
    CityBoundsRequest:
      type: object
      properties:
        minLat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        minLon:
          type: number
          format: double
          maximum: 180
          minimum: -180
        maxLat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        maxLon:
          type: number
          format: double
          maximum: 180
          minimum: -180
      required:
      - maxLat
      - maxLon
      - minLat
      - minLon
    Comment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/ReportKind'
        comment:
          type: string
        fault_reason:
          allOf:
          - $ref: '#/components/schemas/FaultReason'
          nullable: true
        created_at:
          type: string
          format: date-time
        is_mine:
          type: boolean
          readOnly: true
      required:
      - comment
      - created_at
      - fault_reason
      - id
      - is_mine
      - kind
    CommentReviewRequest:
      type: object
      properties:
        is_hidden:
          type: boolean
      required:
      - is_hidden
    CommentVisibility:
      enum:
      - visible
      - held
      - hidden
      type: string
    DayAvailability:
      type: object
      properties:
        date:
          type: string
          format: date
        availability:
          type: number
          format: double
          nullable: true
          description: Share of ATM-time outside ERROR, from 0 to 1. Null when there
            was no ATM.
      required:
      - availability
      - date
    DeviceBlock:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        blocked_at:
          type: string
          format: date-time
          readOnly: true
        report:
          allOf:
          - $ref: '#/components/schemas/ReportSummary'
          readOnly: true
          nullable: true
      required:
      - blocked_at
      - id
      - report
    DeviceBlockRequest:
      type: object
      properties:
        report_id:
          type: string
          format: uuid
          writeOnly: true
          description: A report or comment id.
        void_reports:
          type: boolean
          writeOnly: true
          default: false
      required:
      - report_id
    Duplicate:
      type: object
      properties:
        name:
          type: string
        origin:
          $ref: '#/components/schemas/Origin'
        distance_meters:
          type: integer
      required:
      - distance_meters
      - name
      - origin
    Error:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        detail:
          type: string
        field_errors:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
        remaining_seconds:
          type: integer
        atm_count:
          type: integer
        expected_columns:
          type: array
          items:
            type: string
        found_columns:
          type: array
          items:
            type: string
      required:
      - code
      - detail
    ErrorCode:
      enum:
      - validation_error
      - outside_city
      - coordinates_swapped
      - bounds_exclude_atms
      - invalid_image
      - image_too_large
      - unreadable_file
      - empty_file
      - too_many_rows
      - missing_columns
      - ambiguous_columns
      - invalid_credentials
      - not_authenticated
      - permission_denied
      - device_blocked
      - not_found
      - method_not_allowed
      - atm_retired
      - conflict
      - payload_too_large
      - unsupported_media_type
      - cooldown
      - throttled
      - suggestion_limit
      - server_error
      - service_unavailable
      type: string
    FaultReason:
      enum:
      - no_cash
      - network_error
      - screen_off
      - card_retained
      - access_closed
      type: string
    FaultReasonCount:
      type: object
      properties:
        reason:
          $ref: '#/components/schemas/FaultReason'
        count:
          type: integer
        last_reported_at:
          type: string
          format: date-time
      required:
      - count
      - last_reported_at
      - reason
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    ImportCandidate:
      type: object
      properties:
        review_status:
          $ref: '#/components/schemas/ReviewStatus'
        bank_id:
          type: string
          format: uuid
          nullable: true
        bank_name:
          type: string
          nullable: true
          description: When `bank_id` is null, the confirmation creates this bank.
        duplicate_of:
          allOf:
          - $ref: '#/components/schemas/Duplicate'
          nullable: true
        has_swapped_coordinates:
          type: boolean
        name:
          type: string
        operator:
          type: string
          nullable: true
        lat:
          type: number
          format: double
          nullable: true
        lon:
          type: number
          format: double
          nullable: true
        note:
          type: string
          nullable: true
        is_branch:
          type: boolean
          description: A branch where no ATM is confirmed.
        row_number:
          type: integer
          description: The spreadsheet row or feature number, from 1.
        position_error:
          allOf:
          - $ref: '#/components/schemas/PositionError'
          nullable: true
      required:
      - bank_id
      - bank_name
      - duplicate_of
      - has_swapped_coordinates
      - is_branch
      - lat
      - lon
      - name
      - note
      - operator
      - position_error
      - review_status
      - row_number
    ImportPreview:
      type: object
      properties:
        candidates:
          type: array
          items:
            $ref: '#/components/schemas/ImportCandidate'
        skipped_row_count:
          type: integer
          description: Rows that are neither an ATM nor a bank, or that have atm=no.
      required:
      - candidates
      - skipped_row_count
    ImportRequest:
      type: object
      properties:
        candidates:
          type: array
          items:
            $ref: '#/components/schemas/CandidateInputRequest'
      required:
      - candidates
    ImportResult:
      type: object
      properties:
        created_count:
          type: integer
        duplicate_count:
          type: integer
      required:
      - created_count
      - duplicate_count
    Intervention:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        atm_id:
          type: string
          format: uuid
        operator_email:
          type: string
          nullable: true
          readOnly: true
          description: Null when the reader and the author are operators of different
            banks.
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - atm_id
      - created_at
      - id
      - operator_email
    InterventionRequest:
      type: object
      properties:
        atm_id:
          type: string
          format: uuid
      required:
      - atm_id
    Language:
      enum:
      - fr
      - en
      type: string
    LoginRequest:
      type: object
      properties:
        email:
          type: string
          minLength: 1
          maxLength: 254
        password:
          type: string
          writeOnly: true
          minLength: 1
      required:
      - email
      - password
    MuteSummary:
      type: object
      properties:
        muted_author_count:
          type: integer
      required:
      - muted_author_count
    OperatorAccount:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        bank:
          $ref: '#/components/schemas/Bank'
        active:
          type: boolean
        invitation_pending:
          type: boolean
        last_login:
          type: string
          format: date-time
          nullable: true
      required:
      - active
      - bank
      - email
      - id
      - invitation_pending
      - last_login
    OperatorAtm:
      type: object
      properties:
        state:
          $ref: '#/components/schemas/AtmState'
        score:
          type: integer
        last_report_at:
          type: string
          format: date-time
          nullable: true
        last_report_kind:
          allOf:
          - $ref: '#/components/schemas/ReportKind'
          nullable: true
        last_reset_at:
          type: string
          format: date-time
          nullable: true
        id:
          type: string
          format: uuid
        bank_id:
          type: string
          format: uuid
        name:
          type: string
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        note:
          type: string
          nullable: true
        state_since:
          type: string
          format: date-time
        main_fault_reason:
          allOf:
          - $ref: '#/components/schemas/FaultReason'
          nullable: true
          description: The most frequent reason among the reports that still count.
      required:
      - bank_id
      - id
      - last_report_at
      - last_report_kind
      - last_reset_at
      - lat
      - lon
      - main_fault_reason
      - name
      - note
      - score
      - state
      - state_since
    OperatorAtmDetail:
      type: object
      properties:
        state:
          $ref: '#/components/schemas/AtmState'
        score:
          type: integer
        last_report_at:
          type: string
          format: date-time
          nullable: true
        last_report_kind:
          allOf:
          - $ref: '#/components/schemas/ReportKind'
          nullable: true
        last_reset_at:
          type: string
          format: date-time
          nullable: true
        id:
          type: string
          format: uuid
        bank_id:
          type: string
          format: uuid
        name:
          type: string
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        note:
          type: string
          nullable: true
        state_since:
          type: string
          format: date-time
        main_fault_reason:
          allOf:
          - $ref: '#/components/schemas/FaultReason'
          nullable: true
          description: The most frequent reason among the reports that still count.
        computed_at:
          type: string
          format: date-time
        active:
          type: boolean
        photo_url:
          type: string
          nullable: true
          description: Path relative to the API.
      required:
      - active
      - bank_id
      - computed_at
      - id
      - last_report_at
      - last_report_kind
      - last_reset_at
      - lat
      - lon
      - main_fault_reason
      - name
      - note
      - photo_url
      - score
      - state
      - state_since
    OperatorAtmList:
      type: object
      properties:
        computed_at:
          type: string
          format: date-time
        bank:
          allOf:
          - $ref: '#/components/schemas/Bank'
          nullable: true
          description: Null for the whole city.
        atms:
          type: array
          items:
            $ref: '#/components/schemas/OperatorAtm'
      required:
      - atms
      - bank
      - computed_at
    OperatorCreationRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        bank_id:
          type: string
          format: uuid
        language:
          allOf:
          - $ref: '#/components/schemas/Language'
          default: fr
        password:
          type: string
          writeOnly: true
          minLength: 1
      required:
      - bank_id
      - email
    OperatorReport:
      type: object
      properties:
        id:
          type: string
          format: uuid
        atm_id:
          type: string
          format: uuid
        atm_name:
          type: string
        kind:
          $ref: '#/components/schemas/ReportKind'
        fault_reason:
          allOf:
          - $ref: '#/components/schemas/FaultReason'
          nullable: true
        comment:
          type: string
          nullable: true
        created_at:
          type: string
          format: date-time
      required:
      - atm_id
      - atm_name
      - comment
      - created_at
      - fault_reason
      - id
      - kind
    Origin:
      enum:
      - active_atm
      - retired_atm
      - candidate
      type: string
    Overview:
      type: object
      properties:
        atm_count:
          type: integer
          description: Active ATMs.
        bank_count:
          type: integer
        operator_count:
          type: integer
          description: Active operators.
        pending_comment_count:
          type: integer
        pending_suggestion_count:
          type: integer
      required:
      - atm_count
      - bank_count
      - operator_count
      - pending_comment_count
      - pending_suggestion_count
    PaginatedInterventionList:
      type: object
      required:
      - next_cursor
      - results
      properties:
        next_cursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Intervention'
    PaginatedOperatorReportList:
      type: object
      required:
      - next_cursor
      - results
      properties:
        next_cursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/OperatorReport'
    PaginatedQueueReportList:
      type: object
      required:
      - next_cursor
      - results
      properties:
        next_cursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/QueueReport'
    Params:
      type: object
      properties:
        warn_threshold:
          type: integer
          maximum: 100
          minimum: 1
        fault_threshold:
          type: integer
          maximum: 100
          minimum: 1
        decay_hours:
          type: integer
          maximum: 168
          minimum: 1
        expiry_hours:
          type: integer
          maximum: 168
          minimum: 1
        cooldown_minutes:
          type: integer
          maximum: 1440
          minimum: 0
        city_bounds:
          $ref: '#/components/schemas/CityBounds'
        updated_at:
          type: string
          format: date-time
          readOnly: true
        server_time:
          type: string
          format: date-time
          readOnly: true
      required:
      - city_bounds
      - cooldown_minutes
      - decay_hours
      - expiry_hours
      - fault_threshold
      - server_time
      - updated_at
      - warn_threshold
    PasswordChangeRequest:
      type: object
      properties:
        current_password:
          type: string
          writeOnly: true
          minLength: 1
        new_password:
          type: string
          writeOnly: true
          minLength: 1
      required:
      - current_password
      - new_password
    PasswordResetRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    PatchedAccountRequest:
      type: object
      properties:
        language:
          $ref: '#/components/schemas/Language'
        outage_alerts_enabled:
          type: boolean
    PatchedAtmUpdateRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
        note:
          type: string
          nullable: true
          maxLength: 200
        name:
          type: string
          minLength: 1
          maxLength: 80
        bank_id:
          type: string
          format: uuid
        active:
          type: boolean
    PatchedBankInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        short_name:
          type: string
          nullable: true
          maxLength: 5
    PatchedOperatorUpdateRequest:
      type: object
      properties:
        bank_id:
          type: string
          format: uuid
        active:
          type: boolean
    PatchedParamsRequest:
      type: object
      properties:
        warn_threshold:
          type: integer
          maximum: 100
          minimum: 1
        fault_threshold:
          type: integer
          maximum: 100
          minimum: 1
        decay_hours:
          type: integer
          maximum: 168
          minimum: 1
        expiry_hours:
          type: integer
          maximum: 168
          minimum: 1
        cooldown_minutes:
          type: integer
          maximum: 1440
          minimum: 0
        city_bounds:
          $ref: '#/components/schemas/CityBoundsRequest'
    Photo:
      type: object
      properties:
        photo_url:
          type: string
          description: Path relative to the API.
      required:
      - photo_url
    PositionError:
      enum:
      - missing_position
      - missing_latitude
      - missing_longitude
      - invalid_position
      - invalid_latitude
      - invalid_longitude
      - extra_cells
      type: string
    QueueReport:
      type: object
      properties:
        id:
          type: string
          format: uuid
        atm_name:
          type: string
        kind:
          $ref: '#/components/schemas/ReportKind'
        fault_reason:
          allOf:
          - $ref: '#/components/schemas/FaultReason'
          nullable: true
        comment:
          type: string
          nullable: true
        created_at:
          type: string
          format: date-time
        comment_visibility:
          $ref: '#/components/schemas/CommentVisibility'
        voided_at:
          type: string
          format: date-time
          nullable: true
        flag_count:
          type: integer
          description: Flags since the last review.
        has_device:
          type: boolean
          readOnly: true
          description: False once the report is detached.
        device_report_count:
          type: integer
          description: Reports from the same device in the last 24 hours.
        block_id:
          type: string
          format: uuid
          nullable: true
          description: Set while the device is blocked.
      required:
      - atm_name
      - block_id
      - comment
      - comment_visibility
      - created_at
      - device_report_count
      - fault_reason
      - flag_count
      - has_device
      - id
      - kind
      - voided_at
    ReasonTotal:
      type: object
      properties:
        reason:
          allOf:
          - $ref: '#/components/schemas/FaultReason'
          nullable: true
        report_count:
          type: integer
      required:
      - reason
      - report_count
    ReportKind:
      enum:
      - fault
      - working
      type: string
    ReportRequest:
      type: object
      properties:
        atm_id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/ReportKind'
        comment:
          type: string
          nullable: true
          maxLength: 280
        fault_reason:
          allOf:
          - $ref: '#/components/schemas/FaultReason'
          nullable: true
      required:
      - atm_id
      - kind
    ReportResult:
      type: object
      properties:
        state:
          $ref: '#/components/schemas/AtmState'
        score:
          type: integer
        last_report_at:
          type: string
          format: date-time
          nullable: true
        last_report_kind:
          allOf:
          - $ref: '#/components/schemas/ReportKind'
          nullable: true
        last_reset_at:
          type: string
          format: date-time
          nullable: true
        atm_id:
          type: string
          format: uuid
        computed_at:
          type: string
          format: date-time
        cooldown_seconds:
          type: integer
      required:
      - atm_id
      - computed_at
      - cooldown_seconds
      - last_report_at
      - last_report_kind
      - last_reset_at
      - score
      - state
    ReportSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        atm_name:
          type: string
        kind:
          $ref: '#/components/schemas/ReportKind'
        fault_reason:
          allOf:
          - $ref: '#/components/schemas/FaultReason'
          nullable: true
        comment:
          type: string
          nullable: true
        created_at:
          type: string
          format: date-time
      required:
      - atm_name
      - comment
      - created_at
      - fault_reason
      - id
      - kind
    ReportSummaryRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        atm_name:
          type: string
          minLength: 1
        kind:
          $ref: '#/components/schemas/ReportKind'
        fault_reason:
          allOf:
          - $ref: '#/components/schemas/FaultReason'
          nullable: true
        comment:
          type: string
          nullable: true
          minLength: 1
        created_at:
          type: string
          format: date-time
      required:
      - atm_name
      - comment
      - created_at
      - fault_reason
      - id
      - kind
    ReviewStatus:
      enum:
      - ready
      - bank_required
      - duplicate
      - outside_city
      - invalid
      type: string
    Role:
      enum:
      - operator
      - admin
      type: string
    Session:
      type: object
      properties:
        token:
          type: string
        email:
          type: string
        role:
          $ref: '#/components/schemas/Role'
        bank_id:
          type: string
          format: uuid
          nullable: true
      required:
      - bank_id
      - email
      - role
      - token
    Statistics:
      type: object
      properties:
        bank:
          allOf:
          - $ref: '#/components/schemas/Bank'
          nullable: true
          description: Null for the whole city.
        atm_count:
          type: integer
        availability:
          type: number
          format: double
          nullable: true
          description: Share of ATM-time outside ERROR, from 0 to 1. Null when there
            was no ATM.
        days:
          type: array
          items:
            $ref: '#/components/schemas/DayAvailability'
        outage_count:
          type: integer
        median_servicing_seconds:
          type: integer
          nullable: true
        fault_reasons:
          type: array
          items:
            $ref: '#/components/schemas/ReasonTotal'
        worst_atms:
          type: array
          items:
            $ref: '#/components/schemas/AtmOutageTotal'
      required:
      - atm_count
      - availability
      - bank
      - days
      - fault_reasons
      - median_servicing_seconds
      - outage_count
      - worst_atms
    Suggestion:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        lat:
          type: number
          format: double
          readOnly: true
        lon:
          type: number
          format: double
          readOnly: true
        bank:
          allOf:
          - $ref: '#/components/schemas/Bank'
          nullable: true
        note:
          type: string
          readOnly: true
          nullable: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - bank
      - created_at
      - id
      - lat
      - lon
      - note
    SuggestionInputRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
        note:
          type: string
          nullable: true
          maxLength: 200
        bank_id:
          type: string
          format: uuid
          nullable: true
      required:
      - lat
      - lon
    SuggestionQueue:
      type: object
      properties:
        pending_count:
          type: integer
        suggestions:
          type: array
          items:
            $ref: '#/components/schemas/Suggestion'
      required:
      - pending_count
      - suggestions
    TimelineEntry:
      type: object
      properties:
        state:
          $ref: '#/components/schemas/AtmState'
        started_at:
          type: string
          format: date-time
      required:
      - started_at
      - state
    UploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
      required:
      - file
  securitySchemes:
    tokenAuth:
      type: apiKey
      in: header
      name: Authorization
      description: Token-based authentication with required prefix "Token"
