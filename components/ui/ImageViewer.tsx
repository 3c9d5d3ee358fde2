import type { ReactNode } from 'react';

export function ImageViewer(_props: { uris: string[]; openIndex: number | null; onClose: () => void }): ReactNode {
  return null;
}
