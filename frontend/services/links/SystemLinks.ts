export interface SystemLinks {
  openAppSettings(): Promise<void>;
  openSubscriptionSettings(): Promise<void>;
}
