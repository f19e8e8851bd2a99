import { useStore } from 'zustand';
import type { OutboxItem } from '../services/outbox/types';
import { useSession } from './useSession';

export function useOutboxItems(): readonly OutboxItem[] {
  return useStore(useSession().outbox.state, state => state.items);
}
