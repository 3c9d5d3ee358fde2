import { useState } from 'react';
import { useStore } from 'zustand';

import type { Agent } from '@/domain/agents/agent';

import { useAccount } from './useAccount';

/** Returns the signed-in agent. The workspace guard renders its screens only once the profile exists. */
export function useProfile(): Agent {
  const agent = useStore(useAccount().mirrors.getView('agents').store, ({ records }) => records[0]);
  // A deleted profile disappears one render before the guard unmounts the screen.
  const [initialAgent] = useState(agent);
  const profile = agent ?? initialAgent;
  if (!profile) throw new Error('useProfile requires a screen inside the workspace guard');
  return profile;
}

export function useSaveProfile(): (values: Partial<Agent>) => Promise<void> {
  const { writer } = useAccount();
  const profile = useProfile();
  return (values) => writer.updateRecord('agents', profile, values);
}
