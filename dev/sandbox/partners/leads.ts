import type { Sandbox } from '../context';

export function registerLeads(_sandbox: Sandbox): void {}
