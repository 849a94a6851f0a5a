import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Menu } from '../../../../domain/menu';
import { timeOf, type MenuDay, type Span } from '../../../../domain/menuWeek';
import { wallClock } from '../../../../domain/storeTime';
import {
  Card,
  Column,
  Fill,
  Icon,
  radius,
  Row,
  space,
  Text,
  useBreakpoint,
  useTheme,
  weekdays,
} from '../../../components';
import { useMinute } from '../../catalog';
import { useCurrentStore } from '../../session';
import { spanText } from '../wording';
import { axisOf, lanesOf, toneOf } from './chartLayout';

const percent = (share: number) => `${share * 100}%` as const;

function placed(axis: Span, span: Span) {
  const [from, to] = [Math.max(span.from, axis.from), Math.min(span.to, axis.to)];
  const length = axis.to - axis.from;
  return { left: percent((from - axis.from) / length), width: percent((to - from) / length) };
}

function spoken(name: string, { open, menus, gaps }: MenuDay): string {
  return [
    `${name}: ${open.length > 0 ? `open ${open.map(spanText).join(', ')}` : 'closed'}`,
    ...menus.map((run) => `${run.menu.name} ${spanText(run)}`),
    ...gaps.map((gap) => `Nothing to sell ${spanText(gap)}`),
  ].join('. ');
}

interface TrackProps {
  day: MenuDay;
  axis: Span;
  menus: Menu[];
  /** The present minute, on today's track. */
  now?: number;
}

function Track({ day, axis, menus, now }: TrackProps) {
  const { colors } = useTheme();
  const gaps = day.gaps.map((gap) => ({ ...gap, menu: undefined }));
  const lanes = lanesOf<Span & { menu?: Menu }>([...day.menus, ...gaps]);
  const band = { backgroundColor: colors.sunken, borderColor: colors.outline };
  return (
    <Column grow gap="xxs" style={styles.track}>
      {day.open.map((span) => (
        <View key={span.from} style={[styles.over, styles.open, band, placed(axis, span)]} />
      ))}
      {(lanes.length > 0 ? lanes : [[]]).map((lane, index) => (
        <View key={index}>
          {/* Gives the lane a line's height at any text size. */}
          <Text preset="tab" style={styles.strut}>
            {' '}
          </Text>
          {lane.map((bar) => (
            <View key={bar.from} style={[styles.over, placed(axis, bar)]}>
              <Fill tone={bar.menu ? toneOf(menus, bar.menu) : 'warning'} style={styles.bar}>
                {bar.menu ? (
                  <Text preset="tab" numberOfLines={1} style={styles.name}>
                    {bar.menu.name}
                  </Text>
                ) : (
                  <Icon name="alert" size={12} />
                )}
              </Fill>
            </View>
          ))}
        </View>
      ))}
      {now !== undefined && now >= axis.from && now < axis.to && (
        <View
          style={[
            styles.now,
            { backgroundColor: colors.text, borderColor: colors.card },
            { left: placed(axis, { from: now, to: now }).left },
          ]}
        />
      )}
    </Column>
  );
}

/** When each active menu runs in an ordinary week, over the opening hours. */
export function WeekChart({ week, menus }: { week: MenuDay[]; menus: Menu[] }) {
  const { colors, tones } = useTheme();
  const clock = wallClock(useCurrentStore().timezone, useMinute());
  const scale = Math.min(useWindowDimensions().fontScale, 2);
  const step = (useBreakpoint().tablet && scale < 1.5 ? 3 : 6) * 60;
  const axis = axisOf(week, 3 * 60);
  const ticks = Array.from(
    { length: Math.ceil((axis.to - axis.from) / step) },
    (_, at) => axis.from + at * step,
  );
  const dayWidth = { width: 36 * scale };
  const keys = [
    ['Open', { backgroundColor: colors.sunken, borderColor: colors.outline }],
    ['Nothing to sell', { backgroundColor: tones.warning.fill, borderColor: tones.warning.fill }],
  ] as const;

  return (
    <Card>
      <Column gap="xs">
        <Row aria-hidden>
          <View style={dayWidth} />
          <Row grow gap="none">
            {ticks.map((from) => (
              <View
                key={from}
                style={[
                  styles.tick,
                  {
                    borderColor: colors.outline,
                    width: placed(axis, { from, to: from + step }).width,
                  },
                ]}
              >
                <Text preset="tab" color="quiet" numberOfLines={1}>
                  {timeOf(from)}
                </Text>
              </View>
            ))}
          </Row>
        </Row>
        {weekdays.map(({ day, name, short }) => {
          const today = day === clock.weekday;
          const shown = week[day];
          return (
            shown && (
              <Row key={day} accessible role="img" aria-label={spoken(name, shown)}>
                <Text preset="label" color={today ? 'text' : 'quiet'} style={dayWidth}>
                  {short}
                </Text>
                <Track
                  day={shown}
                  axis={axis}
                  menus={menus}
                  now={today ? clock.minute : undefined}
                />
              </Row>
            )
          );
        })}
      </Column>
      <Row wrap gap="lg" aria-hidden>
        {keys.map(([label, look]) => (
          <Row key={label} gap="xs">
            <View style={[styles.key, look]} />
            <Text preset="caption" color="quiet">
              {label}
            </Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { paddingVertical: 5 },
  over: { position: 'absolute', top: 0, bottom: 0 },
  open: { borderRadius: radius.sm, borderWidth: 1 },
  strut: { paddingVertical: space.xxs },
  bar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: 1,
    borderRadius: space.xs,
    overflow: 'hidden',
  },
  name: { flex: 1, paddingLeft: space.xs },
  now: { position: 'absolute', top: -3, bottom: -3, width: 4, borderWidth: 1, borderRadius: 2 },
  tick: { paddingLeft: 3, borderLeftWidth: 1 },
  key: { width: 14, height: 14, borderRadius: space.xs, borderWidth: 1 },
});
