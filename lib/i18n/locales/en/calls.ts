export const calls = { errors: {} };
