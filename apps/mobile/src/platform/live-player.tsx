import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactElement } from 'react';

/** A stream that loses its network stays at `loading` and reports no error. */
const STALL_MS = 12_000;

/** The default export lets the web build load it only when it is needed. */
export default function LivePlayer({ url, onFailure }: { url: string; onFailure: () => void }): ReactElement {
  const player = useVideoPlayer({ uri: url, contentType: 'hls' });
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  useEffect(() => player.play(), [player]);
  useEffect(() => {
    if (status === 'readyToPlay') return;
    const timer = setTimeout(onFailure, status === 'error' ? 0 : STALL_MS);
    return () => clearTimeout(timer);
  }, [status, onFailure]);

  return <VideoView player={player} playsInline style={{ width: '100%', height: '100%' }} />;
}
