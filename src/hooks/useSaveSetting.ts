import { saveSetting } from '@/db/repositories/settings';
import type { Settings } from '@/domain/settings';

import { useWrite } from './useDatabase';

type SaveSetting = <Key extends keyof Settings>(key: Key, value: Settings[Key]) => void;

export function useSaveSetting(): SaveSetting {
  const write = useWrite();
  return (key, value) => {
    write((writer) => saveSetting(writer, key, value));
  };
}
