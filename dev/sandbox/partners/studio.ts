import type { Sandbox } from '../context';

export function registerStudio(_sandbox: Sandbox): void {}
