export const account = { errors: {} };
