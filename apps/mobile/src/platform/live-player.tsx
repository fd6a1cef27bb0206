import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactElement } from 'react';
import { useStreamWatch, type LivePlayerProps } from './stream-watch.ts';

export default function LivePlayer({ url, onFailure }: LivePlayerProps): ReactElement {
  const player = useVideoPlayer({ uri: url, contentType: 'hls' });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  useEffect(() => player.play(), [player]);
  useStreamWatch(status, onFailure);
  return <VideoView player={player} style={{ width: '100%', height: '100%' }} />;
}
