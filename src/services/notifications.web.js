// A browser only alerts while the page is open, and does that in the page.

export const canNotify = async () => null;

export const askToNotify = async () => {};

export const notifyLeaving = async () => false;

export const withdrawNotification = async () => {};

export const onNotificationTap = () => () => {};
