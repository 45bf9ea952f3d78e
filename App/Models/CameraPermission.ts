/** `blocked`: only the system settings can grant the permission. */
export type CameraPermission = 'granted' | 'denied' | 'blocked' | 'unavailable';
