import type { Sandbox } from '../context';

export function registerAgentCards(_sandbox: Sandbox): void {}
