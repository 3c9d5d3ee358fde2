export const chats = { errors: {} };
