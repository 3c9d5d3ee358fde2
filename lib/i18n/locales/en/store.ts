export const store = { errors: {} };
