import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Banner,
  Button,
  Column,
  Fill,
  Heading,
  Icon,
  radius,
  Row,
  Screen,
  space,
  Text,
  useBreakpoint,
} from '../components';
import { selectGate, signIn } from '../modules/session';
import { useAppSelector } from '../modules/state';

/** An order's three moments, in the colours that they have on the Orders screen. */
const MOMENTS = [
  { tone: 'info', icon: 'bell-ring', title: 'An order rings', text: 'Accept it with one tap' },
  { tone: 'warning', icon: 'fire', title: 'Start now', text: 'Cook as the car gets close' },
  { tone: 'accent', icon: 'car', title: 'They’re here', text: 'See the plate and hand it over' },
] as const;

function Moments() {
  return (
    <Column gap="sm">
      {MOMENTS.map(({ tone, icon, title, text }) => (
        <Fill key={tone} tone={tone} style={styles.moment}>
          <Icon name={icon} size={28} />
          <Column gap="none" grow>
            <Text preset="heading">{title}</Text>
            <Text>{text}</Text>
          </Column>
        </Fill>
      ))}
    </Column>
  );
}

export function SignInScreen() {
  const problem = useAppSelector((state) => selectGate(state).problem);
  const [busy, setBusy] = useState(false);
  const { tablet } = useBreakpoint();

  async function start() {
    setBusy(true);
    await signIn();
    setBusy(false);
  }

  const title = (
    <Column gap="sm">
      <Heading level={1} preset="figure">
        Drive-Thru
      </Heading>
      <Text preset="item" color="quiet">
        Have the food ready as the car pulls in.
      </Text>
    </Column>
  );
  const action = (
    <Column>
      {problem && <Banner tone="danger" soft title={problem} />}
      <Button label="Sign in" size="main" busy={busy} onPress={start} />
      <Text preset="caption" color="quiet" align={tablet ? 'left' : 'center'}>
        New here? Sign in to open your store, with no setup fee. Staff use the address that their
        invite went to.
      </Text>
    </Column>
  );

  return (
    <Screen>
      {tablet ? (
        <Row role="main" style={styles.wide}>
          <Column gap="xxl" grow>
            {title}
            {action}
          </Column>
          <Column grow>
            <Moments />
          </Column>
        </Row>
      ) : (
        <Column role="main" gap="xl" style={styles.tall}>
          <Column gap="xxl" justify="center" style={styles.tall}>
            {title}
            <Moments />
          </Column>
          {action}
        </Column>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  wide: { flexGrow: 1, gap: space.xxl * 2, paddingHorizontal: space.lg },
  tall: { flexGrow: 1 },
  moment: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    padding: space.lg,
    borderRadius: radius.lg,
  },
});
