import type { SessionStore } from '@/services/syncServices';

const KEY = 'previewSession';

/** expo-secure-store has no browser implementation. */
export const browserSessionStore: SessionStore = {
  read: async () => JSON.parse(localStorage.getItem(KEY) ?? 'null'),
  write: async (session) => localStorage.setItem(KEY, JSON.stringify(session)),
  clear: async () => localStorage.removeItem(KEY),
};
