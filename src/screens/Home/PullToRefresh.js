/** @import { ReactNode } from 'react' */
import { RefreshControl, ScrollView } from 'react-native';
import { useContentStyle } from '../../components/Screen';
import { colors } from '../../components/theme';

/** @param {{ ref: import('react').RefObject<ScrollView | null>, refreshing: boolean, onRefresh: () => void, children: ReactNode }} props */
export const PullToRefresh = ({ ref, refreshing, onRefresh, children }) => (
  <ScrollView
    ref={ref}
    contentContainerStyle={useContentStyle()}
    refreshControl={<RefreshControl refreshing={refreshing} onRefresh={onRefresh} tintColor={colors.text} />}
  >
    {children}
  </ScrollView>
);
