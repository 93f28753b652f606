import { mdiAirplane, mdiBattery, mdiSignal, mdiWifi } from '@mdi/js';
import { formatLocalTime } from '@sorrel/domain';
import type { CSSProperties, ReactElement } from 'react';
import { useClockValue } from '../../../src/hooks/useClockValue';
import { useIsOnline } from '../../../src/hooks/useIsOnline';
import { useFakeInsets } from '../../fakes/FakeSafeAreaProvider';

const ONLINE_ICON_PATHS = [mdiSignal, mdiWifi, mdiBattery];
const OFFLINE_ICON_PATHS = [mdiAirplane, mdiBattery];

export function SystemBars(): ReactElement {
  const insets = useFakeInsets();
  const time = useClockValue(formatLocalTime);
  const iconPaths = useIsOnline() ? ONLINE_ICON_PATHS : OFFLINE_ICON_PATHS;
  const timeMarkup = `<text y="20" style="font: bold 22px Helvetica, sans-serif">${time}</text>`;
  return (
    <>
      <div className="status-bar" style={{ height: insets.top }}>
        <span className="status-time" style={createMaskStyle(timeMarkup, 72)} />
        {iconPaths.map(path => (
          <span key={path} style={createMaskStyle(`<path d="${path}"/>`, 24)} />
        ))}
      </div>
      {insets.bottom > 0 && <div className="home-indicator" />}
    </>
  );
}

function createMaskStyle(markup: string, viewBoxWidth: number): CSSProperties {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${viewBoxWidth} 24">${markup}</svg>`;
  return { maskImage: `url("data:image/svg+xml,${encodeURIComponent(svg)}")` };
}
