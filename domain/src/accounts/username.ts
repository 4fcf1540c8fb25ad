export const USERNAME_PATTERN = /^[a-z0-9_]{3,30}$/;
