import { useSyncExternalStore, type ReactElement } from 'react';
import { getLoopbackUrl } from '../../ports';
import { CONTROLS } from '../controls';
import type { Preview } from '../preview';

const WIDE_WINDOW_QUERY = matchMedia('(width >= 760px)');

function subscribeToWindowWidth(onChange: () => void): () => void {
  WIDE_WINDOW_QUERY.addEventListener('change', onChange);
  return () => WIDE_WINDOW_QUERY.removeEventListener('change', onChange);
}

export function DevControls({
  preview,
}: {
  preview: Preview;
}): ReactElement | null {
  const isWideWindow = useSyncExternalStore(
    subscribeToWindowWidth,
    () => WIDE_WINDOW_QUERY.matches,
  );
  if (!isWideWindow) {
    return null;
  }
  return (
    <>
      <h1>Sorrel preview</h1>
      <p>
        The phone app on a simulated device, connected to the local emulators.{' '}
        <a href={getLoopbackUrl(preview.ports.backoffice)} target="_blank">
          Open the back office
        </a>
      </p>
      <div className="control-cards">
        {CONTROLS.map((Control, index) => (
          <Control key={index} {...preview} />
        ))}
      </div>
    </>
  );
}
