import { formatLocalDateTime, HOUR_MS } from '@sorrel/domain';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useClockValue } from '../../../src/hooks/useClockValue';
import { getFunctionUrl } from '../../functionUrl';
import { ControlCard } from '../components/ControlCard';
import { fetchFromHost } from '../networkSimulation';
import type { Preview } from '../preview';

const CLOCK_STEPS = [
  { label: '+1 hour', durationMs: HOUR_MS },
  { label: '+1 day', durationMs: 24 * HOUR_MS },
  { label: '+1 week', durationMs: 7 * 24 * HOUR_MS },
];

export function ClockControl({ platform, ports }: Preview): ReactElement {
  const { clock } = platform;
  const { offsetMs } = useStore(clock.store);
  const dateTime = useClockValue(formatLocalDateTime);

  useEffect(() => {
    const url = getFunctionUrl(ports, 'setClockOffset');
    fetchFromHost(`${url}?offsetMs=${offsetMs}`, { method: 'POST' }).catch(
      console.error,
    );
  }, [offsetMs, ports]);

  function submitDateTime(form: FormData): void {
    clock.runFromMs(Date.parse(String(form.get('dateTime'))));
  }

  return (
    <ControlCard title="Clock" icon="clock-outline">
      <p>
        Phone and server: <strong>{dateTime}</strong>
      </p>
      <div className="control-row">
        {CLOCK_STEPS.map(({ label, durationMs }) => (
          <button key={label} onClick={() => clock.advanceByMs(durationMs)}>
            {label}
          </button>
        ))}
        <button onClick={() => clock.resetToSystemTime()}>Now</button>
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
