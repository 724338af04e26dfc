/** `undetermined` means that the system has not shown its prompt yet. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';
