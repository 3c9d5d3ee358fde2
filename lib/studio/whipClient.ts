import { AppError } from '@/domain/errors';
import type { LiveIngest } from '@/domain/studio/contracts';
import { SECOND_MS } from '@/domain/time';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
const CONNECT_TIMEOUT_MS = 20 * SECOND_MS;
const MAX_RETRY_AFTER_MS = 10 * SECOND_MS;
const MAX_OFFER_ATTEMPTS = 3;

interface IceServer {
  urls: string;
  username?: string;
  credential?: string;
}

/** The part of `RTCPeerConnection` that WHIP needs. react-native-webrtc and browsers both provide it. */
export interface PeerConnection {
  readonly connectionState: string;
  onconnectionstatechange: ((event: never) => void) | null;
  createOffer(): Promise<{ sdp?: string }>;
  setConfiguration(configuration: { bundlePolicy: 'max-bundle'; iceServers: IceServer[] }): void;
  setLocalDescription(description: { type: 'offer'; sdp: string }): Promise<void>;
  setRemoteDescription(description: { type: 'answer'; sdp: string }): Promise<void>;
  close(): void;
}

/** WHIP requires one transport for all tracks. */
export const PEER_CONFIGURATION = { bundlePolicy: 'max-bundle' } as const;

function readLinkParameter(parameters: string, name: string): string | undefined {
  const match = new RegExp(`;\\s*${name}=(?:"([^"]*)"|([^;,\\s]+))`).exec(parameters);
  return match?.[1] ?? match?.[2];
}

function parseIceServers(linkHeader: string): IceServer[] {
  return [...linkHeader.matchAll(/<([^>]+)>((?:"[^"]*"|[^"<])*)/g)].flatMap(([, urls = '', parameters = '']) => {
    if (readLinkParameter(parameters, 'rel') !== 'ice-server') return [];
    const username = readLinkParameter(parameters, 'username');
    return username ? { urls, username, credential: readLinkParameter(parameters, 'credential') } : { urls };
  });
}

/** Reads `Retry-After`, which holds seconds or an HTTP date. Returns NaN without the header. */
function getRetryDelayMs({ headers }: Response): number {
  const retryAfter = headers.get('retry-after') ?? '';
  return /^\d+$/.test(retryAfter) ? Number(retryAfter) * SECOND_MS : Date.parse(retryAfter) - Date.now();
}

function sendRequest(method: 'POST' | 'DELETE', url: string, token: string, body?: string): Promise<Response> {
  const headers = { authorization: `Bearer ${token}`, ...(body && { 'content-type': 'application/sdp' }) };
  return fetch(url, { method, headers, body, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) }).catch((error) => {
    throw new AppError('partnerUnavailable', `${method} ${url} returned no reply: ${String(error)}`);
  });
}

async function postOffer({ whipUrl, token }: LiveIngest, offerSdp: string, attemptNumber = 1): Promise<Response> {
  const response = await sendRequest('POST', whipUrl, token, offerSdp);
  const { status, url } = response;
  if (status === 201) return response;

  if (attemptNumber < MAX_OFFER_ATTEMPTS) {
    // fetch follows a 307, but drops the token when the target is another origin.
    if (status === 401 && url !== whipUrl && new URL(url).protocol === new URL(whipUrl).protocol) {
      return postOffer({ whipUrl: url, token }, offerSdp, attemptNumber + 1);
    }
    const retryDelayMs = getRetryDelayMs(response);
    if (retryDelayMs <= MAX_RETRY_AFTER_MS) {
      await new Promise((resolve) => setTimeout(resolve, retryDelayMs));
      return postOffer({ whipUrl, token }, offerSdp, attemptNumber + 1);
    }
  }
  const isTemporary = status >= 500 || status === 429;
  throw new AppError(isTemporary ? 'partnerUnavailable' : 'partnerRefused', `POST ${url} returned status ${status}`);
}

/** Applies the answer and resolves once media flows. From then on a lost connection calls `onDisconnect`. */
function connectPeer(connection: PeerConnection, answerSdp: string, onDisconnect: () => void): Promise<void> {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<void>((resolve, reject) => {
    let handleFailure = (): void =>
      reject(new AppError('partnerUnavailable', `connectionState (${connection.connectionState}) is not connected`));
    timer = setTimeout(handleFailure, CONNECT_TIMEOUT_MS);
    connection.onconnectionstatechange = () => {
      if (['disconnected', 'failed', 'closed'].includes(connection.connectionState)) handleFailure();
      if (connection.connectionState !== 'connected') return;
      handleFailure = onDisconnect;
      resolve();
    };
    connection.setRemoteDescription({ type: 'answer', sdp: answerSdp }).catch(reject);
  }).finally(() => clearTimeout(timer));
}

/** Publishes the tracks of `connection` with WHIP (RFC 9725), and returns the function that ends the publication. */
export async function publishStream(
  connection: PeerConnection,
  ingest: LiveIngest,
  onDisconnect: () => void,
): Promise<() => void> {
  let resourceUrl: string | undefined;

  function closePublication(): void {
    connection.onconnectionstatechange = null;
    connection.close();
    // A lost DELETE is harmless: the server also drops a publisher whose ICE consent expires.
    if (resourceUrl) sendRequest('DELETE', resourceUrl, ingest.token).catch(() => undefined);
  }

  try {
    const { sdp = '' } = await connection.createOffer();
    const response = await postOffer(ingest, sdp);
    const location = response.headers.get('location');
    if (!location) throw new AppError('partnerUnavailable', `POST ${response.url} returned no Location header`);
    resourceUrl = new URL(location, response.url).href;

    // Setting the local description starts ICE gathering, so it must follow the servers that the reply names.
    const iceServers = parseIceServers(response.headers.get('link') ?? '');
    if (iceServers.length > 0) connection.setConfiguration({ ...PEER_CONFIGURATION, iceServers });
    await connection.setLocalDescription({ type: 'offer', sdp });
    await connectPeer(connection, await response.text(), onDisconnect);
    return closePublication;
  } catch (error) {
    closePublication();
    throw error;
  }
}
