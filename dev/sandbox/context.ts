import type { Router } from 'express';

import type { PublicProfile } from '@/domain/agents/card';
import type { PortalListing } from '@/functions/src/partners/portalListings';

import type { BackendAddress } from '../settings';
import type { Html } from './html';

interface RecordedRequest {
  method: string;
  path: string;
  body: unknown;
}

/** A tab of the sandbox's page. */
export interface SandboxPage {
  path: string;
  title: string;
  renderContent: (query: Record<string, string | undefined>) => Html;
}

/** What each part of the sandbox gets in order to register its endpoints and its page. */
export interface Sandbox {
  address: BackendAddress;
  /** Requests to `/sms`, `/push`, `/portal`, `/calls` and `/payments` arrive verified, recorded and parsed. */
  router: Router;
  pages: SandboxPage[];
  requests: RecordedRequest[];
  /** The published listings by id. */
  listings: Map<string, PortalListing & { portalRef: string }>;
  /** The agents' public cards by agent id. */
  agentCards: Map<string, PublicProfile>;
  /** Returns false when the portal already holds a newer version of the resource at `path`. */
  acceptVersion: (path: string, version: number) => boolean;
}
