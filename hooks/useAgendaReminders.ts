export function useAgendaReminders(): void {}
