import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

import { CONTROL_CHOICES, getControl, setControl } from './controls';

const MIN_FRAMED_WINDOW_WIDTH = 720;

const LABELS: Record<keyof typeof CONTROL_CHOICES, string> = {
  network: 'Network',
  cameraPermission: 'Camera permission',
  speechPermission: 'Speech permission',
  storeOutcome: 'Next store outcome',
  adOutcome: 'Ad request',
  textScale: 'Text scale',
};

function Panel(): ReactNode {
  const names = Object.keys(LABELS) as (keyof typeof LABELS)[];

  return (
    <>
      <h1>Stand-ins</h1>
      {names.map((name) => (
        <label key={name}>
          {LABELS[name]}
          <select
            defaultValue={getControl(name)}
            onChange={(event) => setControl(name, event.target.value)}
          >
            {CONTROL_CHOICES[name].map((choice) => (
              <option key={choice}>{choice}</option>
            ))}
          </select>
        </label>
      ))}
      <label>
        Speech transcript
        <input
          defaultValue={getControl('transcript')}
          onChange={(event) => setControl('transcript', event.target.value)}
        />
      </label>
    </>
  );
}

if (window.innerWidth < MIN_FRAMED_WINDOW_WIDTH) {
  location.replace('./app.html');
} else {
  createRoot(document.getElementById('panel') as HTMLElement).render(<Panel />);
}
