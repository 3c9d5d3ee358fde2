import type { Sandbox } from '../context';

export function registerMarket(_sandbox: Sandbox): void {}
