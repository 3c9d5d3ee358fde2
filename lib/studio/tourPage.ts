import { palettes } from '@/constants/tokens';

import { PANNELLUM_SCRIPT, PANNELLUM_STYLESHEET } from '../generated/pannellum';

const { backdrop, brandFill, glass, onFill, scrim } = palettes.dark;

/** Allows no network request: the app hands each panorama in as base64. */
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; img-src data: blob:; connect-src data: blob:";

const PAGE_STYLESHEET = `
html, body, #viewer { height: 100%; margin: 0; overflow: hidden; background: ${backdrop}; touch-action: none; }
.pnlm-load-box, .pnlm-error-msg, .pnlm-about-msg { display: none !important; }
.door button {
  position: relative; display: grid; padding: 12px; border: 0; background: none;
  color: ${onFill}; font: 600 13px/18px system-ui, sans-serif; -webkit-tap-highlight-color: transparent;
}
.door button:active { opacity: 0.65; }
.door button::before {
  content: ''; width: 22px; height: 22px; border: 3px solid ${onFill}; border-radius: 50%;
  background: ${brandFill}; box-shadow: 0 0 0 7px ${glass}, 0 1px 8px ${scrim};
}
.door span {
  position: absolute; top: 100%; left: 50%; transform: translateX(-50%);
  max-width: 140px; padding: 4px 10px; border-radius: 13px; background: ${scrim};
  overflow: hidden; text-overflow: ellipsis; white-space: nowrap;
}`;

/** Implements the messages of tourMessages.ts. It is a string because Hermes keeps no function source. */
const PAGE_SCRIPT = `
const MAX_TAP_DISTANCE = 8;
let viewer, imageUrl, tapStart;
let hotspotIds = [];

function postEvent(event) {
  (window.ReactNativeWebView || window.parent).postMessage(JSON.stringify(event));
}

function renderHotspot(container, { label, targetRoomId }) {
  const button = container.appendChild(document.createElement('button'));
  button.appendChild(document.createElement('span')).textContent = label;
  button.onclick = () => postEvent({ type: 'hotspotPressed', targetRoomId });
}

const commands = {
  async showPanorama({ panoramaUrl, imageBase64, horizontalDegrees, verticalDegrees }) {
    const bytes = Uint8Array.from(atob(imageBase64), (character) => character.charCodeAt(0));
    const image = new Image();
    URL.revokeObjectURL(imageUrl);
    image.src = imageUrl = URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' }));
    if (viewer) viewer.off().destroy();
    viewer = undefined;
    hotspotIds = [];

    // pannellum reports nothing for an image that it cannot decode.
    const isDecodable = await new Promise((resolve) => {
      image.onload = image.onerror = ({ type }) => resolve(type === 'load');
    });
    if (image.src !== imageUrl) return;
    if (!isDecodable) throw new Error('imageBase64 is not a decodable image');

    const container = document.createElement('div');
    document.getElementById('viewer').replaceChildren(container);
    viewer = pannellum.viewer(container, {
      panorama: imageUrl, autoLoad: true, showControls: false, escapeHTML: true, ignoreGPanoXMP: true,
      hfov: 65, minHfov: 20, maxHfov: 100, doubleClickZoom: false,
      haov: horizontalDegrees, vaov: verticalDegrees, minYaw: -horizontalDegrees / 2, maxYaw: horizontalDegrees / 2,
      ...(verticalDegrees < 180 && {
        minPitch: -verticalDegrees / 2, maxPitch: verticalDegrees / 2, avoidShowingBackground: true,
        // pannellum applies avoidShowingBackground only after the first frame.
        hfov: (verticalDegrees * innerWidth) / innerHeight,
      }),
    });
    viewer.on('error', () => postEvent({ type: 'failed' }));
    viewer.on('load', () => postEvent({ type: 'panoramaLoaded', panoramaUrl, hasGyroscope: viewer.isOrientationSupported() }));
    // pannellum stops following the gyroscope when a drag starts.
    viewer.on('touchstart', () => postEvent({ type: 'gyroscopeStopped' }));
  },
  setHotspots({ hotspots }) {
    if (!viewer) return;
    hotspotIds.forEach((id) => viewer.removeHotSpot(id));
    hotspotIds = hotspots.map(({ targetRoomId }) => targetRoomId);
    for (const hotspot of hotspots) {
      const { targetRoomId: id, yaw, pitch } = hotspot;
      viewer.addHotSpot({ id, yaw, pitch, cssClass: 'door', createTooltipFunc: renderHotspot, createTooltipArgs: hotspot });
    }
  },
  setGyroscope({ isEnabled }) {
    if (!viewer) return;
    if (isEnabled) viewer.startOrientation();
    else viewer.stopOrientation();
  },
};

async function runCommand(command) {
  try {
    await commands[command.type](command);
  } catch (error) {
    postEvent({ type: 'failed' });
  }
}

// react-native-webview dispatches on the document on Android and on the window on iOS. Capturing receives both.
addEventListener('message', ({ data }) => runCommand(JSON.parse(data)), true);
addEventListener('pointerdown', (event) => {
  tapStart = event.isPrimary && !event.target.closest('.door') ? event : undefined;
}, true);
addEventListener('pointerup', (event) => {
  if (!tapStart || !viewer || !viewer.isLoaded()) return;
  if (Math.hypot(event.clientX - tapStart.clientX, event.clientY - tapStart.clientY) > MAX_TAP_DISTANCE) return;
  const [pitch, yaw] = viewer.mouseEventToCoords(event);
  postEvent({ type: 'panoramaPressed', direction: { yaw, pitch } });
}, true);
addEventListener('load', () => postEvent({ type: 'pageLoaded' }));`;

/** The whole viewer. It contains no user text: room names arrive in commands and are set as `textContent`. */
export const TOUR_PAGE_HTML = `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<style>${PANNELLUM_STYLESHEET}${PAGE_STYLESHEET}</style>
<div id="viewer"></div>
<script>${PANNELLUM_SCRIPT}</script>
<script>${PAGE_SCRIPT}</script>`;
