import { FUNCTIONS_REGION } from '@/domain/callable';

export const PROJECT_ID = 'demo-menpai';
export const LOOPBACK_HOST = '127.0.0.1';

export const DEFAULT_PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  sandbox: 4010,
  metro: 8081,
  preview: 8082,
};

/** Where the local backend listens. `npm run dev` uses the default ports, and each test run picks free ones. */
export interface BackendAddress {
  host: string;
  ports: typeof DEFAULT_PORTS;
}

export const DEFAULT_ADDRESS: BackendAddress = { host: LOOPBACK_HOST, ports: DEFAULT_PORTS };

export function getServiceUrl({ host, ports }: BackendAddress, service: keyof BackendAddress['ports']): string {
  return `http://${host}:${ports[service]}`;
}

export function getFunctionUrl(address: BackendAddress, functionName: string): string {
  return `${getServiceUrl(address, 'functions')}/${PROJECT_ID}/${FUNCTIONS_REGION}/${functionName}`;
}

/** The sandbox keeps its copy of a file under the file name of the device URL. */
export function getSandboxMediaUrl(address: BackendAddress, deviceUrl: string): string {
  return `${getServiceUrl(address, 'sandbox')}/media/${deviceUrl.split('/').at(-1)}`;
}
