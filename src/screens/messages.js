import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { Banner } from '../components/Banner';
import { Notice } from '../components/Paper';
import { useContentStyle } from '../components/Screen';
import { space } from '../components/theme';
import { claimTopic, endMessages, isAbout, useMessages } from '../services/messages';

const NOTICE_LASTS = 8000;

/**
 * A topic's messages, for the caller to show while its screen is the open one. A dialog takes them over from its screen.
 * @param {string} topic
 */
export function useTopic(topic) {
  const claim = useMemo(() => ({ topic }), [topic]);
  useFocusEffect(useCallback(() => claimTopic(claim), [claim]));
  const { messages, claimed } = useMessages();
  return messages.filter((message) => claimed.findLast((each) => isAbout(message, each.topic)) === claim);
}

/** @param {{ topic: string }} props */
export function TopicBanners({ topic }) {
  return useTopic(topic).map((message) => <Banner key={message.topic} message={message.text} />);
}

/**
 * Banners at the foot of a screen, where they are seen however far it is scrolled.
 * @param {{ texts: (string | false | null | undefined)[] }} props
 */
export function PinnedBanners({ texts }) {
  const style = [useContentStyle(), { flexGrow: 0, paddingTop: space.gap }];
  const banners = texts.flatMap((text) => (text ? <Banner key={text} message={text} /> : []));
  return banners.length > 0 && <View style={style}>{banners}</View>;
}

/** The newest message that no screen shows itself. When it ends, the one before it comes back. */
export function Notices() {
  const message = useMessages(({ messages, claimed }) =>
    messages.findLast((each) => !claimed.some(({ topic }) => isAbout(each, topic))),
  );
  useEffect(() => {
    if (!message) return;
    // Someone who lets one Undo pass does not want to sit through the earlier ones.
    const timer = setTimeout(
      () => endMessages((each) => each === message || Boolean(message.undo && each.undo)),
      NOTICE_LASTS,
    );
    return () => clearTimeout(timer);
  }, [message]);

  return message && <Notice text={message.text} onUndo={message.undo} />;
}
