export interface Network {
  isOnline: () => Promise<boolean>;
  /** Reports that the phone has reached the internet. Returns an unsubscribe function. */
  onOnline: (listener: () => void) => () => void;
}
