import { useEffect, useMemo, useState } from "react";

/**
 * Calls the memoized `loadData` on mount, when it changes, and on `reloadData`.
 * `data` and `error` are both undefined while it runs.
 */
export function useLoader(loadData) {
  const [attemptCount, setAttemptCount] = useState(0);
  const attempt = useMemo(() => ({ loadData, attemptCount }), [loadData, attemptCount]);
  const [result, setResult] = useState({});

  useEffect(() => {
    let isCurrent = true;
    attempt.loadData().then(
      (data) => isCurrent && setResult({ attempt, data }),
      (error) => isCurrent && setResult({ attempt, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [attempt]);

  const { data, error } = result.attempt === attempt ? result : {};
  return { data, error, reloadData: () => setAttemptCount((count) => count + 1) };
}
