export const SAVE_FAILURE_TEXT = 'Couldn’t save that change. Try again.';
export const PERMISSION_REQUIRED_TEXT = 'Allow notifications in system settings first.';
