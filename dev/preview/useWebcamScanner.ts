import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { ScannerViewProps } from '../../src/services/device/scanServices';
import { decodeQrCode } from './decodeQrCode';

const DECODE_INTERVAL_MS = 200;
const CAPABILITIES = { hasTorch: false, maxZoom: 4 };

function decodeFrame(
  video: HTMLVideoElement,
  zoom: number,
): string | undefined {
  const size = { width: video.videoWidth, height: video.videoHeight };
  return decodeQrCode(video, size, zoom);
}

/** Resolves to null if the computer has no camera. */
export async function openWebcam(): Promise<MediaStream | null> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices.some(device => device.kind === 'videoinput')
    ? navigator.mediaDevices.getUserMedia({
        video: { facingMode: 'environment' },
      })
    : null;
}

export function closeWebcam(stream: MediaStream | null): void {
  stream?.getTracks().forEach(track => track.stop());
}

/** Plays the webcam in the video element that gets the returned ref, and decodes it. */
export function useWebcamScanner({
  zoom,
  onStarted,
  onCodeRead,
  onError,
}: ScannerViewProps): RefObject<HTMLVideoElement | null> {
  const videoRef = useRef<HTMLVideoElement>(null);

  const startPlayback = useEffectEvent(async () => {
    const stream = await openWebcam().catch((error: Error) => {
      onError(error);
      return null;
    });
    if (stream && videoRef.current) {
      videoRef.current.srcObject = stream;
      onStarted(CAPABILITIES);
    }
    return stream;
  });

  const scanFrame = useEffectEvent(() => {
    const payload = videoRef.current && decodeFrame(videoRef.current, zoom);
    if (payload) {
      onCodeRead(payload);
    }
  });

  useEffect(() => {
    const playback = startPlayback();
    const timer = setInterval(() => scanFrame(), DECODE_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      playback.then(closeWebcam);
    };
  }, []);

  return videoRef;
}
