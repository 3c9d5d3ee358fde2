export const leads = { errors: {} };
