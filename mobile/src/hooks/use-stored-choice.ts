import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCallback, useEffect, useState } from 'react';

/**
 * One of `choices`, persisted on the device under `storageKey`. The value is undefined until
 * storage has been read. `choices` must keep its identity between renders.
 */
export function useStoredChoice<Choice extends string>(
  storageKey: string,
  choices: readonly Choice[],
  defaultChoice: Choice,
): [Choice | undefined, (choice: Choice) => void] {
  const [choice, setChoice] = useState<Choice>();

  useEffect(() => {
    AsyncStorage.getItem(storageKey).then(
      (stored) => setChoice(choices.find((candidate) => candidate === stored) ?? defaultChoice),
      () => setChoice(defaultChoice),
    );
  }, [storageKey, choices, defaultChoice]);

  const storeChoice = useCallback(
    (nextChoice: Choice) => {
      setChoice(nextChoice);
      void AsyncStorage.setItem(storageKey, nextChoice);
    },
    [storageKey],
  );

  return [choice, storeChoice];
}
