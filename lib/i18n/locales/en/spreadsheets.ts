export const spreadsheets = { errors: {} };
