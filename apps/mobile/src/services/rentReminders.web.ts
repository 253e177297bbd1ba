// A closed page cannot raise a notification, so a browser has only the server's reminders.

export const scheduleRentReminders = async () => undefined;

export const wasRemindedOnPhone = async () => false;
