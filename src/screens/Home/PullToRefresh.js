/** @import { ReactNode } from 'react' */
import { RefreshControl, ScrollView } from 'react-native';
import { useContentStyle } from '../../components/Screen';
import { colors } from '../../components/theme';

/** @param {{ refreshing: boolean, onRefresh: () => void, children: ReactNode }} props */
export const PullToRefresh = ({ refreshing, onRefresh, children }) => (
  <ScrollView
    contentContainerStyle={useContentStyle()}
    refreshControl={<RefreshControl refreshing={refreshing} onRefresh={onRefresh} tintColor={colors.text} />}
  >
    {children}
  </ScrollView>
);
