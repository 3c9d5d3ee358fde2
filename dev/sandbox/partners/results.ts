import type { Sandbox } from '../context';

export function registerResults(_sandbox: Sandbox): void {}
