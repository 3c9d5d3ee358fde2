import type { Sandbox } from '../context';

export function registerPayments(_sandbox: Sandbox): void {}
