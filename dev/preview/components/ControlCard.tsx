import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement, ReactNode } from 'react';

interface ControlCardProps {
  title: string;
  icon: MaterialDesignIconsIconName;
  children: ReactNode;
}

export function ControlCard({
  title,
  icon,
  children,
}: ControlCardProps): ReactElement {
  return (
    <section className="control-card" aria-label={title}>
      <h2>
        <MaterialDesignIcons
          name={icon}
          size={18}
          color="var(--primary)"
          aria-hidden
        />
        {title}
      </h2>
      {children}
    </section>
  );
}
