export const studio = { errors: {} };
