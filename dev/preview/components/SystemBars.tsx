import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { formatLocalTime } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useClockValue } from '../../../src/hooks/useClockValue';
import { useIsOnline } from '../../../src/hooks/useIsOnline';
import { useFakeInsets } from '../../fakes/FakeSafeAreaProvider';

const ONLINE_ICONS = ['signal', 'wifi', 'battery'] as const;
const OFFLINE_ICONS = ['airplane', 'battery'] as const;

export function SystemBars(): ReactElement {
  const insets = useFakeInsets();
  const time = useClockValue(formatLocalTime);
  const icons = useIsOnline() ? ONLINE_ICONS : OFFLINE_ICONS;
  return (
    <>
      <div
        className="status-bar"
        style={{ height: insets.top }}
        data-time={time}
        aria-hidden
      >
        {icons.map(name => (
          <MaterialDesignIcons key={name} name={name} size={16} color="#fff" />
        ))}
      </div>
      {insets.bottom > 0 && <div className="home-indicator" />}
    </>
  );
}
