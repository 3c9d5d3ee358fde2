import type { Sandbox } from '../context';

export function registerCalls(_sandbox: Sandbox): void {}
