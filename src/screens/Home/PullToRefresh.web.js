/** @import { GestureResponderEvent } from 'react-native' */
import { useRef, useState } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useContentStyle } from '../../components/Screen';
import { colors } from '../../components/theme';

const PULL_TO_REFRESH = 70;

/** A browser has no RefreshControl. @type {typeof import('./PullToRefresh').PullToRefresh} */
export function PullToRefresh({ ref: scroller, refreshing, onRefresh, children }) {
  const startY = useRef(Infinity);
  const [isPulled, setPulled] = useState(false);
  const fingerY = (/** @type {GestureResponderEvent} */ event) => event.nativeEvent.changedTouches[0].pageY;
  const isFarEnough = (/** @type {GestureResponderEvent} */ event) =>
    fingerY(event) - startY.current > PULL_TO_REFRESH;

  return (
    <View
      style={styles.fill}
      onTouchStart={(event) =>
        (startY.current = scroller.current?.getScrollableNode().scrollTop > 0 ? Infinity : fingerY(event))
      }
      onTouchMove={(event) => setPulled(isFarEnough(event))}
      onTouchCancel={() => setPulled(false)}
      onTouchEnd={(event) => {
        setPulled(false);
        if (isFarEnough(event)) onRefresh();
      }}
    >
      <ScrollView ref={scroller} contentContainerStyle={useContentStyle()} style={styles.scroller}>
        {children}
      </ScrollView>
      {(isPulled || refreshing) && (
        <ActivityIndicator aria-label="Refreshing" color={colors.text} style={styles.spinner} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Otherwise the browser answers the pull by reloading the page.
  scroller: /** @type {object} */ ({ overscrollBehaviorY: 'contain' }),
  spinner: { position: 'absolute', top: 8, alignSelf: 'center' },
});
