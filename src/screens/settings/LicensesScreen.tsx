import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { TextLink } from '../../components/TextLink';
import { ATTRIBUTIONS } from '../../constants/attributions';
import { useOpenLink } from '../../hooks/useOpenLink';

export function LicensesScreen(): ReactNode {
  const openLink = useOpenLink();
  return (
    <ScrollScreen header={<ScreenHeader title="Sources and licences" />}>
      {ATTRIBUTIONS.map(({ title, notice, links }) => (
        <Card key={title}>
          <Column gap="xs">
            <CardHeader title={title} />
            <AppText variant="caption" color="textMuted">
              {notice}
            </AppText>
          </Column>
          <Row canWrap gap="lg">
            {links.map(({ label, url }) => (
              <TextLink
                key={url}
                role="link"
                variant="caption"
                label={label}
                onPress={() => openLink(url, "We couldn't open that page.")}
              />
            ))}
          </Row>
        </Card>
      ))}
    </ScrollScreen>
  );
}
