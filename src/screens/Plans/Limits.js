/** @import { Plan } from '../../services/contract/plans.js' */
/** @import { Limit } from '../../services/weather/limits.js' */
/** @import { LimitKind } from '../../services/weather/plans/ownLimits.js' */
/** @import { Preferences } from '../../services/weather/types.js' */
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, TextButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { colors } from '../../components/theme';
import { useFontScale } from '../../components/typeface';
import { ACTIVITIES } from '../../services/weather/plans/activities.js';
import { LIMIT_KINDS, limitsOf, stepped } from '../../services/weather/plans/ownLimits.js';

const LEVELS = /** @type {const} */ ([
  { name: 'Mixed', tone: 'sun' },
  { name: 'Poor', tone: 'alarm' },
]);

/** @param {{ kind: LimitKind, limit: Limit, preferences: Preferences, onChange: (limit: Limit) => void }} props */
function LimitRow({ kind, limit, preferences, onChange }) {
  const { name, falls, format } = LIMIT_KINDS[kind];
  const flexBasis = 150 * useFontScale();
  return (
    <View role="group" aria-label={name} style={styles.limit}>
      <Text variant="label">{name}</Text>
      <View style={styles.levels}>
        {LEVELS.map((level, index) => {
          /** @param {1 | -1} by */
          function button(by) {
            const next = stepped({ kind, limit, index, by }, preferences);
            const label = `${name}, ${level.name}: ${by > 0 ? 'more' : 'less'}`;
            return (
              <IconButton
                icon={by > 0 ? Plus : Minus}
                size={18}
                label={label}
                repeats
                disabled={!next}
                onPress={() => next && onChange(next)}
              />
            );
          }
          return (
            <View key={level.name} style={[styles.stepper, { flexBasis }]}>
              {button(-1)}
              <View accessible aria-live="polite" style={styles.figure}>
                <Text variant="caption" tone={level.tone}>
                  {level.name} {falls ? 'at' : 'from'}
                </Text>
                <Text variant="small">{format(limit[index], preferences)}</Text>
              </View>
              {button(1)}
            </View>
          );
        })}
      </View>
    </View>
  );
}

/**
 * What a plan can bear. It starts as its activity's, and is folded until someone wants it.
 * @param {{ plan: Plan, preferences: Preferences, onChange: (changes: Partial<Plan>) => void }} props
 */
export function Limits({ plan, preferences, onChange }) {
  const [isOpen, setOpen] = useState(false);
  const limits = limitsOf(plan);
  const isOwn = Object.keys(plan.limits).length > 0;
  const Chevron = isOpen ? ChevronUp : ChevronDown;
  return (
    <Card style={styles.card}>
      <Tap onPress={() => setOpen(!isOpen)} aria-expanded={isOpen} style={styles.head}>
        <View style={styles.words}>
          <Text variant="strong">Limits</Text>
          <Text variant="caption" tone="muted">
            {isOwn ? 'Your own' : `As usual for: ${ACTIVITIES[plan.activity].name}`}
          </Text>
        </View>
        <Chevron size={18} color={colors.muted} />
      </Tap>
      {isOpen && (
        <>
          {
            /** @type {LimitKind[]} */ (Object.keys(LIMIT_KINDS)).map((kind) => {
              const limit = limits[kind];
              const change = (/** @type {Limit} */ next) =>
                onChange({ limits: { ...plan.limits, [kind]: next } });
              return (
                limit && (
                  <LimitRow
                    key={kind}
                    kind={kind}
                    limit={limit}
                    preferences={preferences}
                    onChange={change}
                  />
                )
              );
            })
          }
          <Text variant="caption" tone="muted">
            Thunder, ice, unhealthy air and official warnings always make a plan Poor.
          </Text>
          <TextButton
            label="Back to the usual limits"
            disabled={!isOwn}
            onPress={() => onChange({ limits: {} })}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 8, backgroundColor: colors.surface },
  head: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
  limit: { gap: 4 },
  levels: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  stepper: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 14,
    backgroundColor: colors.track,
  },
  figure: { flex: 1, alignItems: 'center', paddingVertical: 3 },
});
