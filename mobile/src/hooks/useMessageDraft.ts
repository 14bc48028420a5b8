/** What the player has typed in a thread and not sent, kept when they leave or the app is closed. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { useServices } from '../contexts/RuntimeContext';

export function useMessageDraft(threadId: string): [string, (typed: string) => void] {
  const key = `tamis.draft.${threadId}`;
  const { reportCrash } = useServices();
  const [draft, setDraft] = useState<string | null>(null);

  useEffect(() => {
    AsyncStorage.getItem(key).then((kept) => setDraft((typed) => typed ?? kept), reportCrash);
  }, [key, reportCrash]);

  function change(typed: string): void {
    setDraft(typed);
    (typed ? AsyncStorage.setItem(key, typed) : AsyncStorage.removeItem(key)).catch(reportCrash);
  }

  return [draft ?? '', change];
}
