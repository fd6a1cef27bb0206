import { useState, type ReactElement } from 'react';
import { useStreamWatch, type LivePlayerProps } from './stream-watch.ts';

/** A plain element: under expo-video 57, Chromium loads a live stream three times over and then fails to parse it. */
export default function LivePlayer({ url, onFailure }: LivePlayerProps): ReactElement {
  const [status, setStatus] = useState<'loading' | 'readyToPlay'>('loading');
  useStreamWatch(status, onFailure);
  const ready = (): void => setStatus('readyToPlay');
  return (
    <video
      src={url}
      autoPlay
      controls
      playsInline
      onCanPlay={ready}
      onPlaying={ready}
      onWaiting={() => setStatus('loading')}
      onError={onFailure}
      style={{ width: '100%', height: '100%' }}
    />
  );
}
