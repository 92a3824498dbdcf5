import {useEffect, useRef} from 'react';

import type {ScannerProps} from '@/services/device';

const LOOK_EVERY_MS = 200;

async function codeIn(video: HTMLVideoElement): Promise<string | undefined> {
  const {videoWidth: width, videoHeight: height} = video;
  const canvas = width > 0 && new OffscreenCanvas(width, height).getContext('2d');
  if (!canvas) return undefined;
  canvas.drawImage(video, 0, 0);
  const {default: jsQR} = await import('jsqr');
  return jsQR(canvas.getImageData(0, 0, width, height).data, width, height)?.data;
}

export function Scanner({onCode, onUnavailable}: ScannerProps) {
  const video = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    const camera = navigator.mediaDevices.getUserMedia({video: {facingMode: 'environment'}}).catch(onUnavailable);
    void camera.then(stream => stream && video.current && (video.current.srcObject = stream));
    return () => void camera.then(stream => stream?.getTracks().forEach(track => track.stop()));
  }, [onUnavailable]);

  useEffect(() => {
    const timer = setInterval(
      () => void (video.current && codeIn(video.current).then(code => code && onCode(code))),
      LOOK_EVERY_MS,
    );
    return () => clearInterval(timer);
  }, [onCode]);

  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      aria-hidden
      style={{position: 'absolute', width: '100%', height: '100%', objectFit: 'cover'}}
    />
  );
}
