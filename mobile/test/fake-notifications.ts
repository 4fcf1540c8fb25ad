// Stands in for expo-notifications.
export const AndroidImportance = {};
export const setNotificationChannelAsync = jest.fn();
export const setNotificationHandler = jest.fn();
export const getPermissionsAsync = jest.fn();
export const requestPermissionsAsync = jest.fn();
export const scheduleNotificationAsync = jest.fn();
export const dismissAllNotificationsAsync = async () => undefined;
export const getLastNotificationResponse = jest.fn(() => null);
export const clearLastNotificationResponse = jest.fn();
export const addNotificationResponseReceivedListener = jest.fn(() => ({ remove: () => undefined }));
