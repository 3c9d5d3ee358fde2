import type { Sandbox } from '../context';

export function registerPromotions(_sandbox: Sandbox): void {}
