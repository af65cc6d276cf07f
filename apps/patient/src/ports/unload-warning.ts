/** For a platform on which closing the app deletes its storage. */
export interface UnloadWarning {
  /** While enabled, the platform asks for confirmation before it closes the app. */
  setEnabled(isEnabled: boolean): void;
}
