import type {Haptics, Notifier} from '@/services/alerts';

const SHOWN_MS = 8_000;

/** Stands for the banner that a phone's system draws. */
export function showBanner(title: string, body: string, onTap?: () => void): void {
  const banner = document.body.appendChild(document.createElement('button'));
  banner.innerText = `${title}\n${body}`;
  banner.style.cssText =
    'position:fixed;z-index:99999;inset:8px 8px auto;padding:12px 16px;border-radius:18px;text-align:start;' +
    'background:#2b2825;color:#fff;font:14px/22px Vazirmatn-Medium;box-shadow:0 6px 24px #0005';
  banner.onclick = () => {
    banner.remove();
    onTap?.();
  };
  setTimeout(() => banner.remove(), SHOWN_MS);
}

function chime() {
  const audio = new AudioContext();
  const tone = new OscillatorNode(audio, {frequency: 880});
  tone.connect(new GainNode(audio, {gain: 0.1})).connect(audio.destination);
  tone.onended = () => void audio.close();
  tone.start();
  tone.stop(0.2);
}

let open: ((correctionId: string) => void) | undefined;

export const notifier: Notifier = {
  async show({title, body, sound, correctionId}) {
    if (sound) chime();
    showBanner(title, body, () => correctionId && open?.(correctionId));
  },
  onOpen(handler) {
    open = handler;
    return () => (open = undefined);
  },
};

const vibrate = (pattern: number[]) => () =>
  void (navigator.userActivation.hasBeenActive && navigator.vibrate?.(pattern));

export const haptics: Haptics = {tick: vibrate([10]), buzz: vibrate([200, 100, 200])};
