import { formatLocalDateTime } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useClockValue } from '../../../src/hooks/useClockValue';
import { getFunctionUrl } from '../../functionUrl';
import { ControlCard } from '../components/ControlCard';
import { fetchFromHost } from '../networkSimulation';
import type { Preview } from '../preview';

const HOUR_MS = 3_600_000;
const CLOCK_STEPS = [
  { label: '+1 hour', durationMs: HOUR_MS },
  { label: '+1 day', durationMs: 24 * HOUR_MS },
  { label: '+1 week', durationMs: 7 * 24 * HOUR_MS },
];

export function ClockControl({ platform, ports }: Preview): ReactElement {
  const { clock } = platform;
  const { offsetMs } = useStore(clock.store);
  const dateTime = useClockValue(formatLocalDateTime);

  async function setOffset(newOffsetMs: number): Promise<void> {
    clock.runFromMs(Date.now() + newOffsetMs);
    const url = getFunctionUrl(ports, 'setClockOffset');
    await fetchFromHost(`${url}?offsetMs=${newOffsetMs}`, { method: 'POST' });
  }

  function submitDateTime(form: FormData): Promise<void> {
    return setOffset(Date.parse(String(form.get('dateTime'))) - Date.now());
  }

  return (
    <ControlCard title="Clock" icon="clock-outline">
      <p>
        Phone and server: <strong>{dateTime}</strong>
      </p>
      <div className="control-row">
        {CLOCK_STEPS.map(({ label, durationMs }) => (
          <button key={label} onClick={() => setOffset(offsetMs + durationMs)}>
            {label}
          </button>
        ))}
        <button onClick={() => setOffset(0)}>Now</button>
      </div>
      <form className="control-row" action={submitDateTime}>
        <input
          type="datetime-local"
          name="dateTime"
          aria-label="Simulated time"
          required
        />
        <button>Set</button>
      </form>
    </ControlCard>
  );
}
