openapi: 3.0.3
info:
  title: Bagiya API
  version: 1.0.0
  description: Accounts, sync, photos and reports for the Bagiya app.
paths:
  /auth/change-password:
    post:
      operationId: changePassword
      description: Replace the password, end the other sessions, and renew this one's
        tokens.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChange'
        required: true
      security:
      - jwtAuth: []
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
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/forgot-password:
    post:
      operationId: requestResetCode
      description: Mail a reset code if the account exists and has an e-mail address.
        The response is the same either way.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Identifier'
        required: true
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/login:
    post:
      operationId: login
      description: Start a device session.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Login'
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
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/logout:
    post:
      operationId: logout
      description: Revoke every token of this device session.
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
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/redeem-code:
    post:
      operationId: redeemCode
      description: Set a password with an invitation or a reset code, end the other
        sessions, and start a new one.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRedemption'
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
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/refresh:
    post:
      operationId: refreshSession
      description: Renew both tokens. A 401 means that the session has ended.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Refresh'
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
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /health:
    get:
      operationId: getHealth
      description: Report whether the server reaches PostgreSQL, the only service
        that sync needs.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /history:
    get:
      operationId: getRecordHistory
      description: Return up to 30 changes of a centre or a beneficiary, the last
        received first. Workers get 403.
      parameters:
      - in: query
        name: collection
        schema:
          enum:
          - centres
          - beneficiaries
          type: string
          minLength: 1
        required: true
      - in: query
        name: cursor
        schema:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          default: 9007199254740991
        description: The nextCursor of the previous page.
      - in: query
        name: recordId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - history
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HistoryPage'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /imports/columns:
    post:
      operationId: readImportColumns
      description: Return the file's columns, and the column that each field probably
        is.
      tags:
      - imports
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/File'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportColumns'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /imports/preview:
    post:
      operationId: previewImport
      description: Return what importing the file would create and change, and the
        rows that have a problem. Writes nothing.
      tags:
      - imports
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PreviewRequest'
        required: true
      security:
      - jwtAuth: []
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
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /imports/workers:
    post:
      operationId: importWorkers
      description: Invite the new workers and add centres to the existing ones. Each
        without a password gets a new code.
      tags:
      - imports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WorkerImport'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/WorkerCode'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /media:
    post:
      operationId: uploadPhoto
      description: Store a JPEG, PNG or WebP of at most 5 MB and 25 megapixels. A
        repeat gets 200 and changes nothing.
      tags:
      - media
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PhotoUpload'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PhotoKey'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PhotoKey'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /media/{key}:
    get:
      operationId: getPhoto
      description: Return a photo. One that is out of the user's scope gets 404, like
        one that does not exist.
      parameters:
      - in: path
        name: key
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - media
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            image/*:
              schema:
                type: string
                format: binary
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /sync/pull:
    get:
      operationId: pullChanges
      description: Return up to 2,000 records that changed since an earlier pull.
        Repeat the parameters with each cursor.
      parameters:
      - in: query
        name: centreIds
        schema:
          type: string
        description: Comma-separated; by default the assigned centres, and none if
          empty. Ids out of scope are ignored.
      - in: query
        name: cursor
        schema:
          type: string
          default: ''
        description: The nextCursor of the previous page.
      - in: query
        name: recordsOnly
        schema:
          type: boolean
          default: false
        description: Omits the directory.
      - in: query
        name: since
        schema:
          type: string
          format: date-time
          nullable: true
        description: The pulledAt of an earlier complete pull.
      tags:
      - sync
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PullResponse'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /sync/push:
    post:
      operationId: pushChanges
      description: Apply up to 500 changes of at most 5 MB in all. Each change is
        accepted or refused on its own.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PushResponse'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /sync/z-scores:
    post:
      operationId: updateZScores
      description: Store up to 500 recomputed z-scores. An update from outdated inputs,
        or out of scope, is ignored.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ZScoreRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /users:
    post:
      operationId: inviteUser
      description: Create a user without a password, and mail her the invitation code
        if she has an e-mail address.
      tags:
      - users
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UserDetails'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IssuedCode'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /users/{user_id}:
    put:
      operationId: updateUser
      description: Replace the user's details and assignment. A new phone number or
        e-mail address revokes her codes.
      parameters:
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UserDetails'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /users/{user_id}/deactivation:
    post:
      operationId: deactivateUser
      description: Refuse the user's sign-ins, and revoke her sessions and codes.
      parameters:
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: reactivateUser
      description: Allow the user to sign in again with her password.
      parameters:
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /users/{user_id}/invitation:
    post:
      operationId: resendInvitation
      description: Replace the invitation code of a user who has no password yet.
      parameters:
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IssuedCode'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: revokeInvitation
      description: Revoke the invitation code. The user stays, and can be invited
        again.
      parameters:
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /users/{user_id}/reset-code:
    post:
      operationId: issueResetCode
      description: Issue a code for a new password. The current password works until
        the code is redeemed.
      parameters:
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IssuedCode'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /users/{user_id}/sessions:
    delete:
      operationId: signOutUser
      description: Revoke the user's device sessions, except the one that makes this
        request.
      parameters:
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
components:
  schemas:
    AssessmentData:
      type: object
      properties:
        note:
          type: string
          nullable: true
          maxLength: 500
        type:
          enum:
          - assessment
          type: string
        levels:
          $ref: '#/components/schemas/DevelopmentLevels'
      required:
      - levels
      - type
    AttendanceData:
      type: object
      properties:
        note:
          type: string
          nullable: true
          maxLength: 500
        type:
          enum:
          - attendance
          type: string
        isPresent:
          type: boolean
      required:
      - isPresent
      - type
    Beneficiary:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        deleted:
          type: boolean
          default: false
        centreId:
          type: string
          format: uuid
        type:
          enum:
          - child
          - pregnant
          - lactating
          type: string
        name:
          type: string
          maxLength: 80
          minLength: 2
        dob:
          type: string
          format: date
        isDobEstimated:
          type: boolean
          default: false
        sex:
          enum:
          - female
          - male
          - null
          type: string
          nullable: true
        motherId:
          type: string
          format: uuid
          nullable: true
        guardianName:
          type: string
          nullable: true
          maxLength: 80
          minLength: 2
        phone:
          type: string
          pattern: ^[0-9]{10}$
          nullable: true
        idType:
          enum:
          - aadhaar
          - rch
          - other
          - null
          type: string
          nullable: true
        idNumber:
          type: string
          nullable: true
          maxLength: 30
        socialCategory:
          enum:
          - sc
          - st
          - obc
          - general
          - null
          type: string
          nullable: true
        hasDisability:
          type: boolean
          default: false
        photoKey:
          type: string
          format: uuid
          nullable: true
        lmpDate:
          type: string
          format: date
          nullable: true
        deliveryDate:
          type: string
          format: date
          nullable: true
        pregnancyOutcome:
          enum:
          - liveBirth
          - stillbirth
          - pregnancyLoss
          - null
          type: string
          nullable: true
        registrationDate:
          type: string
          format: date
          nullable: true
        status:
          enum:
          - active
          - transferred
          - exited
          - deceased
          type: string
          default: active
        exitDate:
          type: string
          format: date
          nullable: true
        exitReason:
          enum:
          - movedAway
          - otherCentre
          - joinedSchool
          - declined
          - death
          - other
          - turnedSix
          - lactationEnded
          - pregnancyLoss
          - null
          type: string
          nullable: true
        previousRecordId:
          type: string
          format: uuid
          nullable: true
        isVaccineCardCopied:
          type: boolean
          default: false
        updatedBy:
          type: string
          format: uuid
          readOnly: true
          nullable: true
      required:
      - centreId
      - dob
      - id
      - name
      - type
      - updatedAt
      - updatedBy
    BeneficiaryChange:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        baseUpdatedAt:
          type: string
          format: date-time
          nullable: true
        sequenceNumber:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          nullable: true
        collection:
          enum:
          - beneficiaries
          type: string
        payload:
          $ref: '#/components/schemas/Beneficiary'
      required:
      - collection
      - id
      - payload
      - updatedAt
    Centre:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        deleted:
          type: boolean
          default: false
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        code:
          type: string
          maxLength: 20
        name:
          type: string
          maxLength: 80
          minLength: 2
        regionId:
          type: string
          format: uuid
        village:
          type: string
          default: ''
          maxLength: 80
        district:
          type: string
          default: ''
          maxLength: 80
        state:
          type: string
          default: ''
          maxLength: 80
        photoKey:
          type: string
          format: uuid
          nullable: true
        facilities:
          $ref: '#/components/schemas/Facilities'
        rooms:
          type: integer
          maximum: 20
          minimum: 0
          default: 0
        buildingCondition:
          enum:
          - good
          - fair
          - poor
          - null
          type: string
          nullable: true
        lastSyncAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        updatedBy:
          type: string
          format: uuid
          readOnly: true
          nullable: true
      required:
      - code
      - id
      - lastSyncAt
      - name
      - regionId
      - updatedAt
      - updatedBy
    CentreChange:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        baseUpdatedAt:
          type: string
          format: date-time
          nullable: true
        sequenceNumber:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          nullable: true
        collection:
          enum:
          - centres
          type: string
        payload:
          $ref: '#/components/schemas/Centre'
      required:
      - collection
      - id
      - payload
      - updatedAt
    CentreSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        deleted:
          type: boolean
          default: false
        centreId:
          type: string
          format: uuid
        month:
          type: string
          pattern: ^\d{4}-\d{2}$
        figures:
          type: object
          additionalProperties:
            type: object
            additionalProperties:
              type: number
              format: double
          description: Numbers by group and name. A figure that is zero is omitted.
        latestScore:
          type: number
          format: double
          nullable: true
        latestInspectionDate:
          type: string
          format: date
          nullable: true
      required:
      - centreId
      - figures
      - id
      - latestInspectionDate
      - latestScore
      - month
      - updatedAt
    Change:
      oneOf:
      - $ref: '#/components/schemas/RegionChange'
      - $ref: '#/components/schemas/CentreChange'
      - $ref: '#/components/schemas/ChecklistTemplateChange'
      - $ref: '#/components/schemas/BeneficiaryChange'
      - $ref: '#/components/schemas/EntryChange'
      - $ref: '#/components/schemas/HomeVisitChange'
      - $ref: '#/components/schemas/MonitoringRecordChange'
      - $ref: '#/components/schemas/DailyRegisterChange'
    ChangeError:
      type: object
      properties:
        collection:
          type: string
          nullable: true
        id:
          type: string
          nullable: true
        status:
          enum:
          - 400
          - 403
          - 409
          type: integer
        code:
          type: string
        fieldErrors:
          type: object
          additionalProperties:
            type: array
            items:
              enum:
              - required
              - invalid
              - tooShort
              - tooLong
              - outOfRange
              - futureDate
              - beforeBirth
              - tooOld
              - tooYoung
              - dateOrder
              - invalidPhone
              - notApplicable
              - immutable
              - duplicate
              type: string
      required:
      - code
      - collection
      - fieldErrors
      - id
      - status
    CheckUpData:
      type: object
      properties:
        note:
          type: string
          nullable: true
          maxLength: 500
        type:
          enum:
          - checkUp
          type: string
      required:
      - type
    ChecklistItem:
      type: object
      properties:
        key:
          type: string
          maxLength: 64
        label:
          type: string
          maxLength: 200
          minLength: 2
        labelHindi:
          type: string
          nullable: true
          default: ''
          maxLength: 200
        answerType:
          enum:
          - yesNo
          - score
          type: string
        weight:
          type: number
          format: double
          maximum: 10
          minimum: 0.5
      required:
      - answerType
      - key
      - label
      - weight
    ChecklistTemplate:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        deleted:
          type: boolean
          default: false
        version:
          type: integer
          maximum: 1000000
          minimum: 1
        items:
          type: array
          items:
            $ref: '#/components/schemas/ChecklistItem'
          maxItems: 60
        name:
          type: string
          maxLength: 80
          minLength: 2
        nameHindi:
          type: string
          default: ''
          maxLength: 80
        regionId:
          type: string
          format: uuid
          nullable: true
        earlierVersions:
          type: array
          items:
            $ref: '#/components/schemas/ChecklistVersion'
          maxItems: 1000
        isRetired:
          type: boolean
          default: false
        updatedBy:
          type: string
          format: uuid
          readOnly: true
          nullable: true
      required:
      - id
      - items
      - name
      - updatedAt
      - updatedBy
      - version
    ChecklistTemplateChange:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        baseUpdatedAt:
          type: string
          format: date-time
          nullable: true
        sequenceNumber:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          nullable: true
        collection:
          enum:
          - checklistTemplates
          type: string
        payload:
          $ref: '#/components/schemas/ChecklistTemplate'
      required:
      - collection
      - id
      - payload
      - updatedAt
    ChecklistVersion:
      type: object
      properties:
        version:
          type: integer
          maximum: 1000000
          minimum: 1
        items:
          type: array
          items:
            $ref: '#/components/schemas/ChecklistItem'
          maxItems: 60
      required:
      - items
      - version
    CodeRedemption:
      type: object
      properties:
        identifier:
          type: string
          description: A phone number or an e-mail address.
          maxLength: 254
        code:
          type: string
          description: The 8 digits of an invitation or a reset code.
          maxLength: 32
        password:
          type: string
          maxLength: 1024
      required:
      - code
      - identifier
      - password
    Column:
      type: object
      properties:
        heading:
          type: string
        example:
          type: string
      required:
      - example
      - heading
    Conflict:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        deleted:
          type: boolean
          default: false
        collection:
          type: string
        recordId:
          type: string
          format: uuid
        winningVersion:
          type: object
          additionalProperties: {}
        losingVersion:
          type: object
          additionalProperties: {}
        winningUserId:
          type: string
          format: uuid
          nullable: true
        losingUserId:
          type: string
          format: uuid
          nullable: true
      required:
      - collection
      - id
      - losingUserId
      - losingVersion
      - recordId
      - updatedAt
      - winningUserId
      - winningVersion
    DailyRegister:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        deleted:
          type: boolean
          default: false
        createdBy:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        updatedBy:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        centreId:
          type: string
          format: uuid
        date:
          type: string
          format: date
        isOpen:
          type: boolean
          default: true
        closureReason:
          enum:
          - holiday
          - workerAbsent
          - training
          - weather
          - other
          - null
          type: string
          nullable: true
        presentChildIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 1000
        hasSnack:
          type: boolean
          default: false
        hasHotMeal:
          type: boolean
          default: false
        hasPreschoolActivity:
          type: boolean
          default: false
      required:
      - centreId
      - createdBy
      - date
      - id
      - updatedAt
      - updatedBy
    DailyRegisterChange:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        baseUpdatedAt:
          type: string
          format: date-time
          nullable: true
        sequenceNumber:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          nullable: true
        collection:
          enum:
          - dailyRegisters
          type: string
        payload:
          $ref: '#/components/schemas/DailyRegister'
      required:
      - collection
      - id
      - payload
      - updatedAt
    DevelopmentLevels:
      type: object
      properties:
        physical:
          enum:
          - needsSupport
          - developing
          - achieved
          - null
          type: string
          nullable: true
        language:
          enum:
          - needsSupport
          - developing
          - achieved
          - null
          type: string
          nullable: true
        cognitive:
          enum:
          - needsSupport
          - developing
          - achieved
          - null
          type: string
          nullable: true
        social:
          enum:
          - needsSupport
          - developing
          - achieved
          - null
          type: string
          nullable: true
        creative:
          enum:
          - needsSupport
          - developing
          - achieved
          - null
          type: string
          nullable: true
    Entry:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        deleted:
          type: boolean
          default: false
        createdBy:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        updatedBy:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        beneficiaryId:
          type: string
          format: uuid
        centreId:
          type: string
          format: uuid
          readOnly: true
        kind:
          enum:
          - growth
          - nutrition
          - health
          - education
          - pregnancyCheck
          type: string
        date:
          type: string
          format: date
        data:
          anyOf:
          - $ref: '#/components/schemas/GrowthData'
          - $ref: '#/components/schemas/PregnancyCheckData'
          - $ref: '#/components/schemas/MealData'
          - $ref: '#/components/schemas/RationData'
          - $ref: '#/components/schemas/ImmunizationData'
          - $ref: '#/components/schemas/IllnessData'
          - $ref: '#/components/schemas/ReferralData'
          - $ref: '#/components/schemas/CheckUpData'
          - $ref: '#/components/schemas/AttendanceData'
          - $ref: '#/components/schemas/AssessmentData'
        nutritionStatus:
          enum:
          - normal
          - moderate
          - severe
          - null
          type: string
          readOnly: true
          nullable: true
        isEnteredInError:
          type: boolean
          default: false
      required:
      - beneficiaryId
      - centreId
      - createdBy
      - data
      - date
      - id
      - kind
      - nutritionStatus
      - updatedAt
      - updatedBy
    EntryChange:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        baseUpdatedAt:
          type: string
          format: date-time
          nullable: true
        sequenceNumber:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          nullable: true
        collection:
          enum:
          - entries
          type: string
        payload:
          $ref: '#/components/schemas/Entry'
      required:
      - collection
      - id
      - payload
      - updatedAt
    Error:
      type: object
      properties:
        code:
          type: string
        fieldErrors:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
    Facilities:
      type: object
      properties:
        water:
          type: boolean
          default: false
        toilet:
          type: boolean
          default: false
        electricity:
          type: boolean
          default: false
        kitchen:
          type: boolean
          default: false
        playArea:
          type: boolean
          default: false
        solar:
          type: boolean
          default: false
        smartTv:
          type: boolean
          default: false
    File:
      type: object
      properties:
        file:
          type: string
          format: binary
          description: CSV in UTF-8, or XLSX; at most 5 MB and 20,000 rows.
      required:
      - file
    GrowthData:
      type: object
      properties:
        note:
          type: string
          nullable: true
          maxLength: 500
        weightKg:
          type: number
          format: double
          maximum: 150
          minimum: 0.5
          nullable: true
        heightCm:
          type: number
          format: double
          maximum: 130
          minimum: 40
          nullable: true
        muacCm:
          type: number
          format: double
          maximum: 30
          minimum: 6
          nullable: true
        measurementPosition:
          enum:
          - lying
          - standing
          - null
          type: string
          nullable: true
        hasOedema:
          type: boolean
          nullable: true
        zScores:
          allOf:
          - $ref: '#/components/schemas/ZScores'
          nullable: true
    Health:
      type: object
      properties:
        status:
          enum:
          - ok
          type: string
      required:
      - status
    HistoryEntry:
      type: object
      properties:
        id:
          type: integer
        userName:
          type: string
        userRole:
          enum:
          - worker
          - supervisor
          - admin
          type: string
          description: The user's current role.
        updatedAt:
          type: string
          format: date-time
        outcome:
          enum:
          - created
          - updated
          - wonConflict
          - lostConflict
          - repeated
          type: string
        changedFields:
          type: array
          items:
            type: string
        version:
          type: object
          additionalProperties: {}
        previousVersion:
          type: object
          additionalProperties: {}
          nullable: true
          description: The applied version logged before this one. It lacks later
            automatic status changes.
      required:
      - changedFields
      - id
      - outcome
      - previousVersion
      - updatedAt
      - userName
      - userRole
      - version
    HistoryPage:
      type: object
      properties:
        entries:
          type: array
          items:
            $ref: '#/components/schemas/HistoryEntry'
        nextCursor:
          type: integer
          nullable: true
      required:
      - entries
      - nextCursor
    HomeVisit:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        deleted:
          type: boolean
          default: false
        createdBy:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        updatedBy:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        beneficiaryId:
          type: string
          format: uuid
        centreId:
          type: string
          format: uuid
          readOnly: true
        date:
          type: string
          format: date-time
        purpose:
          type: string
          maxLength: 200
        findings:
          type: string
          default: ''
          maxLength: 2000
        counselling:
          type: array
          items:
            type: string
            maxLength: 200
          maxItems: 50
        nextDueDate:
          type: string
          format: date
          nullable: true
        photoKeys:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 6
        isEnteredInError:
          type: boolean
          default: false
      required:
      - beneficiaryId
      - centreId
      - createdBy
      - date
      - id
      - purpose
      - updatedAt
      - updatedBy
    HomeVisitChange:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        baseUpdatedAt:
          type: string
          format: date-time
          nullable: true
        sequenceNumber:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          nullable: true
        collection:
          enum:
          - homeVisits
          type: string
        payload:
          $ref: '#/components/schemas/HomeVisit'
      required:
      - collection
      - id
      - payload
      - updatedAt
    Identifier:
      type: object
      properties:
        identifier:
          type: string
          description: A phone number or an e-mail address.
          maxLength: 254
      required:
      - identifier
    IllnessData:
      type: object
      properties:
        note:
          type: string
          nullable: true
          maxLength: 500
        type:
          enum:
          - illness
          type: string
        symptoms:
          type: array
          items:
            enum:
            - fever
            - diarrhoea
            - cough
            - breathingDifficulty
            - vomiting
            - rash
            - other
            type: string
          maxItems: 7
      required:
      - symptoms
      - type
    ImmunizationData:
      type: object
      properties:
        note:
          type: string
          nullable: true
          maxLength: 500
        type:
          enum:
          - immunization
          type: string
        doses:
          type: array
          items:
            enum:
            - hepB0
            - opv0
            - bcg
            - opv1
            - penta1
            - rota1
            - fipv1
            - pcv1
            - opv2
            - penta2
            - rota2
            - opv3
            - penta3
            - rota3
            - fipv2
            - pcv2
            - mr1
            - fipv3
            - pcvBooster
            - je1
            - vitaminA1
            - mr2
            - dptBooster1
            - opvBooster
            - je2
            - vitaminA2
            - vitaminA3
            - vitaminA4
            - vitaminA5
            - vitaminA6
            - vitaminA7
            - vitaminA8
            - vitaminA9
            - dptBooster2
            - td1
            - td2
            - tdBooster
            type: string
          maxItems: 37
        isDateUnknown:
          type: boolean
          nullable: true
      required:
      - doses
      - type
    ImportColumns:
      type: object
      properties:
        rowCount:
          type: integer
        columns:
          type: array
          items:
            $ref: '#/components/schemas/Column'
        suggestedIndexes:
          type: object
          additionalProperties:
            type: integer
          description: Column index by field.
      required:
      - columns
      - rowCount
      - suggestedIndexes
    ImportPreview:
      type: object
      properties:
        regions:
          type: array
          items:
            $ref: '#/components/schemas/Region'
          description: The missing sub-regions to push, parents first.
        centres:
          type: array
          items:
            $ref: '#/components/schemas/PlannedCentre'
        workers:
          type: array
          items:
            $ref: '#/components/schemas/PlannedWorker'
        problems:
          type: array
          items:
            $ref: '#/components/schemas/ImportProblem'
      required:
      - centres
      - problems
      - regions
      - workers
    ImportProblem:
      type: object
      properties:
        rowNumber:
          type: integer
        field:
          enum:
          - code
          - name
          - project
          - sector
          - village
          - district
          - state
          - lat
          - lng
          - rooms
          - buildingCondition
          - water
          - toilet
          - electricity
          - kitchen
          - playArea
          - solar
          - smartTv
          - workerName
          - workerPhone
          - workerEmail
          type: string
        code:
          enum:
          - required
          - invalid
          - tooShort
          - tooLong
          - outOfRange
          - invalidPhone
          - notYesOrNo
          - notANumber
          - unknownCondition
          - unknownState
          - roundedNumber
          - lostCharacters
          - extraCells
          - repeatedCode
          - ambiguousCode
          - otherRegion
          - ambiguousRegion
          - outsideRegion
          - contactInUse
          - contactRepeated
          - formulaError
          type: string
        value:
          type: string
      required:
      - code
      - field
      - rowNumber
      - value
    ImportedWorker:
      type: object
      properties:
        name:
          type: string
          maxLength: 80
          minLength: 2
        phone:
          type: string
          pattern: ^[0-9]{10}$
        email:
          type: string
          nullable: true
          format: email
          maxLength: 254
        regionId:
          type: string
          format: uuid
        centreIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
      required:
      - centreIds
      - name
      - phone
      - regionId
    IssuedCode:
      type: object
      properties:
        user:
          $ref: '#/components/schemas/User'
        code:
          type: string
          description: Appears in this response only; the server stores a digest.
        expiresAt:
          type: string
          format: date-time
      required:
      - code
      - expiresAt
      - user
    Login:
      type: object
      properties:
        identifier:
          type: string
          description: A phone number or an e-mail address.
          maxLength: 254
        password:
          type: string
          maxLength: 1024
      required:
      - identifier
      - password
    MealData:
      type: object
      properties:
        note:
          type: string
          nullable: true
          maxLength: 500
        type:
          enum:
          - meal
          type: string
        meals:
          type: array
          items:
            enum:
            - snack
            - hotMeal
            type: string
          maxItems: 2
      required:
      - meals
      - type
    MonitoringRecord:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        deleted:
          type: boolean
          default: false
        createdBy:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        updatedBy:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        centreId:
          type: string
          format: uuid
        templateId:
          type: string
          format: uuid
        templateVersion:
          type: integer
          maximum: 1000000
          minimum: 1
        items:
          type: array
          items:
            $ref: '#/components/schemas/ChecklistItem'
          description: A pushed value only selects the template's version.
          maxItems: 60
        answers:
          type: object
          additionalProperties:
            anyOf:
            - type: string
              enum:
              - 'yes'
              - 'no'
              - notApplicable
            - type: integer
              minimum: 0
              maximum: 5
        score:
          type: number
          format: double
          readOnly: true
          nullable: true
        date:
          type: string
          format: date-time
        observations:
          type: string
          default: ''
          maxLength: 2000
        photoKeys:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 6
      required:
      - answers
      - centreId
      - createdBy
      - date
      - id
      - score
      - templateId
      - templateVersion
      - updatedAt
      - updatedBy
    MonitoringRecordChange:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        baseUpdatedAt:
          type: string
          format: date-time
          nullable: true
        sequenceNumber:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          nullable: true
        collection:
          enum:
          - monitoringRecords
          type: string
        payload:
          $ref: '#/components/schemas/MonitoringRecord'
      required:
      - collection
      - id
      - payload
      - updatedAt
    PasswordChange:
      type: object
      properties:
        currentPassword:
          type: string
          maxLength: 1024
        password:
          type: string
          maxLength: 1024
      required:
      - currentPassword
      - password
    PhotoKey:
      type: object
      properties:
        key:
          type: string
          format: uuid
      required:
      - key
    PhotoUpload:
      type: object
      properties:
        key:
          type: string
          format: uuid
        ownerType:
          enum:
          - centres
          - beneficiaries
          - homeVisits
          - monitoringRecords
          type: string
        ownerId:
          type: string
          format: uuid
        file:
          type: string
          format: binary
      required:
      - file
      - key
      - ownerId
      - ownerType
    PlannedCentre:
      type: object
      properties:
        record:
          description: The payload to push; an existing centre has its stored updatedAt.
        outcome:
          enum:
          - new
          - updated
          - unchanged
          type: string
      required:
      - outcome
      - record
    PlannedWorker:
      type: object
      properties:
        name:
          type: string
          maxLength: 80
          minLength: 2
        phone:
          type: string
          pattern: ^[0-9]{10}$
        email:
          type: string
          nullable: true
          format: email
          maxLength: 254
        regionId:
          type: string
          format: uuid
        centreIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
        centreNames:
          type: array
          items:
            type: string
        outcome:
          enum:
          - new
          - assigned
          - invited
          - unchanged
          type: string
      required:
      - centreIds
      - centreNames
      - name
      - outcome
      - phone
      - regionId
    PregnancyCheckData:
      type: object
      properties:
        note:
          type: string
          nullable: true
          maxLength: 500
        weightKg:
          type: number
          format: double
          maximum: 150
          minimum: 30
          nullable: true
        haemoglobin:
          type: number
          format: double
          maximum: 18
          minimum: 4
          nullable: true
        systolic:
          type: number
          format: double
          maximum: 260
          minimum: 60
          nullable: true
        diastolic:
          type: number
          format: double
          maximum: 160
          minimum: 30
          nullable: true
    PreviewRequest:
      type: object
      description: The file, and for each imported field the index of its column.
        Only `code` and `name` are required.
      properties:
        file:
          type: string
          format: binary
          description: CSV in UTF-8, or XLSX; at most 5 MB and 20,000 rows.
        code:
          type: integer
          maximum: 99
          minimum: 0
        name:
          type: integer
          maximum: 99
          minimum: 0
        project:
          type: integer
          maximum: 99
          minimum: 0
        sector:
          type: integer
          maximum: 99
          minimum: 0
        village:
          type: integer
          maximum: 99
          minimum: 0
        district:
          type: integer
          maximum: 99
          minimum: 0
        state:
          type: integer
          maximum: 99
          minimum: 0
        lat:
          type: integer
          maximum: 99
          minimum: 0
        lng:
          type: integer
          maximum: 99
          minimum: 0
        rooms:
          type: integer
          maximum: 99
          minimum: 0
        buildingCondition:
          type: integer
          maximum: 99
          minimum: 0
        water:
          type: integer
          maximum: 99
          minimum: 0
        toilet:
          type: integer
          maximum: 99
          minimum: 0
        electricity:
          type: integer
          maximum: 99
          minimum: 0
        kitchen:
          type: integer
          maximum: 99
          minimum: 0
        playArea:
          type: integer
          maximum: 99
          minimum: 0
        solar:
          type: integer
          maximum: 99
          minimum: 0
        smartTv:
          type: integer
          maximum: 99
          minimum: 0
        workerName:
          type: integer
          maximum: 99
          minimum: 0
        workerPhone:
          type: integer
          maximum: 99
          minimum: 0
        workerEmail:
          type: integer
          maximum: 99
          minimum: 0
      required:
      - code
      - file
      - name
    Profile:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        phone:
          type: string
        email:
          type: string
          nullable: true
        role:
          enum:
          - worker
          - supervisor
          - admin
          type: string
        regionId:
          type: string
          format: uuid
        centreIds:
          type: array
          items:
            type: string
            format: uuid
        scopeVersion:
          type: integer
          readOnly: true
      required:
      - centreIds
      - email
      - id
      - name
      - phone
      - regionId
      - role
      - scopeVersion
    PullResponse:
      type: object
      properties:
        changes:
          $ref: '#/components/schemas/PulledChanges'
        nextCursor:
          type: string
          nullable: true
        pulledAt:
          type: string
          format: date-time
        serverTime:
          type: string
          format: date-time
        profile:
          $ref: '#/components/schemas/Profile'
      required:
      - changes
      - nextCursor
      - profile
      - pulledAt
      - serverTime
    PulledChanges:
      type: object
      description: A collection without changes is omitted.
      properties:
        regions:
          type: array
          items:
            $ref: '#/components/schemas/Region'
        centres:
          type: array
          items:
            $ref: '#/components/schemas/Centre'
        checklistTemplates:
          type: array
          items:
            $ref: '#/components/schemas/ChecklistTemplate'
        users:
          type: array
          items:
            $ref: '#/components/schemas/User'
        conflicts:
          type: array
          items:
            $ref: '#/components/schemas/Conflict'
        centreSummaries:
          type: array
          items:
            $ref: '#/components/schemas/CentreSummary'
        beneficiaries:
          type: array
          items:
            $ref: '#/components/schemas/Beneficiary'
        entries:
          type: array
          items:
            $ref: '#/components/schemas/Entry'
        homeVisits:
          type: array
          items:
            $ref: '#/components/schemas/HomeVisit'
        monitoringRecords:
          type: array
          items:
            $ref: '#/components/schemas/MonitoringRecord'
        dailyRegisters:
          type: array
          items:
            $ref: '#/components/schemas/DailyRegister'
    PushRequest:
      type: object
      description: A malformed change is refused in the response's errors, not with
        a 400.
      properties:
        deviceId:
          type: string
          nullable: true
          maxLength: 64
        sentAt:
          type: string
          format: date-time
          nullable: true
        changes:
          type: array
          items:
            $ref: '#/components/schemas/Change'
          maxItems: 500
      required:
      - changes
    PushResponse:
      type: object
      properties:
        accepted:
          type: array
          items:
            type: string
            format: uuid
        conflicts:
          type: array
          items:
            $ref: '#/components/schemas/Conflict'
        errors:
          type: array
          items:
            $ref: '#/components/schemas/ChangeError'
      required:
      - accepted
      - conflicts
      - errors
    RationData:
      type: object
      properties:
        note:
          type: string
          nullable: true
          maxLength: 500
        type:
          enum:
          - takeHomeRation
          type: string
        quantity:
          type: number
          format: double
          maximum: 50
          minimum: 0.1
        unit:
          enum:
          - kg
          - packet
          type: string
      required:
      - quantity
      - type
      - unit
    ReferralData:
      type: object
      properties:
        note:
          type: string
          nullable: true
          maxLength: 500
        type:
          enum:
          - referral
          type: string
        facility:
          enum:
          - subCentre
          - phc
          - chc
          - districtHospital
          - nrc
          - other
          type: string
        outcome:
          enum:
          - pending
          - treated
          - admitted
          - didNotGo
          - null
          type: string
          nullable: true
      required:
      - facility
      - type
    Refresh:
      type: object
      properties:
        refreshToken:
          type: string
          maxLength: 2048
      required:
      - refreshToken
    Region:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        deleted:
          type: boolean
          default: false
        name:
          type: string
          maxLength: 80
          minLength: 2
        parentId:
          type: string
          format: uuid
          nullable: true
      required:
      - id
      - name
      - updatedAt
    RegionChange:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        baseUpdatedAt:
          type: string
          format: date-time
          nullable: true
        sequenceNumber:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          nullable: true
        collection:
          enum:
          - regions
          type: string
        payload:
          $ref: '#/components/schemas/Region'
      required:
      - collection
      - id
      - payload
      - updatedAt
    Session:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        profile:
          $ref: '#/components/schemas/Profile'
      required:
      - accessToken
      - profile
      - refreshToken
    User:
      type: object
      description: A user as others see her. Contact details and invitation state
        are null without the right to see them.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        deleted:
          type: boolean
          default: false
        name:
          type: string
        role:
          enum:
          - worker
          - supervisor
          - admin
          type: string
        regionId:
          type: string
          format: uuid
        centreIds:
          type: array
          items:
            type: string
            format: uuid
        active:
          type: boolean
        phone:
          type: string
          nullable: true
        email:
          type: string
          nullable: true
        lastSyncAt:
          type: string
          format: date-time
          nullable: true
        isInvited:
          type: boolean
          nullable: true
        invitationExpiresAt:
          type: string
          format: date-time
          nullable: true
      required:
      - active
      - centreIds
      - email
      - id
      - invitationExpiresAt
      - isInvited
      - lastSyncAt
      - name
      - phone
      - regionId
      - role
      - updatedAt
    UserDetails:
      type: object
      properties:
        name:
          type: string
          maxLength: 80
          minLength: 2
        phone:
          type: string
          pattern: ^[0-9]{10}$
        email:
          type: string
          nullable: true
          format: email
          maxLength: 254
        role:
          enum:
          - worker
          - supervisor
          - admin
          type: string
        regionId:
          type: string
          format: uuid
        centreIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
      required:
      - centreIds
      - name
      - phone
      - regionId
      - role
    WorkerCode:
      type: object
      properties:
        phone:
          type: string
        code:
          type: string
        expiresAt:
          type: string
          format: date-time
      required:
      - code
      - expiresAt
      - phone
    WorkerImport:
      type: object
      properties:
        workers:
          type: array
          items:
            $ref: '#/components/schemas/ImportedWorker'
          maxItems: 500
      required:
      - workers
    ZScoreRequest:
      type: object
      properties:
        updates:
          type: array
          items:
            $ref: '#/components/schemas/ZScoreUpdate'
          maxItems: 500
      required:
      - updates
    ZScoreUpdate:
      type: object
      description: An entry's scores, with the entry version and the beneficiary's
        fields that they were computed from.
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        dob:
          type: string
          format: date
        sex:
          enum:
          - female
          - male
          - null
          type: string
          nullable: true
        zScores:
          $ref: '#/components/schemas/ZScores'
      required:
      - dob
      - id
      - sex
      - updatedAt
      - zScores
    ZScores:
      type: object
      properties:
        weightForAge:
          type: number
          format: double
          nullable: true
        heightForAge:
          type: number
          format: double
          nullable: true
        weightForHeight:
          type: number
          format: double
          nullable: true
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
