import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { Banner } from '../components/Banner';
import { Notice } from '../components/Paper';
import { claimTopic, endMessages, isAbout, useMessages } from '../services/messages';

const NOTICE_LASTS = 8000;

/**
 * Shows a topic's messages in place, for as long as its screen is the open one.
 * @param {{ topic: string, isHidden?: boolean }} props They are hidden while a dialog shows them.
 */
export function TopicBanners({ topic, isHidden = false }) {
  useFocusEffect(useCallback(() => claimTopic(topic), [topic]));
  return useMessages()
    .messages.filter((message) => !isHidden && isAbout(message, topic))
    .map((message) => <Banner key={message.topic} message={message.text} />);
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
