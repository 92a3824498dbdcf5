import which from 'which';

/** Headless, a software GPU and a toolbar for each window would take half of the processor time. */
const LEAN = [
  '--disable-gpu',
  '--disable-features=InitialWebUI,WebUIReloadButton,WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup,PreloadTopChromeWebUI',
];

/** Chromium from CHROMIUM_PATH or from PATH, kept from calling out to its makers. */
export function chromiumOptions() {
  const found = ['chromium', 'chromium-browser', 'google-chrome']
    .map(name => which.sync(name, {nothrow: true}))
    .find(Boolean);
  const executablePath = process.env.CHROMIUM_PATH ?? found;
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return {
    executablePath,
    args: [
      '--disable-quic',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      ...LEAN,
    ],
  };
}
