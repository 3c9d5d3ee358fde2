export const deals = { errors: {} };
