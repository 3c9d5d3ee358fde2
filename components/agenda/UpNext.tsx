import type { ReactNode } from 'react';

export function UpNext(): ReactNode {
  return null;
}
