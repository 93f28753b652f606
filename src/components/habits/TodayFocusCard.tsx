import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { RADII } from '../../constants/layout';
import { useCurrentFocus } from '../../hooks/habits/useCurrentFocus';
import { Button } from '../Button';
import { Column } from '../Column';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { Row } from '../Row';
import { Skeleton } from '../Skeleton';
import { GOAL_ICONS } from './goalIcons';
import { TodayFocusProgress } from './TodayFocusProgress';

const CARD_HEIGHT = 66;

export const TodayFocusCard = memo(function TodayFocusCard(): ReactNode {
  const navigation = useNavigation();
  const { thisWeek, lastWeek, isLoading, chooseGoal } = useCurrentFocus();
  if (isLoading) {
    return <Skeleton height={CARD_HEIGHT} borderRadius={RADII.card} />;
  }
  if (thisWeek) {
    return <TodayFocusProgress {...thisWeek} />;
  }
  if (lastWeek) {
    const { goal } = lastWeek;
    return (
      <ListCard>
        <Row>
          <Column isFlexible>
            <ListRow
              icon={GOAL_ICONS[goal.id]}
              title="Same focus?"
              subtitle={goal.title}
              trailing={false}
              accessibilityLabel="Choose a different focus"
              onPress={() => navigation.navigate('ChooseFocus')}
            />
          </Column>
          <Button
            variant="secondary"
            size="small"
            label="Keep"
            accessibilityLabel={`Keep last week's focus: ${goal.title}`}
            onPress={() => chooseGoal(goal)}
          />
        </Row>
      </ListCard>
    );
  }
  return (
    <ListCard>
      <ListRow
        icon="sprout"
        title="Pick a weekly focus"
        subtitle="One small habit at a time"
        onPress={() => navigation.navigate('ChooseFocus')}
      />
    </ListCard>
  );
});
