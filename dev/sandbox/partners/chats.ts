import type { Sandbox } from '../context';

export function registerChats(_sandbox: Sandbox): void {}
