import { useEffect } from 'react';

/** A stream that loses its network stays at `loading` and reports no error. */
const STALL_MS = 12_000;

export interface LivePlayerProps {
  url: string;
  onFailure: () => void;
}

export function useStreamWatch(
  status: 'idle' | 'loading' | 'readyToPlay' | 'error',
  onFailure: () => void,
): void {
  useEffect(() => {
    if (status === 'readyToPlay') return;
    const timer = setTimeout(onFailure, status === 'error' ? 0 : STALL_MS);
    return () => clearTimeout(timer);
  }, [status, onFailure]);
}
