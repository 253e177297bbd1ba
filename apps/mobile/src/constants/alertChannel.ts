/** The Android channel of every alert. Without it, Android files one under "Miscellaneous". */
export const ALERT_CHANNEL = 'updates';
