// Generated from server/openapi.json by `npm run api:generate`. Do not edit.

export interface paths {
  '/auth/signup': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Sign Up */
    post: operations['signUp'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/login': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Log In */
    post: operations['logIn'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/logout': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Log Out */
    post: operations['logOut'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/password-reset': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Request Password Reset
     * @description Mails a code. The response is the same whether or not the account exists.
     */
    post: operations['requestPasswordReset'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/password-reset/confirm': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Confirm Password Reset
     * @description Sets the password and ends every session of the account.
     */
    post: operations['confirmPasswordReset'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/account/delete': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Delete Account
     * @description Erases the account and its records, and releases its receipts.
     */
    post: operations['deleteAccount'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/entitlement': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Entitlement */
    get: operations['getEntitlement'];
    put?: never;
    /**
     * Redeem Receipt
     * @description Verifies a store receipt and grants the add-on to the account.
     */
    post: operations['redeemReceipt'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sync': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Sync Changes
     * @description Stores the changes that win by `updatedAt`, then returns the page after `cursor`.
     *
     *     The page includes the changes that were just stored. One invalid change rejects the whole
     *     batch with 422, whose `location` holds that change's index.
     */
    post: operations['syncChanges'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sync/export': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Export Records
     * @description Returns every record, tombstones included, one page at a time.
     */
    get: operations['exportRecords'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/health': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Get Health
     * @description Answers 200 when the database answers.
     */
    get: operations['getHealth'];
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
    /** AccountDeletionRequest */
    AccountDeletionRequest: {
      /** Password */
      password: string;
    };
    Change:
      | components['schemas']['EntryChange']
      | components['schemas']['FavoriteChange']
      | components['schemas']['PresetChange']
      | components['schemas']['CustomFoodChange']
      | components['schemas']['GoalChange']
      | components['schemas']['UnitsSettingChange']
      | components['schemas']['HeadlineSettingChange'];
    /** CustomFoodChange */
    CustomFoodChange: {
      /**
       * Updatedat
       * @description Milliseconds since the Unix epoch.
       */
      updatedAt: number;
      /** Deleted */
      deleted: boolean;
      /**
       * Kind
       * @constant
       */
      kind: 'customFood';
      /** Id */
      id: string;
      data: components['schemas']['CustomFoodData'];
    };
    /** CustomFoodData */
    CustomFoodData: {
      /**
       * Basis
       * @enum {string}
       */
      basis: 'mass' | 'volume' | 'count';
      /** Servings */
      servings: components['schemas']['Serving'][];
      per100: components['schemas']['Nutrients'];
      /** Carbsexcludefiber */
      carbsExcludeFiber: boolean;
      /** Name */
      name: string;
      /** Brand */
      brand: string | null;
      /** Isdrink */
      isDrink: boolean;
      /** Barcode */
      barcode: string | null;
      /** Servingsize */
      servingSize: number;
      /**
       * Servingunit
       * @enum {string}
       */
      servingUnit: 'g' | 'oz' | 'ml' | 'fl oz' | 'piece';
    };
    /** Entitlement */
    Entitlement: {
      /** Syncaddon */
      syncAddOn: boolean;
      /**
       * Checkedat
       * @description Milliseconds since the Unix epoch.
       */
      checkedAt: number;
    };
    /** EntryChange */
    EntryChange: {
      /**
       * Updatedat
       * @description Milliseconds since the Unix epoch.
       */
      updatedAt: number;
      /** Deleted */
      deleted: boolean;
      /**
       * Kind
       * @constant
       */
      kind: 'entry';
      /** Id */
      id: string;
      data: components['schemas']['EntryData'];
    };
    /** EntryData */
    EntryData: {
      /** Foodid */
      foodId: string | null;
      foodSnapshot: components['schemas']['FoodSnapshot'];
      /** Servinglabel */
      servingLabel: string;
      /** Grams */
      grams: number;
      /** Quantity */
      quantity: number;
      /** Date */
      date: string;
      /** Time */
      time: string | null;
      /**
       * Meal
       * @enum {string}
       */
      meal: 'breakfast' | 'lunch' | 'dinner' | 'snacks';
      /**
       * Createdat
       * @description Milliseconds since the Unix epoch.
       */
      createdAt: number;
    };
    /**
     * ErrorCode
     * @enum {string}
     */
    ErrorCode:
      | 'bad_request'
      | 'wrong_password'
      | 'invalid_reset_code'
      | 'receipt_refused'
      | 'invalid_session'
      | 'invalid_credentials'
      | 'entitlement_required'
      | 'not_found'
      | 'method_not_allowed'
      | 'email_taken'
      | 'receipt_taken'
      | 'cursor_ahead'
      | 'body_too_large'
      | 'validation_failed'
      | 'rate_limited'
      | 'internal_error'
      | 'service_unavailable';
    /** ErrorResponse */
    ErrorResponse: {
      code: components['schemas']['ErrorCode'];
      /** Message */
      message: string;
    };
    /** FavoriteChange */
    FavoriteChange: {
      /**
       * Updatedat
       * @description Milliseconds since the Unix epoch.
       */
      updatedAt: number;
      /** Deleted */
      deleted: boolean;
      /**
       * Kind
       * @constant
       */
      kind: 'favorite';
      /** Id */
      id: string;
      data: components['schemas']['FavoriteData'];
    };
    /** FavoriteData */
    FavoriteData: {
      /**
       * Addedat
       * @description Milliseconds since the Unix epoch.
       */
      addedAt: number;
      foodSnapshot: components['schemas']['FoodSnapshot'] | null;
    };
    /** FoodSnapshot */
    FoodSnapshot: {
      /**
       * Basis
       * @enum {string}
       */
      basis: 'mass' | 'volume' | 'count';
      /** Servings */
      servings: components['schemas']['Serving'][];
      per100: components['schemas']['Nutrients'];
      /** Carbsexcludefiber */
      carbsExcludeFiber: boolean;
      /** Name */
      name: string;
      /** Brand */
      brand: string | null;
      /** Restaurant */
      restaurant: string | null;
    };
    /** GoalChange */
    GoalChange: {
      /**
       * Updatedat
       * @description Milliseconds since the Unix epoch.
       */
      updatedAt: number;
      /** Deleted */
      deleted: boolean;
      /**
       * Kind
       * @constant
       */
      kind: 'goal';
      /**
       * Id
       * @description `<effectiveDate>:<scope>`
       */
      id: string;
      data: components['schemas']['GoalData'];
    };
    /**
     * GoalData
     * @description 0 means no goal. A meal's goals are at most 500 g, the day's at most 1000 g.
     */
    GoalData: {
      /** Effectivedate */
      effectiveDate: string;
      /**
       * Scope
       * @enum {string}
       */
      scope: 'breakfast' | 'lunch' | 'dinner' | 'snacks' | 'day';
      /** Carbs */
      carbs: number;
      /** Netcarbs */
      netCarbs: number;
    };
    /** HeadlineSettingChange */
    HeadlineSettingChange: {
      /**
       * Updatedat
       * @description Milliseconds since the Unix epoch.
       */
      updatedAt: number;
      /** Deleted */
      deleted: boolean;
      /**
       * Kind
       * @constant
       */
      kind: 'setting';
      /**
       * Id
       * @constant
       */
      id: 'headline';
      data: components['schemas']['HeadlineSettingData'];
    };
    /** HeadlineSettingData */
    HeadlineSettingData: {
      /**
       * Value
       * @enum {string}
       */
      value: 'carbs' | 'net';
    };
    /** Health */
    Health: {
      /**
       * Status
       * @constant
       */
      status: 'ok';
    };
    /**
     * InvalidValue
     * @description `location` is a path such as `["body", "changes", 3, "data", "grams"]`.
     */
    InvalidValue: {
      /** Location */
      location: (string | number)[];
      /** Message */
      message: string;
    };
    /** LoginRequest */
    LoginRequest: {
      /**
       * Email
       * @description Trimmed and case-insensitive.
       */
      email: string;
      /** Password */
      password: string;
    };
    /**
     * Nutrients
     * @description A null value is unknown.
     */
    Nutrients: {
      /** Carbs */
      carbs: number;
      /** Fiber */
      fiber: number | null;
      /** Sugaralcohol */
      sugarAlcohol: number | null;
      /** Kcal */
      kcal: number | null;
      /** Protein */
      protein: number | null;
      /** Fat */
      fat: number | null;
    };
    /** PasswordResetConfirmation */
    PasswordResetConfirmation: {
      /**
       * Email
       * @description Trimmed and case-insensitive.
       */
      email: string;
      /**
       * Code
       * @description The 8 mailed digits. Spaces and hyphens are ignored.
       */
      code: string;
      /**
       * Password
       * @description 8 characters to 72 bytes of UTF-8.
       */
      password: string;
    };
    /** PasswordResetRequest */
    PasswordResetRequest: {
      /**
       * Email
       * @description Trimmed and case-insensitive.
       */
      email: string;
    };
    /**
     * Portion
     * @description An amount of a food: `grams` × `quantity`, in the unit of the snapshot's basis.
     */
    Portion: {
      /** Foodid */
      foodId: string | null;
      foodSnapshot: components['schemas']['FoodSnapshot'];
      /** Servinglabel */
      servingLabel: string;
      /** Grams */
      grams: number;
      /** Quantity */
      quantity: number;
    };
    /** PresetChange */
    PresetChange: {
      /**
       * Updatedat
       * @description Milliseconds since the Unix epoch.
       */
      updatedAt: number;
      /** Deleted */
      deleted: boolean;
      /**
       * Kind
       * @constant
       */
      kind: 'preset';
      /** Id */
      id: string;
      data: components['schemas']['PresetData'];
    };
    /** PresetData */
    PresetData: {
      /** Name */
      name: string;
      /** Items */
      items: components['schemas']['Portion'][];
    };
    /** ReceiptRequest */
    ReceiptRequest: {
      /** Receipt */
      receipt: string;
    };
    /** Serving */
    Serving: {
      /** Label */
      label: string;
      /** Grams */
      grams: number;
      /** Isvolume */
      isVolume: boolean;
    };
    /** SessionResponse */
    SessionResponse: {
      /** Token */
      token: string;
      /**
       * Accountid
       * Format: uuid
       */
      accountId: string;
    };
    /** SignupRequest */
    SignupRequest: {
      /**
       * Email
       * @description Trimmed and case-insensitive.
       */
      email: string;
      /**
       * Password
       * @description 8 characters to 72 bytes of UTF-8.
       */
      password: string;
    };
    /**
     * SyncPage
     * @description Records after the request's cursor in revision order, then winners over pushed changes.
     */
    SyncPage: {
      /** Changes */
      changes: components['schemas']['Change'][];
      /**
       * Cursor
       * @description An account revision; 0 is the start.
       */
      cursor: number;
      /** Hasmore */
      hasMore: boolean;
      /**
       * Syncedat
       * @description Milliseconds since the Unix epoch.
       */
      syncedAt: number;
    };
    /** SyncRequest */
    SyncRequest: {
      /**
       * Cursor
       * @description An account revision; 0 is the start.
       */
      cursor: number;
      /** Changes */
      changes: components['schemas']['Change'][];
      /** Limit */
      limit?: number | null;
    };
    /** UnitsSettingChange */
    UnitsSettingChange: {
      /**
       * Updatedat
       * @description Milliseconds since the Unix epoch.
       */
      updatedAt: number;
      /** Deleted */
      deleted: boolean;
      /**
       * Kind
       * @constant
       */
      kind: 'setting';
      /**
       * Id
       * @constant
       */
      id: 'units';
      data: components['schemas']['UnitsSettingData'];
    };
    /** UnitsSettingData */
    UnitsSettingData: {
      /**
       * Value
       * @enum {string}
       */
      value: 'us' | 'metric';
    };
    /** ValidationErrorResponse */
    ValidationErrorResponse: {
      code: components['schemas']['ErrorCode'];
      /** Message */
      message: string;
      /** Errors */
      errors: components['schemas']['InvalidValue'][];
    };
  };
  responses: never;
  parameters: never;
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
  signUp: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SignupRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SessionResponse'];
        };
      };
      /** @description `bad_request` */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description `email_taken` */
      409: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description `body_too_large` */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description `validation_failed` */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ValidationErrorResponse'];
        };
      };
      /** @description `rate_limited` */
      429: {
        headers: {
          /** @description Seconds to wait. */
          'Retry-After'?: number;
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description `internal_error` */
      500: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description `service_unavailable` */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  logIn: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['LoginRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SessionResponse'];
        };
      };
      /** @description `bad_request` */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description `invalid_credentials` */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description `body_too_large` */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description `validation_failed` */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ValidationErrorResponse'];
        };
      };
      /** @description `rate_limited` */
      429: {
        headers: {
          /** @description Seconds to wait. */
          'Retry-After'?: number;
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description `internal_error` */
      500: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description `service_unavailable` */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  logOut: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description `invalid_session` */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description `internal_error` */
      500: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description `service_unavailable` */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  requestPasswordReset: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PasswordResetRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      202: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description `bad_request` */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description `body_too_large` */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description `validation_failed` */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ValidationErrorResponse'];
        };
      };
      /** @description `rate_limited` */
      429: {
        headers: {
          /** @description Seconds to wait. */
          'Retry-After'?: number;
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description `internal_error` */
      500: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description `service_unavailable` */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  confirmPasswordReset: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PasswordResetConfirmation'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description `bad_request` or `invalid_reset_code` */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description `body_too_large` */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description `validation_failed` */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ValidationErrorResponse'];
        };
      };
      /** @description `rate_limited` */
      429: {
        headers: {
          /** @description Seconds to wait. */
          'Retry-After'?: number;
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description `internal_error` */
      500: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description `service_unavailable` */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  deleteAccount: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['AccountDeletionRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description `bad_request` or `wrong_password` */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description `invalid_session` */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description `body_too_large` */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description `validation_failed` */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ValidationErrorResponse'];
        };
      };
      /** @description `rate_limited` */
      429: {
        headers: {
          /** @description Seconds to wait. */
          'Retry-After'?: number;
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description `internal_error` */
      500: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description `service_unavailable` */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getEntitlement: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Entitlement'];
        };
      };
      /** @description `invalid_session` */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description `internal_error` */
      500: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description `service_unavailable` */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  redeemReceipt: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ReceiptRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Entitlement'];
        };
      };
      /** @description `bad_request` or `receipt_refused` */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description `invalid_session` */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description `receipt_taken` */
      409: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description `body_too_large` */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description `validation_failed` */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ValidationErrorResponse'];
        };
      };
      /** @description `internal_error` */
      500: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description `service_unavailable` */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  syncChanges: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SyncRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SyncPage'];
        };
      };
      /** @description `bad_request` */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description `invalid_session` */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description `entitlement_required` */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description `cursor_ahead` */
      409: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description `body_too_large` */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description `validation_failed` */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ValidationErrorResponse'];
        };
      };
      /** @description `internal_error` */
      500: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description `service_unavailable` */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  exportRecords: {
    parameters: {
      query?: {
        cursor?: number;
        limit?: number | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SyncPage'];
        };
      };
      /** @description `invalid_session` */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description `entitlement_required` */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description `cursor_ahead` */
      409: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description `validation_failed` */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ValidationErrorResponse'];
        };
      };
      /** @description `internal_error` */
      500: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description `service_unavailable` */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getHealth: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Health'];
        };
      };
      /** @description `internal_error` */
      500: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description `service_unavailable` */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
}
