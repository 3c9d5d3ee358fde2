import { useEffect, useImperativeHandle, useRef, type ReactNode } from 'react';

import type { TourWebViewProps } from '@/lib/studio/tourMessages';
import { TOUR_PAGE_HTML } from '@/lib/studio/tourPage';

const FRAME_STYLE = { position: 'absolute', width: '100%', height: '100%', border: 0 } as const;

/** Runs the phone's viewer page in an iframe. */
export function BrowserTourWebView({ ref, onEvent }: TourWebViewProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(ref, () => ({
    sendCommand: (command) => frameRef.current?.contentWindow?.postMessage(JSON.stringify(command)),
  }));

  useEffect(() => {
    function receiveMessage({ source, data }: MessageEvent<string>): void {
      if (source === frameRef.current?.contentWindow) onEvent(JSON.parse(data));
    }
    window.addEventListener('message', receiveMessage);
    return () => window.removeEventListener('message', receiveMessage);
  }, [onEvent]);

  return <iframe ref={frameRef} title="Tour viewer" srcDoc={TOUR_PAGE_HTML} style={FRAME_STYLE} />;
}
