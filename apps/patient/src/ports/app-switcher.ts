export interface AppSwitcher {
  /** Keeps the app's content out of the preview that the system takes when the user leaves. */
  setPreviewHidden(isHidden: boolean): Promise<void>;
}
