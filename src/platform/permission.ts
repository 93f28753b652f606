/** After `denied`, the patient changes the permission in the OS settings. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface Permission {
  /** The status can change while the app is in the background. */
  getStatus(): Promise<PermissionStatus>;
  /** Shows the OS prompt when the OS still allows one. */
  requestPermission(): Promise<'granted' | 'denied'>;
}
