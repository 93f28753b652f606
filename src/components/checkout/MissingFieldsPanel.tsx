import { formatCount, type MissingCheckoutField } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { CARD_GAP, RADII } from '../../constants/layout';
import { createThemedStyles } from '../../helpers/createThemedStyles';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Touchable } from '../Touchable';

interface MissingFieldsPanelProps {
  fields: MissingCheckoutField[];
  onOpenField: (field: MissingCheckoutField) => void;
}

export function MissingFieldsPanel({
  fields,
  onOpenField,
}: MissingFieldsPanelProps): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.panel}>
      <Row>
        <Icon name="alert-circle-outline" color="danger" />
        <AppText isFlexible role="alert" variant="label" color="danger">
          We need {formatCount(fields.length, 'more detail')} before you pay
        </AppText>
      </Row>
      {fields.map(field => (
        <Touchable
          key={field.field}
          aria-label={field.message}
          onPress={() => onOpenField(field)}
        >
          <Row style={styles.field}>
            <AppText isFlexible variant="label" color="danger">
              {field.message}
            </AppText>
            <Icon name="chevron-right" color="danger" />
          </Row>
        </Touchable>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    padding: 14,
    borderRadius: RADII.card,
    backgroundColor: colors.dangerSurface,
  },
  field: {
    padding: CARD_GAP,
    borderRadius: RADII.input,
    backgroundColor: colors.surface,
  },
}));
