import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDoseHighlight } from '../../features/doses/highlightSlice';
import { isOverviewEmpty, useTodayOverview } from '../../features/doses/today/todayOverview';
import { useTodayReadingOccurrences } from '../../features/readings/reminders/readingOccurrences';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { spacing } from '../../shared/theme/tokens';
import { NoticeStack } from '../../shared/ui/feedback/NoticeStack';
import { QueryView } from '../../shared/ui/feedback/QueryView';
import { GradientHeader } from '../../shared/ui/layout/GradientHeader';
import { GradientStatusBar } from '../../shared/ui/layout/GradientHeaderScreen';
import { ClockNotice } from '../../widgets/clock/ClockNotice';
import { AddMedicinePrompt } from '../../widgets/doses/AddMedicinePrompt';
import { DoseQuestionSheet } from '../../widgets/doses/DoseQuestionSheet';
import { DoseSheet } from '../../widgets/doses/DoseSheet';
import { RefillNotices } from '../../widgets/medicines/RefillNotices';
import { FollowUpOffer } from '../../widgets/reminders/FollowUpOffer';
import { ReminderBanners } from '../../widgets/reminders/ReminderBanners';
import { Greeting } from './Greeting';
import { NextDoseCard } from './NextDoseCard';
import { Shortcuts } from './Shortcuts';
import { createTodayGroups } from './todayGroups';
import { createTodayItems, highlightDoses, type TodayItem } from './todayItems';
import { TodayListItem } from './TodayListItem';
import { TodayWeekStrip } from './TodayWeekStrip';
import { TravelGapNotice } from './TravelGapNotice';
import { useGroupStates } from './useGroupStates';
import { useNotificationHighlight } from './useNotificationHighlight';
import { useTodayActions } from './useTodayActions';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation('today');
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const styles = useStyles();
  const listRef = useRef<FlashListRef<TodayItem>>(null);
  const [isScrolled, setIsScrolled] = useState(false);

  const highlightedIds = useDoseHighlight()?.doseEventIds ?? [];
  const { actions, retainedIds, sheetProps, questionProps } = useTodayActions();
  const query = useTodayOverview([...highlightedIds, ...retainedIds]);
  const overview = query.isSuccess ? query.data : null;
  const readings = useTodayReadingOccurrences();
  const groups = overview === null ? [] : createTodayGroups(overview.groups, readings);
  const { getGroupState, toggleGroup } = useGroupStates(groups, highlightedIds);
  const items =
    overview === null
      ? []
      : highlightDoses(createTodayItems(overview, groups, getGroupState), highlightedIds);

  /** Also shows the item above the first of the doses, which is usually their group's header. */
  function scrollToDoses(doseEventIds: string[]): void {
    const index = items.findIndex(item => item.type === 'dose' && doseEventIds.includes(item.key));
    if (index > 0) {
      void listRef.current?.scrollToIndex({
        index: index - 1,
        viewOffset: -insets.top - spacing.md,
        animated: !isMotionReduced,
      });
    }
  }

  useNotificationHighlight(scrollToDoses);

  const header = (
    <>
      <GradientHeader isCompact>
        <Greeting progress={overview?.progress} />
        <TodayWeekStrip />
        {overview && (
          <NextDoseCard overview={overview} onTake={actions.takeDoses} onShow={scrollToDoses} />
        )}
      </GradientHeader>
      <View style={styles.section}>
        <NoticeStack>
          <ClockNotice />
          <ReminderBanners />
          <TravelGapNotice notices={overview?.travelNotices ?? []} />
          <RefillNotices />
          <FollowUpOffer />
        </NoticeStack>
        <Shortcuts canLogDose={overview?.hasMedicines ?? false} />
      </View>
    </>
  );

  const footer = (
    <View style={styles.gutter}>
      <QueryView query={query}>
        {data => isOverviewEmpty(data) && <AddMedicinePrompt title={t('empty')} />}
      </QueryView>
    </View>
  );

  function renderItem({ item }: ListRenderItemInfo<TodayItem>): ReactElement {
    return (
      <View style={styles.gutter}>
        <TodayListItem item={item} actions={actions} onToggleGroup={toggleGroup} />
      </View>
    );
  }

  return (
    <View style={styles.screen}>
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        // Unless `disabled`, a group inserted above the first item scrolls the header out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        bounces={false}
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
      />
      <GradientStatusBar isScrolled={isScrolled} />
      <DoseSheet {...sheetProps} />
      <DoseQuestionSheet {...questionProps} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  gutter: { paddingHorizontal: spacing.md },
  section: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
}));
