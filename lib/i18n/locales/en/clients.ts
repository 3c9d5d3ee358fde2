export const clients = { errors: {} };
