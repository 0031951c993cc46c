export interface Connectivity {
  /** True only when the system reports no network. Makes no request and never rejects. */
  isOffline(): Promise<boolean>;
}
