import type { components } from './generated/schema';

export type Schemas = components['schemas'];
export type Change = Schemas['Change'];
export type Credentials = Schemas['LoginRequest'];
export type Entitlement = Schemas['Entitlement'];
export type ErrorCode = Schemas['ErrorCode'];
export type InvalidValue = Schemas['InvalidValue'];
export type Session = Schemas['SessionResponse'];
export type SyncPage = Schemas['SyncPage'];
