import { Text } from './Text';

const STATEMENT = [
  'We keep an anonymous Apple identifier, your saved places and plans, units, time zone, notification settings, your note if you write one, 30 days of alerts, 90 days of any text that you report, each phone’s notification token and language, and subscription status. We never ask for your name or email.',
  'Your location is used only to fetch forecasts and warnings, and is never sold. Weather providers get a position rounded to about 1 km and what you search for, but never who you are.',
  'For official warnings, the US National Weather Service is sent each place in or near the US about once a month, rounded to about 100 m. Open-Meteo is sent each place in Europe in the same way, to learn its height. A street address that you type goes to your phone’s own map service.',
  'Google’s Gemini chooses what a briefing says from a list of weather facts, and by your note if you have saved one. It gets no place, position or account, and of a plan only whether the weather troubles it.',
  'A question that you ask is read on your phone. If you agree, one that it cannot read goes to Gemini as you typed it. We never keep or log a question. A town that you ask about is looked up like a search, and is not saved.',
  'If you allow notifications, they travel through Google’s Firebase and your phone’s maker, with their text and the names of the place and any plan.',
  'Deleting your account erases all of it from our server. Only two things outlive it: usage counts under a hash of the subscription’s id, for at most 30 days, and Apple’s encrypted sign-in token until Apple has revoked it.',
];

export const PrivacyStatement = () =>
  STATEMENT.map((paragraph) => (
    <Text key={paragraph} variant="small" tone="muted">
      {paragraph}
    </Text>
  ));
