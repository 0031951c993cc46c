/** The session token, with what the server has received during the session. Both end at sign-out. */
export interface Session {
  token: string;
  sentAgeDeclaration?: boolean;
  /** Identifies the entitlement whose receipt was last sent. */
  sentEntitlementKey?: string;
}

/** Every method rejects when the system's secure storage fails, as it does while an iPhone is locked. */
export interface TokenStore {
  readSession(): Promise<Session | null>;
  writeSession(session: Session): Promise<void>;
  clearSession(): Promise<void>;
}
